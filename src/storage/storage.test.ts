import { z } from 'zod';

import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { loadChapters, updateChapters } from './chapters';
import { AI_PERMISSION, IS_SYNC_ENABLED } from './deviceSettings';
import { getPreferences, getUser, updatePreferences } from './profile';
import { openTestAccount, restartAccount } from './testing/openTestAccount';
import { addTestBook, createAnnotationFields } from './testing/testRecords';
import { WRITE_RETRY_DELAY_MS } from './writeQueue';

function editStoredValue({ services }, keyPart, edit) {
  const { entries } = services.keyValueStore;
  const key = [...entries.keys()].find((candidate) => candidate.includes(keyPart));
  entries.set(key, edit(entries.get(key)));
}

const getTitles = ({ storage }) => storage.books.getAll().map(({ title }) => title);

describe('a new account', () => {
  it('has sync on, AI unasked and a goal of 10 minutes', async () => {
    const account = await openTestAccount();

    expect(account.storage.deviceValues.get(IS_SYNC_ENABLED)).toBe(true);
    expect(account.storage.deviceValues.get(AI_PERMISSION)).toBe('unasked');
    expect(getUser(account).dailyGoalMin).toBe(10);
  });

  it('has defaults that are older than any edit', async () => {
    const account = await openTestAccount();

    expect([getUser(account).updatedAt, getPreferences(account).updatedAt]).toEqual([0, 0]);
  });

  it("follows the device's timezone at the next start", async () => {
    const account = await openTestAccount();
    account.services.clock.setTimezone('Australia/Sydney');

    expect(getUser(await restartAccount(account)).timezone).toBe('Australia/Sydney');
  });
});

describe('namespaces', () => {
  it('put the user and the format version in every key', async () => {
    const account = await openTestAccount();
    await addTestBook(account);

    const keys = [...account.services.keyValueStore.entries.keys()];

    expect(keys.filter((key) => !key.startsWith('hitherto/user-1/v1/'))).toEqual([]);
  });

  it('show a second account on the device nothing of the first', async () => {
    const user = { ...TEST_USER, id: 'user-10' };
    const firstAccount = await openTestAccount({ user });
    await addTestBook(firstAccount);
    await firstAccount.storage.deviceValues.set(AI_PERMISSION, 'granted');

    const { storage } = await openTestAccount({
      keyValueStore: firstAccount.services.keyValueStore,
    });

    expect(storage.books.getAll()).toEqual([]);
    expect(storage.deviceValues.get(AI_PERMISSION)).toBe('unasked');
  });
});

describe('damaged data', () => {
  let account;

  beforeEach(async () => {
    account = await openTestAccount();
    for (const title of ['Emma', 'Persuasion', 'Sanditon']) await addTestBook(account, { title });
  });

  it('loses only the record that violates its schema', async () => {
    editStoredValue(account, '/books/', (page) =>
      page.replace('"title":"Persuasion"', '"title":7'),
    );

    expect(getTitles(await restartAccount(account))).toEqual(['Emma', 'Sanditon']);
  });

  it('loses only the last record of a truncated value', async () => {
    editStoredValue(account, '/books/', (page) => page.slice(0, page.indexOf('Sanditon')));

    expect(getTitles(await restartAccount(account))).toEqual(['Emma', 'Persuasion']);
  });

  it('is moved to the quarantine once', async () => {
    editStoredValue(account, '/books/', (page) =>
      page.replace('"title":"Persuasion"', '"title":7'),
    );
    const restartedAccount = await restartAccount(account);
    account.services.clock.advanceTime(1_000);

    await (await restartAccount(restartedAccount)).storage.writeQueue.flush();

    const entries = [...account.services.keyValueStore.entries];
    expect(entries.filter(([, value]) => value.includes('"title":7')).map(([key]) => key)).toEqual([
      expect.stringContaining('/quarantine/books/'),
    ]);
  });

  it('falls back to the default preferences', async () => {
    editStoredValue(account, '/preferences/', () => 'null');

    expect(getPreferences(await restartAccount(account)).fontSize).toBe(18);
  });

  it("falls back to a device value's default", async () => {
    const value = { name: 'count', schema: z.number(), defaultValue: 0 };
    await account.storage.deviceValues.set(value, 3);
    editStoredValue(account, '/device/count', () => '"three"');

    expect((await restartAccount(account)).storage.deviceValues.get(value)).toBe(0);
  });
});

describe('a failed write', () => {
  let account;
  let isStored;

  beforeEach(async () => {
    jest.useFakeTimers();
    account = await openTestAccount();
    await account.storage.writeQueue.flush();
    jest.spyOn(account.services.keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('Full'));
    isStored = await updatePreferences(account, { theme: 'dark' });
  });
  afterEach(() => jest.useRealTimers());

  it('is reported', () => {
    expect(isStored).toBe(false);
    expect(account.storage.writeQueue.status.getState().hasFailedWrite).toBe(true);
  });

  it('is retried without another change', async () => {
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    const { keyValueStore } = account.services;
    expect(getPreferences(await openTestAccount({ keyValueStore })).theme).toBe('dark');
  });

  it('is retried with the next write', async () => {
    await account.storage.annotations.put(createAnnotationFields((await addTestBook(account)).id));

    const { keyValueStore } = account.services;
    expect(getPreferences(await openTestAccount({ keyValueStore })).theme).toBe('dark');
  });
});

describe('updateChapters', () => {
  let account;
  let book;

  beforeEach(async () => {
    account = await openTestAccount();
    book = await addTestBook(account);
    await updateChapters(account, book.id, [1], { isRead: true });
  });

  it('marks only the given chapters', async () => {
    const chapters = await loadChapters(await restartAccount(account), book.id);

    expect(chapters.map(({ isRead }) => isRead)).toEqual([false, true, false]);
  });

  it('keeps read state when the kind changes', async () => {
    const { readAt } = (await loadChapters(account, book.id))[1];
    account.services.clock.advanceTime(60_000);

    await updateChapters(account, book.id, [1], { kind: 'frontMatter' });

    const [, chapter] = await loadChapters(account, book.id);
    expect(chapter).toMatchObject({ kind: 'frontMatter', isRead: true, readAt });
  });

  it('creates no record for a chapter that already matches', async () => {
    await updateChapters(account, book.id, [0, 2], { isRead: false });

    expect(account.storage.chapterStates.getForBook(book.id)).toHaveLength(1);
  });
});
