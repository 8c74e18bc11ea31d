import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { isCopyDeleted, type BookDeletion } from '@contracts/bookDeletion';
import { BOOK_COLLECTION_NAMES } from '@contracts/collections';
import type { UploadResult } from '@contracts/sync';

import { deleteBookAiResults } from '../ai/deleteBookAiResults';
import { database, getUserReference } from '../firestore/database';
import { getRecordReference, readHead } from '../firestore/syncedRecords';
import { runUserTransaction } from '../firestore/userTransaction';
import { storeRecords } from './storeRecords';
import type { ValidUpload } from './validateUpload';

/** Keeps a transaction far below Firestore's limit of 10 MiB, which counts index entries. */
const MAX_DELETES_PER_COLLECTION = 200;

/** Read-only, because a query in a read-write transaction takes range locks that block other writes. */
function findBookRecords(userId: string, bookId: string) {
  const userReference = getUserReference(userId);
  async function readSnapshot(transaction: Transaction) {
    const head = await readHead(transaction, userReference);
    const queries = BOOK_COLLECTION_NAMES.map((name) =>
      userReference.collection(name).where('bookId', '==', bookId).select(),
    );
    const snapshots = await Promise.all(
      queries.map((query) => transaction.get(query.limit(MAX_DELETES_PER_COLLECTION))),
    );
    return { head, references: snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref)) };
  }
  return database.runTransaction(readSnapshot, { readOnly: true });
}

/**
 * Deletes the book's records, unless the stored book is a later import. The deletion is stored
 * only when nothing is left, so no record of a deleted copy exists beside it.
 */
export async function deleteBook(userId: string, upload: ValidUpload): Promise<UploadResult> {
  const deletion = upload.record as BookDeletion;
  const bookReference = getRecordReference(userId, 'books', deletion.id);
  const isLaterImport = (book: DocumentSnapshot) =>
    book.exists && !isCopyDeleted(book.get('addedAt'), deletion);

  if (!isLaterImport(await bookReference.get())) await deleteBookAiResults(userId, deletion.id);

  let result: UploadResult | undefined;
  while (!result) {
    const { head, references } = await findBookRecords(userId, deletion.id);
    result = await runUserTransaction(userId, async (transaction) => {
      const isKept = isLaterImport(await transaction.get(bookReference));
      if (!isKept) {
        // Every record write changes the head, so an equal head means that `references` is current.
        const isCurrent = isDeepStrictEqual(
          head,
          await readHead(transaction, getUserReference(userId)),
        );
        references.forEach((reference) => transaction.delete(reference));
        if (references.length > 0 || !isCurrent) return undefined;
      }

      const results = await storeRecords(transaction, userId, [upload]);
      if (!isKept) transaction.delete(bookReference);
      return results.get(upload);
    });
  }
  return result;
}
