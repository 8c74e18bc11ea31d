import type { Chapter, ChapterKind } from '@contracts/chapter';

import { formatCount } from '@/components/format';
import { getBodyChapters } from '@/features/books/progress';

/** The number of chapters that show above the current one when Book details opens. */
const CONTEXT_CHAPTER_COUNT = 2;

export type ChapterListItem =
  | { type: 'expander'; key: string; label: string }
  | { type: 'heading'; key: string; kind: ChapterKind }
  | { type: 'chapter'; key: string; chapter: Chapter };

/** The `index` of the first chapter to show, so that the current one is in view without scrolling. */
export function findFirstVisibleIndex(chapters: Chapter[], current: Chapter | undefined): number {
  if (!current) return 0;
  const earlierChapters = getBodyChapters(chapters).filter(({ index }) => index < current.index);
  return (earlierChapters.slice(-CONTEXT_CHAPTER_COUNT)[0] ?? current).index;
}

/** Adds a heading where the kind changes. One expander replaces all before `firstVisibleIndex`. */
export function createChapterListItems(
  chapters: Chapter[],
  firstVisibleIndex: number,
): ChapterListItem[] {
  const items: ChapterListItem[] = [];
  const hiddenChapters = chapters.filter(({ index }) => index < firstVisibleIndex);
  if (hiddenChapters.length > 0) {
    items.push({ type: 'expander', key: 'expander', label: describeHidden(hiddenChapters) });
  }

  // The screen's own "Chapters" heading serves the first run of body chapters.
  let previousKind: ChapterKind = 'body';
  for (const chapter of chapters.slice(hiddenChapters.length)) {
    const { id, kind } = chapter;
    if (kind !== previousKind) items.push({ type: 'heading', key: `heading/${id}`, kind });
    items.push({ type: 'chapter', key: id, chapter });
    previousKind = kind;
  }
  return items;
}

function describeHidden(hiddenChapters: Chapter[]): string {
  const bodyCount = getBodyChapters(hiddenChapters).length;
  return bodyCount === 0
    ? 'Show front matter'
    : `Show ${formatCount(bodyCount, 'earlier chapter')}`;
}
