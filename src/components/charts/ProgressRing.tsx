import { arc } from 'd3-shape';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/ThemeScope';

interface ProgressRingProps {
  /** The ring is full at 1 and above. */
  fraction: number;
  /** The text alternative. */
  label: string;
  size?: number;
  color?: ColorName;
}

/** `children` are drawn in the centre. */
export function ProgressRing({
  fraction,
  label,
  size = 84,
  color = 'accent',
  children,
}: PropsWithChildren<ProgressRingProps>) {
  const palette = usePalette();
  const radius = size / 2;
  const thickness = size / 10;
  const progressPath = arc().cornerRadius(thickness / 2)({
    innerRadius: radius - thickness,
    outerRadius: radius,
    startAngle: 0,
    endAngle: 2 * Math.PI * Math.min(1, fraction),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${size} ${size}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          r={radius - thickness / 2}
          fill="none"
          stroke={palette[color]}
          strokeOpacity={0.16}
          strokeWidth={thickness}
        />
        <Path d={progressPath ?? ''} fill={palette[color]} />
      </Svg>
      {children}
    </View>
  );
}
