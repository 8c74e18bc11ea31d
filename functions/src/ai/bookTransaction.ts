import type { Transaction } from 'firebase-admin/firestore';

import { getUserReference } from '../firestore/database';
import { runUserTransaction } from '../firestore/userTransaction';
import { ApiError } from '../http/ApiError';
import type { RequestContext } from '../http/RequestContext';

export interface BookContext extends RequestContext {
  bookId: string;
}

function getDeletionReference(userId: string, bookId: string) {
  return getUserReference(userId).collection('aiDeletions').doc(bookId);
}

export async function markAiResultsDeleted(userId: string, bookId: string): Promise<void> {
  await runUserTransaction(userId, (transaction) => {
    transaction.set(getDeletionReference(userId, bookId), { deletedAt: Date.now() });
  });
}

/**
 * Rejects when the book was deleted after the request arrived. A later request passes, because a
 * book that is imported again has the same `bookId`.
 */
export function runBookTransaction<Result>(
  { userId, bookId, now }: BookContext,
  update: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return runUserTransaction(userId, async (transaction) => {
    const deletion = await transaction.get(getDeletionReference(userId, bookId));
    if (deletion.exists && deletion.get('deletedAt') >= now) {
      throw new ApiError('bookDeleted', `Book ${bookId} was deleted during the request.`);
    }
    return update(transaction);
  });
}
