import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, subtitle, action }: StackHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-3">
      <BackButton />
      <View className="flex-1 items-center">
        {title !== undefined && (
          <Text variant="label" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 items-end">{action}</View>
    </View>
  );
}
