import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { highlightColorSchema, type HighlightColor } from '@contracts/annotation';

import { HIGHLIGHT_COLORS, PALETTES } from '@/components/theme/palettes';

interface ColorPickerProps {
  value: HighlightColor | null;
  onChange(color: HighlightColor): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <View className="flex-row">
      {highlightColorSchema.options.map((color) => (
        <Pressable
          key={color}
          role="button"
          aria-label={`Highlight ${color}`}
          aria-selected={color === value}
          onPress={() => onChange(color)}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <View
            className="h-7 w-7 items-center justify-center rounded-full"
            style={{ backgroundColor: HIGHLIGHT_COLORS[color] }}
          >
            {color === value && (
              <Check size={16} strokeWidth={3} color={PALETTES.dark.background} />
            )}
          </View>
        </Pressable>
      ))}
    </View>
  );
}
