import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { usePalette } from '@/components/theme/ThemeScope';

import { CoverageNote } from '../CoverageNote';
import { TargetControls } from '../jobs/TargetControls';
import type { TargetWork } from '../jobs/useTargetWork';
import { describeCoverage } from '../planning/coverage';
import { getStoryChapterIndexes, type SummaryPlan } from '../planning/summaryPlan';
import { ProseSkeleton } from '../ProseSkeleton';
import { RegenerateButton } from '../RegenerateButton';
import { LatestSummaries } from './LatestSummaries';
import { StoryText } from './StoryText';

/** "Through Chapter XII", for the header above `StoryContent`. */
export function StoryExtentBadge({ plan }: { plan: SummaryPlan | undefined }) {
  const palette = usePalette();
  if (!plan?.story) return null;
  const { extent } = describeCoverage(plan, getStoryChapterIndexes(plan.story));
  return <Badge label={extent} color={palette.ai} className="max-w-full" />;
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
