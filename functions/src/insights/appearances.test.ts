import { collectAppearances, sampleChapters } from './appearances';

function createChapters(chapterCount) {
  return Array.from({ length: chapterCount }, (_, chapterIndex) => ({
    chapterIndex,
    body: 'word '.repeat(160),
    characterNames: chapterIndex === 37 ? ['Anna', 'Visitor'] : ['Anna'],
  }));
}

const getSample = (chapters) => sampleChapters(chapters, collectAppearances(chapters));

it('keeps every chapter of a short book', () => {
  expect(getSample(createChapters(40))).toEqual(createChapters(40));
});

it('bounds the sample of a long book', () => {
  const bodies = getSample(createChapters(5_000)).map(({ body }) => body);

  expect(bodies.join('').length).toBeLessThanOrEqual(48_000);
});

it("samples each name's first and latest chapter", () => {
  const indexes = getSample(createChapters(365)).map(({ chapterIndex }) => chapterIndex);

  expect(indexes).toEqual(expect.arrayContaining([0, 37, 364]));
});
