import fc from 'fast-check';

import { createFakeClock } from '@dev/fakes/createFakeClock';

import { convertToDayNumber, getToday } from './dayNumber';
import { computeReadingDays } from './readingDays';
import { createSessionRecords } from './session/sessionRecords';
import { computeStreak } from './streak';
import { createOpenSession, createSessionOn } from './testing/testSessions';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function getStreak(sessions, today: string) {
  return computeStreak(computeReadingDays(sessions), convertToDayNumber(today));
}

const createMarchSessions = (days) => days.map((day) => createSessionOn(`2026-03-${day}`));

function createSessionsAt(time: string | number, timezone: string, minutes = 10) {
  const startedAt = new Date(time).getTime();
  return createSessionRecords(
    createOpenSession(startedAt, timezone),
    startedAt + minutes * MINUTE_MS,
  );
}

it('is 0 for a new account', () => {
  expect(getStreak([], '2026-03-11')).toEqual({ current: 0, longest: 0, lastQualifyingDate: null });
});

it('adds up the sessions of a day', () => {
  const sessions = [createSessionOn('2026-03-11', 4), createSessionOn('2026-03-11', 6)];
  expect(getStreak(sessions, '2026-03-11').current).toBe(1);
});

it('does not count a day that is one second short of the goal', () => {
  const sessions = [createSessionOn('2026-03-11', 10, { seconds: 599 })];
  expect(getStreak(sessions, '2026-03-11').current).toBe(0);
});

it('is kept while today has no session', () => {
  expect(getStreak(createMarchSessions([10, 11]), '2026-03-12').current).toBe(2);
});

it('shows a lapsed streak as 0 and keeps the longest', () => {
  expect(getStreak(createMarchSessions([10, 11]), '2026-03-13')).toMatchObject({
    current: 0,
    longest: 2,
  });
});

it('is the same whatever order sync delivers the sessions in', () => {
  expect(getStreak(createMarchSessions([12, 10, 11]), '2026-03-12').current).toBe(3);
});

it('is kept when travelling west makes the last qualifying date tomorrow', () => {
  expect(getStreak(createMarchSessions([11, 12]), '2026-03-11').current).toBe(2);
});

it('ignores a day that a wrong clock dated in the future', () => {
  expect(getStreak(createMarchSessions([10, 11, 30]), '2026-03-11').current).toBe(2);
});

it.each([
  [
    'starts',
    ['2026-03-28T23:45:00Z', '2026-03-29T22:45:00Z', '2026-03-29T23:05:00Z'],
    '2026-03-30',
  ],
  ['ends', ['2026-10-24T22:45:00Z', '2026-10-25T23:45:00Z', '2026-10-26T00:05:00Z'], '2026-10-26'],
])('continues when daylight saving %s', (_, times, today) => {
  const sessions = times.flatMap((time) => createSessionsAt(time, 'Europe/London'));
  expect(getStreak(sessions, today).current).toBe(3);
});

it('counts reading at 08:00 in Sydney for that local date', () => {
  const sessions = createSessionsAt('2026-03-11T08:00:00+11:00', 'Australia/Sydney');
  expect(getStreak(sessions, '2026-03-11').lastQualifyingDate).toBe('2026-03-11');
});

describe('across timezones and daylight saving', () => {
  /** Each starts 4 days before a clock change. Santiago, Havana and Beirut change at midnight. */
  const SCENARIOS = [
    ['Europe/London', '2026-03-25'],
    ['America/Los_Angeles', '2026-10-28'],
    ['America/St_Johns', '2026-03-04'],
    ['America/Santiago', '2026-04-01'],
    ['America/Santiago', '2026-09-02'],
    ['America/Havana', '2026-03-04'],
    ['America/Havana', '2026-10-28'],
    ['America/Nuuk', '2026-03-25'],
    ['Asia/Beirut', '2026-03-25'],
    ['Australia/Lord_Howe', '2026-04-01'],
    ['Pacific/Chatham', '2026-09-23'],
    ['Asia/Kathmandu', '2026-12-28'],
    ['Pacific/Kiritimati', '2028-02-25'],
  ];

  /** The specification's incremental rule, applied to each minute, with no shared date code. */
  function simulateStreak(intervals, timezone: string, now: number) {
    const formatDate = new Intl.DateTimeFormat('en-CA', { timeZone: timezone }).format;
    const countDays = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
    const minutesByDate = {};
    const streak = { current: 0, longest: 0, lastQualifyingDate: null };
    for (const { startedAt, minutes } of intervals) {
      for (let minute = 0; minute < minutes; minute += 1) {
        const date = formatDate(startedAt + minute * MINUTE_MS);
        minutesByDate[date] = (minutesByDate[date] ?? 0) + 1;
        if (minutesByDate[date] !== 10) continue;
        streak.current = countDays(streak.lastQualifyingDate, date) === 1 ? streak.current + 1 : 1;
        streak.longest = Math.max(streak.longest, streak.current);
        streak.lastQualifyingDate = date;
      }
    }
    const isLapsed = countDays(streak.lastQualifyingDate, formatDate(now)) > 1;
    return { minutesByDate, streak: isLapsed ? { ...streak, current: 0 } : streak };
  }

  const stepsArbitrary = fc.array(
    fc.record({
      minutes: fc.oneof(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 60, max: 300 })),
      pauseMinutes: fc.integer({ min: 0, max: 32 * 60 }),
    }),
    { minLength: 8, maxLength: 16 },
  );

  it.each(SCENARIOS)('matches the specification in %s from %s', (timezone, firstDate) => {
    const property = fc.property(stepsArbitrary, (steps) => {
      let now = Date.parse(firstDate);
      const intervals = steps.map(({ minutes, pauseMinutes }) => {
        const startedAt = now;
        now += (minutes + pauseMinutes) * MINUTE_MS;
        return { startedAt, minutes };
      });
      const sessions = intervals.flatMap(({ startedAt, minutes }) =>
        createSessionsAt(startedAt, timezone, minutes),
      );
      const days = computeReadingDays(sessions);
      const today = getToday(createFakeClock(new Date(now).toISOString(), timezone));

      const expected = simulateStreak(intervals, timezone, now);
      expect(computeStreak(days, today)).toEqual(expected.streak);
      for (const [date, minutes] of Object.entries(expected.minutesByDate)) {
        expect(days.get(convertToDayNumber(date)).seconds).toBe(minutes * 60);
      }
    });
    fc.assert(property, { seed: 20260311, numRuns: 100 });
  });
});
