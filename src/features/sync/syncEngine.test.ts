import { FunctionError } from '@/services/functionsClient';
import { removeBookRecords } from '@/storage/books';
import { IS_SYNC_ENABLED } from '@/storage/deviceSettings';
import { openTestAccount } from '@/storage/testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
} from '@/storage/testing/testRecords';

import {
  createSyncEngine,
  EDIT_DELAY_MS,
  FIRST_RETRY_DELAY_MS,
  LAST_SYNCED_AT,
  MAX_RETRY_DELAY_MS,
  READING_DELAY_MS,
} from './syncEngine';
import { acceptUploads } from './testing/acceptUploads';

const callFunction = jest.fn();
let account;
let book;
let engine;
let stopEngine;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const addHighlight = () => account.storage.annotations.put(createAnnotationFields(book.id));
const getRequests = () => callFunction.mock.calls.map(([, request]) => request);
const getUploadedCollections = () =>
  getRequests().map(({ uploads }) => uploads.map(({ collection }) => collection));

beforeEach(async () => {
  jest.useFakeTimers();
  callFunction.mockReset().mockImplementation(async (_name, request) => acceptUploads(request));
  account = await openTestAccount({ callFunction });
  book = await addTestBook(account);
  engine = createSyncEngine(account);
  stopEngine = engine.start();
  await advanceTime();
  callFunction.mockClear();
});

afterEach(() => {
  stopEngine();
  jest.useRealTimers();
});

describe('triggers', () => {
  it('syncs when it starts', () => {
    expect(account.storage.deviceValues.get(LAST_SYNCED_AT)).toBe(account.services.clock.getTime());
  });

  it('makes no request while nothing changes', async () => {
    await advanceTime(10 * MAX_RETRY_DELAY_MS);

    expect(callFunction).not.toHaveBeenCalled();
  });

  it('uploads an edit shortly after it is made', async () => {
    await addHighlight();

    await advanceTime(EDIT_DELAY_MS);

    expect(getUploadedCollections()).toEqual([['annotations']]);
  });

  it('sends consecutive page turns as one position', async () => {
    for (let percentBook = 1; percentBook <= 10; percentBook += 1) {
      await account.storage.positions.put(createPositionFields(book.id, { percentBook }));
      await advanceTime(READING_DELAY_MS / 10);
    }

    expect(getRequests()).toMatchObject([{ uploads: [{ record: { percentBook: 10 } }] }]);
  });

  it('waits while offline and syncs on reconnection', async () => {
    account.services.network.setOnline(false);
    await addHighlight();
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(callFunction).not.toHaveBeenCalled();

    account.services.network.setOnline(true);
    await advanceTime();

    expect(getUploadedCollections()).toEqual([['annotations']]);
  });

  it('runs one sync at a time, and one more for the requests made during it', async () => {
    engine.requestSync();
    engine.requestSync();
    engine.requestSync();

    await advanceTime();

    expect(callFunction).toHaveBeenCalledTimes(2);
  });

  it('makes no request after it stops', async () => {
    await addHighlight();

    stopEngine();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(callFunction).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  let requestTimes;

  beforeEach(async () => {
    requestTimes = [];
    callFunction.mockImplementation(async () => {
      requestTimes.push(Date.now());
      throw new FunctionError('internal', 'Internal error.');
    });
    await addHighlight();
    await advanceTime(EDIT_DELAY_MS);
  });

  it('double the delay before each retry, up to a limit', async () => {
    await advanceTime(3 * MAX_RETRY_DELAY_MS + 15_000);

    const delays = requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / 1_000);
    expect(delays).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  });

  it('are not retried sooner because of an edit', async () => {
    await addHighlight();

    await advanceTime(FIRST_RETRY_DELAY_MS - 1);

    expect(requestTimes).toHaveLength(1);
  });

  it('end with the upload of the same edit', async () => {
    callFunction.mockImplementation(async (_name, request) => acceptUploads(request));

    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(getUploadedCollections()).toEqual([['annotations'], ['annotations']]);
    expect(engine.store.getState().failureCount).toBe(0);
  });
});

describe('with sync off', () => {
  beforeEach(() => account.storage.deviceValues.set(IS_SYNC_ENABLED, false));

  it('makes no request for an edit or a trigger', async () => {
    await addHighlight();
    engine.requestSync();

    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(callFunction).not.toHaveBeenCalled();
  });

  it("sends a book's deletion alone, and downloads nothing", async () => {
    await account.storage.books.update(book.id, { status: 'finished' });
    await removeBookRecords(account, book.id);

    await advanceTime(EDIT_DELAY_MS);

    expect(getUploadedCollections()).toEqual([['bookDeletions']]);
    expect(getRequests()[0].cursor).toEqual({});
  });

  it('uploads waiting edits as soon as sync is on again', async () => {
    await addHighlight();
    await advanceTime(MAX_RETRY_DELAY_MS);

    await account.storage.deviceValues.set(IS_SYNC_ENABLED, true);
    await advanceTime();

    expect(getUploadedCollections()).toEqual([['annotations']]);
  });
});

describe('a record that the server rejects', () => {
  beforeEach(async () => {
    callFunction.mockImplementationOnce(async (_name, request) => ({
      ...acceptUploads(request),
      results: [{ status: 'invalid' }],
    }));
    await addHighlight();
    await advanceTime(EDIT_DELAY_MS);
  });

  it('stays on the device and is counted', () => {
    expect(account.storage.annotations.getAll()).toHaveLength(1);
    expect(engine.store.getState().rejectedRecordCount).toBe(1);
  });

  it('is left out of the next upload', async () => {
    await addHighlight();

    await advanceTime(EDIT_DELAY_MS);

    expect(getUploadedCollections()).toEqual([['annotations'], ['annotations']]);
  });

  it('is no longer counted once a newer version is accepted', async () => {
    const [{ id }] = account.storage.annotations.getAll();
    await account.storage.annotations.update(id, { color: 'blue' });

    await advanceTime(EDIT_DELAY_MS);

    expect(engine.store.getState().rejectedRecordCount).toBe(0);
  });
});

it('erases this device when another device has deleted the account', async () => {
  callFunction.mockRejectedValue(new FunctionError('accountDeleted', 'The user is deleted.'));
  const signOut = jest.spyOn(account.services.auth, 'signOut');

  engine.requestSync();
  await advanceTime();

  expect(account.services.keyValueStore.entries.size).toBe(0);
  expect(signOut).toHaveBeenCalled();
});

it('keeps everything when the ID token is rejected for another reason', async () => {
  callFunction.mockRejectedValue(new FunctionError('unauthenticated', 'ID token expired.'));
  const keyCount = account.services.keyValueStore.entries.size;

  engine.requestSync();
  await advanceTime();

  expect(account.services.keyValueStore.entries.size).toBe(keyCount);
});
