import type { z } from 'zod';

import {
  COLLECTION_NAMES,
  recordSchemas,
  type AnyRecord,
  type CollectionName,
  type RecordOf,
} from '@contracts/collections';

import type { Services } from '@/services/services';

import { createChangeNotifier, type ChangeNotifier } from './changeNotifier';
import { createCollection, type Collection, type CollectionContext } from './collection';
import { SYNC_CURSOR } from './deviceSettings';
import { loadDeviceValues, type DeviceValues } from './deviceValues';
import { openNamespace } from './namespace';
import type { TableLayout } from './recordTable';
import { createWriteQueue, type WriteQueue } from './writeQueue';

const LAYOUTS: Record<CollectionName, Omit<TableLayout, 'name'>> = {
  users: { pageSize: 1, isLoadedPerBook: false },
  preferences: { pageSize: 1, isLoadedPerBook: false },
  books: { pageSize: 50, isLoadedPerBook: false },
  bookDeletions: { pageSize: 100, isLoadedPerBook: false },
  bookCompletions: { pageSize: 100, isLoadedPerBook: false },
  // A page turn rewrites this book's position and no other.
  positions: { pageSize: 1, isLoadedPerBook: false },
  annotations: { pageSize: 25, isLoadedPerBook: false },
  sessions: { pageSize: 50, isLoadedPerBook: false },
  personality: { pageSize: 1, isLoadedPerBook: false },
  outlines: { pageSize: 1, isLoadedPerBook: true },
  chapterStates: { pageSize: 50, isLoadedPerBook: true },
  summaries: { pageSize: 25, isLoadedPerBook: true },
  insights: { pageSize: 1, isLoadedPerBook: true },
};

type Collections = { [Name in CollectionName]: Collection<RecordOf<Name>> };

export interface Storage extends Collections, Pick<ChangeNotifier, 'batchChanges'> {
  deviceValues: DeviceValues;
  writeQueue: WriteQueue;
  /** Whether the book was deleted and has not been imported again. */
  isBookDeleted(bookId: string): boolean;
}

export async function openStorage(
  { keyValueStore, clock }: Pick<Services, 'keyValueStore' | 'clock'>,
  userId: string,
): Promise<Storage> {
  const namespace = await openNamespace(keyValueStore, userId);
  const writeQueue = createWriteQueue(namespace);
  const deviceValues = await loadDeviceValues(namespace, writeQueue);
  const { notifyChange, batchChanges } = createChangeNotifier();

  const context: CollectionContext = {
    notifyChange,
    namespace,
    writeQueue,
    clock,
    isBookDeleted: (bookId) =>
      collections.bookDeletions.get(bookId) !== undefined && !collections.books.get(bookId),
    quarantineLines(key, lines) {
      void writeQueue.enqueueWrite(`quarantine/${key}/${clock.getTime()}`, () => lines.join('\n'));
      // A full download restores the server's copy of the damaged records.
      void deviceValues.remove(SYNC_CURSOR);
    },
  };

  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => {
      const schema: z.ZodType<AnyRecord> = recordSchemas[name];
      return [name, createCollection(schema, { name, ...LAYOUTS[name] }, context)];
    }),
  ) as unknown as Collections;

  for (const name of COLLECTION_NAMES) {
    if (!LAYOUTS[name].isLoadedPerBook) await collections[name].replica.load();
  }
  return {
    ...collections,
    deviceValues,
    writeQueue,
    batchChanges,
    isBookDeleted: context.isBookDeleted,
  };
}
