import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { setHasBookFile } from '@/storage/bookFiles';
import { removeBookRecords } from '@/storage/books';
import { updateChapters } from '@/storage/chapters';
import { AI_PERMISSION } from '@/storage/deviceSettings';
import { openTestAccount, restartAccount } from '@/storage/testing/openTestAccount';
import { createPositionFields } from '@/storage/testing/testRecords';
import { failWith, SERVER_URLS, stubHttpRequests } from '@/testing/stubHttpRequests';

import { getSummaryPlan } from '../planning/storedPlan';
import { addReadBook } from '../testing/addReadBook';
import { AI_HANDLERS, failChapters, holdResponses } from '../testing/aiHandlers';
import { createSummaryRunner } from './createSummaryRunner';

const stopFunctions = [];
afterEach(() => {
  stopFunctions.splice(0).forEach((stopRunner) => stopRunner());
  jest.useRealTimers();
});

async function waitUntil(isSatisfied) {
  while (!isSatisfied()) await yieldToEventLoop();
}

function startRunner(account, bookId) {
  const summaryRunner = createSummaryRunner(account);
  const stopRunner = summaryRunner.startRunner();
  stopFunctions.push(stopRunner);
  const runner = summaryRunner.getBookRunner(bookId);
  return { summaryRunner, runner, stopRunner, getJob: () => runner.store.getState().job };
}

async function setUpRunner(bookOptions, handlerOverrides = {}) {
  const handlers = { ...AI_HANDLERS, ...handlerOverrides };
  const getRequests = stubHttpRequests(handlers);
  const account = await openTestAccount(SERVER_URLS);
  const { id: bookId } = await addReadBook(account, { chapterCount: 12, ...bookOptions });
  return {
    ...startRunner(account, bookId),
    account,
    bookId,
    handlers,
    getRequests,
    getPlan: () => getSummaryPlan(account, bookId),
    getSentIndexes: () => getRequests('summariseChapter').map(({ chapterIndex }) => chapterIndex),
  };
}

/** Starts Story so far for 10 read chapters, and resolves once 4 requests await their response. */
async function startHeldJob() {
  const held = holdResponses(AI_HANDLERS.summariseChapter);
  const context = await setUpRunner({ readCount: 10 }, { summariseChapter: held.handler });
  const completion = context.runner.startJob('story');
  await waitUntil(() => held.getHeldCount() === 4);

  async function completeJob() {
    held.releaseAll();
    await completion;
  }
  return { ...context, held, completeJob };
}

describe('a Story so far job', () => {
  it('summarises the missing chapters, then sends every summary', async () => {
    const { runner, getPlan, getSentIndexes } = await setUpRunner({
      readCount: 3,
      summarisedCount: 2,
    });

    await runner.startJob('story');

    expect(getSentIndexes()).toEqual([2]);
    expect(getPlan().story.body).toBe('Story of chapters 1, 2, 3.');
  });

  it('starts with the 4 most recent chapters', async () => {
    const { getSentIndexes } = await startHeldJob();

    expect(new Set(getSentIndexes())).toEqual(new Set([9, 8, 7, 6]));
  });

  it('sends the next chapter only when one of the 4 requests ends', async () => {
    const { held, getSentIndexes } = await startHeldJob();

    held.releaseRequest();
    await waitUntil(() => held.getHeldCount() >= 4);

    expect(getSentIndexes().slice(4)).toEqual([5]);
  });

  it('never sends a skipped chapter', async () => {
    const { runner, getSentIndexes } = await setUpRunner({ readIndexes: [0, 2] });

    await runner.startJob('story');

    expect(getSentIndexes().sort()).toEqual([0, 2]);
  });

  it("sends nothing from a chapter while the reader is on that chapter's first page", async () => {
    const { account, bookId, runner, getRequests } = await setUpRunner({ readCount: 2 });
    const firstPage = { chapterIndex: 2, chapterFraction: 0 };
    await account.storage.positions.put(createPositionFields(bookId, firstPage));

    await runner.startJob('story');

    expect(JSON.stringify(getRequests('summariseChapter'))).not.toContain('word3');
    expect(getRequests('storySoFar')).toMatchObject([{ uptoChapter: 1 }]);
  });

  it('does not send a read chapter that the reader left before its last page', async () => {
    const { account, bookId, runner, getSentIndexes } = await setUpRunner({ readCount: 2 });
    const nearEnd = { chapterIndex: 1, chapterFraction: 0.92 };
    await account.storage.positions.put(createPositionFields(bookId, nearEnd));

    await runner.startJob('story');

    expect(getSentIndexes()).toEqual([0]);
  });

  it('does not send a chapter that is marked unread before its turn', async () => {
    const { account, bookId, completeJob, getSentIndexes } = await startHeldJob();

    await updateChapters(account, bookId, [0], { isRead: false });
    await completeJob();

    expect(getSentIndexes()).not.toContain(0);
  });

  it('leaves out a chapter that is marked unread during its request', async () => {
    const { account, bookId, completeJob, getRequests } = await startHeldJob();

    await updateChapters(account, bookId, [9], { isRead: false });
    await completeJob();

    expect(getRequests('storySoFar')[0].chapterSummaries.at(-1).chapterIndex).toBe(8);
  });

  it('sends nothing when Story so far is current', async () => {
    const { runner, getRequests } = await setUpRunner({ summarisedCount: 2, hasResults: true });

    await runner.startJob('story');

    expect(getRequests('storySoFar')).toEqual([]);
  });

  it('sends nothing without permission', async () => {
    const { runner, getSentIndexes } = await setUpRunner({ permission: 'unasked' });

    await runner.startJob('story');
    await runner.summariseChapter(0);

    expect(getSentIndexes()).toEqual([]);
  });

  it('shares its chapter requests with Insights', async () => {
    const { runner, completeJob, getPlan, getSentIndexes } = await startHeldJob();

    await runner.startJob('insights');
    await completeJob();

    expect(getSentIndexes()).toHaveLength(10);
    expect(getPlan().statuses).toEqual({ story: 'current', insights: 'current' });
  });

  it('reports that it is running until it completes', async () => {
    const { summaryRunner, completeJob } = await startHeldJob();
    expect(summaryRunner.store.getState().hasRunningJob).toBe(true);

    await completeJob();

    expect(summaryRunner.store.getState().hasRunningJob).toBe(false);
  });
});

describe('stopping a job', () => {
  it.each([
    ['Cancel', ({ runner }) => runner.cancelWork()],
    ['sign-out', ({ stopRunner }) => stopRunner()],
    ['book deletion', ({ account, bookId }) => removeBookRecords(account, bookId)],
    [
      'switching AI off',
      ({ account }) => account.storage.deviceValues.set(AI_PERMISSION, 'declined'),
    ],
  ])('sends and stores nothing more after %s', async (_, stopJob) => {
    const context = await startHeldJob();

    await stopJob(context);
    await context.completeJob();

    expect(context.getSentIndexes()).toHaveLength(4);
    expect(context.account.storage.summaries.getForBook(context.bookId)).toEqual([]);
    expect(context.getJob()).toBeNull();
  });

  it('does not resume a cancelled job after a restart', async () => {
    const { account, bookId, runner, stopRunner } = await startHeldJob();
    runner.cancelWork();
    stopRunner();

    const { getJob } = startRunner(await restartAccount(account), bookId);

    expect(getJob()).toBeNull();
  });
});

describe('resuming a job', () => {
  it('continues after a restart without repeating a finished chapter', async () => {
    const { account, bookId, held, stopRunner, getPlan, getSentIndexes } = await startHeldJob();
    const [finishedIndex] = getSentIndexes();
    held.releaseRequest();
    await waitUntil(() => getPlan().chapterSummaries.size === 1);
    stopRunner();
    held.releaseAll();

    const restartedAccount = await restartAccount(account);
    const restarted = startRunner(restartedAccount, bookId);
    await waitUntil(() => restarted.getJob() === null);

    expect(getSummaryPlan(restartedAccount, bookId).statuses.story).toBe('current');
    expect(getSentIndexes().filter((index) => index === finishedIndex)).toHaveLength(1);
  });

  it('continues after a lost connection without repeating a chapter', async () => {
    const { account, completeJob, getJob, getPlan, getSentIndexes } = await startHeldJob();
    account.services.network.setOnline(false);
    await completeJob();
    expect(getJob().status).toBe('waitingForNetwork');

    account.services.network.setOnline(true);
    await waitUntil(() => getJob() === null);

    expect(getPlan().statuses.story).toBe('current');
    expect(getSentIndexes()).toHaveLength(10);
  });

  it('tries again later when the server is unreachable although the device is online', async () => {
    jest.useFakeTimers({ doNotFake: ['setTimeout', 'setImmediate', 'nextTick'] });
    const { runner, handlers, getJob, getPlan } = await setUpRunner(
      { summarisedCount: 2 },
      { storySoFar: undefined },
    );
    await runner.startJob('story');
    handlers.storySoFar = AI_HANDLERS.storySoFar;

    jest.advanceTimersToNextTimer();
    await waitUntil(() => getJob() === null);

    expect(getPlan().statuses.story).toBe('current');
  });
});

describe('a failure during a job', () => {
  async function runWithFailedChapter() {
    const context = await setUpRunner({ readCount: 3 }, { summariseChapter: failChapters([1]) });
    await context.runner.startJob('story');
    context.handlers.summariseChapter = AI_HANDLERS.summariseChapter;
    return context;
  }

  it('identifies the failed chapter and finishes the others', async () => {
    const { getJob, getPlan } = await runWithFailedChapter();

    expect(getJob().failure).toEqual({ errorCode: 'generationFailed', chapterIndexes: [1] });
    expect([...getPlan().chapterSummaries.keys()]).toEqual([0, 2]);
  });

  it('retries only the failed chapter', async () => {
    const { runner, getSentIndexes } = await runWithFailedChapter();

    await runner.resumeJob();

    expect(getSentIndexes().slice(3)).toEqual([1]);
  });

  it('completes once the failed chapter is summarised on its own', async () => {
    const { runner, getPlan } = await runWithFailedChapter();

    await runner.summariseChapter(1);

    expect(getPlan().statuses.story).toBe('current');
  });

  it('continues without the failed chapter', async () => {
    const { runner, getPlan } = await runWithFailedChapter();

    await runner.continueWithoutFailedChapters();

    expect(getPlan().story.body).toBe('Story of chapters 1, 3.');
    expect(getPlan().statuses.story).toBe('current');
  });

  it('includes an omitted chapter on request', async () => {
    const { runner, getPlan } = await runWithFailedChapter();
    await runner.continueWithoutFailedChapters();

    await runner.includeOmittedChapters('story');

    expect(getPlan().story.body).toBe('Story of chapters 1, 2, 3.');
  });

  it('stops at the daily limit', async () => {
    const { runner, getSentIndexes } = await setUpRunner(
      { readCount: 12 },
      { summariseChapter: failWith('dailyLimitReached') },
    );

    await runner.startJob('story');

    expect(getSentIndexes().length).toBeLessThanOrEqual(4);
  });

  it('stops during an outage instead of trying every chapter', async () => {
    const { runner, getJob, getSentIndexes } = await setUpRunner(
      { readCount: 12 },
      { summariseChapter: failWith('providerUnavailable') },
    );

    await runner.startJob('story');

    expect(getSentIndexes().length).toBeLessThan(12);
    expect(getJob().failure).toEqual({ errorCode: 'providerUnavailable', chapterIndexes: [] });
  });

  it('identifies the chapters that need a file which is not on this device', async () => {
    const { account, bookId, runner, getJob } = await setUpRunner({ summarisedCount: 1 });
    await setHasBookFile(account, bookId, false);

    await runner.startJob('story');

    expect(getJob().failure).toEqual({ errorCode: 'fileUnavailable', chapterIndexes: [1] });
  });

  it('reports an unreachable BookStore', async () => {
    const { account, runner, getJob } = await setUpRunner({});
    account.services.bookStore.setMode('unreachable');

    await runner.startJob('story');

    expect(getJob().failure.errorCode).toBe('fileUnavailable');
  });
});

describe('summarising one chapter', () => {
  it('sends one request for a double tap', async () => {
    const { runner, getSentIndexes } = await setUpRunner({});

    await Promise.all([runner.summariseChapter(1), runner.summariseChapter(1)]);

    expect(getSentIndexes()).toEqual([1]);
  });

  it('sends nothing for an unread chapter', async () => {
    const { runner, getSentIndexes } = await setUpRunner({});

    await runner.summariseChapter(4);

    expect(getSentIndexes()).toEqual([]);
  });

  it('keeps the stored summary when its regeneration fails', async () => {
    const { runner, getPlan } = await setUpRunner(
      { summarisedCount: 1 },
      { summariseChapter: failWith('generationFailed') },
    );

    await runner.summariseChapter(0);

    expect(getPlan().chapterSummaries.get(0).createdAt).toBe(1);
  });
});
