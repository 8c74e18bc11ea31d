import type { Chapter } from '@contracts/chapter';

import { formatPercent } from '@/components/format';
import { computePercentBook } from '@/features/books/progress';

import type { Page } from '../navigation/page';

export function describePage(chapters: Chapter[], page: Page) {
  const { content, startFraction, isChapterEnd } = page;
  const chapter = chapters[content.index];
  const position = { chapterIndex: content.index, chapterFraction: startFraction, isChapterEnd };
  return {
    chapterTitle: chapter?.title ?? '',
    percentText: formatPercent(computePercentBook(chapters, position)),
    remainingWordCount: (chapter?.wordCount ?? 0) * (1 - startFraction),
  };
}
