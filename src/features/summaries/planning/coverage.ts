import { formatCount } from '@/components/format';

import { formatChapterList, getChapterLabel } from './chapterLabels';
import type { ReadScope } from './readScope';

export interface Coverage {
  /** "Through Chapter XII". */
  extent: string;
  /** "From the 12 chapters you've read". */
  source: string;
  /** One sentence for each reason why a chapter is left out. */
  gaps: string[];
}

/** Follows "the": "chapter" or "12 chapters". */
export function formatReadCount(chapterCount: number): string {
  return chapterCount === 1 ? 'chapter' : formatCount(chapterCount, 'chapter');
}

/** Describes a result that was made from the chapters at `coveredIndexes`. */
export function describeCoverage(scope: ReadScope, coveredIndexes: number[]): Coverage {
  const { bodyChapters, readIndexes, heldBackIndex } = scope;
  const lastIndex = Math.max(...coveredIndexes);
  const covered = new Set(coveredIndexes);
  const uncoveredIndexes = bodyChapters
    .map(({ index }) => index)
    .filter((index) => !covered.has(index));

  const skippedIndexes = uncoveredIndexes.filter(
    (index) => index < lastIndex && !readIndexes.has(index),
  );
  const readUncoveredIndexes = uncoveredIndexes.filter(
    (index) => readIndexes.has(index) && index !== heldBackIndex,
  );

  const gaps: string[] = [];
  if (skippedIndexes.length > 0) {
    gaps.push(`Leaves out ${formatChapterList(bodyChapters, skippedIndexes)}, which you skipped.`);
  }
  if (readUncoveredIndexes.length > 0) {
    gaps.push(`Doesn't include ${formatChapterList(bodyChapters, readUncoveredIndexes)}.`);
  }
  if (heldBackIndex !== null && !covered.has(heldBackIndex)) {
    gaps.push(`${getChapterLabel(bodyChapters, heldBackIndex)} is added once you finish it.`);
  }

  return {
    extent: `Through ${getChapterLabel(bodyChapters, lastIndex)}`,
    source:
      covered.size === readIndexes.size
        ? `From the ${formatReadCount(covered.size)} you've read`
        : `From ${covered.size} of the ${readIndexes.size} chapters you've read`,
    gaps,
  };
}
