import { getOwningBookId, type AnyRecord, type CollectionName } from '@contracts/collections';
import { MAX_SYNC_BATCH_LENGTH, MAX_SYNC_BATCH_RECORD_COUNT, type Upload } from '@contracts/sync';

import type { Storage } from '@/storage/storage';

/** The server runs several transactions for each one, and a request must end before its timeout. */
export const MAX_BOOK_DELETIONS_PER_BATCH = 10;

export interface PendingUpload extends Upload {
  record: AnyRecord;
}

/** The versions that the server rejected. They stay local and are not sent again. */
export type RejectedRecords = Map<AnyRecord, CollectionName>;

export function isCurrentVersion(storage: Storage, { collection, record }: PendingUpload): boolean {
  return storage[collection].replica.getEntry(record.id)?.record === record;
}

/** The next batch of unsynced records, in the order of `collections`. */
export async function collectUploads(
  storage: Storage,
  collections: CollectionName[],
  rejectedRecords: RejectedRecords,
): Promise<PendingUpload[]> {
  const uploads: PendingUpload[] = [];
  let length = 0;

  for (const collection of collections) {
    const maxCount =
      collection === 'bookDeletions' ? MAX_BOOK_DELETIONS_PER_BATCH : MAX_SYNC_BATCH_RECORD_COUNT;
    const minCount = maxCount - uploads.length + rejectedRecords.size;
    for (const record of await storage[collection].replica.loadUnsyncedRecords(minCount)) {
      if (rejectedRecords.has(record) || !isCurrentVersion(storage, { collection, record }))
        continue;
      const bookId = getOwningBookId(collection, record);
      const bookAddedAt = bookId ? storage.books.get(bookId)?.addedAt : undefined;
      uploads.push({ collection, record, bookAddedAt });
      length += JSON.stringify(record).length;
      if (uploads.length >= maxCount || length > MAX_SYNC_BATCH_LENGTH) return uploads;
    }
  }
  return uploads;
}

/** No stored version exceeds `maxUpdatedAt`, so each edit stays above the one it was made on. */
export function lowerTimestamps(
  storage: Storage,
  uploads: PendingUpload[],
  maxUpdatedAt: number,
): void {
  storage.batchChanges(() => {
    for (const { collection, record: sentRecord } of uploads) {
      const { replica } = storage[collection];
      const record = replica.getEntry(sentRecord.id)?.record;
      if (!record || record.updatedAt <= maxUpdatedAt) continue;
      replica.setEntry({ record: { ...record, updatedAt: maxUpdatedAt }, isUnsynced: true });
    }
  });
}
