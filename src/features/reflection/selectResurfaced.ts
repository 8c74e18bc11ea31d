import { millisecondsInDay } from 'date-fns/constants';

import type { Annotation } from '@contracts/annotation';

const MIN_AGE_DAYS = 7;

/**
 * The quote or note to resurface on `dayNumber`. The cutoff depends on the day alone, so saving
 * something new does not change the choice, and consecutive days go through every candidate.
 */
export function selectResurfaced(
  annotations: readonly Annotation[],
  dayNumber: number,
): Annotation | undefined {
  const cutoff = (dayNumber - MIN_AGE_DAYS + 1) * millisecondsInDay;
  const candidates = annotations
    .filter(
      ({ kind, noteBody, createdAt }) =>
        createdAt < cutoff && (kind === 'quote' || noteBody !== null),
    )
    // Ordered by the random id, so that consecutive days do not stay in one book.
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return candidates[dayNumber % candidates.length];
}
