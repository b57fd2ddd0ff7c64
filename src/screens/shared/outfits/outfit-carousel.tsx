import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useColumnWidth } from '../../../components/layout/use-column-width';
import { GRID_GAP, SCREEN_MARGIN } from '../../../components/theme/tokens';
import type { Outfit } from '../../../domain/outfits/outfit';
import { OutfitCard } from './outfit-card';

interface OutfitCarouselProps {
  outfits: readonly Outfit[];
  /** The number of cards between the screen margins. */
  columnCount: number;
}

/** One row of cards that open their outfit. It scrolls across the screen margins of its parent. */
export function OutfitCarousel({ outfits, columnCount }: OutfitCarouselProps): ReactNode {
  const router = useRouter();
  const cardWidth = useColumnWidth(columnCount);
  const cellWidth = cardWidth + GRID_GAP;

  // FlatList takes its height from the cards, which grow with the system text size.
  return (
    <FlatList
      horizontal
      data={outfits}
      renderItem={({ item: outfit }) => (
        <View style={{ width: cellWidth }}>
          <OutfitCard
            outfit={outfit}
            width={cardWidth}
            onPress={() => router.navigate(`/outfits/${outfit.id}`)}
          />
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
      initialNumToRender={columnCount + 1}
      windowSize={2}
      snapToInterval={cellWidth}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN - GRID_GAP },
});
