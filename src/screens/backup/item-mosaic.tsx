import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { CheckMark } from '../../components/check-mark';
import { EmptyClosetArtwork } from '../../components/empty-closet-artwork';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { useLayoutAnimation } from '../../components/use-layout-animation';
import { FEATURED_ITEM_COUNT, selectFeaturedItems } from '../../domain/backup/featured-items';
import type { Item } from '../../domain/items/item';

const TILE_GAP = 8;

interface ItemMosaicProps {
  items: readonly Item[];
  /** The share of the tiles that show a check mark. */
  checkedFraction?: number;
}

/** The featured items of a wardrobe: one large tile beside four small ones, or a row. Decorative. */
export function ItemMosaic({ items, checkedFraction = 0 }: ItemMosaicProps): ReactNode {
  const hasCompactHeight = useHasCompactHeight();
  const featuredItems = selectFeaturedItems(items);
  const smallSize = useColumnWidth(4, TILE_GAP);
  const largeSize = 2 * smallSize + TILE_GAP;
  const rowTileSize = useColumnWidth(Math.max(2, featuredItems.length), TILE_GAP);
  const isRow = featuredItems.length < FEATURED_ITEM_COUNT || hasCompactHeight;
  const checkedCount = Math.floor(checkedFraction * featuredItems.length);

  const [firstTile, ...otherTiles] = featuredItems.map((item, index) => {
    const gridTileSize = index === 0 ? largeSize : smallSize;
    const size = isRow ? rowTileSize : gridTileSize;
    return <MosaicTile key={item.id} item={item} size={size} isChecked={index < checkedCount} />;
  });

  return (
    <View aria-hidden style={styles.row}>
      {firstTile ?? <EmptyClosetArtwork size={largeSize} />}
      {isRow ? otherTiles : <View style={[styles.grid, { width: largeSize }]}>{otherTiles}</View>}
    </View>
  );
}

interface MosaicTileProps {
  item: Item;
  size: number;
  isChecked: boolean;
}

function MosaicTile({ item, size, isChecked }: MosaicTileProps): ReactNode {
  const entering = useLayoutAnimation(ZoomIn);
  return (
    <View>
      <ItemThumbnail item={item} size={size} />
      {isChecked && (
        <Animated.View entering={entering} style={styles.checkMark}>
          <View style={styles.checkMarkScale}>
            <CheckMark isChecked />
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: TILE_GAP },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: TILE_GAP,
  },
  checkMark: { position: 'absolute', top: -5, right: -5 },
  checkMarkScale: { transform: [{ scale: 0.75 }] },
});
