import { countRemainingWords } from '@/features/books/progress';
import { openStoredBook } from '@/features/books/storedBook';
import { loadChapters } from '@/storage/chapters';
import { openTestAccount } from '@/storage/testing/openTestAccount';

import { startCatalogueServer } from '../catalogue/startCatalogueServer';
import { createMemoryFile } from '../fakes/createMemoryFile';
import { seedRecords } from './seedLibrary';

let account;

beforeAll(async () => {
  const server = await startCatalogueServer({ host: '127.0.0.1', port: 0 });
  account = await openTestAccount({ catalogueBaseUrl: server.baseUrl });
  account.services.files.downloadFile = async (url) =>
    createMemoryFile('download.epub', new Uint8Array(await (await fetch(url)).arrayBuffer()));
  await seedRecords(account).finally(server.close);
});

test('seeds one book of each status', () => {
  const statuses = account.storage.books.getAll().map(({ status }) => status);
  expect(statuses.sort()).toEqual(['finished', 'reading', 'unread']);
});

test('records as many words read in the finished sample as it has', async () => {
  const book = account.storage.books.getAll().find(({ status }) => status === 'finished');
  const sessions = account.storage.sessions.getForBook(book.id);
  const readWordCount = sessions.reduce((sum, { wordCount }) => sum + wordCount, 0);
  const bookWordCount = countRemainingWords(await loadChapters(account, book.id), undefined);
  expect(readWordCount / bookWordCount).toBeCloseTo(1, 1);
});

test('gives every annotation a cfiRange that covers its text', async () => {
  const annotations = account.storage.annotations.getAll();
  expect(annotations).toHaveLength(12);
  for (const { bookId, chapterIndex, cfiRange, text } of annotations) {
    const openedBook = await openStoredBook(account, account.storage.books.get(bookId));
    const content = await openedBook.loadChapter(chapterIndex);
    expect(content.getPlainText(content.convertCfiToRange(cfiRange))).toBe(text);
  }
});
