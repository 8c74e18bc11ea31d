import { z } from 'zod';

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();
export const chapterIndexSchema = z.number().int().nonnegative();
export const percentSchema = z.number().min(0).max(100);

export const syncedRecordSchema = z.object({
  id: z.uuid(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
