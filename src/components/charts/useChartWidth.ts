import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `width` is 0 until the view that receives `onLayout` has been measured. */
export function useChartWidth() {
  const [width, setWidth] = useState(0);
  return {
    width,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width),
  };
}
