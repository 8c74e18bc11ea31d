import type { PropsWithChildren } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '@/components/theme/fontFamilies';
import { PALETTES } from '@/components/theme/palettes';

const LETTERING_COLOR = '#fff4dc';

interface IllustratedCoverProps extends PropsWithChildren {
  title: string;
  author: string;
  width: number;
  isDimmed?: boolean;
  transform?: ViewStyle['transform'];
}

/** A book cover around `children`, which draw on a canvas of 200 by 300. */
export function IllustratedCover(props: IllustratedCoverProps) {
  const { title, author, width, isDimmed = false, transform = [], children } = props;
  return (
    <View
      style={{
        position: 'absolute',
        borderRadius: width / 18,
        overflow: 'hidden',
        boxShadow: '0 12px 32px rgba(0, 0, 0, 0.55)',
        transform,
      }}
    >
      <Svg width={width} height={width * 1.5} viewBox="0 0 200 300">
        {children}
        <G fill={LETTERING_COLOR}>
          <Text
            x={100}
            y={262}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES['serif-bold']}
            fontSize={25}
          >
            {title}
          </Text>
          <Text
            x={100}
            y={281}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.semibold}
            fontSize={9}
            letterSpacing={1.6}
            opacity={0.8}
          >
            {author.toUpperCase()}
          </Text>
        </G>
        <Rect width={7} height={300} fill="black" opacity={0.18} />
        {isDimmed && (
          <Rect width={200} height={300} fill={PALETTES.dark.background} opacity={0.3} />
        )}
      </Svg>
    </View>
  );
}
