import { z } from 'zod';

import { COLLECTION_NAMES } from './collections';
import { timestampSchema } from './syncedRecord';

export const MAX_SYNC_BATCH_RECORD_COUNT = 200;
/** A batch closes at the record that takes its JSON past this many characters. */
export const MAX_SYNC_BATCH_LENGTH = 500_000;
/** How far a record's `updatedAt` may lie beyond the server's time. */
export const MAX_CLOCK_SKEW_MS = 60_000;

const collectionNameSchema = z.enum(COLLECTION_NAMES);

/** For each collection, the server's `sequence` up to which a device holds every change. */
export const syncCursorSchema = z.partialRecord(
  collectionNameSchema,
  z.number().int().nonnegative(),
);
export type SyncCursor = z.infer<typeof syncCursorSchema>;

/** `record` is validated on its own, so that an invalid one does not fail the request. */
const changeSchema = z.object({ collection: collectionNameSchema, record: z.unknown() });
export type Change = z.infer<typeof changeSchema>;

const uploadSchema = changeSchema.extend({
  /** `addedAt` of the sender's copy of the book that `record` is deleted with. */
  bookAddedAt: timestampSchema.optional(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const syncRequestSchema = z.object({
  uploads: z.array(uploadSchema).max(MAX_SYNC_BATCH_RECORD_COUNT),
  /** Only the collections that it names are downloaded. */
  cursor: syncCursorSchema,
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const uploadResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted') }),
  /** The server holds `record` instead. */
  z.object({ status: z.literal('superseded'), record: z.unknown() }),
  z.object({ status: z.literal('bookDeleted') }),
  z.object({ status: z.literal('invalid') }),
]);
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const syncResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('applied'),
    /** One for each upload, in the same order. */
    results: z.array(uploadResultSchema),
    downloads: z.array(changeSchema),
    cursor: syncCursorSchema,
    hasMore: z.boolean(),
  }),
  /** Nothing was written. The device lowers `updatedAt` to `maxUpdatedAt` and sends again. */
  z.object({ status: z.literal('clockAhead'), maxUpdatedAt: timestampSchema }),
]);
export type SyncResponse = z.infer<typeof syncResponseSchema>;
