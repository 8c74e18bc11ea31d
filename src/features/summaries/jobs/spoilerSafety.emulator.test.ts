import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { getChapters, updateChapters } from '@/storage/chapters';
import { openTestAccount } from '@/storage/testing/openTestAccount';
import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { createTestUser, fakeLlm, functionsBaseUrl } from '../../../../functions/testing/emulators';
import { getSummaryPlan } from '../planning/storedPlan';
import { addReadBook, listIndexes } from '../testing/addReadBook';
import { createBookRunner } from './createBookRunner';

const CHAPTER_COUNT = 30;
/** From 25 chapters, the server merges the first 20 into a cached block. */
const BLOCK_READ_COUNT = 26;

/** Every sentence and the title hold the sentinel, so any extract of the chapter does too. */
function createChapter(sentinel) {
  const destinations = ['harbour', 'orchard', 'chapel', 'market', 'station'];
  return {
    title: `The ${sentinel} affair`,
    paragraphs: destinations.map(
      (destination) => `Emma said she had carried the ${sentinel} lantern to her ${destination}.`,
    ),
  };
}

async function openSentinelBook(readCount) {
  const { id, idToken } = await createTestUser();
  const account = await openTestAccount({
    user: { ...TEST_USER, id },
    auth: { getIdToken: async () => idToken },
    functionsBaseUrl,
  });
  const tag = `tag${randomUUID().slice(0, 8)}`;
  const getSentinel = (chapterIndex) => `${tag}x${chapterIndex}x`;
  const chapters = listIndexes(CHAPTER_COUNT).map((index) => createChapter(getSentinel(index)));
  const { id: bookId } = await addReadBook(account, { chapters, readCount });
  const callFunction = jest.spyOn(account, 'callFunction');
  let seenPromptCount = 0;

  return {
    getSentinel,
    runner: createBookRunner(account, bookId),
    getPlan: () => getSummaryPlan(account, bookId),
    listIndexesWhere: (isRead) =>
      getChapters(account, bookId)
        .filter((chapter) => chapter.isRead === isRead)
        .map(({ index }) => index),
    setRead: (index, isRead) => updateChapters(account, bookId, [index], { isRead }),
    /** The requests and the LLM prompts since the previous call. */
    async takeTraffic() {
      const prompts = (await fakeLlm.getRequests(tag)).slice(seenPromptCount);
      seenPromptCount += prompts.length;
      const requests = callFunction.mock.calls.splice(0).map(([, request]) => request);
      return { requests, prompts: prompts.map(({ prompt }) => prompt) };
    },
  };
}

function pickReadIndex(book, choice) {
  const readIndexes = book.listIndexesWhere(true);
  return readIndexes[choice % readIndexes.length] ?? 0;
}

const ACTIONS = {
  read: (book) => book.setRead(book.listIndexesWhere(false)[0], true),
  skip: (book) => book.setRead((book.getPlan().uptoChapter ?? -1) + 2, true),
  markUnread: (book, choice) => book.setRead(pickReadIndex(book, choice), false),
  summariseAnyChapter: (book, choice) => book.runner.summariseChapter(choice),
  regenerateChapter: (book, choice) => book.runner.summariseChapter(pickReadIndex(book, choice)),
  regenerateStory: (book) => book.runner.startJob('story', book.getPlan().story?.createdAt),
  openStory: (book) => book.runner.startJob('story'),
  openInsights: (book) => book.runner.startJob('insights'),
};

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS)),
  fc.nat({ max: CHAPTER_COUNT - 1 }),
);
const OPEN_RESULTS = [['openStory'], ['openInsights']];

function getDisplayedResults({ story, insight, chapterSummaries }) {
  return [story, insight, ...chapterSummaries.values()];
}

test('no request, prompt or displayed result holds a sentinel of an unread chapter', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 4 }),
    fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
    async (readCount, steps) => {
      const book = await openSentinelBook(readCount);

      for (const [actionName, choice] of [...OPEN_RESULTS, ...steps, ...OPEN_RESULTS]) {
        await ACTIONS[actionName](book, choice);

        const text = JSON.stringify([
          await book.takeTraffic(),
          getDisplayedResults(book.getPlan()),
        ]);
        const isExposed = (index) => text.includes(book.getSentinel(index));
        expect(book.listIndexesWhere(false).filter(isExposed)).toEqual([]);
      }

      // Sentinels do reach the results, so the check above can fail.
      const { story, uptoChapter } = book.getPlan();
      if (uptoChapter !== null) expect(story.body).toContain(book.getSentinel(uptoChapter));
    },
  );

  await fc.assert(property, {
    seed: 20_260_311,
    numRuns: 6,
    endOnFailure: true,
    examples: [[BLOCK_READ_COUNT, [['markUnread', 3], ['openStory'], ['markUnread', 0], ['skip']]]],
  });
}, 300_000);

describe('LLM calls for a book with Story so far', () => {
  async function openRecappedBook() {
    const book = await openSentinelBook(2);
    await book.runner.startJob('story');
    await book.takeTraffic();
    return book;
  }

  it('are none on reopening', async () => {
    const book = await openRecappedBook();

    await book.runner.startJob('story');

    expect(await book.takeTraffic()).toEqual({ requests: [], prompts: [] });
  });

  it('are two after one more chapter', async () => {
    const book = await openRecappedBook();
    await book.setRead(2, true);

    await book.runner.startJob('story');

    expect((await book.takeTraffic()).prompts).toHaveLength(2);
  });
});
