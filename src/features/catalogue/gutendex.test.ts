import { SERVER_URLS, stubHttpRequests } from '@/testing/stubHttpRequests';

import { fetchCataloguePage } from './gutendex';
import { createCatalogueResponse } from './testing/catalogueResponse';

async function fetchBooks(books) {
  stubHttpRequests({ catalogue: () => createCatalogueResponse(books) });
  return (await fetchCataloguePage(SERVER_URLS.catalogueBaseUrl, {})).books;
}

test('asks only for EPUBs that are out of copyright', async () => {
  const getRequests = stubHttpRequests({ catalogue: () => createCatalogueResponse([]) });
  await fetchCataloguePage(SERVER_URLS.catalogueBaseUrl, { search: 'war & peace' });
  expect(getRequests('catalogue')).toEqual([
    { search: 'war & peace', mime_type: 'application/epub', copyright: 'false' },
  ]);
});

test('omits a book without an EPUB format', async () => {
  expect(await fetchBooks([{ id: 1, formats: {} }, { id: 2 }])).toMatchObject([{ sourceId: '2' }]);
});

test('gives a book without authors a placeholder', async () => {
  expect(await fetchBooks([{ id: 1, authors: [] }])).toMatchObject([{ author: 'Unknown author' }]);
});

test('replaces the subtitle marker in a title', async () => {
  const books = await fetchBooks([{ id: 1, title: 'Cranford : $b A novel' }]);
  expect(books).toMatchObject([{ title: 'Cranford: A novel' }]);
});
