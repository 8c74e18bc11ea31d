import { createChapters } from '../testing/createChapters';
import { formatChapterList, getChapterLabel } from './chapterLabels';

describe('getChapterLabel', () => {
  it.each([
    ['Chapter XIII', 'Chapter XIII'],
    ['Chapter 14. The Death of Selden', 'Chapter 14'],
    ['Chapter Twenty-One: Found Out', 'Chapter Twenty-One'],
    ['Book Two: 1805 · Chapter I', 'Book Two · Chapter I'],
    ['First Epilogue · Chapter IV', 'First Epilogue · Chapter IV'],
    ['Prologue: A Death', 'Prologue'],
    ['Letter 4', 'Letter 4'],
    ['The Murderer Confesses', 'Chapter 2'],
    ['Act Violently', 'Chapter 2'],
    ['Book Did It', 'Chapter 2'],
    ['The Wedding · Chapter I', 'Chapter 2'],
    ['第二回 悟徹菩提真妙理', 'Chapter 2'],
  ])('labels a second chapter titled "%s" as "%s"', (title, expected) => {
    expect(getChapterLabel(createChapters('--', ['First', title]), 1)).toBe(expected);
  });

  it('counts body chapters only', () => {
    const bodyChapters = createChapters('FF--').slice(2);

    expect(getChapterLabel(bodyChapters, 2)).toBe('Chapter 1');
  });
});

describe('formatChapterList', () => {
  it.each([
    [[2], 'Chapter 3'],
    [[3, 2], 'Chapter 3 and Chapter 4'],
    [[0, 1, 2, 5], 'Chapter 1 to Chapter 3 and Chapter 6'],
    [[0, 2, 4, 6, 7, 9], 'Chapter 1, Chapter 3, Chapter 5 and 3 more'],
  ])('formats %j as "%s"', (chapterIndexes, expected) => {
    expect(formatChapterList(createChapters('----------'), chapterIndexes)).toBe(expected);
  });
});
