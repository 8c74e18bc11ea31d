import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import type { Chapter } from '@contracts/chapter';
import type { ChapterSummary } from '@contracts/summary';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { AiErrorBanner } from '../AiErrorBanner';
import { describeAiError, isRetryable } from '../aiErrors';
import { useBookRunner } from '../jobs/SummaryRunnerProvider';
import { convertMarkdownToPlainText } from '../markdown';
import { ModelText } from '../ModelText';
import { RegenerateButton } from '../RegenerateButton';
import { ProseSkeleton } from '../story/LatestSummaries';
import { ToneBadge } from '../ToneBadge';

interface ReadChapterRowProps {
  chapter: Chapter;
  summary: ChapterSummary | undefined;
  isExpanded: boolean;
  onToggle(): void;
  /** Also regenerates. */
  onSummarise(): void;
  onShowActions(): void;
}

interface RowContentProps extends ReadChapterRowProps {
  isPending: boolean;
  canRetry: boolean;
}

function ActionsButton({ chapter, onShowActions }: ReadChapterRowProps) {
  return (
    <IconButton
      icon={Ellipsis}
      label={`More options for ${chapter.title}`}
      variant="plain"
      color="secondary"
      onPress={onShowActions}
    />
  );
}

function UnsummarisedContent(props: RowContentProps) {
  const { chapter, isPending, canRetry, onSummarise } = props;
  const actionLabel = canRetry ? 'Retry' : 'Summarise';
  return (
    <View className="flex-row items-center py-2 pl-4 pr-1">
      <Text variant="label" numberOfLines={3} className="mr-2 flex-1 text-[15px]">
        {chapter.title}
      </Text>
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${chapter.title}`}
        variant="secondary"
        size="compact"
        icon={canRetry ? RotateCw : Sparkles}
        iconColor="ai"
        isLoading={isPending}
        className="bg-ai/15 px-3"
        onPress={onSummarise}
      />
      <ActionsButton {...props} />
    </View>
  );
}

function SummarisedContent(props: RowContentProps & { summary: ChapterSummary }) {
  const { chapter, summary, isExpanded, isPending, canRetry, onToggle, onSummarise } = props;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Summary of ${chapter.title}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        className="gap-1.5 px-4 py-3.5 active:opacity-60"
      >
        <View className="flex-row items-center gap-2.5">
          <Text variant="label" numberOfLines={isExpanded ? 6 : 2} className="flex-1 text-[15px]">
            {chapter.title}
          </Text>
          <ToneBadge tone={summary.tone} />
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondary" />
        </View>
        {!isExpanded && (
          <Text variant="secondary" numberOfLines={2} className="font-serif leading-[21px]">
            {convertMarkdownToPlainText(summary.body)}
          </Text>
        )}
      </Pressable>
      {isExpanded && (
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
              {isPending && <Text variant="secondary">Writing a new summary…</Text>}
              {!isPending && canRetry && (
                <Button
                  label="Retry"
                  accessibilityLabel={`Retry ${chapter.title}`}
                  variant="plain"
                  size="compact"
                  icon={RotateCw}
                  className="px-0"
                  onPress={onSummarise}
                />
              )}
              {!isPending && !canRetry && (
                <RegenerateButton summary={summary} subject={chapter.title} onPress={onSummarise} />
              )}
            </View>
            <View className="-mr-3">
              <ActionsButton {...props} />
            </View>
          </View>
        </View>
      )}
    </>
  );
}

export function ReadChapterRow(props: ReadChapterRowProps) {
  const { chapter, summary } = props;
  const { store } = useBookRunner(chapter.bookId);
  const request = useStore(store, (state) => state.chapterRequests[chapter.index]);
  const errorCode = request?.status === 'failed' ? request.errorCode : null;
  const contentProps = {
    ...props,
    isPending: request?.status === 'pending',
    canRetry: errorCode !== null && isRetryable(errorCode),
  };
  return (
    <Card className="mb-2.5 p-0">
      {summary ? (
        <SummarisedContent {...contentProps} summary={summary} />
      ) : (
        <UnsummarisedContent {...contentProps} />
      )}
      {errorCode && (
        <View className="px-2 pb-2">
          <AiErrorBanner errorCode={errorCode} message={describeAiError(errorCode, 'chapter')} />
        </View>
      )}
    </Card>
  );
}
