import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClasses } from './mergeClasses';
import { usePalette } from './theme/ThemeScope';

/** A pulsing block in the shape of content that is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
  const backgroundColor = usePalette().foreground;
  const opacity = useSharedValue(0.06);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.13, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View aria-hidden className={mergeClasses('overflow-hidden rounded-lg', className)}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, pulseStyle]} />
    </View>
  );
}
