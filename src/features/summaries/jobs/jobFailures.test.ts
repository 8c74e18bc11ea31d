import { setHasBookFile } from '@/storage/bookFiles';
import { failWith } from '@/testing/stubHttpRequests';

import { AI_HANDLERS, failChapters } from '../testing/aiHandlers';
import { setUpRunner } from '../testing/setUpRunner';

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
