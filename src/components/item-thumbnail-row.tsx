import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Item } from '../domain/items/item';
import { formatNumber } from '../domain/text/format-count';
import { AppText } from './app-text';
import { ItemThumbnail } from './item-thumbnail';
import { useColumnWidth } from './layout/use-column-width';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

const COLUMN_COUNT = 5;
const GAP = 8;

interface ItemThumbnailRowProps {
  items: readonly Item[];
  /** The distance between the row and each screen margin, such as a card's padding. */
  horizontalInset?: number;
}

/** A decorative full-width row of the first `items`. The last cell counts those that do not fit. */
export function ItemThumbnailRow({ items, horizontalInset = 0 }: ItemThumbnailRowProps): ReactNode {
  const styles = useStyles();
  const size = useColumnWidth(COLUMN_COUNT, GAP) - (2 * horizontalInset) / COLUMN_COUNT;
  const visibleItems = items.length > COLUMN_COUNT ? items.slice(0, COLUMN_COUNT - 1) : items;
  const hiddenCount = items.length - visibleItems.length;
  return (
    <View aria-hidden style={styles.row}>
      {visibleItems.map((item) => (
        <ItemThumbnail key={item.id} item={item} size={size} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.countCell}>
          <AppText variant="captionMedium" color="textSecondary" maxFontSizeMultiplier={1}>
            +{formatNumber(hiddenCount)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GAP },
  countCell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.imageBackground,
  },
}));
