import { createPage } from './page';

const SECOND_OF_FIVE_PAGES = { pageIndex: 1, pageCount: 5, visibleRange: { start: 90, end: 95 } };

test('measures a chapter of text in characters', () => {
  const content = { text: 'x'.repeat(100), imagePaths: [] };
  expect(createPage(content, SECOND_OF_FIVE_PAGES).startFraction).toBe(0.9);
});

test('measures a comic with one page of text in pages', () => {
  const content = { text: 'x'.repeat(100), imagePaths: ['a', 'b', 'c', 'd'] };
  expect(createPage(content, SECOND_OF_FIVE_PAGES).startFraction).toBe(0.2);
});
