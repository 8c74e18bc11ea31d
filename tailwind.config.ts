import path from 'node:path';

import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { FONT_FAMILIES } from './src/components/theme/fontFamilies';
import { PALETTES } from './src/components/theme/palettes';

// `ThemeScope` sets these variables, so one class name serves all three themes.
const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

export default {
  // Absolute, because the dev entry is a second project root.
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.tsx')),
  presets: [nativewindPreset],
  darkMode: 'class',
  corePlugins: { fontWeight: false },
  theme: {
    fontSize: {
      '2xs': ['11px', '14px'],
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '23px'],
      lg: ['18px', '25px'],
      xl: ['20px', '27px'],
      '2xl': ['24px', '31px'],
      '3xl': ['30px', '37px'],
      '4xl': ['38px', '46px'],
      '5xl': ['46px', '56px'],
    },
    extend: {
      colors,
      fontFamily: FONT_FAMILIES,
      borderRadius: { button: '16px', card: '22px', sheet: '32px' },
      letterSpacing: { tight: '-0.7px', widest: '1.2px' },
    },
  },
} satisfies Config;
