import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import type { ColorName } from './theme/palettes';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  variant?: 'filled' | 'plain';
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'filled',
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        variant === 'filled' && 'border border-border bg-surface',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
