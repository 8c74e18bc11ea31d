import type { ReadingPosition } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { getBodyChapters } from '@/features/books/progress';

/** The chapters of a book that AI requests may contain and that AI results may show. */
export interface ReadScope {
  bodyChapters: Chapter[];
  /** Read `body` chapters. A result that covers any other chapter is hidden. */
  readIndexes: ReadonlySet<number>;
  /** A read chapter whose last page the reader has not reached. */
  heldBackIndex: number | null;
  /** `readIndexes` without `heldBackIndex`, in reading order. Only these are sent. */
  sendableIndexes: number[];
  /** The last of `sendableIndexes`. */
  uptoChapter: number | null;
}

type Position = Pick<ReadingPosition, 'chapterIndex' | 'isChapterEnd'>;

/**
 * A chapter is read from 90%, so its ending can still be unread while `position` is inside it. A
 * later chapter that was read since shows that the reader has moved past it.
 */
function findHeldBackIndex(readChapters: Chapter[], position: Position | undefined): number | null {
  if (!position || position.isChapterEnd) return null;
  const openChapter = readChapters.find(({ index }) => index === position.chapterIndex);
  if (!openChapter) return null;

  const hasMovedPast = readChapters.some(
    ({ index, readAt }) => index > openChapter.index && (readAt ?? 0) >= (openChapter.readAt ?? 0),
  );
  return hasMovedPast ? null : openChapter.index;
}

export function computeReadScope(chapters: Chapter[], position: Position | undefined): ReadScope {
  const bodyChapters = getBodyChapters(chapters);
  const readChapters = bodyChapters.filter(({ isRead }) => isRead);
  const readIndexes = readChapters.map(({ index }) => index);
  const heldBackIndex = findHeldBackIndex(readChapters, position);
  const sendableIndexes = readIndexes.filter((index) => index !== heldBackIndex);
  return {
    bodyChapters,
    readIndexes: new Set(readIndexes),
    heldBackIndex,
    sendableIndexes,
    uptoChapter: sendableIndexes.at(-1) ?? null,
  };
}
