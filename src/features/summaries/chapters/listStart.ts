import type { ReadingPosition } from '@contracts/book';

import type { ReadScope } from '../planning/readScope';

/** Folding fewer rows than this saves no space. */
const MIN_FOLDED_ROW_COUNT = 4;

/**
 * The number of rows to fold away, so that the list opens at the chapter that the reader has just
 * finished: the one before `position`, or the last read one when that was marked read later.
 */
export function countFoldedRows(
  { bodyChapters }: ReadScope,
  position: Pick<ReadingPosition, 'chapterIndex' | 'updatedAt'> | undefined,
): number {
  const lastReadChapter = bodyChapters.filter(({ isRead }) => isRead).at(-1);
  if (!lastReadChapter) return 0;

  const isPositionNewer = position && position.updatedAt >= (lastReadChapter.readAt ?? 0);
  const firstShownIndex = isPositionNewer ? position.chapterIndex - 1 : lastReadChapter.index;
  const rowCount = bodyChapters.filter(({ index }) => index <= firstShownIndex).length - 1;
  return rowCount < MIN_FOLDED_ROW_COUNT ? 0 : rowCount;
}
