import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';

import { Button } from '@/components/Button';
import { formatCount } from '@/components/format';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { useStreak } from '@/features/stats/useStreak';

import { useGreeting } from './useGreeting';
import { useScaledWindowWidth } from './useScaledWindowWidth';

/** Below this width, a labelled Import button would truncate the greeting. */
const MIN_LABELLED_BUTTON_WIDTH = 350;

interface LibraryHeaderProps {
  isImporting: boolean;
  onImport(): void;
}

export function LibraryHeader({ isImporting, onImport }: LibraryHeaderProps) {
  const greeting = useGreeting();
  const streakDayCount = useStreak().current;
  const isNarrow = useScaledWindowWidth() < MIN_LABELLED_BUTTON_WIDTH;
  return (
    <TabHeader overline={greeting} title="Library">
      <Pressable
        role="button"
        aria-label={`Reading streak: ${formatCount(streakDayCount, 'day')}`}
        onPress={() => router.navigate('/dashboard')}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3.5 active:opacity-70"
      >
        <Icon icon={Flame} color={streakDayCount > 0 ? 'streak' : 'secondary'} size={18} />
        <Text maxFontSizeMultiplier={1.3} className="font-bold text-sm">
          {streakDayCount}
        </Text>
      </Pressable>
      {isNarrow ? (
        <IconButton
          icon={Plus}
          label="Import"
          color="on-accent"
          isDisabled={isImporting}
          onPress={onImport}
          className="border-accent bg-accent"
        />
      ) : (
        <Button
          label="Import"
          icon={Plus}
          size="compact"
          isDisabled={isImporting}
          onPress={onImport}
          className="gap-1 rounded-full pl-3"
        />
      )}
    </TabHeader>
  );
}
