const MAX_SEGMENT_COUNT = 30;

/**
 * Divides `coveredIndexes` into at most 30 runs of consecutive chapters, and returns for each run
 * the fraction of its chapters that are in `appearanceIndexes`.
 */
export function computePresence(coveredIndexes: number[], appearanceIndexes: number[]): number[] {
  const appearances = new Set(appearanceIndexes);
  const segmentCount = Math.min(coveredIndexes.length, MAX_SEGMENT_COUNT);
  const getBoundary = (segmentIndex: number) =>
    Math.round((segmentIndex * coveredIndexes.length) / segmentCount);

  return Array.from({ length: segmentCount }, (_, segmentIndex) => {
    const indexes = coveredIndexes.slice(getBoundary(segmentIndex), getBoundary(segmentIndex + 1));
    return indexes.filter((index) => appearances.has(index)).length / indexes.length;
  });
}
