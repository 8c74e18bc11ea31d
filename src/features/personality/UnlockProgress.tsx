import { View } from 'react-native';

import { PERSONALITY_MIN_CHAPTER_COUNT } from '@contracts/personality';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

export function UnlockProgress({ readChapterCount }: { readChapterCount: number }) {
  return (
    <View className="gap-1.5">
      <ProgressBar
        percent={(100 * readChapterCount) / PERSONALITY_MIN_CHAPTER_COUNT}
        label="Chapters read"
        color="ai"
        className="h-1.5"
      />
      <Text variant="caption">
        {readChapterCount} of {PERSONALITY_MIN_CHAPTER_COUNT} chapters read
      </Text>
    </View>
  );
}
