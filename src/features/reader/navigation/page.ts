import type { ChapterContent, TextRange } from '@/epub/types';
import type { PageMessageOf } from '@/webview/messages';

/** Up to this much text per image, a chapter is a comic or a picture book. */
const MAX_CAPTION_LENGTH = 200;

/** The page on screen. */
export interface Page {
  content: ChapterContent;
  pageIndex: number;
  pageCount: number;
  isChapterEnd: boolean;
  isPictureChapter: boolean;
  visibleRange: TextRange;
  /** The fractions of the chapter before this page, and up to its end. */
  startFraction: number;
  endFraction: number;
}

export function hasMostlyPictures({ text, imagePaths }: ChapterContent): boolean {
  return text.trim().length <= imagePaths.length * MAX_CAPTION_LENGTH;
}

export function createPage(
  content: ChapterContent,
  { pageIndex, pageCount, visibleRange }: PageMessageOf<'pageChanged'>,
): Page {
  // Text offsets do not depend on the font. A chapter of images has only its pages to measure.
  const isPictureChapter = hasMostlyPictures(content);
  const { start, end } = isPictureChapter ? { start: pageIndex, end: pageIndex + 1 } : visibleRange;
  const length = isPictureChapter ? pageCount : content.text.length;
  return {
    content,
    pageIndex,
    pageCount,
    isChapterEnd: pageIndex === pageCount - 1,
    isPictureChapter,
    visibleRange,
    startFraction: start / length,
    endFraction: end / length,
  };
}
