import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from './overlay/OverlayProvider';
import { ToastHost } from './overlay/Toast';
import { PALETTES } from './theme/palettes';
import { ThemeScope } from './theme/ThemeScope';

/** What every design-system component needs above it, apart from expo-router's safe-area context. */
export function UiProvider({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES.dark.background }}>
      <StatusBar style="light" />
      <ThemeScope theme="dark">
        <OverlayProvider>{children}</OverlayProvider>
        <ToastHost />
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
