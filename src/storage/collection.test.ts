import { randomUUID } from 'node:crypto';

import { MAX_NOTE_LENGTH } from '@contracts/limits';

import { getChapterId } from './chapters';
import { openTestAccount, restartAccount } from './testing/openTestAccount';
import { createAnnotationFields } from './testing/testRecords';

const bookId = randomUUID();
const highlight = createAnnotationFields(bookId);
let account;
let annotations;

beforeEach(async () => {
  account = await openTestAccount();
  annotations = account.storage.annotations;
  await annotations.put(highlight);
});

describe('writes', () => {
  it('change memory before the disk', () => {
    annotations.update(highlight.id, { color: 'blue' });

    expect(annotations.get(highlight.id).color).toBe('blue');
  });

  it('survive a restart', async () => {
    const { storage } = await restartAccount(account);

    expect(storage.annotations.getAll()).toEqual(annotations.getAll());
  });

  it('set updatedAt to the current time', () => {
    account.services.clock.advanceTime(5_000);

    annotations.update(highlight.id, { color: 'blue' });

    expect(annotations.get(highlight.id).updatedAt).toBe(account.services.clock.getTime());
  });

  it('set updatedAt above the previous version after the clock moves back', () => {
    const { updatedAt } = annotations.get(highlight.id);
    account.services.clock.setTime('2001-01-01');

    annotations.update(highlight.id, { color: 'blue' });

    expect(annotations.get(highlight.id).updatedAt).toBe(updatedAt + 1);
  });

  it('keep updatedAt when no value changes', () => {
    const record = annotations.get(highlight.id);

    annotations.update(highlight.id, { color: highlight.color });

    expect(annotations.get(highlight.id)).toBe(record);
  });

  it('throw for a record that violates its schema', () => {
    const noteBody = 'x'.repeat(MAX_NOTE_LENGTH + 1);

    expect(() => annotations.put({ ...highlight, noteBody })).toThrow('noteBody');
    expect(annotations.get(highlight.id).noteBody).toBeNull();
  });

  it('share one batch when they are made in one task', async () => {
    const multiSet = jest.spyOn(account.services.keyValueStore, 'multiSet');

    await Promise.all([1, 2, 3].map(() => annotations.put(createAnnotationFields(bookId))));

    expect(multiSet).toHaveBeenCalledTimes(1);
  });
});

describe('remove', () => {
  it('hides the record from every read', async () => {
    await annotations.remove(highlight.id);

    expect(annotations.get(highlight.id)).toBeUndefined();
    expect([annotations.getAll(), annotations.getForBook(bookId)]).toEqual([[], []]);
  });

  it('keeps a tombstone for sync, without the text', async () => {
    await annotations.remove(highlight.id);

    const { storage } = await restartAccount(account);

    expect(await storage.annotations.replica.loadUnsyncedRecords(1)).toEqual([
      { id: highlight.id, bookId, deleted: true, updatedAt: expect.any(Number) },
    ]);
  });

  it('is undone by a put that is newer than the tombstone', () => {
    annotations.remove(highlight.id);
    const tombstone = annotations.replica.getEntry(highlight.id).record;

    annotations.put(highlight);

    expect(annotations.get(highlight.id).updatedAt).toBeGreaterThan(tombstone.updatedAt);
  });
});

describe('reads', () => {
  it('return the same array until a record changes', () => {
    expect(annotations.getAll()).toBe(annotations.getAll());
  });

  it("return the same array for a book while another book's records change", () => {
    const records = annotations.getForBook(bookId);

    annotations.put(createAnnotationFields(randomUUID()));

    expect(annotations.getForBook(bookId)).toBe(records);
  });
});

describe('a collection that is loaded per book', () => {
  const createState = (index) => ({
    id: getChapterId(bookId, index),
    bookId,
    index,
    kind: 'body',
    isRead: true,
    readAt: 1,
  });
  let chapterStates;

  beforeEach(async () => {
    await account.storage.chapterStates.put(createState(0));
    chapterStates = (await restartAccount(account)).storage.chapterStates;
  });

  it('has no records in memory until they are requested', async () => {
    expect(chapterStates.getForBook(bookId)).toBeUndefined();
    expect(await chapterStates.loadForBook(bookId)).toMatchObject([createState(0)]);
  });

  it('keeps stored records when a write precedes the first read', async () => {
    await chapterStates.put(createState(1));

    expect(chapterStates.getForBook(bookId)).toHaveLength(2);
  });

  it('finds unsynced records of a book that is not in memory', async () => {
    expect(await chapterStates.replica.loadUnsyncedRecords(1)).toMatchObject([createState(0)]);
  });

  it('loads on a second attempt after a failed read', async () => {
    jest.spyOn(account.services.keyValueStore, 'multiGet').mockRejectedValueOnce(new Error('Busy'));
    await expect(chapterStates.loadForBook(bookId)).rejects.toThrow('Busy');

    expect(await chapterStates.loadForBook(bookId)).toHaveLength(1);
  });
});
