import { countPagesRead, measurePace } from './pace';
import { createSessionOn } from './testing/testSessions';

function createSessions(paces: number[]) {
  return paces.map((pace, index) =>
    createSessionOn('2026-03-11', 10, { startedAt: index, wordCount: pace * 10 }),
  );
}

describe('measurePace', () => {
  it('is null with fewer than 3 sessions', () => {
    expect(measurePace(createSessions([200, 220]))).toBeNull();
  });

  it('ignores skimming, even in most sessions', () => {
    expect(measurePace(createSessions([200, 220, 240, 3_000, 3_000, 4_000, 5_000]))).toBe(220);
  });

  it('ignores sessions without page turns', () => {
    expect(measurePace(createSessions([0, 0, 0, 0, 200, 220, 240]))).toBe(220);
  });

  it('follows recent sessions', () => {
    expect(measurePace(createSessions([...Array(100).fill(150), ...Array(20).fill(300)]))).toBe(
      300,
    );
  });
});

describe('countPagesRead', () => {
  it('counts 250 words as a page', () => {
    expect(countPagesRead(createSessions([250, 125]))).toBe(15);
  });

  it('counts no more than could be read in the time', () => {
    expect(countPagesRead(createSessions([20_000]))).toBe(36);
  });
});
