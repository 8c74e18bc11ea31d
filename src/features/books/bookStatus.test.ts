import { openTestAccount } from '@/storage/testing/openTestAccount';
import { addTestBook, createPositionFields } from '@/storage/testing/testRecords';

import { setChapterKind, setChaptersRead, unfinishBook } from './bookStatus';

let account;
let bookId;
const getStatus = () => account.storage.books.get(bookId).status;

beforeEach(async () => {
  account = await openTestAccount();
  bookId = (await addTestBook(account, { chapterCount: 3 })).id;
});

test('starts a book when one chapter is marked read', async () => {
  await setChaptersRead(account, bookId, [0], true);
  expect(getStatus()).toBe('reading');
});

test('finishes a book when its last unread chapter is marked read', async () => {
  await setChaptersRead(account, bookId, [0, 2], true);
  await setChaptersRead(account, bookId, [1], true);
  expect(getStatus()).toBe('finished');
});

test('finishes a book whose back matter is unread', async () => {
  await setChapterKind(account, bookId, 2, 'backMatter');
  await setChaptersRead(account, bookId, [0, 1], true);
  expect(getStatus()).toBe('finished');
});

test('keeps a book un-finished when a read chapter is read again', async () => {
  await setChaptersRead(account, bookId, [0, 1, 2], true);
  unfinishBook(account, bookId);
  await setChaptersRead(account, bookId, [0], true);
  expect(getStatus()).toBe('reading');
});

test('recomputes percentBook when a chapter changes kind', async () => {
  await account.storage.positions.put(
    createPositionFields(bookId, { chapterIndex: 1, chapterFraction: 0 }),
  );
  await setChapterKind(account, bookId, 2, 'backMatter');
  expect(account.storage.positions.get(bookId).percentBook).toBe(50);
});

test('does not make a position recent when a chapter changes kind', async () => {
  const { positions } = account.storage;
  await positions.put(createPositionFields(bookId));
  const { updatedAt } = positions.get(bookId);
  account.services.clock.advanceTime(60_000);

  await setChapterKind(account, bookId, 2, 'backMatter');

  expect(positions.get(bookId).updatedAt).toBe(updatedAt + 1);
});
