import { openStoredBook } from '@/features/books/storedBook';
import { importTestBook } from '@/features/import/testing/importTestBook';
import { loadChapters } from '@/storage/chapters';
import { openTestAccount } from '@/storage/testing/openTestAccount';
import { createPositionFields } from '@/storage/testing/testRecords';

import { markReadUpTo } from './chapterActions';

let account;
let book;
let chapters;

beforeEach(async () => {
  account = await openTestAccount();
  const bodyChapters = [1, 2, 3].map((number) => ({ title: `Chapter ${number}` }));
  book = await importTestBook(account, {
    chapters: [{ title: 'Preface', type: 'preface' }, ...bodyChapters],
  });
  chapters = await loadChapters(account, book.id);
});

test('marks the body chapters up to lastIndex as read', async () => {
  await markReadUpTo(account, book, chapters, 2);
  const readStates = (await loadChapters(account, book.id)).map(({ isRead }) => isRead);
  expect(readStates).toEqual([false, true, true, false]);
});

test('moves the position to the start of the next chapter', async () => {
  await markReadUpTo(account, book, chapters, 2);
  const { chapterIndex, cfi } = account.storage.positions.get(book.id);
  const content = await (await openStoredBook(account, book)).loadChapter(3);
  expect(chapterIndex).toBe(3);
  expect(content.convertCfiToOffset(cfi)).toBe(0);
});

test('keeps a position that is after lastIndex', async () => {
  const position = createPositionFields(book.id, { chapterIndex: 3 });
  await account.storage.positions.put(position);
  await markReadUpTo(account, book, chapters, 1);
  expect(account.storage.positions.get(book.id)).toMatchObject(position);
});
