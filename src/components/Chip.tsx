import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import type { ColorName } from './theme/palettes';

interface ChipProps {
  /** Empty for a chip with only an icon, which then needs `accessibilityLabel`. */
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  iconColor,
  accessibilityLabel = label,
}: ChipProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 shrink justify-center active:opacity-70"
    >
      <View
        className={mergeClasses(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border py-1',
          label !== '' && 'px-3.5',
          isSelected ? 'border-accent bg-accent' : 'border-track bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={isSelected ? 'on-accent' : iconColor} />}
        {label !== '' && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className={mergeClasses(
              'max-w-48 shrink text-sm',
              isSelected ? 'font-semibold text-on-accent' : 'font-medium',
            )}
          >
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
