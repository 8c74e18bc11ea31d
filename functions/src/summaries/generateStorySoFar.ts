import { z } from 'zod';

import type { StorySoFarRequest, StorySoFarResponse } from '@contracts/aiRequests';
import { getStorySoFarId, isStorySoFarCurrent, storySoFarSchema } from '@contracts/summary';

import { assertWithinUptoChapter } from '../ai/assertWithinUptoChapter';
import type { BookContext } from '../ai/bookTransaction';
import { sortByChapterIndex } from '../ai/passages';
import { runWithLease } from '../ai/runWithLease';
import { getNextTimestamp, loadResult, storeResult } from '../ai/storedResults';
import { computeHash } from '../computeHash';
import type { RequestContext } from '../http/RequestContext';
import { generateStoryContent } from './generateStoryContent';
import { incrementCounter, keepCounter } from './regeneration';
import { createRegenerationInstructions, createSummaryResponse } from './summaryVersion';

const storedStorySchema = storySoFarSchema.extend({ inputHash: z.string() });
type StoredStory = z.infer<typeof storedStorySchema>;

/** Returns `stored` itself when it already answers `request`. */
async function updateStory(
  stored: StoredStory | undefined,
  request: StorySoFarRequest,
  context: BookContext,
): Promise<StoredStory> {
  const { bookId, uptoChapter, timezone } = request;
  const chapters = sortByChapterIndex(request.chapterSummaries);
  const inputHash = computeHash(
    JSON.stringify(chapters.map(({ chapterIndex, body }) => [chapterIndex, body])),
  );
  const coverage = chapters.map(({ chapterIndex, createdAt }) => ({
    chapterIndex,
    summaryCreatedAt: createdAt,
  }));

  const hasSameInput = stored?.inputHash === inputHash;
  if (hasSameInput && stored.createdAt !== request.replacesCreatedAt) {
    const isUnchanged = stored.uptoChapter === uptoChapter && isStorySoFarCurrent(stored, chapters);
    // The same text can return under a new version, which changes the coverage but needs no call.
    return isUnchanged
      ? stored
      : { ...stored, uptoChapter, coverage, updatedAt: getNextTimestamp(stored) };
  }

  const counter = hasSameInput
    ? incrementCounter(stored, context.now, timezone)
    : keepCounter(stored);
  const extraInstructions = hasSameInput ? [createRegenerationInstructions(counter)] : [];
  const content = await generateStoryContent(chapters, extraInstructions, context);
  const createdAt = getNextTimestamp(stored);
  return {
    id: getStorySoFarId(bookId),
    bookId,
    scope: 'so_far',
    chapterIndex: null,
    uptoChapter,
    coverage,
    inputHash,
    ...content,
    ...counter,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

export async function generateStorySoFar(
  request: StorySoFarRequest,
  requestContext: RequestContext,
): Promise<StorySoFarResponse> {
  assertWithinUptoChapter(request.chapterSummaries, request.uptoChapter);
  const context = { ...requestContext, bookId: request.bookId };
  const id = getStorySoFarId(request.bookId);

  const { inputHash, ...story } = await runWithLease(id, context, async () => {
    const stored = await loadResult(
      { collection: 'summaries', id, schema: storedStorySchema },
      context,
    );
    const updated = await updateStory(stored, request, context);
    if (updated !== stored) await storeResult('summaries', updated, context);
    return updated;
  });
  return createSummaryResponse(story, request.timezone);
}
