import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the provider's children from screen readers while the calling component is mounted. */
export function useHiddenBackground(): void {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
}

/**
 * Draws the sheets and dialogs of `children` above them. Their content sees only the contexts that
 * surround the nearest provider. React Native's `Modal` is avoided because iOS cannot present a
 * view controller, such as the share sheet or another modal, while one is being dismissed.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);
  const insets = useSafeAreaInsets();
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View className="flex-1" collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </View>
        {/* Always mounted, because it does not see a keyboard that opened before it did. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={overlayCount > 0}
          // The keyboard covers the home indicator, so a sheet's bottom inset is not needed above it.
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={StyleSheet.absoluteFill}
        >
          <View pointerEvents="box-none" className="flex-1">
            <PortalHost name="root" />
          </View>
        </KeyboardAvoidingView>
      </PortalProvider>
    </OverlayCountContext>
  );
}
