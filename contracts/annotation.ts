import { z } from 'zod';

import { MAX_ANNOTATION_TEXT_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { chapterIndexSchema, syncedRecordSchema, timestampSchema } from './syncedRecord';

export const highlightColorSchema = z.enum(['yellow', 'green', 'blue', 'pink']);
export type HighlightColor = z.infer<typeof highlightColorSchema>;

export const annotationSchema = syncedRecordSchema.extend({
  bookId: z.uuid(),
  chapterIndex: chapterIndexSchema,
  /** Copied from the chapter, so that a list across books loads no outline. */
  chapterTitle: z.string(),
  cfiRange: z.string(),
  text: z.string().max(MAX_ANNOTATION_TEXT_LENGTH),
  kind: z.enum(['highlight', 'quote', 'note']),
  color: highlightColorSchema.nullable(),
  noteBody: z.string().max(MAX_NOTE_LENGTH).nullable(),
  /** The reflection question that `noteBody` answers. */
  question: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Annotation = z.infer<typeof annotationSchema>;
