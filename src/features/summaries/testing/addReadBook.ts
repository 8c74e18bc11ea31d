import { parseEpub } from '@/epub/parseEpub';
import { buildEpub } from '@/epub/testing/buildEpub';
import { updateChapters } from '@/storage/chapters';
import { AI_PERMISSION } from '@/storage/deviceSettings';
import { addTestBook } from '@/storage/testing/testRecords';

import { createChapterSummary, createInsight, createStory } from './aiRecords';

export function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/**
 * Stores a book with its files. The text of chapter N repeats `wordN` unless `chapters` is given.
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
  const { storage, services } = account;

  const epub = await parseEpub(await buildEpub({ title, chapters }), { fileName: 'book.epub' });
  const book = await addTestBook(account, { title, chapters: epub.chapters });
  for (const { name, bytes } of epub.files) {
    await services.bookStore.put(`${book.fileKey}/${name}`, bytes);
  }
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
