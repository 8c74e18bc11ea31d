import { setImmediate as waitForTasks } from 'node:timers/promises';

import { setChaptersRead, unfinishBook } from '@/features/books/bookStatus';
import { getChapters } from '@/storage/chapters';
import { openTestAccount } from '@/storage/testing/openTestAccount';

import { addReaderBook } from '../testing/addReaderBook';
import { connectReader, moveTo } from '../testing/connectReader';
import { PAGE_COUNT } from '../testing/simulatedPage';
import { locateOffset } from './destination';

let account;
let book;

beforeEach(async () => {
  account = await openTestAccount();
  book = await addReaderBook(account);
});

const getPosition = () => account.storage.positions.get(book.id);
const getStatus = () => account.storage.books.get(book.id).status;
const listReadIndexes = () =>
  getChapters(account, book.id)
    .filter(({ isRead }) => isRead)
    .map(({ index }) => index);
const locateEnd = (chapterIndex) => ({ chapterIndex, getTarget: ({ text }) => text.length - 1 });

const openReader = (initialJump) => connectReader(account, book, initialJump);

describe('position', () => {
  test('opens a new book at its first body chapter', async () => {
    const { page } = await openReader();
    expect(page.position).toEqual({ chapterIndex: 1, pageIndex: 0 });
  });

  test('stores the position on a page turn', async () => {
    const reader = await openReader();
    await reader.turnPages(PAGE_COUNT + 10);
    expect(getPosition()).toMatchObject({ chapterIndex: 2, percentBook: expect.closeTo(37.5, 0) });
  });

  test('writes no position when a book is only opened', async () => {
    await (await openReader()).turnPages(3);
    const position = getPosition();
    (await openReader()).close();
    expect(getPosition()).toBe(position);
  });

  test('keeps the stored cfi when the page is laid out again', async () => {
    const reader = await openReader();
    await reader.turnPages(5);
    const position = getPosition();
    reader.page.reportLayout(4);
    expect(getPosition()).toBe(position);
  });

  test('recovers the position when the WebView process restarts', async () => {
    const reader = await openReader();
    await reader.turnPages(PAGE_COUNT + 5);
    reader.page.startPage();
    await waitForTasks();
    expect(reader.page.position).toEqual({ chapterIndex: 2, pageIndex: 5 });
  });

  test('follows a position that arrives while the book is open', async () => {
    const idleReader = await openReader();
    await (await openReader(moveTo(3))).turnPages(2);
    expect(idleReader.page.position).toEqual({ chapterIndex: 3, pageIndex: 2 });
  });

  test('sends the next chapter before the reader reaches it', async () => {
    const { page } = await openReader();
    expect(page.hostMessages).toContainEqual(
      expect.objectContaining({ type: 'addChapter', chapterIndex: 2 }),
    );
  });

  test('reports a failure when the book’s files are unreachable', async () => {
    account.services.bookStore.setMode('unreachable');
    const { controller } = await openReader();
    expect(controller.store.getState().hasFailed).toBe(true);
  });
});

describe('the 90% rule', () => {
  test('marks a chapter read when the reader turns past its end', async () => {
    await (await openReader()).turnPages(PAGE_COUNT);
    expect(listReadIndexes()).toEqual([1]);
  });

  test('marks a chapter read when the Reader closes at 95%', async () => {
    const reader = await openReader();
    await reader.turnPages(18);
    reader.close();
    expect(listReadIndexes()).toEqual([1]);
  });

  test('leaves a chapter unread when the Reader closes at 85%', async () => {
    const reader = await openReader();
    await reader.turnPages(16);
    reader.close();
    expect(listReadIndexes()).toEqual([]);
  });

  test('marks a chapter that was read in two sittings', async () => {
    const firstReader = await openReader();
    await firstReader.turnPages(10);
    firstReader.close();
    await (await openReader()).turnPages(10);
    expect(listReadIndexes()).toEqual([1]);
  });

  test('does not mark a chapter after a jump to its end', async () => {
    await (await openReader({ intent: 'move', destination: locateEnd(1) })).turnPages(1);
    expect(listReadIndexes()).toEqual([]);
  });

  test('does not mark a chapter after paging backwards into it', async () => {
    const reader = await openReader(moveTo(2));
    await reader.turnPages(1, 'backward');
    await reader.turnPages(1);
    expect(listReadIndexes()).toEqual([]);
  });

  test('does not mark a chapter that was entered backwards in an earlier sitting', async () => {
    const firstReader = await openReader(moveTo(2));
    await firstReader.turnPages(1, 'backward');
    firstReader.close();
    await (await openReader()).turnPages(1);
    expect(listReadIndexes()).toEqual([]);
  });

  test('keeps a chapter unread when the book is opened and closed at its end', async () => {
    const firstReader = await openReader();
    await firstReader.turnPages(PAGE_COUNT - 1);
    firstReader.close();
    await setChaptersRead(account, book.id, [1], false);
    (await openReader()).close();
    expect(listReadIndexes()).toEqual([]);
  });
});

describe('book status', () => {
  test('becomes reading after the first page turn', async () => {
    await (await openReader()).turnPages(1);
    expect(getStatus()).toBe('reading');
  });

  test('becomes finished at 98%', async () => {
    await (await openReader(moveTo(4))).turnPages(PAGE_COUNT - 1);
    expect(getStatus()).toBe('finished');
  });

  test('does not report the last page at 98%', async () => {
    const reader = await openReader(moveTo(4));
    await reader.turnPages(PAGE_COUNT - 1);
    expect(reader.listeners.onLastPageTurned).not.toHaveBeenCalled();
  });

  test('stays unfinished while the reader pages through back matter', async () => {
    await (await openReader(moveTo(5))).turnPages(PAGE_COUNT);
    expect(getStatus()).toBe('reading');
  });

  test('finishes an un-finished book when its last page is turned again', async () => {
    const reader = await openReader(moveTo(4));
    await reader.turnPages(PAGE_COUNT - 1);
    unfinishBook(account, book.id);
    await reader.turnPages(1);
    expect(getStatus()).toBe('finished');
  });
});

describe('visits', () => {
  const visitLastChapter = {
    intent: 'visit',
    destination: locateOffset({ chapterIndex: 4, textOffset: 0 }),
  };

  test('change no progress, even through the book’s last page', async () => {
    await (await openReader(visitLastChapter)).turnPages(PAGE_COUNT);
    expect([getPosition(), listReadIndexes(), getStatus()]).toEqual([undefined, [], 'unread']);
  });

  test('return to the reading position', async () => {
    const reader = await openReader();
    await reader.turnPages(7);
    await reader.startJump(visitLastChapter);
    await reader.startJump({ intent: 'restore' });
    expect(reader.page.position).toEqual({ chapterIndex: 1, pageIndex: 7 });
  });

  test('keep the part of the chapter that was scrolled before them', async () => {
    const reader = await openReader();
    await reader.turnPages(10);
    await reader.startJump(visitLastChapter);
    await reader.startJump({ intent: 'restore' });
    await reader.turnPages(10);
    expect(listReadIndexes()).toEqual([1]);
  });

  test('become the reading position when the reader stays', async () => {
    const reader = await openReader(visitLastChapter);
    reader.controller.stayOnPage();
    expect(getPosition().chapterIndex).toBe(4);
  });

  test('do not extend the text that search covers', async () => {
    const reader = await openReader();
    await reader.startJump(visitLastChapter);
    expect(reader.controller.getReadLimit().chapterIndex).toBe(1);
  });
});
