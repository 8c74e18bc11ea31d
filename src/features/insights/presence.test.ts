import { computePresence } from './presence';

const LONG_BOOK_INDEXES = Array.from({ length: 365 }, (_, index) => index);

describe('computePresence', () => {
  it('has one segment for each covered chapter of a short book', () => {
    expect(computePresence([2, 3, 5], [2, 5])).toEqual([1, 0, 1]);
  });

  it('has 30 segments for 365 chapters', () => {
    expect(computePresence(LONG_BOOK_INDEXES, LONG_BOOK_INDEXES)).toEqual(Array(30).fill(1));
  });

  it('shows a single appearance in the last chapter of a long book', () => {
    expect(computePresence(LONG_BOOK_INDEXES, [364]).at(-1)).toBeGreaterThan(0);
  });
});
