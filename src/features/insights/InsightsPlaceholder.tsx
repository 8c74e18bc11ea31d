import BookOpen from 'lucide-react-native/icons/book-open';
import Drama from 'lucide-react-native/icons/drama';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useBottomPadding } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { PromptButton, TargetControls } from '@/features/summaries/jobs/TargetControls';
import { describeTargetPrompt } from '@/features/summaries/jobs/targetPrompt';
import type { TargetWork } from '@/features/summaries/jobs/useTargetWork';

function CharacterSkeleton() {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-1/2" />
          <Skeleton className="h-3 w-2/3" />
        </View>
      </View>
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-1.5 w-full" />
    </Card>
  );
}

/** Every state of Insights that has no result to show. */
export function InsightsPlaceholder({ work }: { work: TargetWork }) {
  const { plan, job, gate } = work;
  const paddingBottom = useBottomPadding();
  const prompt = plan && !job && describeTargetPrompt(plan, 'insights', gate.isAiDeclined);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      {prompt ? (
        <EmptyState
          icon={prompt.actionLabel === undefined ? BookOpen : Drama}
          color="ai"
          title={prompt.title}
          message={prompt.message}
        >
          <PromptButton prompt={prompt} work={work} />
        </EmptyState>
      ) : (
        <View className="gap-3 px-5">
          {plan && (
            <Card>
              <TargetControls work={work} plan={plan} />
            </Card>
          )}
          {(!job || job.status === 'running') && (
            <>
              <CharacterSkeleton />
              <CharacterSkeleton />
              <CharacterSkeleton />
            </>
          )}
        </View>
      )}
    </ScrollView>
  );
}
