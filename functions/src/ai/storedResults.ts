import type { z } from 'zod';

import type { SyncedRecord } from '@contracts/syncedRecord';

import { getRecordReference, setSyncedRecord } from '../firestore/syncedRecords';
import { runBookTransaction, type BookContext } from './bookTransaction';
import { runWithLease } from './runWithLease';

type ResultCollection = 'summaries' | 'insights';

export async function loadResult<Result extends SyncedRecord>(
  {
    collection,
    id,
    schema,
  }: { collection: ResultCollection; id: string; schema: z.ZodType<Result> },
  { userId }: BookContext,
): Promise<Result | undefined> {
  const snapshot = await getRecordReference(userId, collection, id).get();
  return snapshot.exists ? schema.parse(snapshot.data()) : undefined;
}

export async function storeResult(
  collection: ResultCollection,
  result: SyncedRecord,
  context: BookContext,
): Promise<void> {
  const reference = getRecordReference(context.userId, collection, result.id);
  // Each write takes the user's next sync `sequence`. Chapters that finish together queue here for
  // milliseconds, where their transactions would abort each other and back off for seconds.
  await runWithLease('syncSequence', context, () =>
    runBookTransaction(context, (transaction) => setSyncedRecord(transaction, reference, result)),
  );
}

/** A time later than `stored`'s, even if another instance's clock is ahead. */
export function getNextTimestamp(stored: SyncedRecord | undefined): number {
  return Math.max(Date.now(), (stored?.updatedAt ?? 0) + 1);
}
