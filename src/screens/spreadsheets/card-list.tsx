import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScrollEndPadding } from '../../components/layout/screen';
import { SCREEN_MARGIN } from '../../components/theme/tokens';

const ESTIMATED_CARD_HEIGHT = 90;

interface CardListProps<Entry> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  renderCard: (entry: Entry, index: number) => ReactNode;
  header: ReactElement;
}

/** A virtualized column of cards with screen margins. */
export function CardList<Entry>({
  entries,
  getKey,
  renderCard,
  header,
}: CardListProps<Entry>): ReactNode {
  const paddingBottom = useScrollEndPadding();
  const renderCell = ({ item, index }: { item: Entry; index: number }): ReactNode => (
    <View style={styles.cell}>{renderCard(item, index)}</View>
  );
  return (
    <LegendList
      data={entries}
      keyExtractor={getKey}
      renderItem={renderCell}
      extraData={renderCell}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      recycleItems
      maintainVisibleContentPosition={false}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN },
  cell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
