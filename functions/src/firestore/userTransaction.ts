import type { Transaction } from 'firebase-admin/firestore';

import { computeHash } from '../computeHash';
import { ApiError } from '../http/ApiError';
import { database } from './database';

/**
 * The marker is permanent, because it tells the user's other devices to erase their copy whenever
 * they next connect. It is therefore empty, and named by a hash instead of `userId`.
 */
function getDeletedUserReference(userId: string) {
  return database.collection('deletedUsers').doc(computeHash(userId));
}

/** After this resolves, no `runUserTransaction` of `userId` commits. */
export async function markUserDeleted(userId: string): Promise<void> {
  await getDeletedUserReference(userId).set({});
}

/** Every write under `users/{userId}` uses this, so a request in flight cannot outlive a purge. */
export function runUserTransaction<Result>(
  userId: string,
  update: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const deletedUser = await transaction.get(getDeletedUserReference(userId));
    if (deletedUser.exists) throw new ApiError('accountDeleted', 'The user is deleted.');
    return update(transaction);
  });
}
