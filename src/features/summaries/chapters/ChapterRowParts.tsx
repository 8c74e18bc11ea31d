import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import type { Chapter } from '@contracts/chapter';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { TITLE_SEPARATOR } from '../planning/chapterLabels';

export interface ChapterRowProps {
  chapter: Chapter;
  /** The chapter's number, by which coverage and failures name it. */
  label: string;
  /** Also regenerates. */
  onSummarise(): void;
  onShowActions(): void;
}

export interface RequestProps {
  isPending: boolean;
  canRetry: boolean;
}

export function ChapterTitle({ chapter: { title }, label }: ChapterRowProps) {
  const isNumbered = label.split(TITLE_SEPARATOR).every((numbering) => title.includes(numbering));
  return (
    <View className="flex-1">
      {!isNumbered && <Text variant="caption">{label}</Text>}
      <Text variant="label" numberOfLines={4} className="text-[15px] leading-5">
        {title}
      </Text>
    </View>
  );
}

export function SummariseButton(props: ChapterRowProps & RequestProps) {
  const { chapter, isPending, canRetry, onSummarise } = props;
  const label = canRetry ? 'Retry' : 'Summarise';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${chapter.title}`}
      variant="secondary"
      size="compact"
      icon={canRetry ? RotateCw : Sparkles}
      iconColor="ai"
      isLoading={isPending}
      className="bg-ai/15 px-3"
      onPress={onSummarise}
    />
  );
}

export function ActionsButton({ chapter, onShowActions }: ChapterRowProps) {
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
