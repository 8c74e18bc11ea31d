import type { Rect } from '@/webview/messages';

/** Leaves room for the system's selection handles, which Android draws below the text. */
const GAP_ABOVE = 14;
const GAP_BELOW = 28;

/** Below `anchor` if the menu fits there, else above it, else at the middle of the container. */
export function computeMenuTop(anchor: Rect, menuHeight: number, containerHeight: number): number {
  const topBelow = anchor.y + anchor.height + GAP_BELOW;
  if (topBelow + menuHeight <= containerHeight) return topBelow;
  const topAbove = anchor.y - GAP_ABOVE - menuHeight;
  return topAbove >= 0 ? topAbove : (containerHeight - menuHeight) / 2;
}
