import { Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { PALETTES } from './theme/palettes';
import { usePalette } from './theme/ThemeScope';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'iconColor'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so the switch inside it takes no touches or focus. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isOn}
            trackColor={{ false: palette.track, true: palette.accent }}
            ios_backgroundColor={palette.track}
            thumbColor={PALETTES.dark.foreground}
          />
        </View>
      }
    />
  );
}
