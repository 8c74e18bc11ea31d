import { createOpenSession } from '../testing/testSessions';
import { createSessionRecords } from './sessionRecords';

const MIDNIGHT = Date.parse('2026-07-02T00:00:00+01:00');

function createRecordsAroundMidnight(secondsBefore, secondsAfter, pageChanges = []) {
  const session = createOpenSession(MIDNIGHT - secondsBefore * 1000, 'Europe/London', pageChanges);
  return createSessionRecords(session, MIDNIGHT + secondsAfter * 1000);
}

it('splits a session at local midnight', () => {
  expect(createRecordsAroundMidnight(240, 360)).toMatchObject([
    { localDate: '2026-07-01', localHour: 23, seconds: 240 },
    { localDate: '2026-07-02', localHour: 0, seconds: 360 },
  ]);
});

it('splits at midnight when daylight saving skips the same hour of the next day', () => {
  const startedAt = Date.parse('2026-03-27T23:50:00-02:00');
  const records = createSessionRecords(
    createOpenSession(startedAt, 'America/Nuuk'),
    startedAt + 1_200_000,
  );
  expect(records.map(({ localDate }) => localDate)).toEqual(['2026-03-27', '2026-03-28']);
});

it('keeps a part under 10 seconds of a longer session', () => {
  expect(createRecordsAroundMidnight(4, 60).map(({ seconds }) => seconds)).toEqual([4, 60]);
});

it('gives each part the words and progress of its own date', () => {
  const records = createRecordsAroundMidnight(240, 360, [
    { time: MIDNIGHT - 1, wordCount: 200, percentBook: 11 },
    { time: MIDNIGHT, wordCount: 150, percentBook: 12 },
  ]);
  expect(records).toMatchObject([
    { wordCount: 200, percentBook: 11 },
    { wordCount: 150, percentBook: 12 },
  ]);
});

it('creates no record when the clock was set back to before the start', () => {
  expect(createRecordsAroundMidnight(60, -3_600)).toEqual([]);
});
