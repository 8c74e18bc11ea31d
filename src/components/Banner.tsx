import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { applyOpacity, type ColorName } from './theme/palettes';
import { usePalette } from './theme/ThemeScope';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  color?: ColorName;
  className?: string;
}

/** An inline notice, such as offline or an error. `children` is an optional action. */
export function Banner({
  icon,
  message,
  color = 'streak',
  className,
  children,
}: PropsWithChildren<BannerProps>) {
  return (
    <View
      role="alert"
      className={mergeClasses('flex-row items-center gap-3 rounded-button px-4 py-3', className)}
      style={{ backgroundColor: applyOpacity(usePalette()[color], 0.12) }}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text className="flex-1 text-sm">{message}</Text>
      {children}
    </View>
  );
}
