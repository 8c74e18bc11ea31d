import { fakeLlm } from '../../testing/emulators';
import { createTestBook } from '../../testing/testBook';

let book;

beforeEach(async () => {
  book = await createTestBook();
});

async function getLongestPromptLength() {
  return Math.max(...(await book.getLlmRequests()).map(({ prompt }) => prompt.length));
}

describe('a 365-chapter book', () => {
  function countCallsForChapter(chapterIndex) {
    return book.countLlmCallsDuring(async () => {
      const summary = (await book.summariseChapter(chapterIndex)).body.summary;
      await book.getStory([...book.createSummaries(chapterIndex), summary]);
    });
  }

  it('makes 0 calls when it is reopened', async () => {
    await book.getStory(book.createSummaries(365));

    expect(await book.countLlmCallsDuring(() => book.getStory(book.createSummaries(365)))).toBe(0);
  });

  it('makes 2 calls for one more chapter', async () => {
    await book.getStory(book.createSummaries(363));

    expect(await countCallsForChapter(363)).toBe(2);
  });

  it('makes 3 calls when a block completes', async () => {
    await book.getStory(book.createSummaries(364));

    expect(await countCallsForChapter(364)).toBe(3);
  });

  it('has no prompt above 40,000 characters, with the longest blocks and a correction', async () => {
    const overrides = { summary: 'again '.repeat(366), briefSummary: 'again '.repeat(93) };
    await book.setLlmRule({ overrides });
    await fakeLlm.setRule({
      match: `sentinel363x ${book.marker}`,
      mode: 'insertName',
      requestCount: 1,
    });

    expect((await book.requestStory(book.createSummaries(364))).status).toBe(200);
    expect(await book.countLlmCalls()).toBe(17 + 2);
    expect(await getLongestPromptLength()).toBeLessThanOrEqual(40_000);
  });

  it('merges its blocks concurrently', async () => {
    await book.setLlmRule({ isHeld: true });
    const response = book.requestStory(book.createSummaries(365));

    await fakeLlm.waitForRequests(book.marker, 18);
    await book.removeLlmRule();

    expect((await response).status).toBe(200);
  });

  it('repeats only the failed block on a retry', async () => {
    await book.setLlmRule({ mode: 'http401', requestCount: 1 });
    await book.requestStory(book.createSummaries(365));

    expect(await book.countLlmCallsDuring(() => book.getStory(book.createSummaries(365)))).toBe(2);
  });
});

it('keeps every prompt of a 1,000-chapter book within 40,000 characters', async () => {
  expect((await book.requestStory(book.createSummaries(1_000))).status).toBe(200);
  expect(await getLongestPromptLength()).toBeLessThanOrEqual(40_000);
});
