import { isCopyDeleted } from '@contracts/bookDeletion';
import {
  getOwningBookId,
  parseRecord,
  type AnyRecord,
  type CollectionName,
} from '@contracts/collections';
import { resolveConflict } from '@contracts/conflicts';
import type { Change } from '@contracts/sync';

import { deleteBookFiles } from '@/features/import/fileCleanup';
import type { Account } from '@/storage/account';
import { discardBookRecords, loadBookRecords } from '@/storage/books';
import type { Storage } from '@/storage/storage';

export interface ServerRecord {
  collection: CollectionName;
  record: AnyRecord;
}

/** Drops invalid changes, and loads the local records that `applyServerRecord` needs for the rest. */
export async function prepareServerRecords(
  account: Account,
  changes: Change[],
): Promise<ServerRecord[]> {
  const serverRecords = changes.flatMap(({ collection, record: value }) => {
    const record = parseRecord(collection, value);
    return record ? [{ collection, record }] : [];
  });
  await Promise.all(
    serverRecords.map(({ collection, record }) =>
      collection === 'bookDeletions'
        ? loadBookRecords(account, record.id)
        : account.storage[collection].replica.load(record.bookId),
    ),
  );
  return serverRecords;
}

function storeServerRecord(storage: Storage, { collection, record }: ServerRecord): void {
  const { replica } = storage[collection];
  const local = replica.getEntry(record.id);
  const winner = local?.isUnsynced ? resolveConflict(collection, record, local.record) : record;
  // An upload comes back as a download, which must cause no write and no render.
  const isEcho = !local?.isUnsynced && JSON.stringify(local?.record) === JSON.stringify(record);
  if (isEcho || winner === local?.record) return;
  replica.setEntry({ record: winner, isUnsynced: winner !== record });
}

function applyBookDeletion(account: Account, bookId: string): void {
  const { storage } = account;
  const book = storage.books.get(bookId);
  const deletion = storage.bookDeletions.get(bookId);
  if (!deletion || (book && !isCopyDeleted(book.addedAt, deletion))) return;

  discardBookRecords(account, bookId);
  if (!book) return;
  void deleteBookFiles(account, bookId);
  // Uploading it again removes any AI result that this device requested in the meantime.
  storage.bookDeletions.replica.setEntry({ record: deletion, isUnsynced: true });
}

/** A local edit that wins its conflict with `serverRecord` stays, and is uploaded next. */
export function applyServerRecord(account: Account, serverRecord: ServerRecord): void {
  const { collection, record } = serverRecord;
  const bookId = collection === 'books' ? null : getOwningBookId(collection, record);
  if (bookId && account.storage.isBookDeleted(bookId)) return;

  storeServerRecord(account.storage, serverRecord);
  if (collection === 'bookDeletions') applyBookDeletion(account, record.id);
}
