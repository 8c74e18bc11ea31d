import type { ReadingPosition } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';
import { isInsightCurrent, type Insight } from '@contracts/insight';
import {
  isStorySoFarCurrent,
  type ChapterSummary,
  type StorySoFar,
  type Summary,
} from '@contracts/summary';

import { computeReadScope, type ReadScope } from './readScope';

/** A result that is made from chapter summaries. */
export type Target = 'story' | 'insights';

/** `hidden` covers a chapter that is no longer read; `stale` is safe to show but out of date. */
export type ResultStatus = 'absent' | 'hidden' | 'stale' | 'current';

export interface PlanInput {
  chapters: Chapter[];
  position: ReadingPosition | undefined;
  summaries: readonly Summary[];
  insight: Insight | undefined;
  omittedIndexes: readonly number[];
}

/** What may be shown for a book and what remains to be generated. Screens read results only here. */
export interface SummaryPlan extends ReadScope {
  /** The summaries of `sendableIndexes`, keyed by chapter index, in reading order. */
  chapterSummaries: ReadonlyMap<number, ChapterSummary>;
  /** Chapters to summarise before a target is generated, most recent first. */
  missingIndexes: number[];
  /** Chapters without a summary that the reader chose to continue without. */
  omittedIndexes: number[];
  story: StorySoFar | null;
  insight: Insight | null;
  statuses: Record<Target, ResultStatus>;
}

function collectChapterSummaries(summaries: readonly Summary[], chapterIndexes: number[]) {
  const summariesByIndex = new Map(summaries.map((summary) => [summary.chapterIndex, summary]));
  const chapterSummaries = new Map<number, ChapterSummary>();
  for (const chapterIndex of chapterIndexes) {
    const summary = summariesByIndex.get(chapterIndex);
    if (summary?.scope === 'chapter') chapterSummaries.set(chapterIndex, summary);
  }
  return chapterSummaries;
}

export function getStoryChapterIndexes(story: StorySoFar): number[] {
  return story.coverage.map(({ chapterIndex }) => chapterIndex);
}

export function createSummaryPlan(input: PlanInput): SummaryPlan {
  const scope = computeReadScope(input.chapters, input.position);
  const chapterSummaries = collectChapterSummaries(input.summaries, scope.sendableIndexes);
  const unsummarisedIndexes = scope.sendableIndexes.filter((index) => !chapterSummaries.has(index));
  const isOmitted = (chapterIndex: number) => input.omittedIndexes.includes(chapterIndex);
  const missingIndexes = unsummarisedIndexes.filter((index) => !isOmitted(index)).reverse();
  const isRead = (chapterIndex: number) => scope.readIndexes.has(chapterIndex);

  function getStoryStatus(story: StorySoFar | undefined): ResultStatus {
    if (!story) return 'absent';
    if (!getStoryChapterIndexes(story).every(isRead)) return 'hidden';
    const isCurrent =
      missingIndexes.length === 0 && isStorySoFarCurrent(story, [...chapterSummaries.values()]);
    return isCurrent ? 'current' : 'stale';
  }

  function getInsightStatus(insight: Insight | undefined): ResultStatus {
    if (!insight) return 'absent';
    if (!insight.chapterIndexes.every(isRead)) return 'hidden';
    const isCurrent = isInsightCurrent(insight, {
      uptoChapter: scope.uptoChapter ?? 0,
      chapterIndexes: [...chapterSummaries.keys(), ...missingIndexes],
    });
    return isCurrent ? 'current' : 'stale';
  }

  const story = input.summaries.find((summary) => summary.scope === 'so_far');
  const statuses = { story: getStoryStatus(story), insights: getInsightStatus(input.insight) };
  return {
    ...scope,
    chapterSummaries,
    missingIndexes,
    omittedIndexes: unsummarisedIndexes.filter(isOmitted),
    story: story && statuses.story !== 'hidden' ? story : null,
    insight: input.insight && statuses.insights !== 'hidden' ? input.insight : null,
    statuses,
  };
}
