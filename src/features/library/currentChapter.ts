import type { ReadingPosition } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { formatMinutes } from '@/components/format';
import { findOpeningChapter } from '@/features/books/progress';

/** The chapter at which the Reader opens. */
export function findCurrentChapter(
  chapters: Chapter[],
  position: ReadingPosition | undefined,
): Chapter | undefined {
  return position ? chapters[position.chapterIndex] : findOpeningChapter(chapters);
}

/** "9 min left", for the rest of the chapter at which the Reader opens. */
export function formatChapterTimeLeft(
  { wordCount }: Chapter,
  position: ReadingPosition | undefined,
  wordsPerMinute: number,
): string {
  const remainingWordCount = wordCount * (1 - (position?.chapterFraction ?? 0));
  return `${formatMinutes(Math.max(1, remainingWordCount / wordsPerMinute))} left`;
}
