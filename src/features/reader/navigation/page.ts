import type { ChapterContent, TextRange } from '@/epub/types';
import type { PageMessageOf } from '@/webview/messages';

/** The page on screen. */
export interface Page {
  content: ChapterContent;
  pageIndex: number;
  pageCount: number;
  isChapterEnd: boolean;
  visibleRange: TextRange;
  /** The fractions of the chapter before this page, and up to its end. */
  startFraction: number;
  endFraction: number;
}

export function createPage(
  content: ChapterContent,
  { pageIndex, pageCount, visibleRange }: PageMessageOf<'pageChanged'>,
): Page {
  // Text offsets do not depend on the font. A chapter of images has only its pages to measure.
  const hasText = /\S/.test(content.text);
  const { start, end } = hasText ? visibleRange : { start: pageIndex, end: pageIndex + 1 };
  const length = hasText ? content.text.length : pageCount;
  return {
    content,
    pageIndex,
    pageCount,
    isChapterEnd: pageIndex === pageCount - 1,
    visibleRange,
    startFraction: start / length,
    endFraction: end / length,
  };
}
