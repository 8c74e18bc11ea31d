import { createDailyWindow, isWindowOpen } from '@contracts/dailyWindow';
import { MAX_REGENERATIONS_PER_DAY } from '@contracts/limits';
import { getRemainingRegenerationCount, type Summary } from '@contracts/summary';

import { ApiError } from '../http/ApiError';

export type RegenerationCounter = Pick<Summary, 'regenCountToday' | 'regenWindow'>;

/** A first generation or a refresh keeps the counter of the version that it replaces. */
export function keepCounter(stored: RegenerationCounter | undefined): RegenerationCounter {
  return {
    regenCountToday: stored?.regenCountToday ?? 0,
    regenWindow: stored?.regenWindow ?? null,
  };
}

/** The counter to store with a regenerated result. Nothing is used up unless that result is stored. */
export function incrementCounter(
  stored: RegenerationCounter,
  now: number,
  timezone: string,
): RegenerationCounter {
  if (getRemainingRegenerationCount(stored, now, timezone) <= 0) {
    throw new ApiError(
      'regenerationLimitReached',
      `All ${MAX_REGENERATIONS_PER_DAY} regenerations of today are used.`,
    );
  }
  const { regenCountToday, regenWindow } = stored;
  return regenWindow && isWindowOpen(regenWindow, now, timezone)
    ? { regenCountToday: regenCountToday + 1, regenWindow }
    : { regenCountToday: 1, regenWindow: createDailyWindow(now, timezone) };
}
