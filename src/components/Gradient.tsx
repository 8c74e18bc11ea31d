import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

interface GradientProps {
  colors: readonly [string, string, ...string[]];
  direction?: 'vertical' | 'horizontal' | 'diagonal';
}

const END_POINTS = {
  vertical: { x: 0, y: 1 },
  horizontal: { x: 1, y: 0 },
  diagonal: { x: 1, y: 1 },
};

/** A background that fills its parent. */
export function Gradient({ colors, direction = 'vertical' }: GradientProps) {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
    />
  );
}
