import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScrollEndPadding } from '../../components/layout/screen';
import { SCREEN_MARGIN } from '../../components/theme/tokens';

interface CardListProps<Entry> {
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactNode;
  estimatedEntryHeight: number;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualized column with screen margins. */
export function CardList<Entry extends { readonly id: string }>({
  entries,
  renderEntry,
  estimatedEntryHeight,
  header,
  footer,
}: CardListProps<Entry>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const paddingBottom = useScrollEndPadding();
  useScrollToTop(listRef);
  return (
    <LegendList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => renderEntry(item)}
      extraData={renderEntry}
      estimatedItemSize={estimatedEntryHeight}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      style={styles.list}
      contentContainerStyle={{
        paddingLeft: SCREEN_MARGIN,
        paddingRight: SCREEN_MARGIN,
        paddingTop: 4,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
