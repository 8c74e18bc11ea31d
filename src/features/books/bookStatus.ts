import type { ChapterKind } from '@contracts/chapter';

import type { Account } from '@/storage/account';
import { getChapters, loadChapters, updateChapters } from '@/storage/chapters';

import { computePercentBook, getBodyChapters } from './progress';

export function startBook({ storage }: Account, bookId: string): void {
  if (storage.books.get(bookId)?.status !== 'unread') return;
  void storage.books.update(bookId, { status: 'reading' });
}

export function finishBook({ storage, services }: Account, bookId: string): void {
  if (storage.books.get(bookId)?.status === 'finished') return;
  void storage.books.update(bookId, { status: 'finished', finishedAt: services.clock.getTime() });
}

/** Finishing follows events, not stored state, so the book stays un-finished until the next one. */
export function unfinishBook({ storage }: Account, bookId: string): void {
  void storage.books.update(bookId, { status: 'reading', finishedAt: null });
}

/** Marking the last unread body chapter as read finishes the book. */
export async function setChaptersRead(
  account: Account,
  bookId: string,
  indexes: number[],
  isRead: boolean,
): Promise<void> {
  const chapters = getChapters(account, bookId) ?? (await loadChapters(account, bookId));
  const unreadChapters = getBodyChapters(chapters).filter((chapter) => !chapter.isRead);
  const newlyReadCount = isRead
    ? unreadChapters.filter(({ index }) => indexes.includes(index)).length
    : 0;

  const write = updateChapters(account, bookId, indexes, { isRead });
  if (newlyReadCount > 0) {
    if (newlyReadCount === unreadChapters.length) finishBook(account, bookId);
    else startBook(account, bookId);
  }
  await write;
}

/** `percentBook` counts body chapters only, so it is recomputed. */
export async function setChapterKind(
  account: Account,
  bookId: string,
  index: number,
  kind: ChapterKind,
): Promise<void> {
  await updateChapters(account, bookId, [index], { kind });
  const chapters = await loadChapters(account, bookId);
  const { positions } = account.storage;
  const position = positions.get(bookId);
  if (position)
    await positions.updateDerived(bookId, { percentBook: computePercentBook(chapters, position) });
}
