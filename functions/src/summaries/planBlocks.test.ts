import fc from 'fast-check';

import { formatStoryData, planBlockGroups, planBlocks } from './planBlocks';

function createChapters(chapterCount, firstIndex = 0) {
  return Array.from({ length: chapterCount }, (_, index) => ({
    chapterIndex: firstIndex + index,
    body: 'word '.repeat(160),
  }));
}

function createBlocks(blockCount) {
  return Array.from({ length: blockCount }, (_, index) => ({
    firstIndex: index * 20,
    lastIndex: index * 20 + 19,
    summary: `full${index} `.padEnd(2_000, '.'),
    briefSummary: `brief${index} `.padEnd(500, '.'),
  }));
}

describe('planBlocks', () => {
  it.each([
    [1, 0, 1],
    [24, 0, 24],
    [25, 1, 5],
    [44, 1, 24],
    [365, 18, 5],
  ])('splits %i chapters into %i blocks and %i recent ones', (count, blockCount, recentCount) => {
    const { blockChapters, recentChapters } = planBlocks(createChapters(count, 3));

    expect(blockChapters.map(({ length }) => length)).toEqual(Array(blockCount).fill(20));
    expect(recentChapters).toHaveLength(recentCount);
  });

  it('changes one block when a chapter is skipped', () => {
    const chapters = createChapters(100);

    const { blockChapters } = planBlocks(chapters.toSpliced(7, 1));

    expect(blockChapters.slice(1)).toEqual(planBlocks(chapters).blockChapters.slice(1));
  });

  it('uses each chapter once and keeps the latest 5 to 24, whichever are skipped', () => {
    const readChapters = fc.subarray(createChapters(400), { minLength: 5 });
    const property = fc.property(readChapters, (chapters) => {
      const { blockChapters, recentChapters } = planBlocks(chapters);

      expect([...blockChapters.flat(), ...recentChapters]).toEqual(chapters);
      expect(recentChapters.length).toBeGreaterThanOrEqual(5);
      expect(recentChapters.length).toBeLessThanOrEqual(24);
    });
    fc.assert(property, { seed: 1 });
  });
});

it('planBlockGroups groups the oldest blocks in tens', () => {
  const blocks = createBlocks(23);

  expect(planBlockGroups(blocks)).toEqual({
    groups: [blocks.slice(0, 10), blocks.slice(10, 20)],
    remainingBlocks: blocks.slice(20),
  });
});

describe('formatStoryData', () => {
  it('uses every block in full when they fit', () => {
    expect(formatStoryData(createBlocks(3), createChapters(24, 60))).not.toContain('brief');
  });

  it('shortens the oldest blocks first', () => {
    const data = formatStoryData(createBlocks(18), createChapters(5, 360));

    expect(data.match(/full|brief/g).join(' ')).toMatch(/^(brief )+(full ?)+$/);
  });
});
