import { z } from 'zod';

import { syncedRecordSchema, timestampSchema } from './syncedRecord';

/**
 * States that a book was deleted at `updatedAt`. `id` is the book's id, which a later import of the
 * same file reuses, so `Book.addedAt` tells the deleted copy from the new one.
 */
export const bookDeletionSchema = syncedRecordSchema.extend({
  /** `addedAt` of the deleted copy. It exceeds `updatedAt` when two device clocks disagree. */
  bookAddedAt: timestampSchema,
});
export type BookDeletion = z.infer<typeof bookDeletionSchema>;

/** Keeps a deleted book in the count of books finished. `id` is the book's id. */
export const bookCompletionSchema = syncedRecordSchema.extend({ finishedAt: timestampSchema });
export type BookCompletion = z.infer<typeof bookCompletionSchema>;

/** The highest `Book.addedAt` that `deletion` applies to. */
export function getDeletionCutoff(deletion: BookDeletion): number {
  return Math.max(deletion.updatedAt, deletion.bookAddedAt);
}

export function isCopyDeleted(bookAddedAt: number, deletion: BookDeletion | undefined): boolean {
  return deletion !== undefined && bookAddedAt <= getDeletionCutoff(deletion);
}
