import { Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '../theme/fontFamilies';
import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/ThemeScope';

/** Half of Inter's cap height, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

interface ChartLabelProps {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  font?: keyof typeof FONT_FAMILIES;
  fontSize?: number;
}

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  color = 'secondary',
  font = 'regular',
  fontSize = 11,
}: ChartLabelProps) {
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      textAnchor={anchor}
      fill={usePalette()[color]}
      fontFamily={FONT_FAMILIES[font]}
      fontSize={fontSize}
    >
      {text}
    </SvgText>
  );
}
