import { z } from 'zod';

import { chapterIndexSchema } from '@contracts/syncedRecord';

import type { Account } from '@/storage/account';
import { getChapters, loadChapters } from '@/storage/chapters';
import type { DeviceValue } from '@/storage/deviceValues';

import { createSummaryPlan, type SummaryPlan } from './summaryPlan';

const omittedIndexesSchema = z.array(chapterIndexSchema);

/** Stored so that reopening Story so far does not request a failed chapter again. */
export function getOmittedIndexesValue(bookId: string): DeviceValue<number[]> {
  return { name: 'omittedChapterIndexes', bookId, schema: omittedIndexesSchema, defaultValue: [] };
}

export async function loadPlanRecords(account: Account, bookId: string): Promise<void> {
  const { summaries, insights } = account.storage;
  await Promise.all([
    loadChapters(account, bookId),
    summaries.loadForBook(bookId),
    insights.loadForBook(bookId),
  ]);
}

/** The plan at this instant. Before `loadPlanRecords` resolves, nothing is sendable. */
export function getSummaryPlan(account: Account, bookId: string): SummaryPlan {
  const { positions, summaries, insights, deviceValues } = account.storage;
  return createSummaryPlan({
    chapters: getChapters(account, bookId) ?? [],
    position: positions.get(bookId),
    summaries: summaries.getForBook(bookId) ?? [],
    insight: insights.getForBook(bookId)?.[0],
    omittedIndexes: deviceValues.get(getOmittedIndexesValue(bookId)),
  });
}
