import { format } from 'date-fns/format';
import { View } from 'react-native';

import { PERSONALITY_REFRESH_INTERVAL_MS, type Personality } from '@contracts/personality';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { PERSONALITY_TYPES } from './personalityTypes';
import { explainTrait, listShownTraits, TRAIT_LABELS } from './traitText';

function explainType({ type }: Personality): string {
  if (type === 'seedling') return 'No trait stands out yet. Keep reading, and one will.';
  if (type === 'midnightSleuth')
    return 'Night reading is your strongest trait, and you lean towards thrills.';
  return 'Your strongest trait decides your type.';
}

export function ReasonsCard({ personality }: { personality: Personality }) {
  const { name, accent } = PERSONALITY_TYPES[personality.type];
  const refreshDate = format(personality.createdAt + PERSONALITY_REFRESH_INTERVAL_MS, 'd MMMM');
  return (
    <Card className="gap-4">
      <View className="gap-0.5">
        <Text variant="heading" role="heading">
          Why {name}?
        </Text>
        <Text variant="secondary">{explainType(personality)}</Text>
      </View>
      {listShownTraits(personality).map((trait) => (
        <View key={trait} accessible className="flex-row items-start gap-3">
          <Badge
            label={String(personality.traits[trait])}
            color={accent}
            className="min-w-11 items-center"
          />
          <View className="flex-1">
            <Text variant="label">{TRAIT_LABELS[trait]}</Text>
            <Text variant="secondary">{explainTrait(trait, personality.evidence)}</Text>
          </View>
        </View>
      ))}
      <Text variant="caption" className="border-t border-border pt-3">
        Genres are an AI’s guess from your book titles, and moods come from your chapter summaries.
        Your type can change once a week, next from {refreshDate}. The shared card shows none of
        your books.
      </Text>
    </Card>
  );
}
