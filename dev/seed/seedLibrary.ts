import { z } from 'zod';

import type { Book } from '@contracts/book';

import { addCatalogueBook } from '@/features/catalogue/catalogueImport';
import { fetchCataloguePage } from '@/features/catalogue/gutendex';
import { syncAccount } from '@/features/sync/syncAccount';
import type { Account } from '@/storage/account';
import type { DeviceValue } from '@/storage/deviceValues';

import { SAMPLE_BOOKS, type SampleBook } from '../samples/sampleBooks';
import { ESSAY_ANNOTATIONS, MYSTERY_ANNOTATIONS } from './sampleAnnotations';
import { rewindClock, seedAnnotations, seedProgress } from './seedBookRecords';
import { seedReadingHistory } from './seedReadingHistory';

const IS_SEEDED: DeviceValue<boolean> = {
  name: 'isSeeded',
  schema: z.boolean(),
  defaultValue: false,
};

/** Downloads from the fake catalogue and imports, as the Catalogue's Add button does. */
async function addSampleBook(account: Account, { id }: SampleBook): Promise<Book> {
  const { books } = await fetchCataloguePage(account.services.catalogueBaseUrl, { ids: `${id}` });
  if (!books[0]) throw new Error(`The catalogue has no book with id ${id}.`);
  const context = { signal: new AbortController().signal, reportProgress() {} };
  return (await addCatalogueBook(account, books[0], context)).book;
}

/** One finished book, one part-read and one unread, with annotations and reading history. */
export async function seedRecords(account: Account): Promise<void> {
  const essays = await addSampleBook(rewindClock(account, 55), SAMPLE_BOOKS.essays);
  const mystery = await addSampleBook(rewindClock(account, 52), SAMPLE_BOOKS.mystery);
  await addSampleBook(rewindClock(account, 3), SAMPLE_BOOKS.fable);

  const essaysPercent = await seedProgress(rewindClock(account, 18), essays, {
    chapterIndex: 4,
    text: 'You will have a bridge of your own',
    isChapterEnd: true,
  });
  const mysteryPercent = await seedProgress(account, mystery, {
    chapterIndex: 7,
    text: 'By morning the kitchen',
    isChapterEnd: false,
  });
  await seedAnnotations(account, essays, ESSAY_ANNOTATIONS);
  await seedAnnotations(account, mystery, MYSTERY_ANNOTATIONS);
  await seedReadingHistory(account, [
    { bookId: essays.id, percentBook: essaysPercent },
    { bookId: mystery.id, percentBook: mysteryPercent },
  ]);
}

/** Runs once per device. An account that another device seeded only gets its sample files. */
export async function seedLibrary(account: Account): Promise<void> {
  const { books, deviceValues } = account.storage;
  if (deviceValues.get(IS_SEEDED)) return;

  await syncAccount(account);
  const sourceIds = books.getAll().map(({ sourceId }) => Number(sourceId));
  if (sourceIds.length === 0) await seedRecords(account);
  for (const sample of Object.values(SAMPLE_BOOKS)) {
    if (sourceIds.includes(sample.id)) await addSampleBook(account, sample);
  }
  await deviceValues.set(IS_SEEDED, true);
}
