import { computeReadScope } from '../planning/readScope';
import { createChapters } from '../testing/createChapters';
import { countFoldedRows } from './listStart';

function countForPattern(pattern, position?) {
  return countFoldedRows(computeReadScope(createChapters(pattern), undefined), position);
}

describe('countFoldedRows', () => {
  it('starts at the chapter before the position', () => {
    expect(countForPattern('FRRRRRRRRR', { chapterIndex: 7, updatedAt: 200 })).toBe(5);
  });

  it('starts at the last read chapter when that was marked after the position was saved', () => {
    expect(countForPattern('RRRRRRRR--', { chapterIndex: 0, updatedAt: 50 })).toBe(7);
  });

  it('folds nothing near the start of a book', () => {
    expect(countForPattern('RRR---')).toBe(0);
  });

  it('folds nothing when no chapter is read', () => {
    expect(countForPattern('--------', { chapterIndex: 7, updatedAt: 200 })).toBe(0);
  });
});
