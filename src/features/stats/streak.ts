import { convertToLocalDate } from './dayNumber';
import type { ReadingDays } from './readingDays';

export interface Streak {
  current: number;
  longest: number;
  lastQualifyingDate: string | null;
}

/** `today` is a day number. */
export function computeStreak(days: ReadingDays, today: number): Streak {
  const qualifyingDays = [...days]
    // After travelling west, tomorrow can qualify. A later day comes from a wrong clock.
    .filter(([dayNumber, { isGoalMet }]) => isGoalMet && dayNumber <= today + 1)
    .map(([dayNumber]) => dayNumber)
    .sort((first, second) => first - second);

  let runLength = 0;
  let longest = 0;
  let lastDay: number | null = null;
  for (const dayNumber of qualifyingDays) {
    runLength = lastDay === dayNumber - 1 ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    lastDay = dayNumber;
  }

  if (lastDay === null) return { current: 0, longest: 0, lastQualifyingDate: null };
  const isLapsed = today - lastDay > 1;
  return {
    current: isLapsed ? 0 : runLength,
    longest,
    lastQualifyingDate: convertToLocalDate(lastDay),
  };
}
