import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeScope } from '@/components/theme/ThemeScope';
import type { Rect } from '@/webview/messages';

import { computeMenuTop } from './computeMenuTop';

/** A dark menu beside `anchor`, in every reader theme. Its parent is the WebView's container. */
export function FloatingMenu({ anchor, children }: PropsWithChildren<{ anchor: Rect }>) {
  const [containerHeight, setContainerHeight] = useState<number | null>(null);
  const [menuHeight, setMenuHeight] = useState(0);
  const placement =
    containerHeight === null
      ? { opacity: 0 }
      : { top: computeMenuTop(anchor, menuHeight, containerHeight) };
  return (
    <ThemeScope theme="dark">
      <View
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      >
        <View
          pointerEvents="box-none"
          className="absolute inset-x-2 items-center"
          style={placement}
        >
          <View
            role="toolbar"
            onLayout={({ nativeEvent }) => setMenuHeight(nativeEvent.layout.height)}
            className="max-w-full flex-row flex-wrap items-center justify-center rounded-[20px] border border-track bg-surface px-1.5 py-1.5"
            style={{ boxShadow: '0 10px 28px rgba(0, 0, 0, 0.32)' }}
          >
            {children}
          </View>
        </View>
      </View>
    </ThemeScope>
  );
}
