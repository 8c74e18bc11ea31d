import { useMemo } from 'react';

import { useAccount } from '@/storage/AccountContext';
import { useBookRecords, useChapters, useDeviceValue, useRecord } from '@/storage/hooks';

import { getOmittedIndexesValue } from './storedPlan';
import { createSummaryPlan, type SummaryPlan } from './summaryPlan';

/** Undefined while the book's records load. */
export function useSummaryPlan(bookId: string): SummaryPlan | undefined {
  const { storage } = useAccount();
  const chapters = useChapters(bookId);
  const position = useRecord(storage.positions, bookId);
  const summaries = useBookRecords(storage.summaries, bookId);
  const insights = useBookRecords(storage.insights, bookId);
  const [omittedIndexes] = useDeviceValue(getOmittedIndexesValue(bookId));

  return useMemo(() => {
    if (!chapters || !summaries || !insights) return undefined;
    const [insight] = insights;
    return createSummaryPlan({ chapters, position, summaries, insight, omittedIndexes });
  }, [chapters, position, summaries, insights, omittedIndexes]);
}
