import { createChapterListItems, findFirstVisibleIndex } from './chapterListItems';

const chapters = ['frontMatter', ...Array(5).fill('body'), 'backMatter'].map((kind, index) => ({
  id: `chapter-${index}`,
  index,
  kind,
}));

function describeItems(firstVisibleIndex) {
  return createChapterListItems(chapters, firstVisibleIndex).map(
    (item) => item.label ?? item.kind ?? item.chapter.index,
  );
}

test.each([
  ['two chapters before the current one', 5, 3],
  ['the first body chapter of a new book', 1, 1],
  ['the front matter that is being read', 0, 0],
  ['the last two body chapters when back matter is being read', 6, 4],
])('starts at %s', (_name, currentIndex, expectedIndex) => {
  expect(findFirstVisibleIndex(chapters, chapters[currentIndex])).toBe(expectedIndex);
});

test('replaces earlier chapters with an expander that counts the body chapters', () => {
  expect(describeItems(4)).toEqual(['Show 3 earlier chapters', 4, 5, 'backMatter', 6]);
});

test('names the front matter when the expander hides nothing else', () => {
  expect(describeItems(1)[0]).toBe('Show front matter');
});

test('sets each kind apart with a heading when every chapter shows', () => {
  expect(describeItems(0)).toEqual(['frontMatter', 0, 'body', 1, 2, 3, 4, 5, 'backMatter', 6]);
});
