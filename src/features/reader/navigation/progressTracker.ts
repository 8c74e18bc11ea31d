import type { ReadingPosition } from '@contracts/book';

import type { ChapterContent } from '@/epub/types';
import { finishBook, setChaptersRead, startBook } from '@/features/books/bookStatus';
import { computePercentBook, getBodyChapters } from '@/features/books/progress';
import type { Account } from '@/storage/account';
import { getChapters } from '@/storage/chapters';

import type { Page } from './page';
import { extendScrolledRange, isChapterScrolled, type ScrolledRange } from './scrolledRange';

const FINISHED_PERCENT = 98;

export interface ProgressListeners {
  /** `wordCount` is the size of the page that was turned forward, and otherwise 0. */
  onProgress(progress: { wordCount: number; percentBook: number }): void;
  onLastPageTurned(lastChapter: ChapterContent): void;
}

/** Turns the reader's own navigation into the stored position, read chapters and book status. */
export function createProgressTracker(
  account: Account,
  bookId: string,
  listeners: ProgressListeners,
) {
  const { positions } = account.storage;
  let scrolledRange: ScrolledRange | null = null;
  // Opening and closing a book must not mark a chapter that the reader has since marked unread.
  let hasTurnedForward = false;
  /** Differs from the stored `cfi` after another device or screen has moved the position. */
  let knownCfi: string | undefined;

  const listChapters = () => getChapters(account, bookId) ?? [];

  function savePosition(page: Page, wordCount = 0): void {
    const chapterPosition = {
      chapterIndex: page.content.index,
      chapterFraction: page.startFraction,
      isChapterEnd: page.isChapterEnd,
    };
    const percentBook = computePercentBook(listChapters(), chapterPosition);
    knownCfi = page.content.convertOffsetToCfi(page.visibleRange.start);
    void positions.put({
      ...chapterPosition,
      id: bookId,
      bookId,
      cfi: knownCfi,
      percentBook,
      scrollStartFraction: Math.min(scrolledRange?.startFraction ?? 1, page.startFraction),
    });
    listeners.onProgress({ wordCount, percentBook });
  }

  /** Applies the 90% rule to the chapter of `page`. */
  function markIfScrolled(page: Page): void {
    if (hasTurnedForward && scrolledRange && isChapterScrolled(scrolledRange)) {
      void setChaptersRead(account, bookId, [page.content.index], true);
    }
    hasTurnedForward = false;
  }

  function leaveChapter(page: Page): void {
    markIfScrolled(page);
    scrolledRange = null;
  }

  function turnPastChapterEnd(page: Page): void {
    scrolledRange = extendScrolledRange(scrolledRange, page);
    hasTurnedForward = true;
    leaveChapter(page);
    if (page.content.index === getBodyChapters(listChapters()).at(-1)?.index) {
      finishBook(account, bookId);
      listeners.onLastPageTurned(page.content);
    }
  }

  function countPageWords({ content, startFraction, endFraction }: Page): number {
    const chapterWordCount = listChapters()[content.index]?.wordCount ?? 0;
    return Math.round(chapterWordCount * (endFraction - startFraction));
  }

  const hasReachedFinishedPercent = () =>
    (positions.get(bookId)?.percentBook ?? 0) >= FINISHED_PERCENT;

  return {
    markIfScrolled,
    hasStoredPositionMoved: () => positions.get(bookId)?.cfi !== knownCfi,

    adoptStoredPosition(): void {
      knownCfi = positions.get(bookId)?.cfi;
    },

    /** Continues from a stored `position`, which `page` shows, without writing it. */
    restorePosition(page: Page, position: ReadingPosition | undefined): void {
      const startFraction = position?.scrollStartFraction ?? 0;
      const hasScrolled = position !== undefined && startFraction < position.chapterFraction;
      scrolledRange = hasScrolled ? { startFraction, endFraction: page.endFraction } : null;
      hasTurnedForward = false;
    },

    recordJump(page: Page): void {
      scrolledRange = null;
      savePosition(page);
    },

    recordForwardTurn(previousPage: Page, page: Page): void {
      const hadReachedFinishedPercent = hasReachedFinishedPercent();
      if (page.content.index === previousPage.content.index) {
        scrolledRange = extendScrolledRange(scrolledRange, previousPage);
      } else {
        turnPastChapterEnd(previousPage);
      }
      scrolledRange = extendScrolledRange(scrolledRange, page);
      hasTurnedForward = true;
      startBook(account, bookId);
      savePosition(page, countPageWords(previousPage));
      if (!hadReachedFinishedPercent && hasReachedFinishedPercent()) finishBook(account, bookId);
    },

    recordBackwardTurn(previousPage: Page, page: Page): void {
      if (page.content.index !== previousPage.content.index) leaveChapter(previousPage);
      startBook(account, bookId);
      savePosition(page);
    },

    /** A forward turn on the last page of the last chapter, where no page follows. */
    recordFinalTurn(page: Page): void {
      savePosition(page);
      turnPastChapterEnd(page);
    },
  };
}
