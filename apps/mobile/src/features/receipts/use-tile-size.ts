import { useWindowDimensions } from 'react-native';
import { GROUP_PADDING, SCREEN_MARGIN, useIsLargeText } from '../../ui/theme';

export const TILE_GAP = 8;
const MIN_TILE_WIDTH = 72;
const MIN_LARGE_TEXT_TILE_WIDTH = 116;
const TILE_ASPECT_RATIO = 0.79;

export interface TileSize {
  width: number;
  height: number;
}

/**
 * Returns the size at which whole rows of receipt tiles fill a panel. Tiles that need several rows are
 * widened to balance them: five tiles wrap 3 + 2 instead of 4 + 1.
 */
export function useTileSize(tileCount: number): TileSize {
  const rowWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + GROUP_PADDING);
  const minWidth = useIsLargeText() ? MIN_LARGE_TEXT_TILE_WIDTH : MIN_TILE_WIDTH;
  const maxColumnCount = Math.max(1, Math.floor((rowWidth + TILE_GAP) / (minWidth + TILE_GAP)));
  const rowCount = Math.ceil(tileCount / maxColumnCount);
  const columnCount = rowCount > 1 ? Math.ceil(tileCount / rowCount) : maxColumnCount;
  const getColumnWidth = (count: number) => Math.floor((rowWidth + TILE_GAP) / count) - TILE_GAP;
  return {
    width: getColumnWidth(columnCount),
    height: Math.round(getColumnWidth(maxColumnCount) / TILE_ASPECT_RATIO),
  };
}
