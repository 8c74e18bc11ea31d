import { setTimeout as sleep } from 'node:timers/promises';

import type { DocumentReference } from 'firebase-admin/firestore';

import { getUserReference } from '../firestore/database';
import { runUserTransaction } from '../firestore/userTransaction';
import { ApiError } from '../http/ApiError';
import type { RequestContext } from '../http/RequestContext';

const POLL_INTERVAL_MS = 300;
/** Covers the writes that follow an LLM call which ends just before the deadline. */
const LEASE_GRACE_MS = 10_000;

function tryAcquireLease(lease: DocumentReference, { userId, deadline }: RequestContext) {
  return runUserTransaction(userId, async (transaction) => {
    const current = await transaction.get(lease);
    if (current.exists && current.get('expiresAt') > Date.now()) return false;
    transaction.set(lease, { expiresAt: deadline + LEASE_GRACE_MS });
    return true;
  });
}

/**
 * Runs one `task` at a time for a user's `leaseId`, across all instances. A duplicate request
 * waits here, and its `task` then finds the first request's stored result.
 */
export async function runWithLease<Result>(
  leaseId: string,
  context: RequestContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const lease = getUserReference(context.userId).collection('aiLeases').doc(leaseId);
  while (!(await tryAcquireLease(lease, context))) {
    if (Date.now() + POLL_INTERVAL_MS >= context.deadline) {
      throw new ApiError('timeout', `Lease ${leaseId} was held until the deadline.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  try {
    return await task();
  } finally {
    await lease.delete();
  }
}
