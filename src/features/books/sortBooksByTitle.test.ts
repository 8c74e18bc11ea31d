import { sortBooksByTitle } from './sortBooksByTitle';

const sortTitles = (titles) =>
  sortBooksByTitle(titles.map((title) => ({ title }))).map(({ title }) => title);

test('ignores a leading article in a title', () => {
  expect(sortTitles(['Theory', 'A Zoo', 'The Bell'])).toEqual(['The Bell', 'Theory', 'A Zoo']);
});

test('orders the numbers in titles by value', () => {
  expect(sortTitles(['Volume 10', 'Volume 2'])).toEqual(['Volume 2', 'Volume 10']);
});
