import { z } from 'zod';

import { toneSchema } from './summary';
import { percentSchema, syncedRecordSchema, timestampSchema } from './syncedRecord';

export const PERSONALITY_MIN_CHAPTER_COUNT = 3;
export const PERSONALITY_REFRESH_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
export const MAX_PERSONALITY_TITLE_COUNT = 20;
export const MAX_PERSONALITY_TITLE_LENGTH = 200;
/** The number of days, ending today, over which `readingDayCount` is counted. */
export const HABIT_WINDOW_DAY_COUNT = 28;

export const genreSchema = z.enum([
  'adventure',
  'biography',
  'children',
  'comedy',
  'fantasy',
  'history',
  'horror',
  'literary',
  'mystery',
  'philosophy',
  'poetry',
  'practical',
  'romance',
  'science',
  'scienceFiction',
]);
export type Genre = z.infer<typeof genreSchema>;

export const traitSchema = z.enum([
  'nightOwl',
  'earlyBird',
  'thrillSeeking',
  'reflective',
  'warmHearted',
  'curious',
  'wideRanging',
  'swift',
  'steady',
]);
export type Trait = z.infer<typeof traitSchema>;

export const personalityTypeSchema = z.enum([
  'nightPhilosopher',
  'midnightSleuth',
  'morningLark',
  'stormChaser',
  'deepDiver',
  'openHeart',
  'cartographer',
  'islandHopper',
  'comet',
  'lighthouseKeeper',
  'seedling',
]);
export type PersonalityType = z.infer<typeof personalityTypeSchema>;

const countSchema = z.number().int().nonnegative();

/** Totals that the app derives from its own records, so the function works with sync off. */
export const readingHabitsSchema = z.object({
  /** Share of reading time in sessions that began from 21:00 to 04:59. */
  nightPercent: percentSchema,
  /** Share of reading time in sessions that began from 05:00 to 09:59. */
  morningPercent: percentSchema,
  /** Null until enough reading has been measured. */
  wordsPerMinute: countSchema.nullable(),
  readingDayCount: countSchema.max(HABIT_WINDOW_DAY_COUNT),
  /** The number of summarised chapters of each tone. */
  toneCounts: z.partialRecord(toneSchema, countSchema),
});
export type ReadingHabits = z.infer<typeof readingHabitsSchema>;

/** Everything that the traits are computed from. */
export const personalityEvidenceSchema = readingHabitsSchema.extend({
  /** The number of books of each genre. */
  genreCounts: z.partialRecord(genreSchema, countSchema),
});
export type PersonalityEvidence = z.infer<typeof personalityEvidenceSchema>;

/** `id` equals `userId`. It holds no title and no book text. */
export const personalitySchema = syncedRecordSchema.extend({
  id: z.string().min(1),
  userId: z.string(),
  type: personalityTypeSchema,
  description: z.string(),
  traits: z.record(traitSchema, percentSchema),
  evidence: personalityEvidenceSchema,
  createdAt: timestampSchema,
});
export type Personality = z.infer<typeof personalitySchema>;

export const personalityRequestSchema = z.object({
  readChapterCount: z.number().int().min(PERSONALITY_MIN_CHAPTER_COUNT),
  titles: z
    .array(z.string().max(MAX_PERSONALITY_TITLE_LENGTH))
    .min(1)
    .max(MAX_PERSONALITY_TITLE_COUNT),
  habits: readingHabitsSchema,
});
export type PersonalityRequest = z.infer<typeof personalityRequestSchema>;

export function isPersonalityCurrent(
  { createdAt }: Pick<Personality, 'createdAt'>,
  now: number,
): boolean {
  return now < createdAt + PERSONALITY_REFRESH_INTERVAL_MS;
}
