import type { Page } from './page';

const READ_THRESHOLD = 0.9;

/**
 * The part of a chapter, in fractions, that the reader has paged forward through. Jumps and backward
 * turns add nothing to it, so neither can mark a chapter read.
 */
export type ScrolledRange = Pick<Page, 'startFraction' | 'endFraction'>;

/** Adds `page` to `range`. A page that does not touch `range` starts a new one. */
export function extendScrolledRange(
  range: ScrolledRange | null,
  page: ScrolledRange,
): ScrolledRange {
  if (range === null || page.endFraction < range.startFraction) {
    return { startFraction: page.startFraction, endFraction: page.endFraction };
  }
  return {
    startFraction: Math.min(range.startFraction, page.startFraction),
    endFraction: Math.max(range.endFraction, page.endFraction),
  };
}

export function isChapterScrolled({ startFraction, endFraction }: ScrolledRange): boolean {
  return endFraction - startFraction >= READ_THRESHOLD;
}
