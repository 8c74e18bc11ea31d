import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { applyOpacity } from '@/components/theme/palettes';
import { usePalette } from '@/components/theme/ThemeScope';

interface BookChipProps {
  label: string;
  /** The colour of the book's line, so that the chips are also the chart's legend. */
  color: string;
  isSelected: boolean;
  onPress(): void;
}

export function BookChip({ label, color, isSelected, onPress }: BookChipProps) {
  const { background } = usePalette();
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="mr-2 min-h-11 justify-center active:opacity-70"
    >
      <View
        className="rounded-full px-3 py-1.5"
        style={{ backgroundColor: isSelected ? color : applyOpacity(color, 0.16) }}
      >
        <Text
          numberOfLines={1}
          className="max-w-40 font-semibold text-xs"
          style={{ color: isSelected ? background : color }}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
