import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import type { SummaryPlan } from '../planning/summaryPlan';
import { JobPanel } from './JobPanel';
import { describeTargetPrompt, type TargetPrompt } from './targetPrompt';
import type { TargetWork } from './useTargetWork';

export function PromptButton({ prompt, work }: { prompt: TargetPrompt; work: TargetWork }) {
  if (prompt.actionLabel === undefined) return null;
  return (
    <Button label={prompt.actionLabel} variant="ai" icon={Sparkles} onPress={work.startTarget} />
  );
}

/** The job in progress, or the offer to start one. Renders nothing beside a current result. */
export function TargetControls({ work, plan }: { work: TargetWork; plan: SummaryPlan }) {
  const { job, target, runner, gate } = work;
  if (job) return <JobPanel job={job} target={target} plan={plan} runner={runner} />;

  const prompt = describeTargetPrompt(plan, target, gate.isAiDeclined);
  if (!prompt) return null;
  return (
    <View className="gap-4">
      <Text className="text-secondary">{prompt.message}</Text>
      <PromptButton prompt={prompt} work={work} />
    </View>
  );
}
