import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import { getUserReference } from './database';

export function getRecordReference(userId: string, collection: string, id: string) {
  return getUserReference(userId).collection(collection).doc(id);
}

/** Writes `record` with the cursor by which other devices find it. */
export function setSyncedRecord(
  transaction: Transaction,
  reference: DocumentReference,
  record: object,
): void {
  transaction.set(reference, { ...record, syncedAt: FieldValue.serverTimestamp() });
}
