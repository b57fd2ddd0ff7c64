import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ItemTile } from '../../components/item-tile';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { GRID_GAP, SCREEN_MARGIN } from '../../components/theme/tokens';
import type { ItemUsage } from '../../domain/insights/item-usage';

const VISIBLE_COLUMN_COUNT = 3;

interface ItemCarouselProps {
  usages: readonly ItemUsage[];
  formatCaption: (usage: ItemUsage) => string;
}

/** Scrolls from edge to edge inside a parent that has the screen margins. */
export function ItemCarousel({ usages, formatCaption }: ItemCarouselProps): ReactNode {
  const router = useRouter();
  const size = useColumnWidth(VISIBLE_COLUMN_COUNT);
  return (
    <FlatList
      horizontal
      data={usages}
      keyExtractor={({ item }) => item.id}
      initialNumToRender={VISIBLE_COLUMN_COUNT + 1}
      renderItem={({ item: usage }) => (
        <ItemTile
          item={usage.item}
          size={size}
          caption={formatCaption(usage)}
          onPress={() => router.navigate(`/items/${usage.item.id}`)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: GRID_GAP },
});
