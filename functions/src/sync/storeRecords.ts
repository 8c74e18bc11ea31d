import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { isCopyDeleted, type BookDeletion } from '@contracts/bookDeletion';
import { parseRecord } from '@contracts/collections';
import { resolveConflict } from '@contracts/conflicts';
import type { UploadResult } from '@contracts/sync';

import { getUserReference } from '../firestore/database';
import { getRecordReference, openRecordWriter } from '../firestore/syncedRecords';
import type { ValidUpload } from './validateUpload';

async function readDocumentsByPath(
  transaction: Transaction,
  references: DocumentReference[],
): Promise<Map<string, unknown>> {
  const uniqueReferences = new Map(references.map((reference) => [reference.path, reference]));
  if (uniqueReferences.size === 0) return new Map();
  const snapshots = await transaction.getAll(...uniqueReferences.values());
  return new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

/** Stores each upload that wins its conflict. It reads, so it must precede other writes. */
export async function storeRecords(
  transaction: Transaction,
  userId: string,
  uploads: ValidUpload[],
): Promise<Map<ValidUpload, UploadResult>> {
  const getReference = ({ collection, record }: ValidUpload) =>
    getRecordReference(userId, collection, record.id);
  const getDeletionReference = (bookId: string) =>
    getRecordReference(userId, 'bookDeletions', bookId);

  const writer = await openRecordWriter(transaction, getUserReference(userId));
  const documents = await readDocumentsByPath(transaction, [
    ...uploads.map(getReference),
    ...uploads.flatMap(({ book }) => (book ? [getDeletionReference(book.id)] : [])),
  ]);

  function storeRecord(upload: ValidUpload): UploadResult {
    const { collection, record, book } = upload;
    const deletion = book && documents.get(getDeletionReference(book.id).path);
    if (book && isCopyDeleted(book.addedAt, deletion as BookDeletion | undefined)) {
      return { status: 'bookDeleted' };
    }

    const reference = getReference(upload);
    const stored = parseRecord(collection, documents.get(reference.path));
    const winner = stored ? resolveConflict(collection, stored, record) : record;
    if (winner !== stored) {
      writer.setRecord(reference, winner);
      documents.set(reference.path, winner);
    }
    return winner === record ? { status: 'accepted' } : { status: 'superseded', record: winner };
  }

  const results = new Map(uploads.map((upload) => [upload, storeRecord(upload)]));
  writer.saveHead();
  return results;
}
