import type { Book } from '@contracts/book';
import {
  MAX_PERSONALITY_TITLE_COUNT,
  MAX_PERSONALITY_TITLE_LENGTH,
  PERSONALITY_MIN_CHAPTER_COUNT,
  type PersonalityRequest,
} from '@contracts/personality';
import type { Tone } from '@contracts/summary';

import { getToday } from '@/features/stats/dayNumber';
import type { Account } from '@/storage/account';

import { computeReadingHabits } from './readingHabits';

/** Most recently read first. A book with a read chapter is never `unread`. */
function listStartedBooks({ storage }: Account): Book[] {
  const getReadTime = (book: Book) => storage.positions.get(book.id)?.updatedAt ?? book.updatedAt;
  return storage.books
    .getAll()
    .filter(({ status }) => status !== 'unread')
    .sort((first, second) => getReadTime(second) - getReadTime(first));
}

async function loadReadChapters({ storage }: Account, bookId: string) {
  const states = await storage.chapterStates.loadForBook(bookId);
  return states.filter(({ isRead, kind }) => isRead && kind === 'body');
}

/** Stops at `PERSONALITY_MIN_CHAPTER_COUNT`, so that a large library is not loaded. */
export async function countReadChapters(account: Account): Promise<number> {
  let chapterCount = 0;
  for (const book of listStartedBooks(account)) {
    chapterCount += (await loadReadChapters(account, book.id)).length;
    if (chapterCount >= PERSONALITY_MIN_CHAPTER_COUNT) return PERSONALITY_MIN_CHAPTER_COUNT;
  }
  return chapterCount;
}

async function loadReadTones(account: Account, bookId: string): Promise<Tone[]> {
  const readIndexes = new Set((await loadReadChapters(account, bookId)).map(({ index }) => index));
  const summaries = await account.storage.summaries.loadForBook(bookId);
  return summaries.flatMap((summary) =>
    summary.scope === 'chapter' && readIndexes.has(summary.chapterIndex) ? [summary.tone] : [],
  );
}

export async function buildPersonalityRequest(account: Account): Promise<PersonalityRequest> {
  const { storage, services } = account;
  const books = listStartedBooks(account).slice(0, MAX_PERSONALITY_TITLE_COUNT);
  const tones = await Promise.all(books.map(({ id }) => loadReadTones(account, id)));
  return {
    readChapterCount: await countReadChapters(account),
    titles: books.map(({ title }) => title.slice(0, MAX_PERSONALITY_TITLE_LENGTH)),
    habits: computeReadingHabits(storage.sessions.getAll(), tones.flat(), getToday(services.clock)),
  };
}
