import { randomUUID } from 'node:crypto';

import { MAX_SYNC_BATCH_LENGTH } from '@contracts/sync';

import { removeBookRecords } from '@/storage/books';
import { SYNC_CURSOR } from '@/storage/deviceSettings';
import { addLargeLibrary } from '@/storage/testing/addLargeLibrary';
import { openTestAccount, restartAccount } from '@/storage/testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
} from '@/storage/testing/testRecords';

import { syncAccount } from './syncAccount';
import { acceptUploads } from './testing/acceptUploads';
import { MAX_BOOK_DELETIONS_PER_BATCH } from './uploads';

const highlight = { ...createAnnotationFields(randomUUID()), updatedAt: 1, deleted: false };

function openAccountWithServer(responseFields = {}) {
  const callFunction = jest.fn(async (_name, request) => ({
    ...acceptUploads(request),
    ...responseFields,
  }));
  return openTestAccount({ callFunction });
}

async function measurePageTurnSync(bookCount) {
  const account = await openAccountWithServer();
  const [book] = await addLargeLibrary(account, bookCount);
  await syncAccount(account);
  account.callFunction.mockClear();
  const multiSet = jest.spyOn(account.services.keyValueStore, 'multiSet');

  await account.storage.positions.put(createPositionFields(book.id, { percentBook: 11 }));
  await syncAccount(account);

  return {
    sentLength: JSON.stringify(account.callFunction.mock.calls).length,
    writtenLength: JSON.stringify(multiSet.mock.calls).length,
  };
}

it('sends and writes the same bytes after a page turn with 1 or 1,000 books', async () => {
  expect(await measurePageTurnSync(1_000)).toEqual(await measurePageTurnSync(1));
}, 60_000);

it('splits large records across requests', async () => {
  const account = await openAccountWithServer();
  for (let index = 0; index < 20; index += 1) {
    await addTestBook(account, { title: `Book ${index}`, chapterCount: 365 });
  }

  await syncAccount(account);

  const lengths = account.callFunction.mock.calls.map((call) => JSON.stringify(call).length);
  expect(lengths.length).toBeGreaterThan(2);
  expect(Math.max(...lengths)).toBeLessThan(1.2 * MAX_SYNC_BATCH_LENGTH);
});

it('splits many book deletions across requests', async () => {
  const account = await openAccountWithServer();
  const books = await addLargeLibrary(account, MAX_BOOK_DELETIONS_PER_BATCH + 1);
  for (const book of books) await removeBookRecords(account, book.id);

  await syncAccount(account);

  const deletionCounts = account.callFunction.mock.calls.map(
    ([, { uploads }]) => uploads.filter(({ collection }) => collection === 'bookDeletions').length,
  );
  expect(deletionCounts).toEqual([MAX_BOOK_DELETIONS_PER_BATCH, 1]);
});

it('stores the valid downloads of a page that holds an invalid one', async () => {
  const records = [{ ...highlight, id: randomUUID(), kind: 'doodle' }, highlight];
  const downloads = records.map((record) => ({ collection: 'annotations', record }));
  const account = await openAccountWithServer({ downloads });

  await syncAccount(account);

  expect(account.storage.annotations.getAll()).toEqual([highlight]);
});

it('notifies a subscriber once for a page of downloads', async () => {
  const records = [1, 2, 3].map(() => ({ ...highlight, id: randomUUID() }));
  const downloads = records.map((record) => ({ collection: 'annotations', record }));
  const account = await openAccountWithServer({ downloads });
  const onChange = jest.fn();
  account.storage.annotations.store.subscribe(onChange);

  await syncAccount(account);

  expect(onChange).toHaveBeenCalledTimes(1);
});

it('keeps its cursor when the downloads cannot be written', async () => {
  const downloads = [{ collection: 'annotations', record: highlight }];
  const account = await openAccountWithServer({ downloads, cursor: { annotations: 7 } });
  await account.storage.writeQueue.flush();
  jest.spyOn(account.services.keyValueStore, 'multiSet').mockRejectedValue(new Error('Full'));

  await expect(syncAccount(account)).rejects.toThrow('could not be written');

  expect(account.storage.deviceValues.get(SYNC_CURSOR)).toEqual({});
  await account.storage.writeQueue.close();
});

it('uploads work from before a sign-out at the next sign-in', async () => {
  const signedOutAccount = await openAccountWithServer();
  await addTestBook(signedOutAccount);
  const account = await restartAccount(signedOutAccount);

  await syncAccount(account);

  const [[, { uploads }]] = account.callFunction.mock.calls;
  expect(uploads.map(({ collection }) => collection)).toEqual([
    'users',
    'preferences',
    'books',
    'outlines',
  ]);
});
