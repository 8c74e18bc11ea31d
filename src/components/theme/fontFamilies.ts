/** React Native selects a bundled font by family name alone, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'Literata_400Regular',
  'serif-italic': 'Literata_400Regular_Italic',
  'serif-bold': 'Literata_600SemiBold',
  atkinson: 'AtkinsonHyperlegible_700Bold',
} as const;
