import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import type { ChapterSummary } from '@contracts/summary';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { AiErrorBanner } from '../AiErrorBanner';
import { describeAiError, isRetryable } from '../aiErrors';
import { useBookRunner } from '../jobs/SummaryRunnerProvider';
import { convertMarkdownToPlainText } from '../markdown';
import { ToneBadge } from '../ToneBadge';
import {
  ActionsButton,
  ChapterTitle,
  SummariseButton,
  type ChapterRowProps,
} from './ChapterRowParts';
import { ExpandedSummary } from './ExpandedSummary';

interface ReadChapterRowProps extends ChapterRowProps {
  summary: ChapterSummary | undefined;
  isExpanded: boolean;
  onToggle(): void;
}

function SummaryToggle(props: ReadChapterRowProps & { summary: ChapterSummary }) {
  const { chapter, summary, isExpanded, onToggle } = props;
  return (
    <Pressable
      role="button"
      aria-label={`Summary of ${chapter.title}`}
      aria-expanded={isExpanded}
      onPress={() => onToggle()}
      className="gap-1.5 px-4 py-3.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-2.5">
        <ChapterTitle {...props} />
        <ToneBadge tone={summary.tone} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondary" />
      </View>
      {!isExpanded && (
        <Text variant="secondary" numberOfLines={2} className="font-serif leading-[21px]">
          {convertMarkdownToPlainText(summary.body)}
        </Text>
      )}
    </Pressable>
  );
}

export function ReadChapterRow(props: ReadChapterRowProps) {
  const { chapter, summary, isExpanded } = props;
  const { store } = useBookRunner(chapter.bookId);
  const request = useStore(store, (state) => state.chapterRequests[chapter.index]);
  const errorCode = request?.status === 'failed' ? request.errorCode : null;
  const requestProps = {
    isPending: request?.status === 'pending',
    canRetry: errorCode !== null && isRetryable(errorCode),
  };
  return (
    <Card className="mb-2.5 p-0">
      {summary ? (
        <SummaryToggle {...props} summary={summary} />
      ) : (
        <View className="flex-row items-center py-2.5 pl-4 pr-1">
          <ChapterTitle {...props} />
          <View className="ml-2">
            <SummariseButton {...props} {...requestProps} />
          </View>
          <ActionsButton {...props} />
        </View>
      )}
      {summary && isExpanded && <ExpandedSummary {...props} {...requestProps} summary={summary} />}
      {errorCode && (
        <View className="px-2 pb-2">
          <AiErrorBanner errorCode={errorCode} message={describeAiError(errorCode, 'chapter')} />
        </View>
      )}
    </Card>
  );
}
