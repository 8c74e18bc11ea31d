import { randomUUID } from 'node:crypto';

import { createSessionFields } from '@/storage/testing/testRecords';

export const TEST_BOOK_ID = randomUUID();

/** A session of `minutes` that starts at noon UTC on `localDate`. */
export function createSessionOn(localDate: string, minutes = 10, fields = {}) {
  const startedAt = fields.startedAt ?? Date.parse(`${localDate}T12:00:00Z`);
  return createSessionFields(TEST_BOOK_ID, {
    localDate,
    startedAt,
    endedAt: startedAt + minutes * 60_000,
    seconds: Math.round(minutes * 60),
    ...fields,
  });
}

export function createOpenSession(startedAt: number, timezone: string, pageChanges = []) {
  const settings = { bookId: TEST_BOOK_ID, percentBook: 0, dailyGoalMin: 10 };
  return { ...settings, id: randomUUID(), startedAt, timezone, pageChanges };
}
