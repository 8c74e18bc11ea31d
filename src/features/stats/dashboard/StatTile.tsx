import type { LucideIcon } from 'lucide-react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface StatTileProps {
  icon: LucideIcon;
  value: number;
  label: string;
}

export function StatTile({ icon, value, label }: StatTileProps) {
  const figure = value.toLocaleString('en-GB');
  return (
    <Card accessible aria-label={`${label}: ${figure}`} className="flex-1 px-3 py-3.5">
      <Icon icon={icon} color="accent" size={18} />
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        className={figure.length > 5 ? 'mt-2 font-bold text-base' : 'mt-2 font-bold text-2xl'}
      >
        {figure}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}
