import { randomBytes } from 'node:crypto';

import { MAX_EPUB_BYTE_COUNT } from '@contracts/limits';

import { buildEpub } from '@/epub/testing/buildEpub';
import { openStoredBook } from '@/features/books/storedBook';
import { hasBookFile, setHasBookFile } from '@/storage/bookFiles';
import { loadChapters, updateChapters } from '@/storage/chapters';
import { openTestAccount, restartAccount } from '@/storage/testing/openTestAccount';
import { createAnnotationFields, createPositionFields } from '@/storage/testing/testRecords';
import { createMemoryFile } from '@dev/fakes/createMemoryFile';

import { deleteBook } from './deleteBook';
import { removeOrphanFiles, setNeedsCleanup } from './fileCleanup';
import { importBook, restoreBookFile } from './importBook';
import { describeImportError } from './ImportError';
import { createEpubFile, importTestBook, importWithoutFile } from './testing/importTestBook';

let account;

const getStoredKeys = () => account.services.bookStore.getKeys();
const getErrorMessage = (promise) => promise.then(() => null, describeImportError);

beforeEach(async () => {
  account = await openTestAccount();
});

afterEach(() => account.storage.writeQueue.close());

describe('importBook', () => {
  test('stores a book whose chapters can be opened after a restart', async () => {
    const book = await importTestBook(account);
    account = await restartAccount(account);
    const chapter = await (await openStoredBook(account, book)).loadChapter(1);
    expect(chapter.text).toContain('word2');
  });

  test('stores every file in the directory of the user and the book', async () => {
    const book = await importTestBook(account, { cover: true });
    const directories = new Set(getStoredKeys().map((key) => key.replace(/\/[^/]+$/, '')));
    expect(directories).toEqual(new Set([`${account.user.id}/${book.id}`]));
  });

  test('reports a second import of the same bytes as a duplicate', async () => {
    const book = await importTestBook(account);
    const result = await importBook(account, await createEpubFile({}, 'renamed.epub'));
    expect(result).toEqual({ book, isDuplicate: true });
  });

  test('adds one book when the same file is imported twice at once', async () => {
    const files = [await createEpubFile(), await createEpubFile()];
    const results = await Promise.all(files.map((file) => importBook(account, file)));
    expect(results.map(({ isDuplicate }) => isDuplicate)).toEqual([false, true]);
  });

  test('repairs a book whose files were lost', async () => {
    const book = await importTestBook(account);
    const keys = getStoredKeys();
    await account.services.bookStore.delete(book.fileKey);
    await importTestBook(account);
    expect(getStoredKeys()).toEqual(keys);
  });

  test('adds another edition with the same title and author as a second book', async () => {
    await importTestBook(account);
    await importTestBook(account, { css: 'p { margin: 0 }' });
    expect(account.storage.books.getAll()).toHaveLength(2);
  });

  test('rejects a file over the size limit without reading it', async () => {
    const file = { ...(await createEpubFile()), byteCount: MAX_EPUB_BYTE_COUNT + 1 };
    file.readBytes = jest.fn();
    expect(await getErrorMessage(importBook(account, file))).toContain('50 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('explains a file that cannot be read', async () => {
    const file = { ...(await createEpubFile()), readBytes: () => Promise.reject(new Error('EIO')) };
    expect(await getErrorMessage(importBook(account, file))).toMatch(/^Couldn’t read this file/);
  });

  test.each([
    ['an imported', buildEpub],
    ['a rejected', async () => randomBytes(100)],
  ])('discards the temporary copy of %s file', async (_name, createBytes) => {
    const file = createMemoryFile('book.epub', await createBytes());
    await importBook(account, file).catch(() => {});
    expect(file.isDiscarded).toBe(true);
  });

  test('keeps the progress and notes of a synced book', async () => {
    const book = await importWithoutFile(account);
    await updateChapters(account, book.id, [0], { isRead: true });
    await account.storage.books.update(book.id, { status: 'reading' });
    await account.storage.positions.put(createPositionFields(book.id, { percentBook: 40 }));
    await account.storage.annotations.put(createAnnotationFields(book.id));

    const result = await importBook(account, await createEpubFile());

    expect(result).toMatchObject({ isDuplicate: false, book: { id: book.id, status: 'reading' } });
    expect((await loadChapters(account, book.id))[0].isRead).toBe(true);
    expect(account.storage.positions.get(book.id).percentBook).toBe(40);
    expect(account.storage.annotations.getAll()).toHaveLength(1);
  });
});

describe('a failed import', () => {
  /** Has more files than one batch of writes. */
  const LONG_BOOK = {
    chapters: Array.from({ length: 20 }, (_, index) => ({ title: `Chapter ${index + 1}` })),
  };

  async function expectNothingStored() {
    account = await restartAccount(account);
    expect(account.storage.books.getAll()).toEqual([]);
    expect(getStoredKeys()).toEqual([]);
  }

  /** Calls `onWrite` after the first file is written. */
  function interceptFirstWrite(onWrite) {
    const { bookStore } = account.services;
    const { put } = bookStore;
    jest
      .spyOn(bookStore, 'put')
      .mockImplementationOnce((key, bytes) => put(key, bytes).then(onWrite));
  }

  test('leaves nothing when the BookStore refuses a later file', async () => {
    interceptFirstWrite(() => account.services.bookStore.setMode('refusing'));
    expect(await getErrorMessage(importTestBook(account, LONG_BOOK))).toMatch(
      /^Couldn’t save this book/,
    );
    await expectNothingStored();
  });

  test('leaves nothing when the records cannot be written', async () => {
    const multiSet = jest.spyOn(account.services.keyValueStore, 'multiSet');
    interceptFirstWrite(() => multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL')));
    expect(await getErrorMessage(importTestBook(account))).toMatch(/^Couldn’t save this book/);
    await expectNothingStored();
  });

  test('leaves nothing when it is cancelled while files are written', async () => {
    const controller = new AbortController();
    interceptFirstWrite(() => controller.abort());
    const importing = importBook(account, await createEpubFile(), { signal: controller.signal });
    await expect(importing).rejects.toThrow();
    await expectNothingStored();
  });

  test('leaves nothing when the user signs out while files are written', async () => {
    interceptFirstWrite(() => account.storage.writeQueue.close());
    await expect(importTestBook(account)).rejects.toThrow();
    await expectNothingStored();
  });

  test('is cleaned up at the next start when the process could not clean up', async () => {
    interceptFirstWrite(() => account.services.bookStore.setMode('unreachable'));
    await importTestBook(account, LONG_BOOK).catch(() => {});
    expect(getStoredKeys()).not.toEqual([]);

    account.services.bookStore.setMode('normal');
    account = await restartAccount(account);
    await removeOrphanFiles(account);

    await expectNothingStored();
  });
});

test('removeOrphanFiles keeps a book whose import was killed after its records were written', async () => {
  const book = await importTestBook(account);
  const keys = getStoredKeys();
  await setNeedsCleanup(account, book.id, true);
  await removeOrphanFiles(account);
  expect(getStoredKeys()).toEqual(keys);
});

describe('restoreBookFile', () => {
  const rebuiltEpub = { css: 'p { margin: 0 }' };

  async function addCatalogueBookWithoutFile() {
    const { book } = await importBook(account, await createEpubFile(), { sourceId: '7' });
    await setHasBookFile(account, book.id, false);
    return book;
  }

  test('accepts the file with the hash of the book', async () => {
    const book = await importWithoutFile(account);
    await restoreBookFile(account, book, await createEpubFile());
    expect(hasBookFile(account, book.id)).toBe(true);
  });

  test('rejects a picked file with another hash', async () => {
    const book = await importWithoutFile(account);
    const restoring = restoreBookFile(account, book, await createEpubFile(rebuiltEpub));
    expect(await getErrorMessage(restoring)).toMatch(/^That isn’t the same file/);
    expect(getStoredKeys()).toEqual([]);
  });

  test('accepts a rebuilt download whose chapter boundaries are unchanged', async () => {
    const book = await addCatalogueBookWithoutFile();
    await restoreBookFile(account, book, await createEpubFile(rebuiltEpub), { sourceId: '7' });
    expect(hasBookFile(account, book.id)).toBe(true);
  });

  test('rejects a download whose chapter boundaries moved', async () => {
    const book = await addCatalogueBookWithoutFile();
    const file = await createEpubFile({ chapters: [{ title: 'One' }, { title: 'Two' }] });
    const restoring = restoreBookFile(account, book, file, { sourceId: '7' });
    expect(await getErrorMessage(restoring)).toMatch(/has revised this book/);
  });
});

describe('deleteBook', () => {
  test('removes the files of that book only', async () => {
    await importTestBook(account, { title: 'Kept' });
    const keptKeys = getStoredKeys();
    await deleteBook(account, (await importTestBook(account, { cover: true })).id);
    expect(getStoredKeys()).toEqual(keptKeys);
  });

  test('removes the files at the next start when the BookStore was unreachable', async () => {
    const book = await importTestBook(account);
    account.services.bookStore.setMode('unreachable');
    await deleteBook(account, book.id);

    account.services.bookStore.setMode('normal');
    account = await restartAccount(account);
    await removeOrphanFiles(account);

    expect(getStoredKeys()).toEqual([]);
  });

  test('lets a second import of the file start without progress', async () => {
    const book = await importTestBook(account);
    await updateChapters(account, book.id, [0], { isRead: true });
    await deleteBook(account, book.id);
    await importTestBook(account);
    expect((await loadChapters(account, book.id))[0].isRead).toBe(false);
  });
});
