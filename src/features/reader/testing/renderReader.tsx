import { act, screen, waitFor } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle } from 'react';

import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';

import { addReaderBook } from './addReaderBook';
import { createSimulatedPage } from './simulatedPage';

const RECT = { x: 30, y: 100, width: 200, height: 24 };

/** Opens the Reader on the book of `addReaderBook`, with a simulated page in its WebView. */
export async function renderReader({ seed = async () => {}, query = '' } = {}) {
  let webViewProps;
  const page = createSimulatedPage((message) => webViewProps.onMessage(JSON.stringify(message)));

  function ReaderWebView(props) {
    useImperativeHandle(props.ref, () => page);
    useEffect(() => {
      webViewProps = props;
    });
    useEffect(() => page.startPage(), []);
    return null;
  }

  const waitForPage = () => screen.findByLabelText(/% read$/);
  const emitMessage = (message) => act(async () => page.emitMessage(message));

  const app = await renderApp({
    ReaderWebView,
    async seed(account) {
      const book = await addReaderBook(account);
      await seed(account, book);
      return book;
    },
    url: (book) => `/book/${book.id}/read${query}`,
  });
  await waitForPage();

  return {
    app,
    page,
    emitMessage,
    listAnnotations: () => app.account.storage.annotations.getAll(),
    terminateProcess: () => act(async () => webViewProps.onProcessTerminated()),
    async reopenReader() {
      await app.restart(`/book/${app.seeded.id}/read`);
      await waitForPage();
    },
    async turnPages(count) {
      for (let turnIndex = 0; turnIndex < count; turnIndex++)
        await act(async () => page.turnPage('forward'));
    },
    async openControl(name) {
      if (!screen.queryByRole('button', { name })) await emitMessage({ type: 'centerTapped' });
      await pressButton(name);
    },
    async selectText(text) {
      const start = page.getText().indexOf(text);
      const range = { start, end: start + text.length };
      await emitMessage({
        type: 'selected',
        chapterIndex: page.position.chapterIndex,
        range,
        rect: RECT,
      });
      return range;
    },
    tapHighlight: (id) => emitMessage({ type: 'highlightTapped', id, rect: RECT }),
    waitForPosition: (position) => waitFor(() => expect(page.position).toEqual(position)),
  };
}
