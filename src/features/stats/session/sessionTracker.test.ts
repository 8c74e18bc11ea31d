import { TEST_BOOK_ID } from '../testing/testSessions';
import { createSessionTracker } from './sessionTracker';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-03-11T19:00:00Z') }));
afterEach(() => jest.useRealTimers());

const waitSeconds = (seconds: number) => jest.advanceTimersByTime(seconds * 1000);

function startTracker() {
  const sessionsById = new Map();
  const saveSessions = jest.fn((sessions) =>
    sessions.forEach((session) => sessionsById.set(session.id, session)),
  );
  const onIdleChange = jest.fn();
  const tracker = createSessionTracker({
    clock: { getTime: () => Date.now(), getTimezone: () => 'Europe/London' },
    getSettings: () => ({ bookId: TEST_BOOK_ID, percentBook: 5, dailyGoalMin: 10 }),
    saveSessions,
    onIdleChange,
  });
  tracker.start();
  const getSessions = () => [...sessionsById.values()];
  const getDurations = () => getSessions().map(({ seconds }) => seconds);
  return { ...tracker, saveSessions, onIdleChange, getSessions, getDurations };
}

it.each([
  [9.9, []],
  [10, [10]],
])('after %d seconds records durations of %j', (seconds, expectedDurations) => {
  const tracker = startTracker();
  waitSeconds(seconds);
  tracker.stop();
  expect(tracker.getDurations()).toEqual(expectedDurations);
});

it('ends 2 minutes after the last touch', () => {
  const tracker = startTracker();
  waitSeconds(33);
  tracker.recordActivity();
  waitSeconds(3_600);
  tracker.stop();
  expect(tracker.getDurations()).toEqual([153]);
});

it('starts a new session at a touch just after the timeout', () => {
  const tracker = startTracker();
  waitSeconds(3);
  tracker.recordActivity();
  waitSeconds(121);
  tracker.recordActivity();
  waitSeconds(30);
  tracker.stop();
  expect(tracker.getDurations()).toEqual([123, 30]);
});

it('does not count time during which timers were suspended', () => {
  const tracker = startTracker();
  jest.setSystemTime(Date.now() + 3_600_000);
  tracker.recordActivity();
  expect(tracker.getDurations()).toEqual([120]);
});

it('is idle from the timeout until the next touch', () => {
  const tracker = startTracker();
  waitSeconds(120);
  expect(tracker.onIdleChange).toHaveBeenLastCalledWith(true);
  tracker.recordActivity();
  expect(tracker.onIdleChange).toHaveBeenLastCalledWith(false);
});

it('has saved a session that is never stopped', () => {
  const tracker = startTracker();
  waitSeconds(95);
  expect(tracker.getDurations()).toEqual([90]);
});

it('does not write on a touch', () => {
  const tracker = startTracker();
  waitSeconds(15);
  tracker.saveSessions.mockClear();
  tracker.recordActivity();
  expect(tracker.saveSessions).not.toHaveBeenCalled();
});

it('ignores a touch after it is stopped', () => {
  const tracker = startTracker();
  tracker.stop();
  tracker.recordActivity();
  waitSeconds(60);
  tracker.stop();
  expect(tracker.getSessions()).toEqual([]);
});

it('records the words turned and the last percentage', () => {
  const tracker = startTracker();
  tracker.recordProgress({ wordCount: 180, percentBook: 6 });
  tracker.recordProgress({ wordCount: 200, percentBook: 7 });
  waitSeconds(10);
  expect(tracker.getSessions()).toMatchObject([{ wordCount: 380, percentBook: 7 }]);
});
