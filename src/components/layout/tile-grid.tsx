import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { GRID_GAP, SCREEN_MARGIN } from '../theme/tokens';
import { ScreenList } from './screen-list';
import { useColumnWidth } from './use-column-width';
import { useInsertedIds } from './use-inserted-ids';

const CELL_PADDING = GRID_GAP / 2;
const LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;
const ESTIMATED_LABEL_HEIGHT = 50;
// A recycled cell does not mount, so an insertion uses keyframes, not an `entering` animation.
const INSERTION_KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ scale: 0.92 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
});
const INSERTION_TIMEOUT_MILLISECONDS = 500;

interface TileGridProps<Entry> {
  records: readonly Entry[];
  columnCount: number;
  renderTile: (record: Entry, size: number) => ReactNode;
  /** The grid scrolls to its start whenever this value changes. */
  scrollResetKey?: unknown;
  header?: ReactElement;
  footer?: ReactElement;
  /** The default suits a square image above two lines of text. */
  estimatedRowHeight?: number;
}

/** A virtualized grid with screen margins. A tile re-renders when its record or `renderTile` changes. */
export function TileGrid<Entry extends { readonly id: string }>({
  records,
  columnCount,
  renderTile,
  scrollResetKey,
  header,
  footer,
  estimatedRowHeight,
}: TileGridProps<Entry>): ReactNode {
  const size = useColumnWidth(columnCount);
  const { animationDuration } = useTheme();
  const insertedIds = useInsertedIds(records, scrollResetKey, INSERTION_TIMEOUT_MILLISECONDS);
  const insertionStyle = { animationName: INSERTION_KEYFRAMES, animationDuration };

  const renderCell = ({ item }: { item: Entry }): ReactNode => (
    <Animated.View style={[styles.cell, insertedIds.has(item.id) && insertionStyle]}>
      {renderTile(item, size)}
    </Animated.View>
  );
  return (
    <ScreenList
      key={columnCount}
      data={records}
      numColumns={columnCount}
      keyExtractor={(record) => record.id}
      renderItem={renderCell}
      estimatedItemSize={estimatedRowHeight ?? size + ESTIMATED_LABEL_HEIGHT}
      ListHeaderComponent={<View style={styles.section}>{header}</View>}
      ListFooterComponent={<View style={styles.section}>{footer}</View>}
      horizontalPadding={LIST_PADDING}
      scrollResetKey={scrollResetKey}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: GRID_GAP },
});
