import type { Appearance } from '@contracts/user';

import { HIGHLIGHT_COLORS, PALETTES } from '@/components/theme/palettes';
import type { HostMessage } from '@/webview/messages';

export function createAppearanceMessage({
  theme,
  font,
  fontSize,
  lineHeight,
}: Appearance): HostMessage {
  const palette = PALETTES[theme];
  return {
    type: 'setAppearance',
    appearance: { theme, font, fontSize, lineHeight },
    colors: {
      background: palette.background,
      text: palette['page-text'],
      secondaryText: palette.secondary,
      accent: palette['accent-text'],
      highlights: HIGHLIGHT_COLORS,
    },
  };
}
