import { createDailyWindow } from '@contracts/dailyWindow';

import { createFakeClock } from '@dev/fakes/createFakeClock';

import { createChapterSummary, createInsight, createStory } from './aiRecords';

/** Versions count from 1, so the version that is replaced equals the number of regenerations. */
function createVersion({ replacesCreatedAt = 0, timezone }) {
  return {
    createdAt: replacesCreatedAt + 1,
    updatedAt: replacesCreatedAt + 1,
    regenCountToday: replacesCreatedAt,
    regenWindow: createDailyWindow(createFakeClock().getTime(), timezone),
  };
}

function createResponse(summary) {
  const remainingRegenerationCount = 3 - summary.regenCountToday;
  return { summary, body: summary.body, model: summary.model, remainingRegenerationCount };
}

/** Successful responses of the AI functions, by function name. */
export const AI_HANDLERS = {
  summariseChapter: (request) =>
    createResponse(
      createChapterSummary(request.bookId, request.chapterIndex, {
        ...createVersion(request),
        isTrimmed: request.isTrimmed,
      }),
    ),
  storySoFar: (request) =>
    createResponse(createStory(request.bookId, request.chapterSummaries, createVersion(request))),
  insights: (request) => createInsight(request.bookId, request.chapterSummaries),
};

/** Delays `handler` until the test calls `releaseAll`, or `releaseRequest` for the oldest request. */
export function holdResponses(handler) {
  const heldRequests = [];
  let isHolding = true;
  return {
    async handler(request) {
      if (isHolding) await new Promise((resolve) => heldRequests.push(resolve));
      return handler(request);
    },
    getHeldCount: () => heldRequests.length,
    releaseRequest: () => heldRequests.shift()(),
    releaseAll() {
      isHolding = false;
      heldRequests.splice(0).forEach((resolve) => resolve());
    },
  };
}

/** Fails the requests for `chapterIndexes` with `code`, and summarises every other chapter. */
export function failChapters(chapterIndexes, code = 'generationFailed') {
  return (request) => {
    if (chapterIndexes.includes(request.chapterIndex)) throw { code };
    return AI_HANDLERS.summariseChapter(request);
  };
}
