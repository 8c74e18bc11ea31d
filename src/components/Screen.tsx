import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { usePalette } from './theme/ThemeScope';

interface ScreenProps {
  tint?: 'accent' | 'ai' | 'none';
  /** Drawn behind the content, across the whole screen. */
  backdrop?: ReactNode;
}

/** The frame of a screen: background, top safe area, and a readable width on tablets. */
export function Screen({ tint = 'accent', backdrop, children }: PropsWithChildren<ScreenProps>) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {tint !== 'none' && (
        <View className="absolute inset-x-0 top-0 h-96">
          <Gradient colors={[palette[`${tint}-surface`], palette.background]} />
        </View>
      )}
      {backdrop}
      <View className="w-full max-w-3xl flex-1 self-center">{children}</View>
    </View>
  );
}

/** The padding that keeps the end of a list clear of the home indicator and the tab bar's button. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + 32;
}
