import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';

import { AiErrorBanner } from '../AiErrorBanner';
import { describeAiError, isRetryable } from '../aiErrors';
import { formatChapterList } from '../planning/chapterLabels';
import type { SummaryPlan, Target } from '../planning/summaryPlan';
import type { BookRunner } from './createBookRunner';
import type { Job, JobFailure } from './job';

const FINAL_STEP_LABELS: Record<Target, string> = {
  story: 'Putting the story together',
  insights: 'Finding characters and vibes',
};

interface JobPanelProps {
  job: Job;
  target: Target;
  plan: SummaryPlan;
  runner: BookRunner;
}

function JobProgress({ job, target, plan, runner }: JobPanelProps) {
  const palette = usePalette();
  const missingCount = plan.missingIndexes.length;
  const totalCount = Math.max(job.chapterCount, missingCount);
  const completedCount = totalCount - missingCount;
  const label =
    missingCount > 0
      ? `Summarising ${completedCount + 1} of ${totalCount}`
      : FINAL_STEP_LABELS[target];
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator color={palette.ai} aria-hidden />
        <Text variant="label" className="flex-1" style={{ fontVariant: ['tabular-nums'] }}>
          {label}
        </Text>
        <Button label="Cancel" variant="secondary" size="compact" onPress={runner.cancelWork} />
      </View>
      <ProgressBar
        label={label}
        color="ai"
        className="mt-1 h-1.5"
        // The final request counts as one more step.
        percent={(100 * (completedCount + 0.5)) / (totalCount + 1)}
      />
      <Text variant="caption">You can keep reading while this runs.</Text>
    </View>
  );
}

function WaitingNotice({ target, runner }: JobPanelProps) {
  return (
    <View className="gap-2">
      <AiErrorBanner errorCode="offline" message={describeAiError('offline', target)} />
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" className="flex-1">
          This carries on when you’re back online.
        </Text>
        <Button label="Cancel" variant="secondary" size="compact" onPress={runner.cancelWork} />
      </View>
    </View>
  );
}

function describeFailure({ errorCode, chapterIndexes }: JobFailure, props: JobPanelProps): string {
  const reason = describeAiError(errorCode, props.target);
  if (chapterIndexes.length === 0) return reason;
  const chapterList = formatChapterList(props.plan.bodyChapters, chapterIndexes);
  const failure = `Couldn't summarise ${chapterList}.`;
  return errorCode === 'generationFailed' ? failure : `${failure} ${reason}`;
}

function FailureNotice({ failure, ...props }: JobPanelProps & { failure: JobFailure }) {
  const { plan, runner } = props;
  const failedCount = failure.chapterIndexes.length;
  const canContinue = failedCount > 0 && plan.chapterSummaries.size > 0;
  return (
    <View className="gap-2.5">
      <AiErrorBanner errorCode={failure.errorCode} message={describeFailure(failure, props)} />
      <View className="flex-row flex-wrap gap-2.5">
        {isRetryable(failure.errorCode) && (
          <Button
            label="Retry"
            variant="ai"
            size="compact"
            icon={RotateCw}
            className="grow"
            onPress={runner.resumeJob}
          />
        )}
        <Button
          label={canContinue ? `Continue without ${failedCount === 1 ? 'it' : 'them'}` : 'Dismiss'}
          variant="secondary"
          size="compact"
          className="grow"
          onPress={canContinue ? runner.continueWithoutFailedChapters : runner.cancelWork}
        />
      </View>
    </View>
  );
}

/** The progress of a job, or why it stopped and what the reader can do. */
export function JobPanel(props: JobPanelProps) {
  const { job, plan } = props;
  if (job.status === 'failed') {
    // A failed chapter can be summarised from its row, or marked unread, while the job is stopped.
    const chapterIndexes = job.failure.chapterIndexes.filter((index) =>
      plan.missingIndexes.includes(index),
    );
    return <FailureNotice {...props} failure={{ ...job.failure, chapterIndexes }} />;
  }
  return job.status === 'running' ? <JobProgress {...props} /> : <WaitingNotice {...props} />;
}
