import { setImmediate as waitForTasks } from 'node:timers/promises';

import { locateChapterStart } from '../navigation/destination';
import { createReaderController } from '../navigation/readerController';
import { createSimulatedPage } from './simulatedPage';

export function moveTo(chapterIndex) {
  return { intent: 'move', destination: locateChapterStart(chapterIndex) };
}

/** Connects a controller for `book` to a simulated page, and waits for the first page. */
export async function connectReader(account, book, initialJump = { intent: 'restore' }) {
  const listeners = { onProgress: jest.fn(), onLastPageTurned: jest.fn() };
  const controller = createReaderController(account, book, initialJump, listeners);
  const page = createSimulatedPage(controller.handleMessage);
  controller.attachWebView(page);
  const disconnect = controller.connect();
  page.startPage();
  await waitForTasks();
  return {
    controller,
    page,
    listeners,
    async turnPages(count, direction = 'forward') {
      for (let turnIndex = 0; turnIndex < count; turnIndex++) {
        page.turnPage(direction);
        await waitForTasks();
      }
    },
    async startJump(jump) {
      controller.startJump(jump);
      await waitForTasks();
    },
    close: disconnect,
  };
}
