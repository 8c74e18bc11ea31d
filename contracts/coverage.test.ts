import { isInsightCurrent } from './insight';
import { isStorySoFarCurrent } from './summary';

describe('isStorySoFarCurrent', () => {
  const story = { coverage: [{ chapterIndex: 1, summaryCreatedAt: 10 }] };
  const covered = { chapterIndex: 1, createdAt: 10 };

  it.each([
    [true, 'the covered versions', [covered]],
    [false, 'a regenerated summary', [{ ...covered, createdAt: 11 }]],
    [false, 'one more chapter', [covered, { chapterIndex: 2, createdAt: 10 }]],
    [false, 'a chapter marked unread', []],
  ])('is %s for %s', (expected, _, chapterSummaries) => {
    expect(isStorySoFarCurrent(story, chapterSummaries)).toBe(expected);
  });
});

describe('isInsightCurrent', () => {
  const insight = { uptoChapter: 5, chapterIndexes: [4, 5] };

  it.each([
    [true, 'uptoChapter has advanced by 2', [4, 5, 6, 7]],
    [false, 'uptoChapter has advanced by 3', [4, 5, 8]],
    [false, '3 earlier chapters have been read', [1, 2, 3, 4, 5]],
    [false, 'a covered chapter is unread', [5, 6]],
  ])('is %s when %s', (expected, _, chapterIndexes) => {
    const uptoChapter = Math.max(...chapterIndexes);

    expect(isInsightCurrent(insight, { uptoChapter, chapterIndexes })).toBe(expected);
  });
});
