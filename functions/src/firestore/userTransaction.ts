import { createHash } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../http/ApiError';
import { database } from './database';

/** Longer than the life of an ID token. A TTL policy on `expiresAt` removes the marker. */
const MARKER_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** The marker outlives the purge, so it holds a hash instead of `userId`. */
function getDeletedUserReference(userId: string) {
  return database.collection('deletedUsers').doc(createHash('sha256').update(userId).digest('hex'));
}

/** After this resolves, no `runUserTransaction` of `userId` commits. */
export async function markUserDeleted(userId: string): Promise<void> {
  await getDeletedUserReference(userId).set({
    expiresAt: new Date(Date.now() + MARKER_LIFETIME_MS),
  });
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
