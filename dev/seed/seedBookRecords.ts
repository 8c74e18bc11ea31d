import { millisecondsInDay } from 'date-fns/constants';
import { v5 as createNameBasedUuid } from 'uuid';

import type { Book } from '@contracts/book';

import { setChaptersRead } from '@/features/books/bookStatus';
import { computePercentBook, getBodyChapters } from '@/features/books/progress';
import { openStoredBook } from '@/features/books/storedBook';
import type { Account } from '@/storage/account';
import { loadChapters } from '@/storage/chapters';

import type { SampleAnnotation } from './sampleAnnotations';

interface Passage {
  chapterIndex: number;
  text: string;
}

/** A view of `account` whose clock is `dayCount` days behind. */
export function rewindClock(account: Account, dayCount: number): Account {
  const { clock } = account.services;
  const getTime = () => clock.getTime() - dayCount * millisecondsInDay;
  return { ...account, services: { ...account.services, clock: { ...clock, getTime } } };
}

async function findPassage(account: Account, book: Book, { chapterIndex, text }: Passage) {
  const content = await (await openStoredBook(account, book)).loadChapter(chapterIndex);
  const start = content.text.indexOf(text);
  if (start === -1) throw new Error(`Chapter ${chapterIndex} of ${book.title} lacks "${text}".`);
  return { content, range: { start, end: start + text.length } };
}

/** Puts the position at `passage` and marks the chapters before it as read. Returns `percentBook`. */
export async function seedProgress(
  account: Account,
  book: Book,
  passage: Passage & { isChapterEnd: boolean },
): Promise<number> {
  const { chapterIndex, isChapterEnd } = passage;
  const { content, range } = await findPassage(account, book, passage);
  const chapters = await loadChapters(account, book.id);
  const readIndexes = getBodyChapters(chapters)
    .map(({ index }) => index)
    .filter((index) => index < chapterIndex || (index === chapterIndex && isChapterEnd));
  await setChaptersRead(account, book.id, readIndexes, true);

  const location = {
    chapterIndex,
    isChapterEnd,
    chapterFraction: range.start / content.text.length,
  };
  const percentBook = computePercentBook(chapters, location);
  const cfi = content.convertOffsetToCfi(range.start);
  await account.storage.positions.put({
    ...location,
    id: book.id,
    bookId: book.id,
    cfi,
    percentBook,
  });
  return percentBook;
}

export async function seedAnnotations(
  account: Account,
  book: Book,
  samples: SampleAnnotation[],
): Promise<void> {
  const chapters = await loadChapters(account, book.id);
  for (const { ageInDays, color = null, noteBody = null, ...sample } of samples) {
    const { content, range } = await findPassage(account, book, sample);
    void account.storage.annotations.put({
      ...sample,
      id: createNameBasedUuid(sample.text, book.id),
      bookId: book.id,
      chapterTitle: chapters[sample.chapterIndex]?.title ?? '',
      cfiRange: content.convertRangeToCfi(range),
      color,
      noteBody,
      question: null,
      createdAt: rewindClock(account, ageInDays).services.clock.getTime(),
    });
  }
}
