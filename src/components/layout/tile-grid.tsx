import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_GAP, SCREEN_MARGIN } from '../theme/tokens';
import { useScrollEndPadding } from './screen';
import { useColumnWidth } from './use-column-width';

const CELL_PADDING = GRID_GAP / 2;
const ESTIMATED_LABEL_HEIGHT = 50;

interface TileGridProps<Entry> {
  records: readonly Entry[];
  columnCount: number;
  renderTile: (record: Entry, size: number) => ReactNode;
  /** The grid scrolls to its start whenever this value changes. */
  scrollResetKey?: unknown;
  header?: ReactElement;
}

/** A virtualized grid with screen margins. A tile re-renders when its record or `renderTile` changes. */
export function TileGrid<Entry extends { readonly id: string }>({
  records,
  columnCount,
  renderTile,
  scrollResetKey,
  header,
}: TileGridProps<Entry>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const size = useColumnWidth(columnCount);
  const paddingBottom = useScrollEndPadding();
  useScrollToTop(listRef);
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderCell = ({ item }: { item: Entry }): ReactNode => (
    <View style={styles.cell}>{renderTile(item, size)}</View>
  );
  return (
    <LegendList
      key={columnCount}
      ref={listRef}
      data={records}
      numColumns={columnCount}
      keyExtractor={(record) => record.id}
      renderItem={renderCell}
      extraData={renderCell}
      estimatedItemSize={size + ESTIMATED_LABEL_HEIGHT}
      recycleItems
      maintainVisibleContentPosition={false}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - CELL_PADDING, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: GRID_GAP },
});
