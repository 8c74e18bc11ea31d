import type { Chapter } from '@contracts/chapter';
import { MAX_ANNOTATION_TEXT_LENGTH } from '@contracts/limits';

import type { ChapterContent, TextRange } from '@/epub/types';
import type { Passage } from '@/features/annotations/annotationRecords';

export function createPassage(
  chapters: Chapter[],
  content: ChapterContent,
  range: TextRange,
): Passage {
  const chapter = chapters[content.index];
  if (!chapter) throw new RangeError(`chapters has no index ${content.index}.`);
  return {
    bookId: chapter.bookId,
    chapterIndex: chapter.index,
    chapterTitle: chapter.title,
    cfiRange: content.convertRangeToCfi(range),
    text: content.getPlainText(range),
  };
}

/**
 * The passage that a reflection is attached to: the last paragraph, or the end of a very long one.
 * In a chapter without text, the title stands for it.
 */
export function findLastPassage(chapters: Chapter[], content: ChapterContent): Passage {
  const paragraph = content.findLastParagraph() ?? { start: 0, end: content.text.length };
  const passage = createPassage(chapters, content, paragraph);
  if (passage.text === '') return { ...passage, text: passage.chapterTitle };
  if (passage.text.length <= MAX_ANNOTATION_TEXT_LENGTH) return passage;
  const cutOffset = paragraph.end - MAX_ANNOTATION_TEXT_LENGTH / 2;
  const wordOffset = content.text.slice(cutOffset, paragraph.end).indexOf(' ') + 1;
  return createPassage(chapters, content, { start: cutOffset + wordOffset, end: paragraph.end });
}
