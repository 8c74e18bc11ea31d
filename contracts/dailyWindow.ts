import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { findNextMidnight, getLocalDayNumber } from './localTime';
import { timestampSchema } from './syncedRecord';

function isValidTimezone(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z.string().max(64).refine(isValidTimezone, 'Unknown IANA timezone');

/** The local day to which a daily counter belongs. */
export const dailyWindowSchema = z.object({ localDate: z.iso.date(), endsAt: timestampSchema });
export type DailyWindow = z.infer<typeof dailyWindowSchema>;

export function createDailyWindow(now: number, timezone: string): DailyWindow {
  const utcDateOfLocalDay = new Date(getLocalDayNumber(now, timezone) * millisecondsInDay);
  return {
    localDate: utcDateOfLocalDay.toISOString().slice(0, 10),
    endsAt: findNextMidnight(now, timezone),
  };
}

/**
 * A window closes once its day has ended both in its own timezone and in `timezone`, so a timezone
 * change in either direction cannot reset a counter early.
 */
export function isWindowOpen(window: DailyWindow, now: number, timezone: string): boolean {
  return now < window.endsAt || createDailyWindow(now, timezone).localDate <= window.localDate;
}
