import { setImmediate as waitForTasks } from 'node:timers/promises';

import { openTestAccount } from '@/storage/testing/openTestAccount';
import { createAnnotationFields } from '@/storage/testing/testRecords';

import { addReaderBook } from '../testing/addReaderBook';
import { connectReader, moveTo } from '../testing/connectReader';
import { PAGE_COUNT } from '../testing/simulatedPage';

let account;
let book;

beforeEach(async () => {
  account = await openTestAccount();
  book = await addReaderBook(account);
});

const openReader = (initialJump) => connectReader(account, book, initialJump);
const getPosition = () => account.storage.positions.get(book.id);
const visitChapter = (chapterIndex) => ({ ...moveTo(chapterIndex), intent: 'visit' });

async function startOverlappingJumps(reader, jumps) {
  reader.page.holdMessages();
  for (const jump of jumps) await reader.startJump(jump);
  reader.page.releaseMessages();
  await waitForTasks();
}

describe('overlapping jumps', () => {
  test('store the position of the later jump only', async () => {
    const reader = await openReader();
    await startOverlappingJumps(reader, [visitChapter(4), moveTo(2)]);
    expect(reader.listeners.onProgress).toHaveBeenCalledTimes(1);
    expect(getPosition().chapterIndex).toBe(2);
  });

  test('stay a visit when the later jump is one', async () => {
    const reader = await openReader();
    await startOverlappingJumps(reader, [moveTo(2), visitChapter(2)]);
    await reader.turnPages(1);
    expect(getPosition()).toBeUndefined();
  });

  test('leave the chapter on screen able to show a new highlight', async () => {
    const reader = await openReader();
    await startOverlappingJumps(reader, [visitChapter(4), moveTo(2)]);
    const { content } = reader.controller.store.getState().page;
    const cfiRange = content.convertRangeToCfi({ start: 0, end: 5 });
    await account.storage.annotations.put(
      createAnnotationFields(book.id, { chapterIndex: 2, cfiRange }),
    );
    expect(reader.page.hostMessages).toContainEqual(
      expect.objectContaining({ chapterIndex: 2, highlights: [expect.anything()] }),
    );
  });
});

describe('a position from another device', () => {
  test('is shown when it arrives while the stored one is being restored', async () => {
    const reader = await openReader();
    reader.page.holdMessages();
    reader.page.startPage();
    await waitForTasks();
    await (await openReader(moveTo(3))).turnPages(2);
    reader.page.releaseMessages();
    expect(reader.page.position).toEqual({ chapterIndex: 3, pageIndex: 2 });
  });

  test('is not overwritten by a turn on the page that it replaces', async () => {
    const reader = await openReader();
    reader.page.holdMessages();
    (await openReader(moveTo(3))).close();
    await reader.turnPages(1);
    expect(getPosition().chapterIndex).toBe(3);
  });

  test('does not interrupt a visit', async () => {
    const reader = await openReader(visitChapter(4));
    await openReader(moveTo(2));
    expect(reader.page.position.chapterIndex).toBe(4);
  });
});

test('catches up with a second Reader when it regains the focus', async () => {
  const lowerReader = await openReader();
  lowerReader.close();
  await (await openReader(moveTo(3))).turnPages(2);
  lowerReader.controller.connect();
  await waitForTasks();
  expect(lowerReader.page.position).toEqual({ chapterIndex: 3, pageIndex: 2 });
});

describe('a chapter that failed to load', () => {
  /** Stops on the last page of chapter 2, with chapter 3 not loaded. */
  async function readToUnloadedChapter() {
    const reader = await openReader(moveTo(1));
    account.services.bookStore.setMode('unreachable');
    await reader.turnPages(2 * PAGE_COUNT - 1);
    return reader;
  }

  test('opens at its first page after repeated turns', async () => {
    const reader = await readToUnloadedChapter();
    account.services.bookStore.setMode('normal');
    reader.page.holdMessages();
    await reader.turnPages(3);
    reader.page.releaseMessages();
    expect(reader.page.position).toEqual({ chapterIndex: 3, pageIndex: 0 });
  });

  test('is retried from the current page, not from the page that the book opened at', async () => {
    const reader = await readToUnloadedChapter();
    await reader.turnPages(1);
    account.services.bookStore.setMode('normal');
    reader.controller.reloadPage();
    await waitForTasks();
    await reader.turnPages(1);
    expect(getPosition()).toMatchObject({ chapterIndex: 3, chapterFraction: 0 });
  });
});

test('opens the book on a retry after its files were unreachable', async () => {
  account.services.bookStore.setMode('unreachable');
  const { controller, page } = await openReader();
  account.services.bookStore.setMode('normal');
  controller.reloadPage();
  await waitForTasks();
  expect(page.position).toEqual({ chapterIndex: 1, pageIndex: 0 });
});

test('stops loading images when the Reader closes', async () => {
  const { controller } = await openReader();
  const loadImage = jest.spyOn(await controller.getOpenedBook(), 'loadImage');
  controller.handleMessage({ type: 'imagesRequested', imagePaths: ['a.png', 'b.png'] });
  controller.attachWebView(null);
  await waitForTasks();
  expect(loadImage).not.toHaveBeenCalled();
});
