import { createStore } from 'zustand/vanilla';

import type { Book, ReadingPosition } from '@contracts/book';

import type { OpenedBook, TextLocation } from '@/epub/types';
import { findOpeningChapter } from '@/features/books/progress';
import { openStoredBook } from '@/features/books/storedBook';
import type { ReaderWebViewHandle } from '@/services/services';
import type { Account } from '@/storage/account';
import { getChapters } from '@/storage/chapters';
import type { HostMessage, PageMessage, PageMessageOf, TurnDirection } from '@/webview/messages';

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
  let webView: ReaderWebViewHandle | null = null;
  let openedBook: Promise<OpenedBook> | undefined;
  /** The jump whose page has not appeared yet. */
  let pendingJump: Jump | null = initialJump;
  /** Differs from the stored position after another device or screen has moved it. */
  let knownPosition: ReadingPosition | undefined;
  let readLimit: TextLocation | undefined;

  const getOpenedBook = () => (openedBook ??= openStoredBook(account, book));
  const postMessage = (message: HostMessage) => webView?.postMessage(JSON.stringify(message));
  const getAnnotations = () => annotations.getForBook(book.id) ?? [];
  const reportFailure = () => store.setState({ hasFailed: true });
  const hasChapter = (chapterIndex: number) =>
    getChapters(account, book.id)?.[chapterIndex] !== undefined;

  const pageHost = createPageHost({ getOpenedBook, getAnnotations, postMessage });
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
    if (jump.intent !== 'restore') leavePage();
    pendingJump = jump;
    pageHost.showDestination(getDestination(jump)).catch(reportFailure);
  }

  function handleReady(): void {
    const { page, isVisiting, pageLoadCount } = store.getState();
    store.setState({ pageLoadCount: pageLoadCount + 1 });
    pageHost.resetPage();
    if (pendingJump) {
      startJump(pendingJump);
    } else if (page && isVisiting) {
      const location = { chapterIndex: page.content.index, textOffset: page.visibleRange.start };
      startJump({ intent: 'visit', destination: locateOffset(location) });
    } else {
      startJump({ intent: 'restore' });
    }
  }

  async function sendNeighbours(chapterIndex: number): Promise<void> {
    for (const neighbourIndex of [chapterIndex + 1, chapterIndex - 1].filter(hasChapter)) {
      // A failure is reported by `handleEdgeReached`, if the reader turns to that chapter.
      await pageHost.sendChapter(neighbourIndex).catch(() => {});
    }
  }

  function rememberPosition(): void {
    const { page, isVisiting } = store.getState();
    if (!page || isVisiting) return;
    knownPosition = positions.get(book.id);
    readLimit = { chapterIndex: page.content.index, textOffset: page.visibleRange.end };
  }

  function completeJump(page: Page, intent: Jump['intent']): void {
    pendingJump = null;
    store.setState({ isVisiting: intent === 'visit', hasFailed: false });
    if (intent === 'restore') tracker.restorePosition(page, positions.get(book.id));
    if (intent === 'move') tracker.recordJump(page);
  }

  function handlePageChanged(message: PageMessageOf<'pageChanged'>): void {
    const { cause, chapterIndex } = message;
    const content = pageHost.getContent(chapterIndex);
    if (!content) return;
    const { page: previousPage, isVisiting } = store.getState();
    const page = createPage(content, message);
    store.setState({ page });

    if (cause === 'jump' && pendingJump) completeJump(page, pendingJump.intent);
    if (previousPage && !isVisiting) {
      if (cause === 'forward') tracker.recordForwardTurn(previousPage, page);
      if (cause === 'backward') tracker.recordBackwardTurn(previousPage, page);
    }
    rememberPosition();

    if (cause === 'jump' || chapterIndex !== previousPage?.content.index) {
      pageHost.dropDistantChapters(chapterIndex);
      void sendNeighbours(chapterIndex);
    }
  }

  async function handleEdgeReached(direction: TurnDirection): Promise<void> {
    const { page, isVisiting } = store.getState();
    if (!page) return;
    const neighbourIndex = page.content.index + (direction === 'forward' ? 1 : -1);
    if (hasChapter(neighbourIndex)) {
      await pageHost.sendChapter(neighbourIndex);
      if (store.getState().page === page) postMessage({ type: 'turnPage', direction });
    } else if (direction === 'forward' && !isVisiting) {
      tracker.recordFinalTurn(page);
      rememberPosition();
    }
  }

  function followStoredPosition(): void {
    const { page, isVisiting } = store.getState();
    const hasMoved = positions.get(book.id)?.cfi !== knownPosition?.cfi;
    if (hasMoved && page && !isVisiting && !pendingJump) startJump({ intent: 'restore' });
  }

  return {
    store,
    getOpenedBook,
    postMessage,
    startJump,
    leavePage,

    attachWebView(handle: ReaderWebViewHandle | null): void {
      webView = handle;
    },

    /** Loads the first chapter while the WebView starts, and follows storage. Returns the cleanup. */
    connect(): () => void {
      pageHost.loadContent(getDestination(initialJump).chapterIndex).catch(reportFailure);
      const unsubscribers = [
        annotations.store.subscribe(pageHost.refreshHighlights),
        // Deferred, so that this controller's own write has updated `knownPosition`.
        positions.store.subscribe(() => queueMicrotask(followStoredPosition)),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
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
      if (!page) return;
      completeJump(page, 'move');
      rememberPosition();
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
