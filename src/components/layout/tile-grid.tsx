import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_GAP, SCREEN_MARGIN } from '../theme/tokens';
import { ScreenList } from './screen-list';
import { useColumnWidth } from './use-column-width';

const CELL_PADDING = GRID_GAP / 2;
const LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;
const ESTIMATED_LABEL_HEIGHT = 50;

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
  /** The index in `records` that is centered on mount. */
  initialIndex?: number;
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
  initialIndex = 0,
}: TileGridProps<Entry>): ReactNode {
  const size = useColumnWidth(columnCount);
  const renderCell = ({ item }: { item: Entry }): ReactNode => (
    <View style={styles.cell}>{renderTile(item, size)}</View>
  );
  return (
    <ScreenList
      key={columnCount}
      data={records}
      numColumns={columnCount}
      keyExtractor={(record) => record.id}
      renderItem={renderCell}
      estimatedItemSize={estimatedRowHeight ?? size + ESTIMATED_LABEL_HEIGHT}
      initialScrollIndex={initialIndex > 0 ? { index: initialIndex, viewPosition: 0.5 } : undefined}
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
