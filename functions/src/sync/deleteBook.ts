import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { isCopyDeleted, type BookDeletion } from '@contracts/bookDeletion';
import { BOOK_COLLECTION_NAMES } from '@contracts/collections';
import type { UploadResult } from '@contracts/sync';

import { deleteBookAiResults } from '../ai/deleteBookAiResults';
import { getUserReference } from '../firestore/database';
import { getRecordReference } from '../firestore/syncedRecords';
import { runUserTransaction } from '../firestore/userTransaction';
import { storeRecords } from './storeRecords';
import type { ValidUpload } from './validateUpload';

/** Keeps a transaction far below Firestore's limit of 10 MiB, which counts index entries. */
const MAX_DELETES_PER_COLLECTION = 200;

async function findBookRecords(
  transaction: Transaction,
  userId: string,
  bookId: string,
): Promise<DocumentReference[]> {
  const queries = BOOK_COLLECTION_NAMES.map((name) =>
    getUserReference(userId).collection(name).where('bookId', '==', bookId).select(),
  );
  const snapshots = await Promise.all(
    queries.map((query) => transaction.get(query.limit(MAX_DELETES_PER_COLLECTION))),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
}

/**
 * Deletes the book's records, unless the stored book is a later import. The deletion is stored in
 * the transaction that finds nothing left, so no record of a deleted copy exists beside it.
 */
export async function deleteBook(userId: string, upload: ValidUpload): Promise<UploadResult> {
  const deletion = upload.record as BookDeletion;
  const bookReference = getRecordReference(userId, 'books', deletion.id);
  const isLaterImport = (book: DocumentSnapshot) =>
    book.exists && !isCopyDeleted(book.get('addedAt'), deletion);

  if (!isLaterImport(await bookReference.get())) await deleteBookAiResults(userId, deletion.id);

  let result: UploadResult | undefined;
  while (!result) {
    result = await runUserTransaction(userId, async (transaction) => {
      const isKept = isLaterImport(await transaction.get(bookReference));
      const references = isKept ? [] : await findBookRecords(transaction, userId, deletion.id);
      references.forEach((reference) => transaction.delete(reference));
      if (references.length > 0) return undefined;

      const results = await storeRecords(transaction, userId, [upload]);
      if (!isKept) transaction.delete(bookReference);
      return results.get(upload);
    });
  }
  return result;
}
