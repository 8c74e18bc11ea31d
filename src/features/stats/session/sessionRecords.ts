import { v5 as createNameBasedUuid } from 'uuid';

import { findNextMidnight, getLocalDayNumber, getLocalHour } from '@contracts/localTime';
import type { Session } from '@contracts/session';

import { convertToLocalDate } from '../dayNumber';

const MIN_SESSION_MS = 10_000;

export interface PageChange {
  /** The words on the page that was left; 0 unless the change was a forward turn. */
  wordCount: number;
  percentBook: number;
}

/** What is fixed when a session starts. */
export interface SessionSettings {
  bookId: string;
  percentBook: number;
  dailyGoalMin: number;
}

export interface OpenSession extends SessionSettings {
  id: string;
  startedAt: number;
  timezone: string;
  pageChanges: (PageChange & { time: number })[];
}

/**
 * One record for each local date of `session` up to `endedAt`, or none if it is too short. The ids
 * depend on the session and the date alone, so each checkpoint replaces the previous one.
 */
export function createSessionRecords(session: OpenSession, endedAt: number): Session[] {
  if (endedAt - session.startedAt < MIN_SESSION_MS) return [];

  const records: Session[] = [];
  let { startedAt, percentBook } = session;
  while (startedAt < endedAt) {
    const localDate = convertToLocalDate(getLocalDayNumber(startedAt, session.timezone));
    const midnight = findNextMidnight(startedAt, session.timezone);
    const recordEndedAt = Math.min(endedAt, midnight);
    const pageChanges = session.pageChanges.filter(
      ({ time }) => time >= startedAt && time < midnight,
    );
    percentBook = pageChanges.at(-1)?.percentBook ?? percentBook;
    records.push({
      id: createNameBasedUuid(localDate, session.id),
      bookId: session.bookId,
      startedAt,
      endedAt: recordEndedAt,
      seconds: Math.round((recordEndedAt - startedAt) / 1000),
      localDate,
      localHour: getLocalHour(startedAt, session.timezone),
      wordCount: pageChanges.reduce((sum, { wordCount }) => sum + wordCount, 0),
      percentBook,
      dailyGoalMin: session.dailyGoalMin,
      updatedAt: recordEndedAt,
      deleted: false,
    });
    startedAt = midnight;
  }
  return records;
}
