import { useWindowDimensions } from 'react-native';
import { GROUP_PADDING, SCREEN_MARGIN, useIsLargeText } from '../../ui/theme';

export const TILE_GAP = 8;
const MIN_TILE_WIDTH = 72;
const MIN_LARGE_TEXT_TILE_WIDTH = 116;
const TILE_ASPECT_RATIO = 0.79;

/** Returns the size at which whole rows of receipt tiles fill a panel. */
export function useTileSize(): { width: number; height: number } {
  const rowWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + GROUP_PADDING);
  const minWidth = useIsLargeText() ? MIN_LARGE_TEXT_TILE_WIDTH : MIN_TILE_WIDTH;
  const columnCount = Math.max(1, Math.floor((rowWidth + TILE_GAP) / (minWidth + TILE_GAP)));
  const width = Math.floor((rowWidth + TILE_GAP) / columnCount) - TILE_GAP;
  return { width, height: Math.round(width / TILE_ASPECT_RATIO) };
}
