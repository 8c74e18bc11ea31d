import { getRemainingRegenerationCount } from '@contracts/summary';

import { incrementCounter, keepCounter } from './regeneration';

function exhaustCounter(time, timezone) {
  let counter = keepCounter(undefined);
  for (let count = 0; count < 3; count += 1) {
    counter = incrementCounter(counter, Date.parse(time), timezone);
  }
  return counter;
}

const SYDNEY_EVENING = '2026-01-10T23:00+11:00';

it('rejects a fourth regeneration on one day', () => {
  const counter = exhaustCounter(SYDNEY_EVENING, 'Australia/Sydney');

  expect(() => incrementCounter(counter, Date.parse(SYDNEY_EVENING), 'Australia/Sydney')).toThrow(
    expect.objectContaining({ code: 'regenerationLimitReached' }),
  );
});

it.each([
  ['holds until local midnight', '2026-01-10T23:59+11:00', 'Australia/Sydney', 0],
  ['resets at local midnight', '2026-01-11T00:00+11:00', 'Australia/Sydney', 3],
  ['holds further east, where the date is later', '2026-01-10T23:30+11:00', 'Pacific/Auckland', 0],
  ['holds further west, where the date is the same', '2026-01-10T20:00Z', 'Europe/London', 0],
  ['resets further west on the next date', '2026-01-11T00:00Z', 'Europe/London', 3],
])('the limit %s', (_, time, timezone, expectedCount) => {
  const counter = exhaustCounter(SYDNEY_EVENING, 'Australia/Sydney');

  expect(getRemainingRegenerationCount(counter, Date.parse(time), timezone)).toBe(expectedCount);
});

it('ends a 25-hour day at its local midnight', () => {
  const { regenWindow } = exhaustCounter('2026-10-25T00:30+01:00', 'Europe/London');

  expect(regenWindow.endsAt).toBe(Date.parse('2026-10-26T00:00Z'));
});

it('ends a day at midnight when the next day skips an hour', () => {
  const { regenWindow } = exhaustCounter('2026-03-27T23:50-02:00', 'America/Nuuk');

  expect(regenWindow.endsAt).toBe(Date.parse('2026-03-28T00:00-02:00'));
});

it('counts from 1 on a new day', () => {
  const counter = exhaustCounter('2026-01-10T12:00Z', 'UTC');

  expect(incrementCounter(counter, Date.parse('2026-01-11T12:00Z'), 'UTC')).toMatchObject({
    regenCountToday: 1,
    regenWindow: { localDate: '2026-01-11' },
  });
});
