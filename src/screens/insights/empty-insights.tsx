import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ArtworkGarment } from '../../components/garment-artwork';
import { GarmentIllustration } from '../../components/garment-illustration';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { EmptyState } from '../../components/layout/empty-state';
import { createThemedStyles } from '../../components/theme/theme';
import { GRID_GAP, RADII } from '../../components/theme/tokens';
import { MIN_SCORED_ITEM_COUNT } from '../../domain/insights/style-score';
import type { Item } from '../../domain/items/item';
import { formatCount } from '../../domain/text/format-count';
import { ScoreGauge } from './score-gauge';

const GAUGE_HEIGHT_FRACTION = 0.17;
const SLOT_SIZE = 68;
const PLACEHOLDER_GARMENTS: readonly ArtworkGarment[] = [
  { illustrationId: 'shirt', colors: ['lightBlue'] },
  { illustrationId: 'jeans', colors: ['blue'] },
  { illustrationId: 'chelseaBoot', colors: ['tan'] },
];

/** Shown below MIN_SCORED_ITEM_COUNT items. Each of `items` fills one slot. */
export function EmptyInsights({ items }: { items: readonly Item[] }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { height } = useWindowDimensions();
  const missingItemCount = MIN_SCORED_ITEM_COUNT - items.length;

  const artwork = (
    <View style={styles.artwork}>
      <ScoreGauge total={null} size={height * GAUGE_HEIGHT_FRACTION} />
      <View style={styles.slots}>
        {items.map((item) => (
          <ItemThumbnail key={item.id} item={item} size={SLOT_SIZE} />
        ))}
        {PLACEHOLDER_GARMENTS.slice(items.length).map((garment) => (
          <View key={garment.illustrationId} style={styles.emptySlot}>
            <GarmentIllustration {...garment} size={SLOT_SIZE - 16} />
          </View>
        ))}
      </View>
    </View>
  );
  return (
    <EmptyState
      artwork={artwork}
      title={
        items.length === 0
          ? 'Meet your closet'
          : `${formatCount(missingItemCount, 'more item')} to go`
      }
      message={`Just add ${MIN_SCORED_ITEM_COUNT} items to see your style score, your colors and more.`}
      action={{ label: 'Add an item', onPress: () => router.navigate('/items/templates') }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: { gap: 16 },
  slots: { flexDirection: 'row', gap: GRID_GAP },
  emptySlot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.5,
    borderRadius: RADII.thumbnail,
    borderWidth: 1.25,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
}));
