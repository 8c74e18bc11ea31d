import { View } from 'react-native';

import type { Chapter } from '@contracts/chapter';
import type { Character, CharacterRole } from '@contracts/insight';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { formatCount } from '@/components/format';
import { Text } from '@/components/Text';
import { applyOpacity, type ColorName } from '@/components/theme/palettes';
import { usePalette } from '@/components/theme/ThemeScope';
import { convertMarkdownToPlainText } from '@/features/summaries/markdown';
import { getChapterLabel } from '@/features/summaries/planning/chapterLabels';

import { getInitial } from './initial';
import { computePresence } from './presence';

const ROLES: Record<CharacterRole, { label: string; colorName: ColorName }> = {
  protagonist: { label: 'Protagonist', colorName: 'accent-text' },
  antagonist: { label: 'Antagonist', colorName: 'danger' },
  supporting: { label: 'Supporting', colorName: 'ai' },
};

/** Keeps a single appearance in a long run of chapters distinct from none. */
const MIN_PRESENCE_OPACITY = 0.5;

interface CharacterCardProps {
  character: Character;
  /** The chapters that the insight was made from. */
  coveredIndexes: number[];
  bodyChapters: Chapter[];
}

function PresenceStrip({
  character,
  coveredIndexes,
  color,
}: CharacterCardProps & { color: string }) {
  const palette = usePalette();
  const { chapterIndexes } = character;
  const getSegmentColor = (fraction: number) =>
    fraction === 0
      ? palette.track
      : applyOpacity(color, MIN_PRESENCE_OPACITY + (1 - MIN_PRESENCE_OPACITY) * fraction);
  return (
    <View
      accessible
      role="img"
      aria-label={`Appears in ${chapterIndexes.length} of ${formatCount(coveredIndexes.length, 'chapter')}`}
      className="flex-row gap-[3px]"
    >
      {computePresence(coveredIndexes, chapterIndexes).map((fraction, segmentIndex) => (
        <View
          key={segmentIndex}
          className="h-[5px] flex-1 rounded-full"
          style={{ backgroundColor: getSegmentColor(fraction) }}
        />
      ))}
    </View>
  );
}

export function CharacterCard(props: CharacterCardProps) {
  const { name, aliases, role, description, firstChapter } = props.character;
  const color = usePalette()[ROLES[role].colorName];
  const otherNames = aliases.filter((alias) => !name.includes(alias));
  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <View
          aria-hidden
          className="h-11 w-11 items-center justify-center rounded-full"
          style={{ backgroundColor: applyOpacity(color, 0.16) }}
        >
          <Text maxFontSizeMultiplier={1.2} className="font-serif-bold text-lg" style={{ color }}>
            {getInitial(name)}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text variant="label" className="flex-1">
              {name}
            </Text>
            <Badge label={ROLES[role].label} color={color} />
          </View>
          <Text variant="caption">
            First appears in {getChapterLabel(props.bodyChapters, firstChapter)}
          </Text>
        </View>
      </View>
      {description !== '' && (
        <Text variant="prose" className="text-[15px] leading-[23px]">
          {convertMarkdownToPlainText(description)}
        </Text>
      )}
      {otherNames.length > 0 && <Text variant="caption">Also called {otherNames.join(', ')}</Text>}
      <PresenceStrip {...props} color={color} />
    </Card>
  );
}
