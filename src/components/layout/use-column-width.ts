import { useWindowDimensions } from 'react-native';

import { GRID_GAP, SCREEN_MARGIN } from '../theme/tokens';

/** Returns the width of one of `columnCount` columns between the screen margins. */
export function useColumnWidth(columnCount: number, gap = GRID_GAP): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * SCREEN_MARGIN - (columnCount - 1) * gap) / columnCount);
}
