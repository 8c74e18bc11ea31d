import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import { dailyWindowSchema, isWindowOpen } from './dailyWindow';
import {
  MAX_CHAPTER_CHARACTER_COUNT,
  MAX_CHAPTER_SUMMARY_LENGTH,
  MAX_CHARACTER_NAME_LENGTH,
  MAX_REGENERATIONS_PER_DAY,
} from './limits';
import { chapterIndexSchema, syncedRecordSchema, timestampSchema } from './syncedRecord';

export const toneSchema = z.enum([
  'adventurous',
  'dramatic',
  'calm',
  'intense',
  'joyful',
  'melancholy',
  'tense',
]);
export type Tone = z.infer<typeof toneSchema>;

export const intensitySchema = z.number().int().min(1).max(5);
const characterNameSchema = z.string().trim().min(1).max(MAX_CHARACTER_NAME_LENGTH);

const summaryBaseSchema = syncedRecordSchema.extend({
  bookId: z.uuid(),
  uptoChapter: chapterIndexSchema,
  /** BCP 47 tag of the language that the model wrote in. */
  language: z.string(),
  model: z.string(),
  /** Increases with every generation, so it also identifies the version. */
  createdAt: timestampSchema,
  /** Regenerations within `regenWindow`. Read it through `getRemainingRegenerationCount`. */
  regenCountToday: z.number().int().nonnegative(),
  regenWindow: dailyWindowSchema.nullable(),
});

/** `uptoChapter` equals `chapterIndex`: the summary depends on that chapter's text alone. */
export const chapterSummarySchema = summaryBaseSchema.extend({
  scope: z.literal('chapter'),
  chapterIndex: chapterIndexSchema,
  body: z.string().trim().min(1).max(MAX_CHAPTER_SUMMARY_LENGTH),
  tone: toneSchema,
  intensity: intensitySchema,
  /** Most prominent first. */
  characterNames: z.array(characterNameSchema).max(MAX_CHAPTER_CHARACTER_COUNT),
  /** Whether the middle of the chapter's text was left out of the request. */
  isTrimmed: z.boolean(),
});
export type ChapterSummary = z.infer<typeof chapterSummarySchema>;

export const bookKindSchema = z.enum(['fiction', 'nonFiction']);

/** `heading` is plain text in the book's language; `body` is Markdown. */
const storyPartSchema = z.object({ heading: z.string(), body: z.string() });
export type StoryPart = z.infer<typeof storyPartSchema>;

export const storySoFarSchema = summaryBaseSchema.extend({
  scope: z.literal('so_far'),
  chapterIndex: z.null(),
  /** All of `parts` as one Markdown document. */
  body: z.string(),
  bookKind: bookKindSchema,
  parts: z.object({
    story: storyPartSchema,
    whereYouLeftOff: storyPartSchema,
    openThreads: storyPartSchema,
  }),
  /** The chapter summaries that it was made from, in reading order. */
  coverage: z.array(
    z.object({ chapterIndex: chapterIndexSchema, summaryCreatedAt: timestampSchema }),
  ),
});
export type StorySoFar = z.infer<typeof storySoFarSchema>;

export const summarySchema = z.discriminatedUnion('scope', [
  chapterSummarySchema,
  storySoFarSchema,
]);
export type Summary = z.infer<typeof summarySchema>;

export function getChapterSummaryId(bookId: string, chapterIndex: number): string {
  return createNameBasedUuid(`summary/chapter/${chapterIndex}`, bookId);
}

export function getStorySoFarId(bookId: string): string {
  return createNameBasedUuid('summary/so_far', bookId);
}

export function getRemainingRegenerationCount(
  { regenCountToday, regenWindow }: Pick<Summary, 'regenCountToday' | 'regenWindow'>,
  now: number,
  timezone: string,
): number {
  const usedCount = regenWindow && isWindowOpen(regenWindow, now, timezone) ? regenCountToday : 0;
  return MAX_REGENERATIONS_PER_DAY - usedCount;
}

/** Whether `story` was made from exactly these versions of `chapterSummaries`. */
export function isStorySoFarCurrent(
  story: Pick<StorySoFar, 'coverage'>,
  chapterSummaries: Pick<ChapterSummary, 'chapterIndex' | 'createdAt'>[],
): boolean {
  const createdAtByIndex = new Map(
    chapterSummaries.map(({ chapterIndex, createdAt }) => [chapterIndex, createdAt]),
  );
  return (
    story.coverage.length === createdAtByIndex.size &&
    story.coverage.every(
      ({ chapterIndex, summaryCreatedAt }) =>
        createdAtByIndex.get(chapterIndex) === summaryCreatedAt,
    )
  );
}
