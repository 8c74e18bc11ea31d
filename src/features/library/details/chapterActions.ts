import type { Book } from '@contracts/book';
import type { Chapter, ChapterKind } from '@contracts/chapter';

import { setChaptersRead } from '@/features/books/bookStatus';
import { computePercentBook, getBodyChapters } from '@/features/books/progress';
import { openStoredBook } from '@/features/books/storedBook';
import type { Account } from '@/storage/account';
import { hasBookFile } from '@/storage/bookFiles';

/** The kind that `chapter` gets when the reader changes whether it counts as a chapter. */
export function getToggledKind(chapters: Chapter[], chapter: Chapter): ChapterKind {
  if (chapter.kind !== 'body') return 'body';
  return chapter.index < chapters.length / 2 ? 'frontMatter' : 'backMatter';
}

/**
 * For a book that was started elsewhere: marks the body chapters up to `lastIndex` as read, and moves
 * a position that is among them to the start of the next one.
 */
export async function markReadUpTo(
  account: Account,
  book: Book,
  chapters: Chapter[],
  lastIndex: number,
): Promise<void> {
  const bodyIndexes = getBodyChapters(chapters).map(({ index }) => index);
  const readIndexes = bodyIndexes.filter((index) => index <= lastIndex);
  await setChaptersRead(account, book.id, readIndexes, true);

  const { positions } = account.storage;
  const chapterIndex = bodyIndexes[readIndexes.length];
  const isPositionAhead = (positions.get(book.id)?.chapterIndex ?? 0) > lastIndex;
  if (chapterIndex === undefined || isPositionAhead || !hasBookFile(account, book.id)) return;

  const openedBook = await openStoredBook(account, book);
  const content = await openedBook.loadChapter(chapterIndex);
  const chapterStart = { chapterIndex, chapterFraction: 0, isChapterEnd: false };
  await positions.put({
    ...chapterStart,
    id: book.id,
    bookId: book.id,
    cfi: content.convertOffsetToCfi(0),
    percentBook: computePercentBook(chapters, chapterStart),
  });
}
