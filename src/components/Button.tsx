import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import type { ColorName } from './theme/palettes';
import { usePalette } from './theme/ThemeScope';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  inverse: { className: 'bg-foreground', color: 'background' },
  secondary: { className: 'bg-foreground/10', color: 'foreground' },
  ai: { className: 'bg-ai', color: 'ai-surface' },
  danger: { className: 'bg-danger', color: 'background' },
  plain: { className: 'bg-transparent', color: 'secondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  iconColor?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70',
        size === 'regular' ? 'min-h-[52px] px-5' : 'min-h-11 px-4',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={palette[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={iconColor ?? color} size={18} />}
      <Text
        variant="label"
        className={mergeClasses('shrink text-center', size === 'compact' && 'text-sm')}
        style={{ color: palette[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
