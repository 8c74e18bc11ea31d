import { BOOK_ID, createChapterSummary, createInsight, createStory } from '../testing/aiRecords';
import { createChapters } from '../testing/createChapters';
import { createSummaryPlan } from './summaryPlan';

const summaries = [0, 1].map((index) => createChapterSummary(BOOK_ID, index));
const story = createStory(BOOK_ID, summaries);
const insight = createInsight(BOOK_ID, summaries);

/** By default, the first two chapters have summaries, Story so far and Insights. */
function createPlan(pattern, input = {}) {
  return createSummaryPlan({
    chapters: createChapters(pattern),
    summaries: [...summaries, story],
    insight,
    omittedIndexes: [],
    ...input,
  });
}

describe('missing chapters', () => {
  it('lists read chapters without a summary, most recent first', () => {
    expect(createPlan('RRR-RR-').missingIndexes).toEqual([5, 4, 2]);
  });

  it('excludes an omitted chapter', () => {
    expect(createPlan('RRRR', { omittedIndexes: [2] }).missingIndexes).toEqual([3]);
  });

  it('no longer counts a chapter as omitted once it has a summary', () => {
    expect(createPlan('RR', { omittedIndexes: [1] }).omittedIndexes).toEqual([]);
  });
});

describe('Story so far', () => {
  it('is absent until one is stored', () => {
    expect(createPlan('RR', { summaries }).statuses.story).toBe('absent');
  });

  it('is current when it covers every read chapter', () => {
    expect(createPlan('RR-').statuses.story).toBe('current');
  });

  it('is stale but readable after another chapter is read', () => {
    expect(createPlan('RRR')).toMatchObject({ story, statuses: { story: 'stale' } });
  });

  it('is stale after a chapter summary is regenerated', () => {
    const regenerated = createChapterSummary(BOOK_ID, 1, { createdAt: 2 });

    const plan = createPlan('RR', { summaries: [summaries[0], regenerated, story] });

    expect(plan.statuses.story).toBe('stale');
  });

  it('is current without a chapter that the reader omitted', () => {
    expect(createPlan('RRR', { omittedIndexes: [2] }).statuses.story).toBe('current');
  });
});

describe('Insights', () => {
  it('are current after two more chapters', () => {
    expect(createPlan('RRRR-').statuses.insights).toBe('current');
  });

  it('are stale after three more chapters', () => {
    expect(createPlan('RRRRR').statuses.insights).toBe('stale');
  });
});

describe.each([
  ['is marked unread', '-R'],
  ['becomes front matter', 'FR'],
])('when a covered chapter %s', (_, pattern) => {
  it('hides its summary', () => {
    expect([...createPlan(pattern).chapterSummaries.keys()]).toEqual([1]);
  });

  it('hides Story so far', () => {
    expect(createPlan(pattern)).toMatchObject({ story: null, statuses: { story: 'hidden' } });
  });

  it('hides Insights', () => {
    expect(createPlan(pattern)).toMatchObject({ insight: null, statuses: { insights: 'hidden' } });
  });
});
