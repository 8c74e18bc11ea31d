import { formatAuthorName } from './formatAuthorName';

test.each([
  ['Austen, Jane', 'Jane Austen'],
  ['Homer', 'Homer'],
  ['Wells, H. G. (Herbert George)', 'H. G. Wells'],
  ['Tolstoy, Leo, graf', 'Leo Tolstoy'],
  ['Cervantes Saavedra, Miguel de', 'Miguel de Cervantes Saavedra'],
  ['Marcus Aurelius, Emperor of Rome', 'Marcus Aurelius'],
  ['Alger, Horatio, Jr.', 'Horatio Alger Jr.'],
  ['Sunzi, active 6th century B.C.', 'Sunzi'],
])('formats "%s" as "%s"', (catalogueName, expectedName) => {
  expect(formatAuthorName(catalogueName)).toBe(expectedName);
});
