import { renderApp } from '@/testing/renderApp';

import { addReadBook } from './addReadBook';
import { AI_HANDLERS } from './aiHandlers';

export const RECAPPED_BOOK = { summarisedCount: 2, hasResults: true };

/**
 * Opens `/book/<id>/<route>` for a book made by `addReadBook(account, options.book)`.
 * `options.prepare(account, book)` writes further records; other options go to `renderApp`.
 */
export function renderBookScreen(route, { book, prepare, handlers, ...options } = {}) {
  // Building the EPUB needs timers, and an earlier test leaves them fake.
  jest.useRealTimers();
  return renderApp({
    ...options,
    handlers: { ...AI_HANDLERS, ...handlers },
    url: ({ id }) => `/book/${id}/${route}`,
    async seed(account) {
      const addedBook = await addReadBook(account, book);
      await prepare?.(account, addedBook);
      return addedBook;
    },
  });
}

export const renderSummaries = (options) => renderBookScreen('summaries', options);
export const requestStory = (options) => renderBookScreen('summaries?story=1', options);

export function countAiRequests(app) {
  return Object.keys(AI_HANDLERS).flatMap((name) => app.getRequests(name)).length;
}
