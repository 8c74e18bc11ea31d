import { z } from 'zod';

import { hasBookFile } from './bookFiles';
import { countFinishedBooks, getBookId, removeBookRecords } from './books';
import { loadChapters, updateChapters } from './chapters';
import { openTestAccount, restartAccount } from './testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
  createSessionFields,
} from './testing/testRecords';

async function openAccountWithFinishedBook() {
  const account = await openTestAccount();
  const book = await addTestBook(account, { status: 'finished' });
  await account.storage.positions.put(createPositionFields(book.id));
  await account.storage.annotations.put(createAnnotationFields(book.id));
  await account.storage.sessions.put(createSessionFields(book.id));
  await updateChapters(account, book.id, [0, 1], { isRead: true });
  return { account, book };
}

describe('getBookId', () => {
  it('is the same for one user and one file', () => {
    expect(getBookId('ada', 'abc')).toBe(getBookId('ada', 'abc'));
  });

  it('differs between users', () => {
    expect(getBookId('ada', 'abc')).not.toBe(getBookId('grace', 'abc'));
  });
});

describe('addBook', () => {
  it('stores the book, its chapters and the presence of its file', async () => {
    const firstRun = await openTestAccount();
    const book = await addTestBook(firstRun);

    const account = await restartAccount(firstRun);

    expect(account.storage.books.getAll()).toEqual([book]);
    expect(await loadChapters(account, book.id)).toHaveLength(3);
    expect(hasBookFile(account, book.id)).toBe(true);
  });

  it('keeps the status and boundaries of a book that already has records', async () => {
    const { account, book } = await openAccountWithFinishedBook();

    await addTestBook(account, { chapterCount: 7 });

    expect(account.storage.books.get(book.id).status).toBe('finished');
    expect(await loadChapters(account, book.id)).toHaveLength(3);
  });

  it('rejects and keeps no book when the write fails', async () => {
    const account = await openTestAccount();
    await account.storage.writeQueue.flush();
    jest.spyOn(account.services.keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('Full'));

    await expect(addTestBook(account)).rejects.toThrow('could not be written');

    expect((await restartAccount(account)).storage.books.getAll()).toEqual([]);
  });
});

describe('removeBookRecords', () => {
  it('leaves no key and no text of the book', async () => {
    const { account, book } = await openAccountWithFinishedBook();
    const draft = { name: 'draft', bookId: book.id, schema: z.string(), defaultValue: '' };
    await account.storage.deviceValues.set(draft, 'Emma is wrong');

    await removeBookRecords(account, book.id);

    const { entries } = account.services.keyValueStore;
    expect([...entries.keys()].join()).not.toContain(book.id);
    expect([...entries.values()].join()).not.toContain('Emma');
  });

  it('lets a later import of the same file start clean', async () => {
    const { account, book } = await openAccountWithFinishedBook();
    await removeBookRecords(account, book.id);

    await addTestBook(account);

    expect(account.storage.books.get(book.id).status).toBe('unread');
    expect(account.storage.positions.get(book.id)).toBeUndefined();
    expect(account.storage.annotations.getAll()).toEqual([]);
    expect((await loadChapters(account, book.id)).filter(({ isRead }) => isRead)).toEqual([]);
  });

  it('ignores a write that arrives after the removal', async () => {
    const { account, book } = await openAccountWithFinishedBook();
    await removeBookRecords(account, book.id);

    await account.storage.positions.put(createPositionFields(book.id));

    expect(account.storage.positions.getAll()).toEqual([]);
  });

  it('keeps the reading sessions', async () => {
    const { account, book } = await openAccountWithFinishedBook();

    await removeBookRecords(account, book.id);

    expect(account.storage.sessions.getAll()).toHaveLength(1);
  });

  it('keeps the count of books finished', async () => {
    const { account, book } = await openAccountWithFinishedBook();

    await removeBookRecords(account, book.id);

    const { books, bookCompletions } = account.storage;
    expect(countFinishedBooks(books.getAll(), bookCompletions.getAll())).toBe(1);
  });
});

it('counts a book that was finished, deleted and finished again once', () => {
  expect(countFinishedBooks([{ id: 'emma', status: 'finished' }], [{ id: 'emma' }])).toBe(1);
});
