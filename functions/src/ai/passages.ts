import { formatData } from '../llm/formatData';

/** A summary of the chapters from `firstIndex` to `lastIndex`. */
export interface Passage {
  tagName: 'earlier_chapters' | 'chapter' | 'latest_chapter';
  firstIndex: number;
  lastIndex: number;
  text: string;
}

export interface ChapterText {
  chapterIndex: number;
  body: string;
}

export function sortByChapterIndex<Chapter extends ChapterText>(chapters: Chapter[]): Chapter[] {
  return chapters.toSorted((first, second) => first.chapterIndex - second.chapterIndex);
}

export function createChapterPassage({ chapterIndex, body }: ChapterText): Passage {
  return { tagName: 'chapter', firstIndex: chapterIndex, lastIndex: chapterIndex, text: body };
}

/** Holds no indexes: they differ from the book's own chapter numbers, so a model would miscount. */
export function formatPassages(passages: Passage[]): string {
  return passages
    .flatMap(({ tagName, firstIndex, text }, passageIndex) => {
      const previous = passages[passageIndex - 1];
      const followsGap = previous !== undefined && firstIndex > previous.lastIndex + 1;
      return [...(followsGap ? ['<gap/>'] : []), formatData(tagName, text)];
    })
    .join('\n');
}
