import { z } from 'zod';

import { chapterIndexSchema, syncedRecordSchema, timestampSchema } from './syncedRecord';

export const chapterKindSchema = z.enum(['frontMatter', 'body', 'backMatter']);
export type ChapterKind = z.infer<typeof chapterKindSchema>;

/** A point in the EPUB's source: a character offset into one decoded spine item. */
export const sourcePointSchema = z.object({
  spineIndex: z.number().int().nonnegative(),
  sourceOffset: z.number().int().nonnegative(),
});
export type SourcePoint = z.infer<typeof sourcePointSchema>;

/** The part of a chapter that is computed once, at import. */
export const chapterBoundarySchema = z.object({
  index: chapterIndexSchema,
  title: z.string(),
  href: z.string(),
  wordCount: z.number().int().nonnegative(),
  kind: chapterKindSchema,
  start: sourcePointSchema,
  end: sourcePointSchema,
});
export type ChapterBoundary = z.infer<typeof chapterBoundarySchema>;

/** All chapter boundaries of one book. `id` equals `bookId`. */
export const outlineSchema = syncedRecordSchema.extend({
  bookId: z.uuid(),
  chapters: z.array(chapterBoundarySchema),
});
export type Outline = z.infer<typeof outlineSchema>;

/**
 * The part of a chapter that the reader changes. The record exists only after the first change, so
 * importing the same file on a second device cannot overwrite read state.
 */
export const chapterStateSchema = syncedRecordSchema.extend({
  bookId: z.uuid(),
  index: chapterIndexSchema,
  kind: chapterKindSchema,
  isRead: z.boolean(),
  readAt: timestampSchema.nullable(),
});
export type ChapterState = z.infer<typeof chapterStateSchema>;

export type Chapter = ChapterBoundary & Pick<ChapterState, 'id' | 'bookId' | 'isRead' | 'readAt'>;
