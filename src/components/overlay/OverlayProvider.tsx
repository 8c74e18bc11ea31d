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
import { View } from 'react-native';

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
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View className="flex-1" collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </OverlayCountContext>
  );
}
