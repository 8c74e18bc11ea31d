import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@contracts/chapter';
import type { Vibe } from '@contracts/insight';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { formatCount } from '@/components/format';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { getChapterLabel } from '@/features/summaries/planning/chapterLabels';
import { ToneBadge } from '@/features/summaries/ToneBadge';
import { TONES } from '@/features/summaries/tones';

import { CHAPTER_SERIES_ID, createVibeSeries, hasTrendLine } from './vibeSeries';

export const INTENSITY_LEVELS = [1, 2, 3, 4, 5];

interface VibeChartCardProps {
  /** In reading order. */
  vibes: Vibe[];
  bodyChapters: Chapter[];
  onOpenSummary(chapterIndex: number): void;
}

export function VibeChartCard({ vibes, bodyChapters, onOpenSummary }: VibeChartCardProps) {
  const palette = usePalette();
  const [chosenIndex, setChosenIndex] = useState(Infinity);
  const series = useMemo(
    () => createVibeSeries(vibes, bodyChapters, palette.ai),
    [vibes, bodyChapters, palette],
  );

  const pointIndex = Math.min(chosenIndex, vibes.length - 1);
  const vibe = vibes[pointIndex];
  if (!vibe) return null;
  const chapterLabel = getChapterLabel(bodyChapters, vibe.chapterIndex);
  const tone = TONES[vibe.tone];
  const intensityLabel = `Intensity ${vibe.intensity} of 5`;

  return (
    <Card className="mb-2 gap-3">
      <View className="gap-0.5">
        <Text variant="overline" numberOfLines={1}>
          {chapterLabel}
        </Text>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="title" numberOfLines={1} className="shrink text-[22px]">
            {tone.label}
          </Text>
          <Badge label={intensityLabel} color={tone.color} />
        </View>
      </View>
      <LineChart
        series={series}
        yTicks={INTENSITY_LEVELS}
        formatX={String}
        formatY={String}
        label={`Intensity of ${formatCount(vibes.length, 'chapter')}, from 1 to 5`}
        selection={{ seriesId: CHAPTER_SERIES_ID, pointIndex }}
        selectionLabel={`${chapterLabel}. ${tone.label}. ${intensityLabel}`}
        onSelect={setChosenIndex}
      />
      {hasTrendLine(vibes) && (
        <Text variant="caption">Each dot is a chapter. The line averages nearby chapters.</Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {[...new Set(vibes.map((item) => item.tone))].map((toneName) => (
          <ToneBadge key={toneName} tone={toneName} />
        ))}
      </View>
      <View className="mt-1 flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label="Previous chapter"
          isDisabled={pointIndex === 0}
          onPress={() => setChosenIndex(pointIndex - 1)}
        />
        <Button
          label="Read summary"
          accessibilityLabel={`Read summary of ${chapterLabel}`}
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={() => onOpenSummary(vibe.chapterIndex)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next chapter"
          isDisabled={pointIndex === vibes.length - 1}
          onPress={() => setChosenIndex(pointIndex + 1)}
        />
      </View>
    </Card>
  );
}
