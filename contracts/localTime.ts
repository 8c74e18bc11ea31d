import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// These use offsets alone, because `TZDate`'s setters also depend on the system's timezone.

function getOffsetMs(time: number, timezone: string): number {
  return tzOffset(timezone, new Date(time)) * millisecondsInMinute;
}

/** Calendar days from 1970-01-01 to the local date at `time`. */
export function getLocalDayNumber(time: number, timezone: string): number {
  return Math.floor((time + getOffsetMs(time, timezone)) / millisecondsInDay);
}

export function getLocalHour(time: number, timezone: string): number {
  return new Date(time + getOffsetMs(time, timezone)).getUTCHours();
}

/** The first instant after `time` that has a later local date. */
export function findNextMidnight(time: number, timezone: string): number {
  const nextDay = getLocalDayNumber(time, timezone) + 1;
  const atCurrentOffset = nextDay * millisecondsInDay - getOffsetMs(time, timezone);
  // Daylight saving can change the offset before midnight, or skip midnight itself.
  const atLaterOffset = nextDay * millisecondsInDay - getOffsetMs(atCurrentOffset, timezone);
  return getLocalDayNumber(atLaterOffset, timezone) === nextDay ? atLaterOffset : atCurrentOffset;
}
