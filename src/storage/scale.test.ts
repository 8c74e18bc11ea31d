import { MAX_ANNOTATION_TEXT_LENGTH, MAX_NOTE_LENGTH } from '@contracts/limits';

import { removeBookRecords } from './books';
import { loadChapters } from './chapters';
import { splitIntoSegments } from './segmentedValues';
import { addLargeLibrary } from './testing/addLargeLibrary';
import { openTestAccount, restartAccount } from './testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createChapterBoundaries,
  createPositionFields,
} from './testing/testRecords';

const MEGABYTE = 1_000_000;
const IOS_INLINE_VALUE_LENGTH = 1_024;

const getValues = ({ services }) => [...services.keyValueStore.entries.values()];
const getMaxByteCount = (account) =>
  Math.max(...getValues(account).map((value) => Buffer.byteLength(value)));

async function countPageTurnBytes(account) {
  const [book] = account.storage.books.getAll();
  const multiSet = jest.spyOn(account.services.keyValueStore, 'multiSet');
  await account.storage.positions.put(createPositionFields(book.id, { percentBook: 11 }));
  return Buffer.byteLength(multiSet.mock.calls.flat(3).join(''));
}

describe('1,000 books, 10,000 annotations and 4,000 sessions', () => {
  let account;

  beforeAll(async () => {
    account = await openTestAccount();
    await addLargeLibrary(account, 1_000);
  }, 60_000);

  it('need no value over 1 MB', () => {
    expect(getMaxByteCount(account)).toBeLessThan(MEGABYTE);
  });

  it('put no value in the manifest that iOS rewrites whole', () => {
    const lengths = getValues(account).map((value) => value.length);

    expect(Math.min(...lengths)).toBeGreaterThan(IOS_INLINE_VALUE_LENGTH);
  });

  it('write the same bytes for a page turn as 1 book does', async () => {
    const smallAccount = await openTestAccount();
    await addLargeLibrary(smallAccount, 1);

    expect(await countPageTurnBytes(account)).toBe(await countPageTurnBytes(smallAccount));
  });

  it('are read at start-up in batches of at most 200 records, without any outline', async () => {
    const { keyValueStore } = account.services;
    const multiGet = jest.spyOn(keyValueStore, 'multiGet');

    const { storage } = await openTestAccount({ keyValueStore });

    const batches = await Promise.all(multiGet.mock.results.map(({ value }) => value));
    const recordCounts = batches.map((batch) => batch.join().split('"record"').length - 1);
    expect(storage.annotations.getAll()).toHaveLength(10_000);
    expect(Math.max(...recordCounts)).toBe(200);
    expect(multiGet.mock.calls.join()).not.toContain('outlines');
  });
});

it('needs no value over 1 MB for the longest notes in a three-byte script', async () => {
  const account = await openTestAccount();
  const book = await addTestBook(account);
  const fields = {
    text: '語'.repeat(MAX_ANNOTATION_TEXT_LENGTH),
    noteBody: '語'.repeat(MAX_NOTE_LENGTH),
  };

  for (let index = 0; index < 100; index += 1) {
    await account.storage.annotations.put(createAnnotationFields(book.id, fields));
  }

  expect(getMaxByteCount(account)).toBeLessThan(MEGABYTE);
});

describe('an outline over 1 MB', () => {
  let account;
  let book;

  beforeEach(async () => {
    account = await openTestAccount();
    book = await addTestBook(account, { chapters: createChapterBoundaries(8_000) });
  });

  it('is split across values and read back whole', async () => {
    expect(getMaxByteCount(account)).toBeLessThan(MEGABYTE);
    expect(await loadChapters(await restartAccount(account), book.id)).toHaveLength(8_000);
  });

  it('leaves no segment when its book is deleted', async () => {
    await removeBookRecords(account, book.id);

    expect(getValues(account).join()).not.toContain('xhtml');
  });
});

it('splits no value inside a surrogate pair', () => {
  const value = `x${'👍'.repeat(200_000)}`;

  const storedSegments = splitIntoSegments(value).map((segment) => Buffer.from(segment).toString());

  expect(storedSegments).toHaveLength(2);
  expect(storedSegments.join('') === value).toBe(true);
});
