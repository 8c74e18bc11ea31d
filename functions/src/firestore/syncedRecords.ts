import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { CollectionName } from '@contracts/collections';
import type { SyncCursor } from '@contracts/sync';

import { getUserReference } from './database';

/** The `users` collection has one record, which is the profile document. */
export function getRecordReference(userId: string, collection: string, id: string) {
  const userReference = getUserReference(userId);
  return collection === 'users' ? userReference : userReference.collection(collection).doc(id);
}

function getHeadReference(userReference: DocumentReference) {
  return userReference.collection('sync').doc('head');
}

/** The last `sequence` that each collection has assigned. */
export async function readHead(
  transaction: Transaction,
  userReference: DocumentReference,
): Promise<SyncCursor> {
  return (await transaction.get(getHeadReference(userReference))).data() ?? {};
}

/**
 * Returns a function that writes a record with the `sequence` by which other devices find it.
 * Reading the head serialises the writers, so `sequence` order is commit order.
 */
export async function openRecordWriter(transaction: Transaction, userReference: DocumentReference) {
  const head = await readHead(transaction, userReference);
  const changedHead: SyncCursor = {};
  return {
    setRecord(reference: DocumentReference, record: object): void {
      const collection = reference.parent.id as CollectionName;
      // Starting from the time keeps cursors valid after a restore from a backup.
      const sequence = Math.max(Date.now(), (changedHead[collection] ?? head[collection] ?? 0) + 1);
      changedHead[collection] = sequence;
      // The profile document can also hold fields that only the server writes.
      transaction.set(reference, { ...record, sequence }, { merge: collection === 'users' });
    },
    saveHead(): void {
      if (Object.keys(changedHead).length === 0) return;
      transaction.set(getHeadReference(userReference), changedHead, { merge: true });
    },
  };
}

/** Writes one record of a user's subcollection. It reads, so it must precede other writes. */
export async function setSyncedRecord(
  transaction: Transaction,
  reference: DocumentReference,
  record: object,
): Promise<void> {
  const userReference = reference.parent.parent;
  if (!userReference) throw new Error(`${reference.path} is not in a user's subcollection.`);
  const writer = await openRecordWriter(transaction, userReference);
  writer.setRecord(reference, record);
  writer.saveHead();
}
