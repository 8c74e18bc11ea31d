import Lock from 'lucide-react-native/icons/lock';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface LockedChapterRowProps {
  /** The chapter's number. Its title could spoil. */
  label: string;
  isHeldBack: boolean;
  onPress(): void;
}

export function LockedChapterRow({ label, isHeldBack, onPress }: LockedChapterRowProps) {
  const hint = isHeldBack ? 'Finish to unlock' : 'Read to unlock';
  return (
    <Pressable
      role="button"
      aria-label={`${label}, locked. ${hint}`}
      onPress={() => onPress()}
      className="mb-2.5 min-h-[52px] flex-row items-center gap-1.5 rounded-card border border-border px-4 py-2 active:opacity-60"
    >
      <Text variant="label" className="mr-2 flex-1 text-[15px] text-secondary">
        {label}
      </Text>
      <Icon icon={Lock} size={14} color="secondary" />
      <Text variant="caption">{hint}</Text>
    </Pressable>
  );
}
