import { z } from 'zod';

import {
  chapterIndexSchema,
  percentSchema,
  syncedRecordSchema,
  timestampSchema,
} from './syncedRecord';

export const bookSchema = syncedRecordSchema.extend({
  userId: z.string(),
  title: z.string(),
  author: z.string(),
  /** BCP 47 tag from the package document. */
  language: z.string().nullable(),
  /** `BookStore` key of the cover image. */
  coverPath: z.string().nullable(),
  /** `BookStore` key of the directory that holds the book's files. */
  fileKey: z.string(),
  /** SHA-256 of the EPUB file, in hexadecimal. */
  fileHash: z.string(),
  source: z.enum(['import', 'catalogue']),
  sourceId: z.string().nullable(),
  chapterCount: z.number().int().nonnegative(),
  status: z.enum(['unread', 'reading', 'finished']),
  addedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
});
export type Book = z.infer<typeof bookSchema>;

/** `id` equals `bookId`: a book has one position. */
export const readingPositionSchema = syncedRecordSchema.extend({
  bookId: z.uuid(),
  chapterIndex: chapterIndexSchema,
  cfi: z.string(),
  percentBook: percentSchema,
  /** Fraction of the chapter's text before the current page, from 0 to 1. */
  chapterFraction: z.number().min(0).max(1),
  /** The `chapterFraction` from which the reader has paged forward without a jump. */
  scrollStartFraction: z.number().min(0).max(1).optional(),
  /** Whether the current page is the chapter's last page. */
  isChapterEnd: z.boolean(),
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;
