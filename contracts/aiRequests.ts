import { z } from 'zod';

import { timezoneSchema } from './dailyWindow';
import { insightSchema } from './insight';
import { MAX_CHAPTER_TEXT_LENGTH, MAX_SUMMARISED_CHAPTER_COUNT } from './limits';
import { chapterSummarySchema, storySoFarSchema } from './summary';
import { chapterIndexSchema, timestampSchema } from './syncedRecord';

const bookRequestSchema = z.object({
  bookId: z.uuid(),
  uptoChapter: chapterIndexSchema,
});

const summaryRequestSchema = bookRequestSchema.extend({
  /** Decides when the regeneration limit resets. */
  timezone: timezoneSchema.default('UTC'),
  /**
   * Requests a regeneration of the version with this `createdAt`. Once that version is replaced,
   * the same request returns its replacement, so a double tap or a retry regenerates once.
   */
  replacesCreatedAt: timestampSchema.optional(),
});

const summaryResponseSchema = z.object({
  body: z.string(),
  model: z.string(),
  remainingRegenerationCount: z.number().int().nonnegative(),
});

function createChapterListSchema<Item extends z.ZodType<{ chapterIndex: number }>>(item: Item) {
  return z
    .array(item)
    .min(1)
    .max(MAX_SUMMARISED_CHAPTER_COUNT)
    .refine(
      (items) => new Set(items.map(({ chapterIndex }) => chapterIndex)).size === items.length,
      'Duplicate chapterIndex',
    );
}

export const summariseChapterRequestSchema = summaryRequestSchema.extend({
  chapterIndex: chapterIndexSchema,
  text: z.string().trim().min(1).max(MAX_CHAPTER_TEXT_LENGTH),
  isTrimmed: z.boolean().default(false),
});
export type SummariseChapterRequest = z.infer<typeof summariseChapterRequestSchema>;

export const summariseChapterResponseSchema = summaryResponseSchema.extend({
  summary: chapterSummarySchema,
});
export type SummariseChapterResponse = z.infer<typeof summariseChapterResponseSchema>;

export const storySoFarRequestSchema = summaryRequestSchema.extend({
  chapterSummaries: createChapterListSchema(
    chapterSummarySchema
      .pick({ chapterIndex: true, body: true })
      .extend({ createdAt: timestampSchema.default(0) }),
  ),
});
export type StorySoFarRequest = z.infer<typeof storySoFarRequestSchema>;

export const storySoFarResponseSchema = summaryResponseSchema.extend({
  summary: storySoFarSchema,
});
export type StorySoFarResponse = z.infer<typeof storySoFarResponseSchema>;

export const insightsRequestSchema = bookRequestSchema.extend({
  chapterSummaries: createChapterListSchema(
    chapterSummarySchema.pick({
      chapterIndex: true,
      body: true,
      tone: true,
      intensity: true,
      characterNames: true,
    }),
  ),
});
export type InsightsRequest = z.infer<typeof insightsRequestSchema>;

export const insightsResponseSchema = insightSchema;
