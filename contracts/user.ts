import { z } from 'zod';

import { DAILY_GOAL_MIN_RANGE, FONT_SIZE_RANGE, LINE_HEIGHT_RANGE } from './limits';
import { syncedRecordSchema, timestampSchema } from './syncedRecord';

/** `id` is the Firebase `uid`. */
export const userSchema = syncedRecordSchema.extend({
  id: z.string().min(1),
  providerSub: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
  dailyGoalMin: z.number().int().min(DAILY_GOAL_MIN_RANGE.min).max(DAILY_GOAL_MIN_RANGE.max),
  /** IANA timezone name. */
  timezone: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const readerThemeSchema = z.enum(['light', 'sepia', 'dark']);
export type ReaderTheme = z.infer<typeof readerThemeSchema>;

export const readerFontSchema = z.enum(['literata', 'inter', 'atkinson']);
export type ReaderFont = z.infer<typeof readerFontSchema>;

export const appearanceSchema = z.object({
  theme: readerThemeSchema,
  font: readerFontSchema,
  fontSize: z.number().int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
  lineHeight: z.number().min(LINE_HEIGHT_RANGE.min).max(LINE_HEIGHT_RANGE.max),
});
export type Appearance = z.infer<typeof appearanceSchema>;

/** `id` equals `userId`. */
export const readerPrefsSchema = syncedRecordSchema.extend({
  id: z.string().min(1),
  userId: z.string(),
  ...appearanceSchema.shape,
  showsReflectionQuestions: z.boolean(),
  librarySort: z.enum(['recent', 'title', 'progress']),
});
export type ReaderPrefs = z.infer<typeof readerPrefsSchema>;
