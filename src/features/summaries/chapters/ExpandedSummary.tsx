import Scissors from 'lucide-react-native/icons/scissors';
import { View } from 'react-native';

import type { ChapterSummary } from '@contracts/summary';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { ModelText } from '../ModelText';
import { ProseSkeleton } from '../ProseSkeleton';
import { RegenerateButton } from '../RegenerateButton';
import {
  ActionsButton,
  SummariseButton,
  type ChapterRowProps,
  type RequestProps,
} from './ChapterRowParts';

type ExpandedSummaryProps = ChapterRowProps & RequestProps & { summary: ChapterSummary };

function RegenerationControl(props: ExpandedSummaryProps) {
  const { chapter, summary, isPending, canRetry, onSummarise } = props;
  if (isPending) return <Text variant="secondary">Writing a new summary…</Text>;
  if (canRetry) return <SummariseButton {...props} />;
  return <RegenerateButton summary={summary} subject={chapter.title} onPress={onSummarise} />;
}

export function ExpandedSummary(props: ExpandedSummaryProps) {
  const { summary, isPending } = props;
  return (
    <View className="-mt-1 gap-3 px-4">
      {isPending ? (
        <ProseSkeleton />
      ) : (
        <ModelText markdown={summary.body} language={summary.language} />
      )}
      {summary.isTrimmed && (
        <View className="flex-row gap-2">
          <Icon icon={Scissors} size={14} color="secondary" />
          <Text variant="caption" className="flex-1">
            This chapter is very long, so its middle was left out of the summary.
          </Text>
        </View>
      )}
      <View className="flex-row items-center border-t border-border py-1">
        <View className="flex-1 items-start">
          <RegenerationControl {...props} />
        </View>
        <View className="-mr-3">
          <ActionsButton {...props} />
        </View>
      </View>
    </View>
  );
}
