import { computePercentBook, countRemainingWords, findOpeningChapter } from './progress';

const chapters = [
  { index: 0, kind: 'frontMatter', wordCount: 5_000 },
  { index: 1, kind: 'body', wordCount: 1_000 },
  { index: 2, kind: 'body', wordCount: 3_000 },
  { index: 3, kind: 'backMatter', wordCount: 2_000 },
];

function createPosition(chapterIndex, chapterFraction, isChapterEnd = false) {
  return { chapterIndex, chapterFraction, isChapterEnd };
}

test('weights percentBook by the words of body chapters', () => {
  expect(computePercentBook(chapters, createPosition(2, 0.5))).toBe(62.5);
});

test('reports 0 percent in front matter', () => {
  expect(computePercentBook(chapters, createPosition(0, 0.9))).toBe(0);
});

test('reports 100 percent on the last page of the last body chapter', () => {
  expect(computePercentBook(chapters, createPosition(2, 0.93, true))).toBe(100);
});

test('reports a percentage for a book without words', () => {
  const pictureBook = [{ index: 0, kind: 'body', wordCount: 0 }];
  expect(computePercentBook(pictureBook, createPosition(0, 0.25))).toBe(25);
});

test('counts the body words after the position', () => {
  expect(countRemainingWords(chapters, createPosition(1, 0.25))).toBe(3_750);
});

test('opens a new book at its first body chapter', () => {
  expect(findOpeningChapter(chapters).index).toBe(1);
});
