import { createChapters } from '../testing/createChapters';
import { describeCoverage } from './coverage';
import { computeReadScope } from './readScope';

function describePattern(pattern, coveredIndexes, position?) {
  return describeCoverage(computeReadScope(createChapters(pattern), position), coveredIndexes);
}

describe('describeCoverage', () => {
  it('reports no gap when every read chapter is covered', () => {
    expect(describePattern('FRR--', [1, 2])).toEqual({
      extent: 'Through Chapter 2',
      source: "From the 2 chapters you've read",
      gaps: [],
    });
  });

  it('gives no count for a single chapter', () => {
    expect(describePattern('R-', [0]).source).toBe("From the chapter you've read");
  });

  it('names skipped chapters', () => {
    expect(describePattern('R-R-', [0, 2]).gaps).toEqual([
      'Leaves out Chapter 2, which you skipped.',
    ]);
  });

  it('keeps its own extent after more chapters are read', () => {
    expect(describePattern('RRR', [0, 1])).toEqual({
      extent: 'Through Chapter 2',
      source: "From 2 of the 3 chapters you've read",
      gaps: ["Doesn't include Chapter 3."],
    });
  });

  it('explains a chapter that is held back', () => {
    expect(describePattern('RR', [0], { chapterIndex: 1, isChapterEnd: false }).gaps).toEqual([
      'Chapter 2 is added once you finish it.',
    ]);
  });
});
