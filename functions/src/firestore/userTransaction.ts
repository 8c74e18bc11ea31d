import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../http/ApiError';
import { database } from './database';

function getDeletedUserReference(userId: string) {
  return database.collection('deletedUsers').doc(userId);
}

/** After this resolves, no `runUserTransaction` of `userId` commits. */
export async function markUserDeleted(userId: string): Promise<void> {
  await getDeletedUserReference(userId).set({ deletedAt: FieldValue.serverTimestamp() });
}

/** Every write under `users/{userId}` uses this, so a request in flight cannot outlive a purge. */
export function runUserTransaction<Result>(
  userId: string,
  update: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const deletedUser = await transaction.get(getDeletedUserReference(userId));
    if (deletedUser.exists) throw new ApiError('unauthenticated', 'The user is deleted.');
    return update(transaction);
  });
}
