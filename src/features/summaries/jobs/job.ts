import { z } from 'zod';

import { timestampSchema } from '@contracts/syncedRecord';

import type { DeviceValue } from '@/storage/deviceValues';

import type { AiErrorCode } from '../aiErrors';

const pendingJobSchema = z.object({
  /** Generated in this order, after the missing chapter summaries. */
  targets: z.array(z.enum(['story', 'insights'])),
  /** The version of Story so far to regenerate. */
  replacesCreatedAt: timestampSchema.optional(),
  /** The chapters that were missing at the start, which keeps progress steady across a restart. */
  chapterCount: z.number().int().nonnegative(),
});
export type PendingJob = z.infer<typeof pendingJobSchema>;

/** The jobs to resume after a restart, by book id. */
export const PENDING_JOBS: DeviceValue<Record<string, PendingJob>> = {
  name: 'pendingSummaryJobs',
  schema: z.record(z.string(), pendingJobSchema),
  defaultValue: {},
};

export interface JobFailure {
  errorCode: AiErrorCode;
  /** The chapters that the job could continue without. Empty when the failure is not a chapter's. */
  chapterIndexes: number[];
}

/** A book has at most one job, so Story so far and Insights share its chapter requests. */
export type Job = PendingJob &
  ({ status: 'running' | 'waitingForNetwork' } | { status: 'failed'; failure: JobFailure });

/** A chapter has no request once its summary is stored. */
export type ChapterRequest = { status: 'pending' } | { status: 'failed'; errorCode: AiErrorCode };

export interface BookWorkState {
  job: Job | null;
  chapterRequests: Partial<Record<number, ChapterRequest>>;
}
