import { openTestAccount } from '@/storage/testing/openTestAccount';

import { setDailyGoal } from './dailyGoal';
import { computeReadingDays } from './readingDays';
import { createSessionOn } from './testing/testSessions';

const YESTERDAY = '2026-03-10';
const TODAY = '2026-03-11';

it.each([
  ['raising the goal keeps a past day that met its goal', YESTERDAY, 12, 30, true],
  ['lowering the goal does not add a past day', YESTERDAY, 7, 5, false],
  ['raising the goal keeps today once it is met', TODAY, 12, 30, true],
  ['lowering the goal counts what was already read today', TODAY, 7, 5, true],
])('%s', async (_, localDate, minutes, newGoal, expectedIsGoalMet) => {
  const account = await openTestAccount();
  await account.storage.sessions.put(createSessionOn(localDate, minutes));
  await setDailyGoal(account, newGoal);
  const [day] = computeReadingDays(account.storage.sessions.getAll()).values();
  expect(day.isGoalMet).toBe(expectedIsGoalMet);
});
