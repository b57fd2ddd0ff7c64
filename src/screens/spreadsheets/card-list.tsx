import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../components/layout/screen-list';

const ESTIMATED_CARD_HEIGHT = 90;

interface CardListProps<Entry> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  renderCard: (entry: Entry, index: number) => ReactNode;
  header: ReactElement;
}

export function CardList<Entry>({
  entries,
  getKey,
  renderCard,
  header,
}: CardListProps<Entry>): ReactNode {
  return (
    <ScreenList
      data={entries}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderCard(item, index)}</View>}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: 8 } });
