import type { Chapter } from '@contracts/chapter';

import { TimeSlicer } from '@/epub/TimeSlicer';
import type { OpenedBook, SearchMatch, TextLocation } from '@/epub/types';

export const MAX_MATCH_COUNT = 200;

type SearchedChapter = Pick<Chapter, 'index' | 'kind' | 'isRead'>;

export interface SearchOptions {
  query: string;
  chapters: SearchedChapter[];
  /** Nothing at or after this location is returned. Null searches the whole book. */
  limit: TextLocation | null;
  signal: AbortSignal;
  /** Called with all matches so far, after each chapter that adds some. */
  onMatches(matches: SearchMatch[]): void;
}

/** An excerpt must not show the text that follows the limit either. */
function trimToLimit(matches: SearchMatch[], limitOffset: number): SearchMatch[] {
  return matches
    .filter(({ range }) => range.end <= limitOffset)
    .map((match) => {
      const after = match.excerpt.after.slice(0, limitOffset - match.range.end);
      return { ...match, excerpt: { ...match.excerpt, after } };
    });
}

/** A new book opens after its front matter, and a preface that was skipped can reveal the plot. */
function isWithinLimit({ index, kind, isRead }: SearchedChapter, limit: TextLocation): boolean {
  return (
    index === limit.chapterIndex || (index < limit.chapterIndex && (kind === 'body' || isRead))
  );
}

/** Searches in reading order, and stops at `MAX_MATCH_COUNT`. */
export async function searchBook(openedBook: OpenedBook, options: SearchOptions): Promise<void> {
  const { query, chapters, limit, signal, onMatches } = options;
  const slicer = new TimeSlicer();
  let matches: SearchMatch[] = [];

  for (const { index } of chapters.filter((chapter) => !limit || isWithinLimit(chapter, limit))) {
    const chapterMatches = await openedBook.searchChapter(index, query);
    await slicer.yieldIfNeeded();
    if (signal.aborted) return;
    const allowedMatches =
      index === limit?.chapterIndex
        ? trimToLimit(chapterMatches, limit.textOffset)
        : chapterMatches;
    if (allowedMatches.length === 0) continue;
    matches = [...matches, ...allowedMatches].slice(0, MAX_MATCH_COUNT);
    onMatches(matches);
    if (matches.length === MAX_MATCH_COUNT) return;
  }
}
