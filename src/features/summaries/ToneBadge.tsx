import type { Tone } from '@contracts/summary';

import { Badge } from '@/components/Badge';

import { TONES } from './tones';

export function ToneBadge({ tone }: { tone: Tone }) {
  return <Badge {...TONES[tone]} />;
}
