import type { Session } from '@contracts/session';

import type { Account } from '@/storage/account';
import { updateUser } from '@/storage/profile';

import { convertToLocalDate, getToday } from './dayNumber';
import { computeReadingDays, sortSessions } from './readingDays';

function getTodaysSessions({ storage, services }: Account): Session[] {
  const localDate = convertToLocalDate(getToday(services.clock));
  return storage.sessions.getAll().filter((session) => session.localDate === localDate);
}

export function isTodaysGoalMet(account: Account): boolean {
  const [day] = computeReadingDays(getTodaysSessions(account)).values();
  return day?.isGoalMet ?? false;
}

/** The new goal applies to today unless today already counts. Past days keep their own goal. */
export function setDailyGoal(account: Account, dailyGoalMin: number): Promise<boolean> {
  const latestSession = sortSessions(getTodaysSessions(account)).at(-1);
  if (latestSession && !isTodaysGoalMet(account)) {
    void account.storage.sessions.update(latestSession.id, { dailyGoalMin });
  }
  return updateUser(account, { dailyGoalMin });
}
