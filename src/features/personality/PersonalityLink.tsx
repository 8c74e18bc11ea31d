import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';

import { PERSONALITY_MIN_CHAPTER_COUNT } from '@contracts/personality';

import { Card } from '@/components/Card';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';

import { ArtworkThumbnail } from './ArtworkThumbnail';
import { PERSONALITY_TYPES } from './personalityTypes';
import { UnlockProgress } from './UnlockProgress';
import { useReadChapterCount } from './useReadChapterCount';

/** The Dashboard's row that opens the Reading personality screen. */
export function PersonalityLink() {
  const palette = usePalette();
  const { user, storage } = useAccount();
  const personality = useRecord(storage.personality, user.id);
  const readChapterCount = useReadChapterCount();
  const isLocked =
    !personality &&
    readChapterCount !== undefined &&
    readChapterCount < PERSONALITY_MIN_CHAPTER_COUNT;

  return (
    <Pressable
      role="button"
      onPress={() => router.push('/personality')}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-2.5 border-ai/20 p-3">
        <Gradient colors={[palette['ai-surface'], palette.surface]} direction="horizontal" />
        {personality ? (
          <ArtworkThumbnail type={personality.type} size={44} />
        ) : (
          <View className="rounded-xl bg-ai/15 p-3">
            <Icon icon={isLocked ? Lock : Sparkles} color="ai" />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="overline">Reading personality</Text>
          <Text variant="title" className="text-lg">
            {personality ? PERSONALITY_TYPES[personality.type].name : 'Discover your type'}
          </Text>
          {isLocked && <UnlockProgress readChapterCount={readChapterCount} />}
        </View>
        <View>
          <Icon icon={ChevronRight} color="secondary" />
        </View>
      </Card>
    </Pressable>
  );
}
