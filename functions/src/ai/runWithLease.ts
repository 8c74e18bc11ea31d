import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';

import { getUserReference } from '../firestore/database';
import { runUserTransaction } from '../firestore/userTransaction';
import { ApiError } from '../http/ApiError';
import type { RequestContext } from '../http/RequestContext';

const MIN_POLL_INTERVAL_MS = 20;
const MAX_POLL_INTERVAL_MS = 400;
/** Covers the writes that follow an LLM call which ends just before the deadline. */
const LEASE_GRACE_MS = 10_000;

function hasStatus(error: unknown, status: GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === status;
}

/** Frees a lease whose holder crashed. The precondition spares one that was acquired meanwhile. */
async function deleteExpiredLease(lease: DocumentReference): Promise<void> {
  const snapshot = await lease.get();
  if (!snapshot.exists || snapshot.get('expiresAt') > Date.now()) return;
  await lease.delete({ lastUpdateTime: snapshot.updateTime }).catch((error: unknown) => {
    if (!hasStatus(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
  });
}

/** Creates without reading: transactions that read and then write one document abort each other. */
async function tryAcquireLease(lease: DocumentReference, { userId, deadline }: RequestContext) {
  try {
    await runUserTransaction(userId, (transaction) => {
      transaction.create(lease, { expiresAt: deadline + LEASE_GRACE_MS });
    });
    return true;
  } catch (error) {
    if (!hasStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    await deleteExpiredLease(lease);
    return false;
  }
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
  let pollIntervalMs = MIN_POLL_INTERVAL_MS;
  while (!(await tryAcquireLease(lease, context))) {
    if (Date.now() >= context.deadline) {
      throw new ApiError('timeout', `Lease ${leaseId} was held until the deadline.`);
    }
    await sleep(pollIntervalMs);
    pollIntervalMs = Math.min(pollIntervalMs * 1.5, MAX_POLL_INTERVAL_MS);
  }
  try {
    return await task();
  } finally {
    await lease.delete();
  }
}
