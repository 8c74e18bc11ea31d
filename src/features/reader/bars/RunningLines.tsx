import { Pressable, View } from 'react-native';

import type { Chapter } from '@contracts/chapter';

import { formatCount, formatMinutes } from '@/components/format';
import { Text } from '@/components/Text';
import { useReadingPace } from '@/features/stats/useReadingPace';

import type { Page } from '../navigation/page';
import { describePage } from './describePage';

// Both lines have a fixed height, because resizing the WebView would paginate the chapter again.
const MAX_FONT_SCALE = 1.5;

interface RunningLineProps {
  chapters: Chapter[];
  page: Page | null;
}

export function RunningHeader({ chapters, page, onPress }: RunningLineProps & { onPress(): void }) {
  const description = page && describePage(chapters, page);
  return (
    <Pressable
      role="button"
      aria-label={
        description
          ? `${description.chapterTitle}, ${description.percentText} read`
          : 'Reading controls'
      }
      accessibilityHint="Shows the reading controls"
      onPress={() => onPress()}
      className="h-[60px] flex-row items-center gap-6 px-7 active:opacity-60"
    >
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1 text-left"
      >
        {description?.chapterTitle}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {description?.percentText}
      </Text>
    </Pressable>
  );
}

export function RunningFooter({ chapters, page }: RunningLineProps) {
  const wordsPerMinute = useReadingPace();

  function describeRemainder(currentPage: Page): string {
    const { isChapterEnd, isPictureChapter, pageCount, pageIndex } = currentPage;
    if (isChapterEnd) return 'Last page in chapter';
    if (isPictureChapter)
      return `${formatCount(pageCount - pageIndex - 1, 'page')} left in chapter`;
    const minutes = describePage(chapters, currentPage).remainingWordCount / wordsPerMinute;
    return `${formatMinutes(Math.max(minutes, 1))} left in chapter`;
  }

  return (
    <View className="h-11 items-center justify-center">
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {page && describeRemainder(page)}
      </Text>
    </View>
  );
}
