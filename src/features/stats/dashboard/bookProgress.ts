import type { Book } from '@contracts/book';
import type { Session } from '@contracts/session';

import type { ChartPoint } from '@/components/charts/lineChartLayout';

import { convertToDayNumber } from '../dayNumber';
import { sortSessions } from '../readingDays';

export interface BookHistory {
  book: Book;
  /** Oldest first. */
  sessions: Session[];
}

/** The books with reading time, most recently read first. */
export function listBookHistories(
  books: readonly Book[],
  sessions: readonly Session[],
): BookHistory[] {
  const booksById = new Map(books.map((book) => [book.id, book]));
  const histories = new Map<string, BookHistory>();
  for (const session of sortSessions(sessions).reverse()) {
    const book = booksById.get(session.bookId);
    // A book that was deleted and imported again has the same id, and starts clean.
    if (!book || session.endedAt < book.addedAt) continue;
    const history = histories.get(book.id) ?? { book, sessions: [] };
    history.sessions.unshift(session);
    histories.set(book.id, history);
  }
  return [...histories.values()];
}

/**
 * `percentBook` at the end of each reading day, by day number. The day before each one has a point
 * too, so the line starts at 0 and stays level while the book is not read.
 */
export function computeProgressPoints(sessions: readonly Session[]): ChartPoint[] {
  const percentByDay = new Map<number, number>();
  let previousPercent = 0;
  for (const { localDate, percentBook } of sessions) {
    const dayNumber = convertToDayNumber(localDate);
    if (!percentByDay.has(dayNumber - 1)) percentByDay.set(dayNumber - 1, previousPercent);
    percentByDay.set(dayNumber, percentBook);
    previousPercent = percentBook;
  }
  return [...percentByDay].map(([x, y]) => ({ x, y })).sort((first, second) => first.x - second.x);
}
