import type { Chapter, ChapterState, Outline } from '@contracts/chapter';

import type { Account } from './account';

/** Replaces the last 8 digits of the book's UUID, which is far cheaper than a hash per chapter. */
export function getChapterId(bookId: string, index: number): string {
  return bookId.slice(0, -8) + index.toString(16).padStart(8, '0');
}

export function joinChapters(
  outline: Outline | undefined,
  states: readonly ChapterState[],
): Chapter[] {
  if (!outline) return [];
  const { bookId } = outline;
  const stateByIndex = new Map(states.map((state) => [state.index, state]));
  return outline.chapters.map((boundary) => {
    const state = stateByIndex.get(boundary.index);
    return {
      ...boundary,
      id: getChapterId(bookId, boundary.index),
      bookId,
      kind: state?.kind ?? boundary.kind,
      isRead: state?.isRead ?? false,
      readAt: state?.readAt ?? null,
    };
  });
}

/** In reading order. Undefined until the book is loaded; empty for an unknown book. */
export function getChapters({ storage }: Account, bookId: string): Chapter[] | undefined {
  const outlines = storage.outlines.getForBook(bookId);
  const states = storage.chapterStates.getForBook(bookId);
  return outlines && states && joinChapters(outlines[0], states);
}

export async function loadChapters(account: Account, bookId: string): Promise<Chapter[]> {
  const { outlines, chapterStates } = account.storage;
  await Promise.all([outlines.loadForBook(bookId), chapterStates.loadForBook(bookId)]);
  return getChapters(account, bookId) ?? [];
}

/** Changes memory at once when the book is loaded. Skips chapters that already match `changes`. */
export async function updateChapters(
  account: Account,
  bookId: string,
  indexes: number[],
  changes: Partial<Pick<Chapter, 'isRead' | 'kind'>>,
): Promise<boolean> {
  const { storage, services } = account;
  const chapters = getChapters(account, bookId) ?? (await loadChapters(account, bookId));
  const selectedIndexes = new Set(indexes);

  storage.batchChanges(() => {
    for (const chapter of chapters.filter(({ index }) => selectedIndexes.has(index))) {
      const { isRead = chapter.isRead, kind = chapter.kind } = changes;
      if (isRead === chapter.isRead && kind === chapter.kind) continue;
      const readAt = isRead ? (chapter.readAt ?? services.clock.getTime()) : null;
      const { id, index } = chapter;
      void storage.chapterStates.put({ id, bookId, index, kind, isRead, readAt });
    }
  });
  return storage.writeQueue.flush();
}
