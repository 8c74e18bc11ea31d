import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import { INSIGHT_REFRESH_CHAPTER_COUNT } from './limits';
import { intensitySchema, toneSchema } from './summary';
import { chapterIndexSchema, syncedRecordSchema, timestampSchema } from './syncedRecord';

export const characterRoleSchema = z.enum(['protagonist', 'antagonist', 'supporting']);
export type CharacterRole = z.infer<typeof characterRoleSchema>;

export const characterSchema = z.object({
  name: z.string(),
  /** Other names that the covered chapters use for this person. */
  aliases: z.array(z.string()),
  role: characterRoleSchema,
  /** Empty when the model insisted on an alias that the covered chapters do not support. */
  description: z.string(),
  /** The first of `chapterIndexes`. */
  firstChapter: chapterIndexSchema,
  /** The covered chapters whose `characterNames` hold `name` or an alias, in reading order. */
  chapterIndexes: z.array(chapterIndexSchema),
});
export type Character = z.infer<typeof characterSchema>;

export const vibeSchema = z.object({
  chapterIndex: chapterIndexSchema,
  tone: toneSchema,
  intensity: intensitySchema,
});
export type Vibe = z.infer<typeof vibeSchema>;

export const insightSchema = syncedRecordSchema.extend({
  bookId: z.uuid(),
  uptoChapter: chapterIndexSchema,
  /** The chapters that it was made from, in reading order. */
  chapterIndexes: z.array(chapterIndexSchema),
  /** Protagonists first, then by number of appearances. Empty for a book without characters. */
  characters: z.array(characterSchema),
  vibes: z.array(vibeSchema),
  createdAt: timestampSchema,
});
export type Insight = z.infer<typeof insightSchema>;

export function getInsightId(bookId: string): string {
  return createNameBasedUuid('insight', bookId);
}

/** Whether `insight` can stay in use for a reader who has read `chapterIndexes`. */
export function isInsightCurrent(
  insight: Pick<Insight, 'uptoChapter' | 'chapterIndexes'>,
  { uptoChapter, chapterIndexes }: Pick<Insight, 'uptoChapter' | 'chapterIndexes'>,
): boolean {
  const readIndexes = new Set(chapterIndexes);
  const uncoveredCount = readIndexes.size - insight.chapterIndexes.length;
  return (
    insight.chapterIndexes.every((chapterIndex) => readIndexes.has(chapterIndex)) &&
    uptoChapter - insight.uptoChapter < INSIGHT_REFRESH_CHAPTER_COUNT &&
    uncoveredCount < INSIGHT_REFRESH_CHAPTER_COUNT
  );
}
