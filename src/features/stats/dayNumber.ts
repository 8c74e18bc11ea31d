import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getLocalDayNumber } from '@contracts/localTime';

import type { Clock } from '@/services/services';

// A day number counts calendar days from 1970-01-01. It has no timezone, so consecutive dates
// differ by exactly 1 across a daylight-saving change.

export function getToday(clock: Clock): number {
  return getLocalDayNumber(clock.getTime(), clock.getTimezone());
}

export function convertToDayNumber(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

export function convertToLocalDate(dayNumber: number): string {
  return new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);
}

/** 0 is Monday. */
export function getWeekdayIndex(dayNumber: number): number {
  return (new Date(dayNumber * millisecondsInDay).getUTCDay() + 6) % 7;
}

/** `pattern` is a date-fns format string. */
export function formatDay(dayNumber: number, pattern: string): string {
  return format(parseISO(convertToLocalDate(dayNumber)), pattern);
}
