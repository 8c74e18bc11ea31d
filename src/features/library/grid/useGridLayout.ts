import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The `max-w-3xl` of `Screen`. */
const MAX_CONTENT_WIDTH = 768;
const SCREEN_PADDING = 20;
const MIN_COLUMN_COUNT = 2;
const MIN_PHONE_COVER_WIDTH = 96;
const MIN_TABLET_COVER_WIDTH = 128;
const MIN_TABLET_WIDTH = 600;

export const COLUMN_GAP = 16;
/** Each cell has half a gap on both sides, which completes the screen's padding. */
export const GRID_PADDING = SCREEN_PADDING - COLUMN_GAP / 2;

/** Large system text gets wider covers, so that titles stay legible. */
export function useGridLayout(): { columnCount: number; coverWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gridWidth =
    Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * GRID_PADDING;
  const minCoverWidth = width < MIN_TABLET_WIDTH ? MIN_PHONE_COVER_WIDTH : MIN_TABLET_COVER_WIDTH;
  const minCellWidth = minCoverWidth * Math.max(1, fontScale) + COLUMN_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / minCellWidth));
  return { columnCount, coverWidth: gridWidth / columnCount - COLUMN_GAP };
}
