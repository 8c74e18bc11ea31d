import { useWindowDimensions } from 'react-native';

/** The window's width divided by the system text scale, so that large text counts as less room. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
