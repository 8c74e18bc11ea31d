/** A clock that changes only when a test sets or advances it. `time` is an ISO 8601 string. */
export function createFakeClock(time = '2026-03-11T19:00:00Z', timezone = 'Europe/London') {
  let currentTime = Date.parse(time);
  let currentTimezone = timezone;
  return {
    getTime: () => currentTime,
    getTimezone: () => currentTimezone,
    advanceTime(durationMs: number) {
      currentTime += durationMs;
    },
    setTime(nextTime: string) {
      currentTime = Date.parse(nextTime);
    },
    setTimezone(nextTimezone: string) {
      currentTimezone = nextTimezone;
    },
  };
}
