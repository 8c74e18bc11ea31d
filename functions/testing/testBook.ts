import { randomUUID } from 'node:crypto';

import { createTestUser, fakeLlm } from './emulators';

const FILLER = 'while the household gathers to discuss the harvest and the weather before supper';

/**
 * A book of a new user. Every text holds `marker`, which scopes the fake LLM server's rules and
 * recorded requests to this book.
 */
export async function createTestBook() {
  const user = await createTestUser();
  const bookId = randomUUID();
  const marker = `marker${randomUUID().replaceAll('-', '').slice(0, 8)}`;

  /** 120 words. `sentinel<index>x` appears in this chapter alone. */
  function createText(chapterIndex) {
    const sentences = ['walked', 'waited', 'listened', 'returned', 'worked', 'rested'].map(
      (verb) => `Anna Reed ${verb} beside sentinel${chapterIndex}x ${marker} ${FILLER} again.`,
    );
    return sentences.join(' ');
  }

  function createSummaries(chapterCount) {
    return Array.from({ length: chapterCount }, (_, chapterIndex) => ({
      chapterIndex,
      body: createText(chapterIndex),
      createdAt: 1,
      tone: 'calm',
      intensity: 2,
      characterNames: ['Anna Reed'],
    }));
  }

  const postSummaries =
    (name) =>
    (chapterSummaries, fields = {}) => {
      const uptoChapter = Math.max(...chapterSummaries.map(({ chapterIndex }) => chapterIndex));
      return user.post(name, { bookId, uptoChapter, chapterSummaries, ...fields });
    };

  const summariseChapter = (chapterIndex, fields = {}) =>
    user.post('summariseChapter', {
      bookId,
      chapterIndex,
      uptoChapter: chapterIndex,
      text: createText(chapterIndex),
      ...fields,
    });
  const requestStory = postSummaries('storySoFar');
  const countLlmCalls = async () => (await fakeLlm.getRequests(marker)).length;

  return {
    user,
    bookId,
    marker,
    createText,
    createSummaries,
    summariseChapter,
    getSummary: async (chapterIndex, fields?) =>
      (await summariseChapter(chapterIndex, fields)).body.summary,
    requestStory,
    getStory: async (chapterSummaries, fields?) =>
      (await requestStory(chapterSummaries, fields)).body.summary,
    requestInsights: postSummaries('insights'),
    setLlmRule: (rule) => fakeLlm.setRule({ match: marker, ...rule }),
    removeLlmRule: () => fakeLlm.removeRule(marker),
    waitForLlmRequest: () => fakeLlm.waitForRequests(marker),
    getLlmRequests: () => fakeLlm.getRequests(marker),
    countLlmCalls,
    async countLlmCallsDuring(action) {
      const previousCount = await countLlmCalls();
      await action();
      return (await countLlmCalls()) - previousCount;
    },
  };
}

export function getErrorCode(response) {
  return response.body.error?.code;
}
