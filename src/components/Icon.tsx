import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from './theme/palettes';
import { usePalette } from './theme/ThemeScope';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20, strokeWidth = 2 }: IconProps) {
  return (
    <Glyph
      color={usePalette()[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}
