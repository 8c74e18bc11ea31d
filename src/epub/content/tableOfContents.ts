import type { ChapterBoundary, SourcePoint } from '@contracts/chapter';

import { comparePoints, type StoredTocEntry } from '../storedBook';
import type { TocEntry } from '../types';
import { findFirstIndex } from './findFirstIndex';

export function findChapterIndex(chapters: readonly ChapterBoundary[], point: SourcePoint): number {
  return Math.max(findFirstIndex(chapters, ({ start }) => comparePoints(start, point) > 0) - 1, 0);
}

/** Lists the book's own entries, plus one for each chapter that has none. */
export function createTableOfContents(
  storedEntries: StoredTocEntry[],
  chapters: readonly ChapterBoundary[],
): TocEntry[] {
  const entriesByChapter = chapters.map((): StoredTocEntry[] => []);
  for (const entry of storedEntries)
    entriesByChapter[findChapterIndex(chapters, entry.point)]?.push(entry);

  return chapters.flatMap((chapter, chapterIndex) => {
    const entries = entriesByChapter[chapterIndex] ?? [];
    if (entries.length === 0) return { title: chapter.title, depth: 0, chapterIndex, href: null };
    return entries.map(({ title, depth, href, point }) => ({
      // A bare number reads as it does in the chapter's own title.
      title: chapter.title.endsWith(`Chapter ${title}`) ? `Chapter ${title}` : title,
      depth,
      chapterIndex,
      href: comparePoints(point, chapter.start) === 0 ? null : href,
    }));
  });
}
