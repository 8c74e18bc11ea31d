import { createStore } from 'zustand/vanilla';

import type { Book } from '@contracts/book';

import { memoize } from '@/epub/memoize';
import type { TextLocation } from '@/epub/types';
import { findOpeningChapter } from '@/features/books/progress';
import { openStoredBook } from '@/features/books/storedBook';
import type { Account } from '@/storage/account';
import { getChapters } from '@/storage/chapters';
import type { PageMessage, PageMessageOf, TurnDirection } from '@/webview/messages';

import { locateChapterStart, locateOffset, locatePosition, type Destination } from './destination';
import { createPage, type Page } from './page';
import { createPageHost } from './pageHost';
import { createProgressTracker, type ProgressListeners } from './progressTracker';

/**
 * `restore` shows the stored position. `move` makes the destination the position. `visit` shows a
 * link, search result or annotation, and changes no progress until the reader chooses to stay.
 */
export type Jump = { intent: 'restore' } | { intent: 'move' | 'visit'; destination: Destination };

export interface ReaderState {
  page: Page | null;
  isVisiting: boolean;
  hasFailed: boolean;
  /** Rises each time the WebView starts with an empty page. */
  pageLoadCount: number;
}

export type ReaderController = ReturnType<typeof createReaderController>;

/** Decides which page the WebView shows, and which page changes count as reading. */
export function createReaderController(
  account: Account,
  book: Book,
  initialJump: Jump,
  listeners: ProgressListeners,
) {
  const { annotations, positions } = account.storage;
  const store = createStore<ReaderState>(() => ({
    page: null,
    isVisiting: false,
    hasFailed: false,
    pageLoadCount: 0,
  }));
  let latestJump = initialJump;
  /** True until the page of `latestJump` has appeared. */
  let isJumpPending = true;
  /** The page from which a turn is waiting for the neighbouring chapter. */
  let edgePage: Page | null = null;
  let readLimit: TextLocation | undefined;

  const getOpenedBook = memoize(() => openStoredBook(account, book));
  const getAnnotations = () => annotations.getForBook(book.id) ?? [];
  const reportFailure = () => store.setState({ hasFailed: true });
  const hasChapter = (chapterIndex: number) =>
    getChapters(account, book.id)?.[chapterIndex] !== undefined;

  const pageHost = createPageHost({ getOpenedBook, getAnnotations });
  const tracker = createProgressTracker(account, book.id, listeners);

  function getDestination(jump: Jump): Destination {
    if (jump.intent !== 'restore') return jump.destination;
    const position = positions.get(book.id);
    if (position) return locatePosition(position);
    return locateChapterStart(findOpeningChapter(getChapters(account, book.id) ?? [])?.index ?? 0);
  }

  function leavePage(): void {
    const { page, isVisiting } = store.getState();
    if (page && !isVisiting) tracker.markIfScrolled(page);
  }

  function startJump(jump: Jump): void {
    if (jump.intent === 'restore') tracker.adoptStoredPosition();
    else leavePage();
    latestJump = jump;
    isJumpPending = true;
    pageHost.showDestination(getDestination(jump)).catch(reportFailure);
  }

  /** Requests the current page again, or the page of a jump that has not appeared. */
  function reloadPage(): void {
    const { page, isVisiting } = store.getState();
    store.setState({ hasFailed: false });
    if (isJumpPending) {
      startJump(latestJump);
    } else if (page && isVisiting) {
      const location = { chapterIndex: page.content.index, textOffset: page.visibleRange.start };
      startJump({ intent: 'visit', destination: locateOffset(location) });
    } else {
      startJump({ intent: 'restore' });
    }
  }

  function followStoredPosition(): void {
    const isReading = isJumpPending
      ? latestJump.intent === 'restore'
      : !store.getState().isVisiting;
    if (isReading && tracker.hasStoredPositionMoved()) startJump({ intent: 'restore' });
  }

  function handleReady(): void {
    store.setState(({ pageLoadCount }) => ({ pageLoadCount: pageLoadCount + 1 }));
    pageHost.resetPage();
    reloadPage();
  }

  async function sendNeighbours(chapterIndex: number): Promise<void> {
    for (const neighbourIndex of [chapterIndex + 1, chapterIndex - 1].filter(hasChapter)) {
      // A failure is reported by `handleEdgeReached`, if the reader turns to that chapter.
      await pageHost.sendChapter(neighbourIndex).catch(() => {});
    }
  }

  function updateReadLimit({ content, visibleRange }: Page): void {
    if (store.getState().isVisiting) return;
    readLimit = { chapterIndex: content.index, textOffset: visibleRange.end };
  }

  function completeJump(page: Page, intent: Jump['intent']): void {
    isJumpPending = false;
    store.setState({ isVisiting: intent === 'visit', hasFailed: false });
    if (intent === 'restore') tracker.restorePosition(page, positions.get(book.id));
    if (intent === 'move') tracker.recordJump(page);
  }

  function handlePageChanged(message: PageMessageOf<'pageChanged'>): void {
    const { cause, chapterIndex } = message;
    pageHost.dropDistantChapters(chapterIndex);
    // Messages take time in both directions, so this one can describe a page that a jump replaces.
    const isSuperseded = cause === 'jump' ? !pageHost.isDestination(chapterIndex) : isJumpPending;
    const content = pageHost.getContent(chapterIndex);
    if (isSuperseded || !content) return;

    const { page: previousPage, isVisiting } = store.getState();
    const page = createPage(content, message);
    store.setState({ page });

    if (cause === 'jump') completeJump(page, latestJump.intent);
    if (previousPage && !isVisiting) {
      if (cause === 'forward') tracker.recordForwardTurn(previousPage, page);
      if (cause === 'backward') tracker.recordBackwardTurn(previousPage, page);
    }
    updateReadLimit(page);

    if (cause === 'jump' || chapterIndex !== previousPage?.content.index) {
      void sendNeighbours(chapterIndex);
    }
  }

  async function handleEdgeReached(direction: TurnDirection): Promise<void> {
    const { page, isVisiting } = store.getState();
    // The page springs back until the chapter arrives, so further turns are retries of the first.
    if (!page || page === edgePage || isJumpPending) return;
    const neighbourIndex = page.content.index + (direction === 'forward' ? 1 : -1);
    if (hasChapter(neighbourIndex)) {
      edgePage = page;
      await pageHost.resendChapter(neighbourIndex);
      const isPageUnchanged = store.getState().page === page && !isJumpPending;
      if (isPageUnchanged) pageHost.postMessage({ type: 'turnPage', direction });
    } else if (direction === 'forward' && !isVisiting) {
      tracker.recordFinalTurn(page);
    }
  }

  return {
    store,
    getOpenedBook,
    startJump,
    reloadPage,
    attachWebView: pageHost.attachWebView,
    postMessage: pageHost.postMessage,
    setAppearance: pageHost.setAppearance,

    /**
     * Follows storage while the Reader has the focus; a Reader beneath another screen catches up
     * when it returns. The first call loads the chapter while the WebView starts. Returns the cleanup.
     */
    connect(): () => void {
      if (isJumpPending) reloadPage();
      else followStoredPosition();
      pageHost.refreshHighlights();
      const unsubscribers = [
        annotations.store.subscribe(pageHost.refreshHighlights),
        positions.store.subscribe(followStoredPosition),
      ];
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        leavePage();
      };
    },

    /** The end of the text that the reader has reached. A visit does not move it. */
    getReadLimit(): TextLocation {
      return (
        readLimit ?? {
          chapterIndex: getDestination({ intent: 'restore' }).chapterIndex,
          textOffset: 0,
        }
      );
    },

    /** Ends a visit by making its page the reading position. */
    stayOnPage(): void {
      const { page } = store.getState();
      if (!page || isJumpPending) return;
      completeJump(page, 'move');
      updateReadLimit(page);
    },

    handleMessage(message: PageMessage): void {
      if (message.type === 'ready') handleReady();
      if (message.type === 'pageChanged') handlePageChanged(message);
      if (message.type === 'edgeReached') handleEdgeReached(message.direction).catch(reportFailure);
      if (message.type === 'imagesRequested')
        pageHost.sendImages(message.imagePaths).catch(reportFailure);
    },
  };
}
