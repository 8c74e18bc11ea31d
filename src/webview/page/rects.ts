import type { Rect } from '../messages';

export interface Point {
  x: number;
  y: number;
}

/** Returns 0 for a point inside `rect`. */
export function measureDistance(point: Point, rect: Rect): number {
  const horizontalGap = Math.max(rect.x - point.x, point.x - rect.x - rect.width, 0);
  const verticalGap = Math.max(rect.y - point.y, point.y - rect.y - rect.height, 0);
  return Math.hypot(horizontalGap, verticalGap);
}

export function uniteRects(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the bounds of the `clientRects` that are on the visible page, or null if none is. */
export function getVisibleBounds(clientRects: Rect[]): Rect | null {
  const visibleRects = clientRects.filter(
    ({ x, y, width, height }) =>
      x + width > 0 && x < window.innerWidth && y + height > 0 && y < window.innerHeight,
  );
  return visibleRects.length > 0 ? uniteRects(visibleRects) : null;
}
