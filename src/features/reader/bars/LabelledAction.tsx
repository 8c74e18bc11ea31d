import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { mergeClasses } from '@/components/mergeClasses';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/palettes';

interface LabelledActionProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  className?: string;
}

/** An icon above a small label. */
export function LabelledAction({ icon, label, onPress, color, className }: LabelledActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-11 min-w-11 items-center justify-center gap-1 px-1.5 active:opacity-60',
        className,
      )}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text numberOfLines={1} maxFontSizeMultiplier={1.3} className="font-medium text-2xs">
        {label}
      </Text>
    </Pressable>
  );
}
