import { Pressable, View } from 'react-native';

import { FONT_SIZE_RANGE, LINE_HEIGHT_RANGE } from '@contracts/limits';
import { readerThemeSchema, type ReaderTheme } from '@contracts/user';

import { BottomSheet } from '@/components/overlay/BottomSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderField } from '@/components/SliderField';
import { Text } from '@/components/Text';
import { PALETTES } from '@/components/theme/palettes';
import { useAccount } from '@/storage/AccountContext';
import { usePreferences } from '@/storage/hooks';
import { updatePreferences } from '@/storage/profile';

const THEME_LABELS = { light: 'Light', sepia: 'Sepia', dark: 'Dark' };

const FONT_OPTIONS = [
  { value: 'literata', label: 'Literata', labelClassName: 'font-serif-bold' },
  { value: 'inter', label: 'Inter' },
  { value: 'atkinson', label: 'Atkinson', labelClassName: 'font-atkinson' },
] as const;

export function AppearanceSheet({ onClose }: { onClose(): void }) {
  const account = useAccount();
  const preferences = usePreferences();
  return (
    <BottomSheet title="Appearance" isBackdropDimmed={false} onClose={onClose}>
      <View className="gap-5">
        <View role="radiogroup" className="flex-row gap-2.5">
          {readerThemeSchema.options.map((theme) => (
            <ThemeTile
              key={theme}
              theme={theme}
              isSelected={theme === preferences.theme}
              onPress={() => updatePreferences(account, { theme })}
            />
          ))}
        </View>
        <SegmentedControl
          options={FONT_OPTIONS}
          value={preferences.font}
          onChange={(font) => updatePreferences(account, { font })}
        />
        <View className="gap-1">
          <SliderField
            label="Font size"
            value={preferences.fontSize}
            valueText={`${preferences.fontSize} pt`}
            range={FONT_SIZE_RANGE}
            step={1}
            onChange={(fontSize) => updatePreferences(account, { fontSize })}
          />
          <SliderField
            label="Line height"
            value={preferences.lineHeight}
            valueText={preferences.lineHeight.toFixed(1)}
            range={LINE_HEIGHT_RANGE}
            step={0.1}
            onChange={(lineHeight) => updatePreferences(account, { lineHeight })}
          />
        </View>
      </View>
    </BottomSheet>
  );
}

interface ThemeTileProps {
  theme: ReaderTheme;
  isSelected: boolean;
  onPress(): void;
}

function ThemeTile({ theme, isSelected, onPress }: ThemeTileProps) {
  const { background, foreground: color } = PALETTES[theme];
  return (
    <Pressable
      role="radio"
      aria-label={THEME_LABELS[theme]}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-20 flex-1 items-center justify-center rounded-[20px] border-2 py-2 active:opacity-70 ${isSelected ? 'border-accent' : 'border-border'}`}
      style={{ backgroundColor: background }}
    >
      <Text variant="title" style={{ color }}>
        Aa
      </Text>
      <Text className="font-semibold text-xs" style={{ color }}>
        {THEME_LABELS[theme]}
      </Text>
    </Pressable>
  );
}
