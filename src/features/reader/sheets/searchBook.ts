import type { OpenedBook, SearchMatch, TextLocation } from '@/epub/types';

export const MAX_MATCH_COUNT = 500;

export interface SearchOptions {
  query: string;
  chapterCount: number;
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

/** Searches in reading order, and stops at `MAX_MATCH_COUNT`. */
export async function searchBook(openedBook: OpenedBook, options: SearchOptions): Promise<void> {
  const { query, chapterCount, limit, signal, onMatches } = options;
  const lastChapterIndex = limit?.chapterIndex ?? chapterCount - 1;
  let matches: SearchMatch[] = [];

  for (let index = 0; index <= lastChapterIndex && matches.length < MAX_MATCH_COUNT; index++) {
    const chapterMatches = await openedBook.searchChapter(index, query);
    if (signal.aborted) return;
    const allowedMatches =
      index === limit?.chapterIndex
        ? trimToLimit(chapterMatches, limit.textOffset)
        : chapterMatches;
    if (allowedMatches.length === 0) continue;
    matches = [...matches, ...allowedMatches].slice(0, MAX_MATCH_COUNT);
    onMatches(matches);
  }
}
