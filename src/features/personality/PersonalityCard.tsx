import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Personality } from '@contracts/personality';

import { Text } from '@/components/Text';

import { ARTWORK_SIZE, Fade } from './artwork/shapes';
import { PERSONALITY_TYPES } from './personalityTypes';
import { listShownTraits, TRAIT_LABELS } from './traitText';

export const SHARE_IMAGE_SIZE = { width: 1080, height: 1920 };

interface PersonalityCardProps {
  personality: Personality;
  width: number;
  /** Receives the view to share, which has square corners. */
  ref: Ref<View>;
}

/** Every length scales with `width` and ignores the system text size, so all phones share one image. */
export function PersonalityCard({ personality, width, ref }: PersonalityCardProps) {
  const { name, Artwork, background, accent } = PERSONALITY_TYPES[personality.type];
  const unit = width / ARTWORK_SIZE.width;
  const height = Math.round((width * SHARE_IMAGE_SIZE.height) / SHARE_IMAGE_SIZE.width);
  const getTextProps = (fontSize: number, lineHeight: number, color = '#ffffff') => ({
    allowFontScaling: false,
    style: { fontSize: fontSize * unit, lineHeight: lineHeight * unit, color },
  });

  return (
    <View className="self-center overflow-hidden rounded-sheet">
      <View
        ref={ref}

        collapsable={false}
        style={{ width, height, backgroundColor: background, padding: 28 * unit }}
      >
        <Svg
          aria-hidden
          width={width}
          height={ARTWORK_SIZE.height * unit}
          viewBox={`0 0 ${ARTWORK_SIZE.width} ${ARTWORK_SIZE.height}`}
          style={StyleSheet.absoluteFill}
        >
          <Artwork />
          <Fade
            d="M0 236h360v62H0z"
            color={background}
            direction={{ x1: 0, y1: 1, x2: 0, y2: 0 }}
          />
          <Rect y={297} width={ARTWORK_SIZE.width} height={4} fill={background} />
        </Svg>
        <View className="flex-1 justify-center" style={{ marginTop: 250 * unit, gap: 6 * unit }}>
          <Text variant="overline" {...getTextProps(11, 15, accent)}>
            I read like
          </Text>
          <Text variant="title" role="heading" {...getTextProps(32, 37)}>
            {name}
          </Text>
          <Text {...getTextProps(14, 20, '#ffffffe0')}>{personality.description}</Text>
          <View style={{ marginTop: 8 * unit, gap: 9 * unit }}>
            {listShownTraits(personality).map((trait) => {
              const score = personality.traits[trait];
              return (
                <View
                  key={trait}
                  accessible
                  aria-label={`${TRAIT_LABELS[trait]}: ${score} out of 100`}
                  style={{ gap: 4 * unit }}
                >
                  <View className="flex-row justify-between">
                    <Text variant="label" {...getTextProps(12, 16)}>
                      {TRAIT_LABELS[trait]}
                    </Text>
                    <Text variant="label" {...getTextProps(12, 16)}>
                      {score}
                    </Text>
                  </View>
                  <View className="rounded-full bg-white/15">
                    <View
                      className="rounded-full"
                      style={{ width: `${score}%`, height: 5 * unit, backgroundColor: accent }}
                    />
                  </View>
                </View>
              );
            })}
          </View>
        </View>
        <View style={{ marginTop: 14 * unit, marginBottom: -6 * unit }}>
          <Text variant="title" {...getTextProps(16, 22, '#ffffffcc')}>
            Hitherto
          </Text>
        </View>
      </View>
    </View>
  );
}
