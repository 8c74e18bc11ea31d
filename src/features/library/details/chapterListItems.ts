import type { Chapter, ChapterKind } from '@contracts/chapter';

import { formatCount } from '@/components/format';
import { getBodyChapters } from '@/features/books/progress';

/** The number of chapters that show above the current one when Book details opens. */
const CONTEXT_CHAPTER_COUNT = 2;

const KINDS: ChapterKind[] = ['frontMatter', 'body', 'backMatter'];

export type ChapterListItem =
  | { type: 'expander'; key: string; label: string }
  | { type: 'heading'; key: string; kind: ChapterKind }
  | { type: 'chapter'; key: string; chapter: Chapter };

/** The `index` of the first chapter to show, so that the current one is in view without scrolling. */
export function findFirstVisibleIndex(chapters: Chapter[], current: Chapter | undefined): number {
  if (!current || current.kind === 'frontMatter') return 0;
  const earlierChapters = getBodyChapters(chapters).filter(({ index }) => index < current.index);
  return (earlierChapters.slice(-CONTEXT_CHAPTER_COUNT)[0] ?? current).index;
}

/** Groups chapters by kind. One expander replaces those before `firstVisibleIndex`. */
export function createChapterListItems(
  chapters: Chapter[],
  firstVisibleIndex: number,
): ChapterListItem[] {
  const items: ChapterListItem[] = [];
  const hiddenChapters = chapters.filter(({ index }) => index < firstVisibleIndex);
  if (hiddenChapters.length > 0) {
    items.push({ type: 'expander', key: 'expander', label: describeHidden(hiddenChapters) });
  }

  const visibleChapters = chapters.slice(hiddenChapters.length);
  for (const kind of KINDS) {
    const group = visibleChapters.filter((chapter) => chapter.kind === kind);
    // The screen's own "Chapters" heading is enough, unless front matter comes between.
    const needsHeading = kind !== 'body' || items.some(({ type }) => type === 'heading');
    if (group.length > 0 && needsHeading) items.push({ type: 'heading', key: kind, kind });
    for (const chapter of group) items.push({ type: 'chapter', key: chapter.id, chapter });
  }
  return items;
}

function describeHidden(hiddenChapters: Chapter[]): string {
  const bodyCount = getBodyChapters(hiddenChapters).length;
  return bodyCount === 0
    ? 'Show front matter'
    : `Show ${formatCount(bodyCount, 'earlier chapter')}`;
}
