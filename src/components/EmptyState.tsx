import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { applyOpacity, type ColorName } from './theme/palettes';
import { usePalette } from './theme/ThemeScope';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  color?: ColorName;
  className?: string;
}

/** An empty or failed state. `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  color = 'accent-text',
  className,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const tint = usePalette()[color];
  return (
    <View className={mergeClasses('grow items-center justify-center px-8 py-8', className)}>
      <View className="mb-5 rounded-full p-3" style={{ backgroundColor: applyOpacity(tint, 0.06) }}>
        <View className="rounded-full p-5" style={{ backgroundColor: applyOpacity(tint, 0.12) }}>
          <Icon icon={icon} color={color} size={32} strokeWidth={1.75} />
        </View>
      </View>
      <Text variant="title" className="max-w-sm text-center text-xl">
        {title}
      </Text>
      {message !== undefined && (
        <Text className="mt-2 max-w-sm text-center text-secondary">{message}</Text>
      )}
      {children && <View className="mt-6 w-full max-w-xs gap-3">{children}</View>}
    </View>
  );
}
