import { personalityRequestSchema } from '@contracts/personality';

import { createSessionOn } from '@/features/stats/testing/testSessions';
import { updateChapters } from '@/storage/chapters';
import { openTestAccount } from '@/storage/testing/openTestAccount';
import { addTestBook } from '@/storage/testing/testRecords';

import { buildPersonalityRequest, countReadChapters } from './personalityRequest';

async function addReadBook(account, title: string, readIndexes = [0, 1, 2]) {
  const book = await addTestBook(account, { title, status: 'reading' });
  await updateChapters(account, book.id, readIndexes, { isRead: true });
  return book;
}

async function buildHabits(sessions) {
  const account = await openTestAccount();
  await Promise.all(sessions.map((session) => account.storage.sessions.put(session)));
  return (await buildPersonalityRequest(account)).habits;
}

it('counts read chapters across books', async () => {
  const account = await openTestAccount();
  await addReadBook(account, 'Emma', [0]);
  await addReadBook(account, 'Persuasion', [1]);
  expect(await countReadChapters(account)).toBe(2);
});

it('does not count front matter', async () => {
  const account = await openTestAccount();
  const book = await addReadBook(account, 'Emma');
  await updateChapters(account, book.id, [0], { kind: 'frontMatter' });
  expect(await countReadChapters(account)).toBe(2);
});

it('sends no title of an unopened book', async () => {
  const account = await openTestAccount();
  await addReadBook(account, 'Emma');
  await addTestBook(account, { title: 'Persuasion' });
  expect((await buildPersonalityRequest(account)).titles).toEqual(['Emma']);
});

it('stays within the contract for many books with long titles', async () => {
  const account = await openTestAccount();
  for (let index = 0; index < 30; index += 1) await addReadBook(account, `${index} `.repeat(200));
  const request = await buildPersonalityRequest(account);
  expect(personalityRequestSchema.safeParse(request).error).toBeUndefined();
});

it('weights night and morning by reading time', async () => {
  const habits = await buildHabits([
    createSessionOn('2026-03-09', 60, { localHour: 1 }),
    createSessionOn('2026-03-10', 10, { localHour: 7 }),
    createSessionOn('2026-03-11', 30, { localHour: 14 }),
  ]);
  expect(habits).toMatchObject({ nightPercent: 60, morningPercent: 10 });
});

it('counts each reading day of the last 28 once', async () => {
  const dates = ['2026-02-11', '2026-02-12', '2026-03-11', '2026-03-11'];
  const habits = await buildHabits(dates.map((date) => createSessionOn(date)));
  expect(habits.readingDayCount).toBe(2);
});
