import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, type Palette, type ThemeName } from './palettes';

const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Tailwind's opacity modifiers need a colour as separate channels: `#10b981` is `16 185 129`. */
function formatChannels(color: string): string {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([name, color]) => [
    `--color-${name}`,
    formatChannels(color),
  ]);
  return vars(Object.fromEntries(entries));
}

/** Fills its parent, and gives `theme` to the class names and `usePalette` calls inside it. */
export function ThemeScope({ theme, children }: PropsWithChildren<{ theme: ThemeName }>) {
  const colorVariables = useMemo(() => createColorVariables(PALETTES[theme]), [theme]);
  return (
    <ThemeContext value={theme}>
      <View style={[StyleSheet.absoluteFill, colorVariables]} pointerEvents="box-none">
        {children}
      </View>
    </ThemeContext>
  );
}
