import { MAX_MATCH_COUNT, searchBook } from './searchBook';

function createMatch(chapterIndex, start) {
  return {
    chapterIndex,
    range: { start, end: start + 4 },
    excerpt: { before: 'the ', match: 'tide', after: ' drowned him' },
  };
}

const BODY_CHAPTERS = [0, 1, 2].map((index) => ({ index, kind: 'body', isRead: false }));

async function collectMatches(searchChapter, limit, chapters = BODY_CHAPTERS) {
  let matches = [];
  const { signal } = new AbortController();
  const onMatches = (newMatches) => (matches = newMatches);
  await searchBook({ searchChapter }, { query: 'tide', chapters, limit, signal, onMatches });
  return matches;
}

test('omits matches after the limit', async () => {
  const matches = await collectMatches(
    async (index) => [createMatch(index, 10), createMatch(index, 90)],
    { chapterIndex: 1, textOffset: 50 },
  );
  expect(matches.map(({ chapterIndex, range }) => [chapterIndex, range.start])).toEqual([
    [0, 10],
    [0, 90],
    [1, 10],
  ]);
});

test('omits front matter that the reader skipped', async () => {
  const chapters = [{ index: 0, kind: 'frontMatter', isRead: false }, BODY_CHAPTERS[1]];
  const limit = { chapterIndex: 1, textOffset: 50 };
  const matches = await collectMatches(async (index) => [createMatch(index, 10)], limit, chapters);
  expect(matches.map(({ chapterIndex }) => chapterIndex)).toEqual([1]);
});

test('cuts an excerpt at the limit', async () => {
  const matches = await collectMatches(async () => [createMatch(0, 10)], {
    chapterIndex: 0,
    textOffset: 15,
  });
  expect(matches[0].excerpt.after).toBe(' ');
});

test('stops at MAX_MATCH_COUNT', async () => {
  const matches = await collectMatches(
    async (index) => Array(150).fill(createMatch(index, 0)),
    null,
  );
  expect(matches).toHaveLength(MAX_MATCH_COUNT);
});
