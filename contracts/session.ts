import { z } from 'zod';

import { percentSchema, syncedRecordSchema, timestampSchema } from './syncedRecord';

export const sessionSchema = syncedRecordSchema.extend({
  bookId: z.uuid(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  seconds: z.number().int().nonnegative(),
  /** The calendar date in the timezone that was in force during the session. */
  localDate: z.iso.date(),
  /** The hour of `startedAt` in that timezone, from 0 to 23. */
  localHour: z.number().int().min(0).max(23),
  /** Words on the pages that the reader turned forward during the session. */
  wordCount: z.number().int().nonnegative(),
  percentBook: percentSchema,
  dailyGoalMin: z.number().int().positive(),
});
export type Session = z.infer<typeof sessionSchema>;
