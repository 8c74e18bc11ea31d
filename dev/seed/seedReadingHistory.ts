import { TZDate } from '@date-fns/tz';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { v5 as createNameBasedUuid } from 'uuid';

import { createSessionRecords } from '@/features/stats/session/sessionRecords';
import type { Account } from '@/storage/account';
import { getUser } from '@/storage/profile';

/** Minutes read on each of the last 7 weeks' days, ending today: streaks of 12 and 5 days. */
const DAILY_MINUTES = [
  [14, 22, 0, 18, 6, 0, 35],
  [12, 0, 16, 25, 11, 0, 42],
  [19, 13, 27, 15, 31, 48, 22],
  [12, 17, 24, 14, 0, 8, 38],
  [21, 16, 0, 0, 12, 29, 44],
  [18, 5, 23, 15, 0, 33, 26],
  [0, 17, 26, 12, 34, 21, 7],
].flat();
const START_HOURS = [22, 21, 22, 7, 21, 22, 18];
const WORDS_PER_MINUTE = [228, 251, 236, 262, 219];

interface SeededBook {
  bookId: string;
  /** Where the book's history ends. */
  percentBook: number;
}

/** Each book gets a run of days that overlaps its neighbours'. The last book is the current one. */
function chooseBookIndex(dayIndex: number, bookCount: number): number {
  const overlap = dayIndex % 2 === 0 ? 7 : -7;
  const bookIndex = Math.floor(((dayIndex + overlap) / DAILY_MINUTES.length) * bookCount);
  return Math.min(bookCount - 1, Math.max(0, bookIndex));
}

function planSessions({ services: { clock } }: Account, bookCount: number) {
  const now = new TZDate(clock.getTime(), clock.getTimezone());
  return DAILY_MINUTES.map((minutes, dayIndex) => {
    const day = subDays(now, DAILY_MINUTES.length - 1 - dayIndex);
    const start = set(day, { hours: START_HOURS[dayIndex % START_HOURS.length], minutes: 5 });
    const durationMs = minutes * 60_000;
    return {
      dayIndex,
      durationMs,
      startedAt: Math.min(start.getTime(), now.getTime() - durationMs),
      wordCount: minutes * (WORDS_PER_MINUTE[dayIndex % WORDS_PER_MINUTE.length] ?? 0),
      bookIndex: chooseBookIndex(dayIndex, bookCount),
    };
  });
}

/** Writes 7 weeks of sessions, shared among the started ones of `books`. */
export async function seedReadingHistory(account: Account, books: SeededBook[]): Promise<void> {
  const startedBooks = books
    .filter(({ percentBook }) => percentBook > 0)
    .sort((first, second) => second.percentBook - first.percentBook);
  const plannedSessions = planSessions(account, startedBooks.length);

  startedBooks.forEach(({ bookId, percentBook }, bookIndex) => {
    const bookSessions = plannedSessions.filter((session) => session.bookIndex === bookIndex);
    const totalWordCount = bookSessions.reduce((sum, { wordCount }) => sum + wordCount, 0);
    let readWordCount = 0;
    for (const { dayIndex, startedAt, durationMs, wordCount } of bookSessions) {
      readWordCount += wordCount;
      const endPercent = percentBook * (readWordCount / totalWordCount);
      const session = {
        id: createNameBasedUuid(`seed/${dayIndex}`, bookId),
        bookId,
        startedAt,
        timezone: account.services.clock.getTimezone(),
        dailyGoalMin: getUser(account).dailyGoalMin,
        percentBook: endPercent,
        pageChanges: [{ time: startedAt, wordCount, percentBook: endPercent }],
      };
      for (const record of createSessionRecords(session, startedAt + durationMs)) {
        void account.storage.sessions.put(record);
      }
    }
  });
  await account.storage.writeQueue.flush();
}
