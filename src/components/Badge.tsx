import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { applyOpacity } from './theme/palettes';

interface BadgeProps {
  label: string;
  /** A six-digit hexadecimal colour for the text; the background is a tint of it. */
  color: string;
  className?: string;
}

export function Badge({ label, color, className }: BadgeProps) {
  return (
    <View
      className={mergeClasses('rounded-full px-2.5 py-1', className)}
      style={{ backgroundColor: applyOpacity(color, 0.16) }}
    >
      <Text numberOfLines={1} className="font-semibold text-xs" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
