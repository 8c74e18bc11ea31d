import type { Annotation } from '@contracts/annotation';
import type { ReadingPosition } from '@contracts/book';

import type { ChapterContent, TextLocation, TextRange } from '@/epub/types';

/** A point in the book. Its offset can be computed only once its chapter is loaded. */
export interface Destination {
  chapterIndex: number;
  getTarget(content: ChapterContent): 'start' | number | TextRange;
}

export function locateChapterStart(chapterIndex: number): Destination {
  return { chapterIndex, getTarget: () => 'start' };
}

export function locateOffset({ chapterIndex, textOffset }: TextLocation): Destination {
  return { chapterIndex, getTarget: () => textOffset };
}

/** The page emphasises the range briefly. */
export function locateRange({
  chapterIndex,
  range,
}: {
  chapterIndex: number;
  range: TextRange;
}): Destination {
  return { chapterIndex, getTarget: () => range };
}

export function locatePosition({ chapterIndex, cfi }: ReadingPosition): Destination {
  return { chapterIndex, getTarget: (content) => content.convertCfiToOffset(cfi) ?? 'start' };
}

export function locateAnnotation({ chapterIndex, cfiRange }: Annotation): Destination {
  return { chapterIndex, getTarget: (content) => content.convertCfiToRange(cfiRange) ?? 'start' };
}
