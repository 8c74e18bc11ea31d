import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const MAX_FONT_SIZE = 24;
/** The padding, borders and gaps in a row of three tiles. */
const ROW_SPACING = 138;
/** The width of a bold digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.62;

interface StatTileProps {
  icon: LucideIcon;
  value: number;
  label: string;
}

export function StatTile({ icon, value, label }: StatTileProps) {
  const figure = value.toLocaleString('en-GB');
  const textWidth = (useWindowDimensions().width - ROW_SPACING) / 3;
  const fontSize = Math.min(MAX_FONT_SIZE, textWidth / (figure.length * DIGIT_WIDTH));
  return (
    <Card accessible aria-label={`${label}: ${figure}`} className="flex-1 px-3 py-3.5">
      <Icon icon={icon} color="accent" size={18} />
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        className="mt-2 font-bold text-2xl"
        style={{ fontSize }}
      >
        {figure}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}
