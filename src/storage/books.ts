import { v5 as createNameBasedUuid } from 'uuid';

import { bookSchema, type Book } from '@contracts/book';
import { getDeletionCutoff, type BookCompletion } from '@contracts/bookDeletion';
import { outlineSchema, type ChapterBoundary } from '@contracts/chapter';
import { BOOK_COLLECTION_NAMES } from '@contracts/collections';

import type { Account } from './account';
import { setHasBookFile } from './bookFiles';
import type { RecordFields } from './collection';

const BOOK_ID_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2e5a7d90b3f8';

/** One file is one book on all of a user's devices. */
export function getBookId(userId: string, fileHash: string): string {
  return createNameBasedUuid(`${userId}/${fileHash}`, BOOK_ID_NAMESPACE);
}

export async function loadBookRecords({ storage }: Account, bookId: string): Promise<void> {
  await Promise.all(BOOK_COLLECTION_NAMES.map((name) => storage[name].replica.load(bookId)));
}

/** Affects this device only. Requires `loadBookRecords`. */
export function discardBookRecords(account: Account, bookId: string): void {
  const { storage } = account;
  storage.batchChanges(() => {
    for (const name of BOOK_COLLECTION_NAMES) storage[name].replica.deleteBookEntries(bookId);
  });
  storage.deviceValues.removeForBook(bookId);
  void setHasBookFile(account, bookId, false);
}

/**
 * Records an imported book whose files are in the `BookStore`. A book that sync already delivered
 * keeps its records. Rejects, and keeps nothing, when the records cannot be written.
 */
export async function addBook(
  account: Account,
  fields: RecordFields<Book>,
  chapters: ChapterBoundary[],
): Promise<Book> {
  const { storage, services } = account;
  const { id } = fields;
  await loadBookRecords(account, id);

  const syncedBook = storage.books.get(id);
  const deletion = storage.bookDeletions.get(id);
  // An interrupted removal can leave records behind.
  if (storage.isBookDeleted(id)) discardBookRecords(account, id);
  const version = { updatedAt: services.clock.getTime(), deleted: false };
  const addedAt = Math.max(fields.addedAt, deletion ? getDeletionCutoff(deletion) + 1 : 0);
  const book = syncedBook ?? bookSchema.parse({ ...fields, ...version, addedAt });
  const outline = outlineSchema.parse({ ...version, id, bookId: id, chapters });

  if (!storage.outlines.get(id)) {
    storage.outlines.replica.setEntry({ record: outline, isUnsynced: true });
  }
  if (!syncedBook) storage.books.replica.setEntry({ record: book, isUnsynced: true });
  if (await setHasBookFile(account, id, true)) return book;

  if (syncedBook) void setHasBookFile(account, id, false);
  else discardBookRecords(account, id);
  throw new Error(`The records of book ${id} could not be written.`);
}

/** Deletes a book's records here at once, and on the server and other devices after a sync. */
export async function removeBookRecords(account: Account, bookId: string): Promise<boolean> {
  const { storage } = account;
  await loadBookRecords(account, bookId);
  const book = storage.books.get(bookId);
  if (!book) return true;

  void storage.bookDeletions.put({ id: bookId, bookAddedAt: book.addedAt });
  if (book.status === 'finished') {
    void storage.bookCompletions.put({ id: bookId, finishedAt: book.finishedAt ?? book.updatedAt });
  }
  discardBookRecords(account, bookId);
  return storage.writeQueue.flush();
}

/** A book counts once, even when it was deleted, imported again and finished again. */
export function countFinishedBooks(
  books: readonly Pick<Book, 'id' | 'status'>[],
  completions: readonly Pick<BookCompletion, 'id'>[],
): number {
  const finishedBooks = books.filter((book) => book.status === 'finished');
  return new Set([...finishedBooks, ...completions].map(({ id }) => id)).size;
}
