import type { Session } from '@contracts/session';

import { convertToDayNumber } from './dayNumber';

export interface ReadingDay {
  seconds: number;
  isGoalMet: boolean;
}

/** The days with any reading, by day number. */
export type ReadingDays = ReadonlyMap<number, ReadingDay>;

export const EMPTY_READING_DAY: ReadingDay = { seconds: 0, isGoalMet: false };

export function sortSessions(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((first, second) => first.startedAt - second.startedAt);
}

/**
 * A day's running total is compared with the goal stored in each session, so a later change of goal
 * can neither remove a day nor add one.
 */
export function computeReadingDays(sessions: readonly Session[]): ReadingDays {
  const days = new Map<number, ReadingDay>();
  for (const session of sortSessions(sessions)) {
    const dayNumber = convertToDayNumber(session.localDate);
    const day = days.get(dayNumber) ?? EMPTY_READING_DAY;
    const seconds = day.seconds + session.seconds;
    days.set(dayNumber, {
      seconds,
      isGoalMet: day.isGoalMet || seconds >= session.dailyGoalMin * 60,
    });
  }
  return days;
}

/** Rounds down, so that the goal's figure appears only once the goal is met. */
export function countWholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

/** `dayCount` consecutive days from the day number `firstDay`, including those without reading. */
export function listReadingDays(days: ReadingDays, firstDay: number, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => ({
    dayNumber: firstDay + index,
    ...(days.get(firstDay + index) ?? EMPTY_READING_DAY),
  }));
}

export type DatedReadingDay = ReturnType<typeof listReadingDays>[number];
