import type { Session } from '@contracts/session';

import { sortSessions } from './readingDays';

export const DEFAULT_WORDS_PER_MINUTE = 240;
const WORDS_PER_PAGE = 250;
/** Above this pace, pages are being skipped. */
const MAX_WORDS_PER_MINUTE = 900;
/** Below this pace, the book was open but mostly unread. */
const MIN_WORDS_PER_MINUTE = 50;
const MIN_SAMPLE_SECONDS = 60;
const MIN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_COUNT = 30;

/** The median words per minute of recent sessions, or null while there are too few. */
export function measurePace(sessions: readonly Session[]): number | null {
  const paces = sortSessions(sessions)
    .filter(({ seconds }) => seconds >= MIN_SAMPLE_SECONDS)
    .map(({ wordCount, seconds }) => Math.round((wordCount * 60) / seconds))
    .filter((pace) => pace >= MIN_WORDS_PER_MINUTE && pace <= MAX_WORDS_PER_MINUTE)
    .slice(-MAX_SAMPLE_COUNT)
    .sort((first, second) => first - second);
  if (paces.length < MIN_SAMPLE_COUNT) return null;
  return paces[Math.floor(paces.length / 2)] ?? null;
}

/** Pages-equivalent. A session counts no more words than could be read in its time. */
export function countPagesRead(sessions: readonly Session[]): number {
  const totalWordCount = sessions.reduce(
    (sum, { wordCount, seconds }) =>
      sum + Math.min(wordCount, (seconds / 60) * MAX_WORDS_PER_MINUTE),
    0,
  );
  return Math.round(totalWordCount / WORDS_PER_PAGE);
}
