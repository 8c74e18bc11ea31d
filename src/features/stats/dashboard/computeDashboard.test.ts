import { convertToDayNumber, convertToLocalDate } from '../dayNumber';
import { createSessionOn, TEST_BOOK_ID } from '../testing/testSessions';
import { computeProgressPoints } from './bookProgress';
import { getCalendarMonth } from './calendarMonth';
import { computeDashboard } from './computeDashboard';

const WEDNESDAY = convertToDayNumber('2026-03-11');
const BOOK = { id: TEST_BOOK_ID, addedAt: 0 };

it('counts the week from Monday', () => {
  const sessions = [createSessionOn('2026-03-08', 40), createSessionOn('2026-03-09', 15)];
  expect(computeDashboard([BOOK], sessions, WEDNESDAY).weekMinutes).toBe(15);
});

it('keeps the streak and minutes of a deleted book', () => {
  expect(computeDashboard([], [createSessionOn('2026-03-11')], WEDNESDAY)).toMatchObject({
    streak: { current: 1 },
    weekMinutes: 10,
    bookHistories: [],
  });
});

it('charts no session from before a book was imported again', () => {
  const book = { ...BOOK, addedAt: Date.parse('2026-03-10') };
  expect(
    computeDashboard([book], [createSessionOn('2026-03-09')], WEDNESDAY).bookHistories,
  ).toEqual([]);
});

it('lists the most recently read book first', () => {
  const otherBook = { id: 'other', addedAt: 0 };
  const sessions = [
    createSessionOn('2026-03-09'),
    createSessionOn('2026-03-10', 10, { bookId: 'other' }),
  ];
  const { bookHistories } = computeDashboard([BOOK, otherBook], sessions, WEDNESDAY);
  expect(bookHistories.map(({ book }) => book)).toEqual([otherBook, BOOK]);
});

it('charts progress from 0, level on days without reading', () => {
  const points = computeProgressPoints([
    createSessionOn('2026-03-02', 10, { percentBook: 5 }),
    createSessionOn('2026-03-02', 10, { percentBook: 8 }),
    createSessionOn('2026-03-09', 10, { percentBook: 20 }),
  ]);
  expect(points.map(({ x, y }) => [convertToLocalDate(x), y])).toEqual([
    ['2026-03-01', 0],
    ['2026-03-02', 8],
    ['2026-03-08', 8],
    ['2026-03-09', 20],
  ]);
});

it('steps from 31 March back to the whole of February', () => {
  expect(getCalendarMonth(convertToDayNumber('2028-03-31'), -1)).toEqual({
    firstDay: convertToDayNumber('2028-02-01'),
    dayCount: 29,
  });
});
