import { storySoFarSchema } from '@contracts/summary';
import { INSERTED_NAME } from '@dev/llm/modes';

import { fakeLlm } from '../../testing/emulators';
import { createTestBook, getErrorCode } from '../../testing/testBook';
import { deleteBookAiResults } from '../ai/deleteBookAiResults';

let book;

beforeEach(async () => {
  book = await createTestBook();
});

describe('Story so far', () => {
  it('has three parts and states its coverage', async () => {
    const story = storySoFarSchema.parse(await book.getStory(book.createSummaries(2)));

    expect(story).toMatchObject({
      uptoChapter: 1,
      parts: {
        story: { heading: 'Story so far' },
        whereYouLeftOff: { heading: 'Where you left off' },
        openThreads: { heading: 'Open threads' },
      },
      coverage: [
        { chapterIndex: 0, summaryCreatedAt: 1 },
        { chapterIndex: 1, summaryCreatedAt: 1 },
      ],
    });
  });

  it('rejects a chapterIndex above uptoChapter', async () => {
    const response = await book.requestStory(book.createSummaries(3), { uptoChapter: 1 });

    expect(getErrorCode(response)).toBe('beyondUptoChapter');
    expect(await book.countLlmCalls()).toBe(0);
  });

  it('sends summaries in reading order and marks skipped chapters', async () => {
    const [first, second, , fourth] = book.createSummaries(4);

    await book.getStory([fourth, first, second]);

    const [{ data }] = await book.getLlmRequests();
    expect(data).toMatch(/sentinel0x.*sentinel1x.*<gap\/>\n<latest_chapter>.*sentinel3x/s);
  });

  it('sends and returns nothing from chapters that were marked unread', async () => {
    await book.getStory(book.createSummaries(30));
    const previousCount = await book.countLlmCalls();

    const story = await book.getStory(book.createSummaries(10));

    const newRequests = (await book.getLlmRequests()).slice(previousCount);
    expect(JSON.stringify([story, newRequests])).not.toMatch(/sentinel\d\dx/);
  });

  it('refreshes after a chapter summary changes', async () => {
    const [first, second] = book.createSummaries(2);
    await book.getStory([first, second]);

    const story = await book.getStory([
      first,
      { ...second, body: book.createText(77), createdAt: 2 },
    ]);

    expect(story.parts.whereYouLeftOff.body).toContain('sentinel77x');
  });

  it('updates only its coverage when a new version has the same text', async () => {
    const [summary] = book.createSummaries(1);
    await book.getStory([summary]);

    const story = await book.getStory([{ ...summary, createdAt: 2 }]);

    expect(story.coverage).toEqual([{ chapterIndex: 0, summaryCreatedAt: 2 }]);
    expect(await book.countLlmCalls()).toBe(1);
  });

  it('takes one set of LLM calls for a double tap', async () => {
    await book.setLlmRule({ delayMs: 300 });
    const summaries = book.createSummaries(25);

    await Promise.all([book.getStory(summaries), book.getStory(summaries)]);

    expect(await book.countLlmCalls()).toBe(2);
  });

  it.each([
    ['accepts 449 words', 449, undefined],
    ['rejects 450 words', 450, 'generationFailed'],
  ])('%s', async (_, wordCount, code) => {
    const part = { heading: 'Story', body: 'again' };
    const story = { heading: 'Story', body: 'again '.repeat(wordCount - 5) };
    await book.setLlmRule({ overrides: { story, whereYouLeftOff: part, openThreads: part } });

    expect(getErrorCode(await book.requestStory(book.createSummaries(2)))).toBe(code);
  });

  it.each([
    ['its own text', 2],
    ['its own text and a block', 25],
  ])('stores nothing when %s has an ungrounded name', async (_, chapterCount) => {
    await book.setLlmRule({ mode: 'insertName' });

    const response = await book.requestStory(book.createSummaries(chapterCount));

    expect(getErrorCode(response)).toBe('generationFailed');
    expect(await book.user.getDocuments('summaries')).toEqual([]);
    expect(await book.user.getDocuments('summaryBlocks')).toEqual([]);
  });

  it('accepts open threads as an array', async () => {
    const openThreads = { heading: '**Open threads**', body: ['The harvest.', 'The weather.'] };
    await book.setLlmRule({ overrides: { openThreads } });

    expect((await book.getStory(book.createSummaries(2))).parts.openThreads).toEqual({
      heading: 'Open threads',
      body: '- The harvest.\n- The weather.',
    });
  });

  it.each(['refusal', 'insertName'])(
    'is made from an excerpt of a block that fails with %s',
    async (mode) => {
      // Only the block's prompt holds the second sentence of chapter 3.
      await fakeLlm.setRule({ match: `waited beside sentinel3x ${book.marker}`, mode });

      const story = await book.getStory(book.createSummaries(25));

      const { data } = (await book.getLlmRequests()).at(-1);
      expect(story.coverage).toHaveLength(25);
      expect(data).toMatch(/<earlier_chapters>\nAnna Reed walked beside sentinel0x/);
      expect(data).not.toContain(INSERTED_NAME);
      expect(await book.user.getDocuments('summaryBlocks')).toEqual([]);
    },
  );

  it("does not return another user's result for the same bookId", async () => {
    const summaries = book.createSummaries(25);
    await book.getStory(summaries);
    const other = await createTestBook();

    const callCount = await book.countLlmCallsDuring(() =>
      other.requestStory(summaries, { bookId: book.bookId }),
    );

    expect(callCount).toBe(2);
  });

  it('is deleted with its book, blocks included', async () => {
    await book.getStory(book.createSummaries(25));

    await deleteBookAiResults(book.user.id, book.bookId);

    expect(await book.user.getDocuments('summaries')).toEqual([]);
    expect(await book.user.getDocuments('summaryBlocks')).toEqual([]);
  });
});

describe('regeneration', () => {
  async function regenerateStory(chapterCount) {
    const summaries = book.createSummaries(chapterCount);
    const { createdAt } = await book.getStory(summaries);
    return book.requestStory(summaries, { replacesCreatedAt: createdAt });
  }

  it('reuses the blocks and never sends the previous Story so far', async () => {
    await regenerateStory(25);

    const [, first, second, ...others] = await book.getLlmRequests();
    expect([second.data, others]).toEqual([first.data, []]);
  });

  it('has its own limit of 3, which reading on does not reset', async () => {
    for (const chapterCount of [1, 2, 3]) await regenerateStory(chapterCount);

    expect(getErrorCode(await regenerateStory(4))).toBe('regenerationLimitReached');
  });
});
