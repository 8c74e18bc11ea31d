import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Namespace } from './namespace';
import { parseJson } from './pageFormat';
import type { WriteQueue } from './writeQueue';

const DIRECTORY = 'device';

/** Declares a value that belongs to one user on one device, and never syncs. */
export interface DeviceValue<T> {
  /** Unique in the app. Letters, digits and hyphens. */
  name: string;
  /** When set, each book has its own value, which is deleted with the book. */
  bookId?: string;
  schema: z.ZodType<T>;
  /** Returned while nothing valid is stored. */
  defaultValue: T;
}

export interface DeviceValues {
  store: StoreApi<{ revision: number }>;
  get<T>(value: DeviceValue<T>): T;
  /** Resolves with whether the value reached the disk; it is retried if not. */
  set<T>(value: DeviceValue<T>, content: NoInfer<T>): Promise<boolean>;
  remove<T>(value: DeviceValue<T>): Promise<boolean>;
  removeForBook(bookId: string): void;
}

function getKey({ name, bookId }: { name: string; bookId?: string }): string {
  return bookId ? `${DIRECTORY}/${name}.${bookId}` : `${DIRECTORY}/${name}`;
}

export async function loadDeviceValues(
  namespace: Namespace,
  writeQueue: WriteQueue,
): Promise<DeviceValues> {
  const store = createStore(() => ({ revision: 0 }));
  const texts = new Map(await namespace.readValues(namespace.listKeys(DIRECTORY)));
  const parsedContents = new Map<string, unknown>();

  function writeText(key: string, text: string | null): Promise<boolean> {
    if (text === (texts.get(key) ?? null)) return writeQueue.flush();
    if (text === null) texts.delete(key);
    else texts.set(key, text);
    parsedContents.delete(key);
    const write = writeQueue.enqueueWrite(key, () => text);
    store.setState(({ revision }) => ({ revision: revision + 1 }));
    return write;
  }

  return {
    store,
    get<T>(value: DeviceValue<T>): T {
      const key = getKey(value);
      if (!parsedContents.has(key)) {
        const text = texts.get(key);
        const result = text === undefined ? undefined : value.schema.safeParse(parseJson(text));
        parsedContents.set(key, result?.success ? result.data : value.defaultValue);
      }
      return parsedContents.get(key) as T;
    },
    set: (value, content) => writeText(getKey(value), JSON.stringify(value.schema.parse(content))),
    remove: (value) => writeText(getKey(value), null),
    removeForBook(bookId) {
      const keys = [...texts.keys()].filter((key) => key.endsWith(`.${bookId}`));
      keys.forEach((key) => void writeText(key, null));
    },
  };
}
