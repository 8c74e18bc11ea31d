import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { Text } from './Text';
import { usePalette, useThemeName } from './theme/ThemeScope';

interface SliderFieldProps {
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number };
  step: number;
  onChange(value: number): void;
}

export function SliderField({ label, value, valueText, range, step, onChange }: SliderFieldProps) {
  const palette = usePalette();
  const thumbColor = useThemeName() === 'dark' ? palette.foreground : palette.accent;
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text variant="overline">{label}</Text>
        <Text className="font-semibold text-sm">{valueText}</Text>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        // Native sliders report single-precision floats, such as 1.2000000476837158.
        onValueChange={(newValue) => onChange(Number(newValue.toFixed(2)))}
        tapToSeek
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.track}
        thumbTintColor={thumbColor}
        // This styles a wrapper. Only in a row does Android's thin slider stretch to its height.
        style={{ height: 44, flexDirection: 'row' }}
      />
    </View>
  );
}
