import type { Chapter } from '@contracts/chapter';

import type { TocEntry } from '@/epub/types';

export interface ContentsRow {
  entry: TocEntry;
  isHeading: boolean;
  isCurrent: boolean;
  isRead: boolean;
}

type ChapterLabel = Pick<Chapter, 'title' | 'isRead'>;

/**
 * Maps each chapter's index to the index of the entry that stands for it. A chapter can also hold a
 * part heading and subsections, so this is the entry that its title ends with, or else its first.
 */
function findChapterEntries(entries: TocEntry[], chapters: ChapterLabel[]): Map<number, number> {
  const entryIndexes = new Map<number, number>();
  for (const [entryIndex, { chapterIndex, title }] of entries.entries()) {
    if (!entryIndexes.has(chapterIndex) || chapters[chapterIndex]?.title.endsWith(title))
      entryIndexes.set(chapterIndex, entryIndex);
  }
  return entryIndexes;
}

export function listContentsRows(
  entries: TocEntry[],
  chapters: ChapterLabel[],
  currentChapterIndex: number | undefined,
): ContentsRow[] {
  const entryIndexes = findChapterEntries(entries, chapters);
  return entries.map((entry, index) => {
    const chapterEntryIndex = entryIndexes.get(entry.chapterIndex) ?? index;
    const isChapter = index === chapterEntryIndex;
    return {
      entry,
      isHeading: index < chapterEntryIndex || (entries[index + 1]?.depth ?? 0) > entry.depth,
      isCurrent: isChapter && entry.chapterIndex === currentChapterIndex,
      isRead: isChapter && chapters[entry.chapterIndex]?.isRead === true,
    };
  });
}
