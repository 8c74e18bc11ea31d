import type { ReadingPosition } from '@contracts/book';
import type { ChapterBoundary } from '@contracts/chapter';

type ChapterSize = Pick<ChapterBoundary, 'index' | 'kind' | 'wordCount'>;
type ChapterPosition = Pick<ReadingPosition, 'chapterIndex' | 'chapterFraction' | 'isChapterEnd'>;

export function getBodyChapters<T extends ChapterSize>(chapters: readonly T[]): T[] {
  return chapters.filter((chapter) => chapter.kind === 'body');
}

/** The chapter at which a book without a position opens. */
export function findOpeningChapter<T extends ChapterSize>(chapters: readonly T[]): T | undefined {
  return chapters.find((chapter) => chapter.kind === 'body') ?? chapters[0];
}

function getPassedFraction(chapter: ChapterSize, position: ChapterPosition | undefined): number {
  if (!position || chapter.index > position.chapterIndex) return 0;
  if (chapter.index < position.chapterIndex || position.isChapterEnd) return 1;
  return position.chapterFraction;
}

/** The share of body words before `position`, from 0 to 100. */
export function computePercentBook(
  chapters: readonly ChapterSize[],
  position: ChapterPosition,
): number {
  let totalWeight = 0;
  let passedWeight = 0;
  for (const chapter of getBodyChapters(chapters)) {
    // A picture book has no words, and still needs a percentage.
    const weight = Math.max(chapter.wordCount, 1);
    totalWeight += weight;
    passedWeight += weight * getPassedFraction(chapter, position);
  }
  return totalWeight === 0 ? 0 : (passedWeight / totalWeight) * 100;
}

/** The body words after `position`; all of them when there is no position. */
export function countRemainingWords(
  chapters: readonly ChapterSize[],
  position: ChapterPosition | undefined,
): number {
  const remainingWordCount = getBodyChapters(chapters).reduce(
    (sum, chapter) => sum + chapter.wordCount * (1 - getPassedFraction(chapter, position)),
    0,
  );
  return Math.round(remainingWordCount);
}
