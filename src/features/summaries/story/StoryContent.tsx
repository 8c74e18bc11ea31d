import { View } from 'react-native';

import type { StoryPart, StorySoFar } from '@contracts/summary';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';

import { CoverageNote } from '../CoverageNote';
import { TargetControls } from '../jobs/TargetControls';
import type { TargetWork } from '../jobs/useTargetWork';
import { ModelText } from '../ModelText';
import { describeCoverage } from '../planning/coverage';
import { getStoryChapterIndexes, type SummaryPlan } from '../planning/summaryPlan';
import { ProseSkeleton } from '../ProseSkeleton';
import { RegenerateButton } from '../RegenerateButton';
import { LatestSummaries } from './LatestSummaries';

/** "Through Chapter XII", for the header above `StoryContent`. */
export function StoryExtentBadge({ plan }: { plan: SummaryPlan | undefined }) {
  const palette = usePalette();
  if (!plan?.story) return null;
  const { extent } = describeCoverage(plan, getStoryChapterIndexes(plan.story));
  return <Badge label={extent} color={palette.ai} className="max-w-full" />;
}

function StorySection({ part, language }: { part: StoryPart; language: string }) {
  if (part.body.trim() === '') return null;
  return (
    <View className="gap-1.5">
      {part.heading !== '' && (
        <Text variant="overline" role="heading" className="text-ai">
          {part.heading}
        </Text>
      )}
      <ModelText markdown={part.body} language={language} />
    </View>
  );
}

function StoryText({ story: { parts, bookKind, language } }: { story: StorySoFar }) {
  // The title "Story so far" already heads the first part of a novel.
  const firstPart = bookKind === 'fiction' ? { ...parts.story, heading: '' } : parts.story;
  return (
    <>
      <StorySection part={firstPart} language={language} />
      <StorySection part={parts.whereYouLeftOff} language={language} />
      <StorySection part={parts.openThreads} language={language} />
    </>
  );
}

/** Story so far in every state, for the Summaries card and the Reader's sheet. */
export function StoryContent({ work }: { work: TargetWork }) {
  const { plan, job } = work;
  if (!plan) return <ProseSkeleton />;
  const { story } = plan;
  return (
    <View className="gap-4">
      <TargetControls work={work} plan={plan} />
      {job && <LatestSummaries plan={plan} isRunning={job.status === 'running'} />}
      {story && (
        <>
          {job && <View className="h-px bg-foreground/10" />}
          <StoryText story={story} />
          <View className="-mb-3 border-t border-foreground/10 pt-1">
            <CoverageNote
              coverage={describeCoverage(plan, getStoryChapterIndexes(story))}
              work={work}
            >
              {!job && plan.statuses.story === 'current' && (
                <RegenerateButton
                  summary={story}
                  subject="Story so far"
                  isCompact
                  onPress={() => work.startTarget(story.createdAt)}
                />
              )}
            </CoverageNote>
          </View>
        </>
      )}
    </View>
  );
}
