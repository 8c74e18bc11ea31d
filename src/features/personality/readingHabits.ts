import { HABIT_WINDOW_DAY_COUNT, type ReadingHabits } from '@contracts/personality';
import { countOccurrences } from '@contracts/personalityTraits';
import type { Session } from '@contracts/session';
import type { Tone } from '@contracts/summary';

import { convertToDayNumber } from '@/features/stats/dayNumber';
import { measurePace } from '@/features/stats/pace';
import { sortSessions } from '@/features/stats/readingDays';

/** Older sessions are left out, so that the type can follow a change of habit. */
const RECENT_SESSION_COUNT = 100;

const isNight = ({ localHour }: Session) => localHour >= 21 || localHour < 5;
const isMorning = ({ localHour }: Session) => localHour >= 5 && localHour < 10;

function sumSeconds(sessions: Session[]): number {
  return sessions.reduce((sum, { seconds }) => sum + seconds, 0);
}

function computeTimePercent(sessions: Session[], isCounted: (session: Session) => boolean): number {
  const totalSeconds = sumSeconds(sessions);
  if (totalSeconds === 0) return 0;
  return Math.round((100 * sumSeconds(sessions.filter(isCounted))) / totalSeconds);
}

/** `today` is a day number. */
export function computeReadingHabits(
  sessions: readonly Session[],
  tones: Tone[],
  today: number,
): ReadingHabits {
  const recentSessions = sortSessions(sessions).slice(-RECENT_SESSION_COUNT);
  const readingDayAges = sessions
    .map(({ localDate }) => today - convertToDayNumber(localDate))
    .filter((age) => age >= 0 && age < HABIT_WINDOW_DAY_COUNT);
  return {
    nightPercent: computeTimePercent(recentSessions, isNight),
    morningPercent: computeTimePercent(recentSessions, isMorning),
    wordsPerMinute: measurePace(sessions),
    readingDayCount: new Set(readingDayAges).size,
    toneCounts: countOccurrences(tones),
  };
}
