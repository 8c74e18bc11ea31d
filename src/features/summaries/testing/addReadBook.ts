import { importTestBook } from '@/features/import/testing/importTestBook';
import { updateChapters } from '@/storage/chapters';
import { AI_PERMISSION } from '@/storage/deviceSettings';

import { createChapterSummary, createInsight, createStory } from './aiRecords';

export function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/**
 * Imports a book. The text of chapter N repeats `wordN` unless `chapters` is given.
 * The first `summarisedCount` chapters have a summary, and with `hasResults` also Story so far and
 * Insights.
 */
export async function addReadBook(account, options = {}) {
  const {
    title = 'Emma',
    chapterCount = 6,
    chapters = listIndexes(chapterCount).map((index) => ({ title: `Chapter ${index + 1}` })),
    readCount = 2,
    readIndexes = listIndexes(readCount),
    summarisedCount = 0,
    hasResults = false,
    permission = 'granted',
  } = options;
  const { storage } = account;

  const book = await importTestBook(account, { title, chapters });
  await updateChapters(account, book.id, readIndexes, { isRead: true });
  await storage.deviceValues.set(AI_PERMISSION, permission);

  const summaries = listIndexes(summarisedCount).map((index) =>
    createChapterSummary(book.id, index),
  );
  for (const summary of summaries) await storage.summaries.putFromServer(summary);
  if (hasResults) {
    await storage.summaries.putFromServer(createStory(book.id, summaries));
    await storage.insights.putFromServer(createInsight(book.id, summaries));
  }
  return book;
}
