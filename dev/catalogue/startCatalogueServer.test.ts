import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseEpub } from '@/epub/parseEpub';
import { buildEpub } from '@/epub/testing/buildEpub';
import { fetchCataloguePage } from '@/features/catalogue/gutendex';

import { startCatalogueServer } from './startCatalogueServer';

const EXTRA_BOOK_COUNT = 31;

let server;
let extraBooksDirectory;

beforeAll(async () => {
  extraBooksDirectory = await mkdtemp(path.join(tmpdir(), 'hitherto-books-'));
  for (let index = 0; index < EXTRA_BOOK_COUNT; index += 1) {
    const bytes = await buildEpub({ title: `Extra ${index}` });
    await writeFile(path.join(extraBooksDirectory, `${index}.epub`), bytes);
  }
  server = await startCatalogueServer({ host: '127.0.0.1', port: 0, extraBooksDirectory });
});

afterAll(async () => {
  await server.close();
  await rm(extraBooksDirectory, { recursive: true });
});

test('lists the samples and the extra books in pages of 32', async () => {
  const pages = await Promise.all(
    [1, 2].map((page) => fetchCataloguePage(server.baseUrl, { page })),
  );
  expect(pages.map(({ books, hasNextPage }) => [books.length, hasNextPage])).toEqual([
    [32, true],
    [2, false],
  ]);
});

test('finds a book by words of its title and author', async () => {
  const { books } = await fetchCataloguePage(server.baseUrl, { search: 'ashgrove bell' });
  expect(books).toMatchObject([{ title: 'The Drowned Bell', author: 'Marian Ashgrove' }]);
});

test('redirects a download address to the EPUB', async () => {
  const { books } = await fetchCataloguePage(server.baseUrl, { ids: '1' });
  const response = await fetch(books[0].epubUrl);
  const epub = await parseEpub(new Uint8Array(await response.arrayBuffer()), { fileName: '' });
  expect(response.redirected).toBe(true);
  expect(epub.title).toBe('The Drowned Bell');
});
