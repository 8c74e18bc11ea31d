import { openStoredBook } from '@/features/books/storedBook';
import type { Account } from '@/storage/account';
import { getUser } from '@/storage/profile';

import { FileUnavailableError } from '../aiErrors';
import { getSummaryPlan } from '../planning/storedPlan';
import type { Target } from '../planning/summaryPlan';

interface RequestOptions {
  signal: AbortSignal;
  /** The version to regenerate. */
  replacesCreatedAt?: number;
}

async function loadChapterText(account: Account, bookId: string, chapterIndex: number) {
  try {
    const book = account.storage.books.get(bookId);
    if (!book) throw new Error(`Book ${bookId} has no record.`);
    const openedBook = await openStoredBook(account, book);
    return await openedBook.loadSummaryText(chapterIndex);
  } catch (error) {
    throw new FileUnavailableError(`Chapter ${chapterIndex} is unreadable.`, { cause: error });
  }
}

/** Stores the chapter's summary. Sends nothing unless the chapter is sendable. */
export async function requestChapterSummary(
  account: Account,
  { bookId, chapterIndex }: { bookId: string; chapterIndex: number },
  { signal, replacesCreatedAt }: RequestOptions,
): Promise<void> {
  const chapterText = await loadChapterText(account, bookId, chapterIndex);

  // Planned after the text has loaded, because the chapter can be marked unread meanwhile.
  const { sendableIndexes, uptoChapter } = getSummaryPlan(account, bookId);
  if (signal.aborted || uptoChapter === null || !sendableIndexes.includes(chapterIndex)) return;

  const { timezone } = getUser(account);
  const { summary } = await account.callFunction(
    'summariseChapter',
    { bookId, chapterIndex, uptoChapter, timezone, replacesCreatedAt, ...chapterText },
    { signal },
  );
  if (!signal.aborted) await account.storage.summaries.putFromServer(summary);
}

/** Stores Story so far or Insights, made from the stored summaries of the sendable chapters. */
export async function requestTarget(
  account: Account,
  { bookId, target }: { bookId: string; target: Target },
  { signal, replacesCreatedAt }: RequestOptions,
): Promise<void> {
  const { storage } = account;
  const { chapterSummaries, uptoChapter } = getSummaryPlan(account, bookId);
  if (uptoChapter === null || chapterSummaries.size === 0) return;

  const request = {
    bookId,
    uptoChapter,
    timezone: getUser(account).timezone,
    chapterSummaries: [...chapterSummaries.values()],
  };
  if (target === 'story') {
    const storyRequest = { ...request, replacesCreatedAt };
    const { summary } = await account.callFunction('storySoFar', storyRequest, { signal });
    if (!signal.aborted) await storage.summaries.putFromServer(summary);
  } else {
    const insight = await account.callFunction('insights', request, { signal });
    if (!signal.aborted) await storage.insights.putFromServer(insight);
  }
}
