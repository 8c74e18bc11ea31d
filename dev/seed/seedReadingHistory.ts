import { TZDate } from '@date-fns/tz';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { v5 as createNameBasedUuid } from 'uuid';

import { countRemainingWords } from '@/features/books/progress';
import { createSessionRecords } from '@/features/stats/session/sessionRecords';
import type { Account } from '@/storage/account';
import { getBookId } from '@/storage/books';
import { loadChapters } from '@/storage/chapters';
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

/** The samples take minutes to read, so the rest of the time goes to finished, deleted novels. */
const DELETED_NOVEL_COUNT = 2;

interface SeededBook {
  bookId: string;
  /** Where the book's history ends. */
  percentBook: number;
}

interface PlannedSession extends SeededBook {
  dayIndex: number;
  startedAt: number;
  durationMs: number;
  wordCount: number;
}

/** Each book gets a run of days that overlaps its neighbours'. The last book is the current one. */
function chooseBookIndex(dayIndex: number, bookCount: number): number {
  const overlap = dayIndex % 2 === 0 ? 7 : -7;
  const bookIndex = Math.floor(((dayIndex + overlap) / DAILY_MINUTES.length) * bookCount);
  return Math.min(bookCount - 1, Math.max(0, bookIndex));
}

function planDays({ services: { clock } }: Account) {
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
    };
  }).filter(({ durationMs }) => durationMs > 0);
}

function saveSession(account: Account, plan: PlannedSession): void {
  const { bookId, percentBook, dayIndex, startedAt, durationMs, wordCount } = plan;
  const session = {
    id: createNameBasedUuid(`seed/${dayIndex}`, bookId),
    bookId,
    startedAt,
    timezone: account.services.clock.getTimezone(),
    dailyGoalMin: getUser(account).dailyGoalMin,
    percentBook,
    pageChanges: [{ time: startedAt, wordCount, percentBook }],
  };
  for (const record of createSessionRecords(session, startedAt + durationMs)) {
    void account.storage.sessions.put(record);
  }
}

function saveNovelSession(account: Account, plan: Omit<PlannedSession, keyof SeededBook>): void {
  const novelIndex = chooseBookIndex(plan.dayIndex, DELETED_NOVEL_COUNT);
  const bookId = getBookId(account.user.id, `deleted-novel-${novelIndex}`);
  saveSession(account, { ...plan, bookId, percentBook: 100 });
  const finishedAt = plan.startedAt + plan.durationMs;
  void account.storage.bookCompletions.put({ id: bookId, finishedAt });
}

/** Writes 7 weeks of sessions. Those of `books`, oldest first, add up to the words read in each. */
export async function seedReadingHistory(account: Account, books: SeededBook[]): Promise<void> {
  const allDays = planDays(account);

  for (const [bookIndex, { bookId, percentBook }] of books.entries()) {
    const bookWordCount = countRemainingWords(await loadChapters(account, bookId), undefined);
    const days = allDays.filter((day) => chooseBookIndex(day.dayIndex, books.length) === bookIndex);
    const dailyWordCount = Math.round((bookWordCount * percentBook) / 100 / days.length);

    days.forEach((day, index) => {
      const sampleSeconds = Math.round((day.durationMs / 1000) * (dailyWordCount / day.wordCount));
      const novelDurationMs = day.durationMs - sampleSeconds * 1000;
      saveNovelSession(account, {
        ...day,
        durationMs: novelDurationMs,
        wordCount: day.wordCount - dailyWordCount,
      });
      saveSession(account, {
        ...day,
        bookId,
        percentBook: percentBook * ((index + 1) / days.length),
        startedAt: day.startedAt + novelDurationMs,
        durationMs: sampleSeconds * 1000,
        wordCount: dailyWordCount,
      });
    });
  }
  await account.storage.writeQueue.flush();
}
