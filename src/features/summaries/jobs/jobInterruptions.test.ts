import { removeBookRecords } from '@/storage/books';
import { AI_PERMISSION } from '@/storage/deviceSettings';
import { restartAccount } from '@/storage/testing/openTestAccount';

import { getSummaryPlan } from '../planning/storedPlan';
import { AI_HANDLERS } from '../testing/aiHandlers';
import { setUpRunner, startHeldJob, startRunner, waitUntil } from '../testing/setUpRunner';

afterEach(() => jest.useRealTimers());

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
