import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/palettes';
import { usePalette } from './theme/ThemeScope';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  description?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  titleColor?: ColorName;
  trailing?: ReactNode;
  onPress(): void;
}

/** A row of a menu or a settings list. */
export function ListRow({
  title,
  description,
  icon,
  titleColor = 'foreground',
  iconColor = titleColor,
  trailing,
  onPress,
  ...props
}: ListRowProps) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3.5 py-3 active:opacity-60"
      {...props}
    >
      {icon && <Icon icon={icon} color={iconColor} />}
      <View className="flex-1 gap-0.5">
        <Text className="font-medium" style={{ color: palette[titleColor] }}>
          {title}
        </Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      {trailing}
    </Pressable>
  );
}
