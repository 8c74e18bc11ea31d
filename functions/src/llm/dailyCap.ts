import { FieldValue } from 'firebase-admin/firestore';

import { MAX_LLM_CALLS_PER_DAY } from '@contracts/limits';

import { getUserReference } from '../firestore/database';
import { runUserTransaction } from '../firestore/userTransaction';
import { ApiError } from '../http/ApiError';
import type { RequestContext } from '../http/RequestContext';

/**
 * Counts by UTC date, which a client cannot influence. The increment precedes the read, so
 * concurrent calls cannot exceed the cap and do not contend for a read lock.
 */
export async function countLlmCall({ userId, now }: RequestContext): Promise<void> {
  const utcDate = new Date(now).toISOString().slice(0, 10);
  const usage = getUserReference(userId).collection('usage').doc(utcDate);
  await runUserTransaction(userId, (transaction) => {
    transaction.set(usage, { llmCallCount: FieldValue.increment(1) }, { merge: true });
  });
  if ((await usage.get()).get('llmCallCount') > MAX_LLM_CALLS_PER_DAY) {
    throw new ApiError('dailyLimitReached', `More than ${MAX_LLM_CALLS_PER_DAY} LLM calls today.`);
  }
}
