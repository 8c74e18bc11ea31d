import { createChapters } from '../testing/createChapters';
import { computeReadScope } from './readScope';

describe('computeReadScope', () => {
  it('sets uptoChapter to the highest read body chapter', () => {
    expect(computeReadScope(createChapters('FRR--B'), undefined).uptoChapter).toBe(2);
  });

  it('has no uptoChapter when only front matter is read', () => {
    expect(computeReadScope(createChapters('F--'), undefined).uptoChapter).toBeNull();
  });

  it('excludes skipped chapters, front matter and back matter', () => {
    expect(computeReadScope(createChapters('FR-RB'), undefined).sendableIndexes).toEqual([1, 3]);
  });

  it('holds back a read chapter while the position is before its last page', () => {
    const scope = computeReadScope(createChapters('RR-'), { chapterIndex: 1, isChapterEnd: false });

    expect(scope).toMatchObject({ heldBackIndex: 1, sendableIndexes: [0], uptoChapter: 0 });
  });

  it('releases the chapter on its last page', () => {
    const scope = computeReadScope(createChapters('RR-'), { chapterIndex: 1, isChapterEnd: true });

    expect(scope.sendableIndexes).toEqual([0, 1]);
  });

  it('releases the chapter once the position is in the next one', () => {
    const scope = computeReadScope(createChapters('RR-'), { chapterIndex: 2, isChapterEnd: false });

    expect(scope.sendableIndexes).toEqual([0, 1]);
  });

  it('keeps an earlier chapter that the reader returns to', () => {
    const scope = computeReadScope(createChapters('RRR'), { chapterIndex: 0, isChapterEnd: false });

    expect(scope.sendableIndexes).toEqual([0, 1, 2]);
  });

  it('holds back a chapter that was read after the later ones', () => {
    const chapters = createChapters('RRR');
    chapters[1].readAt += 1;

    const scope = computeReadScope(chapters, { chapterIndex: 1, isChapterEnd: false });

    expect(scope.sendableIndexes).toEqual([0, 2]);
  });
});
