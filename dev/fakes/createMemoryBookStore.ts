import { assertBookStoreKey, assertUserDirectoryName } from '@/services/bookStoreKeys';

import { addFailureModes } from './addFailureModes';

/** The parts of the store that the browser preview supplies. */
export interface MemoryBookStoreOptions {
  files?: Map<string, Uint8Array>;
  persistFile?(key: string, bytes: Uint8Array): Promise<void>;
  persistDeletion?(keys: string[]): Promise<void>;
  createUri?(key: string, bytes: Uint8Array): string;
}

export function createMemoryBookStore({
  files = new Map(),
  persistFile,
  persistDeletion,
  createUri,
}: MemoryBookStoreOptions = {}) {
  const getKeys = () => [...files.keys()];

  async function deletePath(path: string) {
    const keys = getKeys().filter((key) => key === path || key.startsWith(`${path}/`));
    await persistDeletion?.(keys);
    keys.forEach((key) => files.delete(key));
  }

  const store = addFailureModes({
    async put(key, bytes) {
      assertBookStoreKey(key);
      await persistFile?.(key, bytes);
      files.set(key, bytes);
    },
    async get(key) {
      const bytes = files.get(key);
      if (!bytes) throw new Error(`BookStore has no file with key "${key}".`);
      return bytes;
    },
    async delete(key) {
      assertBookStoreKey(key);
      await deletePath(key);
    },
    async deleteAll(userId) {
      assertUserDirectoryName(userId);
      await deletePath(userId);
    },
    getUri(key) {
      const bytes = files.get(key);
      return bytes && createUri ? createUri(key, bytes) : `memory://${key}`;
    },
  });

  return { ...store, getKeys };
}
