import { updateChapters } from '@/storage/chapters';
import { createPositionFields } from '@/storage/testing/testRecords';
import { failWith } from '@/testing/stubHttpRequests';

import { setUpRunner, startHeldJob, waitUntil } from '../testing/setUpRunner';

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

  it('does not send a chapter that is marked unread while it is queued', async () => {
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
