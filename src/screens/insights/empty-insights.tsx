import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArtworkGarment } from '../../components/garment-artwork';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { EmptyState } from '../../components/layout/empty-state';
import { PlaceholderTile } from '../../components/placeholder-tile';
import { GRID_GAP } from '../../components/theme/tokens';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { MIN_SCORED_ITEM_COUNT } from '../../domain/insights/style-score';
import type { Item } from '../../domain/items/item';
import { formatCount } from '../../domain/text/format-count';
import { ScoreGauge } from './score-gauge';

const REGULAR_SIZES = { gaugeSize: 140, slotSize: 68 };
const COMPACT_SIZES = { gaugeSize: 88, slotSize: 48 };
/** Keeps the button above the toast of the first item's achievement. */
const TOAST_CLEARANCE = 64;
const PLACEHOLDER_GARMENTS: readonly ArtworkGarment[] = [
  { illustrationId: 'shirt', colors: ['lightBlue'] },
  { illustrationId: 'jeans', colors: ['blue'] },
  { illustrationId: 'chelseaBoot', colors: ['tan'] },
];

/** Shown below MIN_SCORED_ITEM_COUNT items. Each of `items` fills one slot. */
export function EmptyInsights({ items }: { items: readonly Item[] }): ReactNode {
  const router = useRouter();
  const hasCompactHeight = useHasCompactHeight();
  const { gaugeSize, slotSize } = hasCompactHeight ? COMPACT_SIZES : REGULAR_SIZES;
  const missingItemCount = MIN_SCORED_ITEM_COUNT - items.length;

  const artwork = (
    <View style={[styles.artwork, hasCompactHeight && styles.compactArtwork]}>
      <ScoreGauge total={null} size={gaugeSize} />
      <View style={styles.slots}>
        {items.map((item) => (
          <ItemThumbnail key={item.id} item={item} size={slotSize} />
        ))}
        {PLACEHOLDER_GARMENTS.slice(items.length).map((garment) => (
          <PlaceholderTile key={garment.illustrationId} width={slotSize} garment={garment} />
        ))}
      </View>
    </View>
  );
  return (
    <View style={styles.container}>
      <EmptyState
        artwork={artwork}
        title={
          items.length === 0
            ? 'Meet your closet'
            : `${formatCount(missingItemCount, 'more item')} to go`
        }
        message={`Once you add ${MIN_SCORED_ITEM_COUNT} items, your style score and colors appear here.`}
        action={{ label: 'Add an item', onPress: () => router.navigate('/items/templates') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingBottom: TOAST_CLEARANCE },
  artwork: { alignItems: 'center', gap: 16 },
  compactArtwork: { flexDirection: 'row' },
  slots: { flexDirection: 'row', gap: GRID_GAP },
});
