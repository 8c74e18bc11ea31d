import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, type PropsWithChildren } from 'react';
import { BackHandler, Pressable, StyleSheet } from 'react-native';

import { ThemeScope, useThemeName } from '../theme/ThemeScope';
import { useHiddenBackground } from './OverlayProvider';

interface OverlayProps {
  /** Called for a tap on the backdrop and for Android's back button. */
  onDismiss(): void;
  isBackdropDimmed?: boolean;
}

/** A modal layer above the screen, in the theme of the component that renders it. */
export function Overlay({
  onDismiss,
  isBackdropDimmed = true,
  children,
}: PropsWithChildren<OverlayProps>) {
  const theme = useThemeName();
  const id = useId();
  useHiddenBackground();

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      {/* The host lists its overlays without keys, which would pass one's state to the next. */}
      <ThemeScope key={id} theme={theme}>
        <Pressable
          aria-hidden
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
          className={isBackdropDimmed ? 'bg-black/60' : 'bg-transparent'}
        />
        {children}
      </ThemeScope>
    </Portal>
  );
}
