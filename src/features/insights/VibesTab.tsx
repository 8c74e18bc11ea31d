import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import type { Vibe } from '@contracts/insight';

import { useBottomPadding } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import { getChapterLabel } from '@/features/summaries/planning/chapterLabels';
import { ToneBadge } from '@/features/summaries/ToneBadge';
import { TONES } from '@/features/summaries/tones';

import type { InsightTabProps } from './insightTabProps';
import { INTENSITY_LEVELS, VibeChartCard } from './VibeChartCard';

function VibeRow({ vibe, label, onPress }: { vibe: Vibe; label: string; onPress(): void }) {
  const palette = usePalette();
  const tone = TONES[vibe.tone];
  return (
    <Pressable
      role="button"
      aria-label={`${label}. ${tone.label}. Intensity ${vibe.intensity} of 5`}
      accessibilityHint="Opens the chapter’s summary"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2.5 border-b border-border py-2 active:opacity-60"
    >
      <Text className="flex-1 font-medium">{label}</Text>
      <ToneBadge tone={vibe.tone} />
      <View className="flex-row gap-[3px]">
        {INTENSITY_LEVELS.map((level) => (
          <View
            key={level}
            className="h-4 w-[5px] rounded-full"
            style={{ backgroundColor: level <= vibe.intensity ? tone.color : palette.track }}
          />
        ))}
      </View>
    </Pressable>
  );
}

export function VibesTab({ insight, bodyChapters, header, footer }: InsightTabProps) {
  const { bookId, vibes } = insight;
  const paddingBottom = useBottomPadding();
  const latestFirst = useMemo(() => [...vibes].reverse(), [vibes]);

  function openSummary(chapterIndex: number): void {
    router.push({ pathname: '/book/[bookId]/summaries', params: { bookId, chapterIndex } });
  }

  return (
    <FlashList
      data={latestFirst}
      keyExtractor={({ chapterIndex }) => String(chapterIndex)}
      renderItem={({ item: vibe }) => (
        <VibeRow
          vibe={vibe}
          label={getChapterLabel(bodyChapters, vibe.chapterIndex)}
          onPress={() => openSummary(vibe.chapterIndex)}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
      ListHeaderComponent={
        <>
          {header}
          <VibeChartCard vibes={vibes} bodyChapters={bodyChapters} onOpenSummary={openSummary} />
        </>
      }
      ListFooterComponent={footer}
    />
  );
}
