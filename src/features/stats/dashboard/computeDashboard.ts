import type { Book } from '@contracts/book';
import type { Session } from '@contracts/session';

import { getWeekdayIndex } from '../dayNumber';
import { countPagesRead } from '../pace';
import { computeReadingDays, countWholeMinutes, listReadingDays } from '../readingDays';
import { computeStreak } from '../streak';
import { listBookHistories } from './bookProgress';

/** `today` is a day number. */
export function computeDashboard(
  books: readonly Book[],
  sessions: readonly Session[],
  today: number,
) {
  const days = computeReadingDays(sessions);
  const week = listReadingDays(days, today - getWeekdayIndex(today), 7);
  return {
    days,
    /** Monday to Sunday. */
    week,
    // The sum of the figures above the bars.
    weekMinutes: week.reduce((sum, { seconds }) => sum + countWholeMinutes(seconds), 0),
    streak: computeStreak(days, today),
    pageCount: countPagesRead(sessions),
    bookHistories: listBookHistories(books, sessions),
  };
}
