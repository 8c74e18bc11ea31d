import { View } from 'react-native';

import { Text } from '@/components/Text';

import { ModelText } from '../ModelText';
import { getChapterLabel } from '../planning/chapterLabels';
import type { SummaryPlan } from '../planning/summaryPlan';
import { ProseSkeleton } from '../ProseSkeleton';

const SHOWN_CHAPTER_COUNT = 3;

/** Gives the reader the most recent chapters while Story so far does not cover them. */
export function LatestSummaries({ plan, isRunning }: { plan: SummaryPlan; isRunning: boolean }) {
  const lastCoveredIndex = plan.story?.coverage.at(-1)?.chapterIndex ?? -1;
  const chapterIndexes = plan.sendableIndexes
    .filter((index) => index > lastCoveredIndex)
    .filter(
      (index) =>
        plan.chapterSummaries.has(index) || (isRunning && !plan.omittedIndexes.includes(index)),
    )
    .slice(-SHOWN_CHAPTER_COUNT)
    .reverse();

  return chapterIndexes.map((chapterIndex) => {
    const summary = plan.chapterSummaries.get(chapterIndex);
    return (
      <View key={chapterIndex} className="gap-1.5 border-t border-foreground/10 pt-4">
        <Text variant="overline" role="heading" className="text-ai">
          {getChapterLabel(plan.bodyChapters, chapterIndex)}
        </Text>
        {summary ? (
          <ModelText markdown={summary.body} language={summary.language} />
        ) : (
          <ProseSkeleton />
        )}
      </View>
    );
  });
}
