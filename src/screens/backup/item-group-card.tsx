import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemThumbnail } from '../../components/item-thumbnail';
import { Card } from '../../components/layout/card';
import { HeadingGroup } from '../../components/layout/heading-group';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { FEATURED_ITEM_COUNT, selectFeaturedItems } from '../../domain/backup/featured-items';
import type { Item } from '../../domain/items/item';

/** The gap between thumbnails, plus a share of the card's padding and border. */
const COLUMN_SPACING = 15;

interface ItemGroupCardProps {
  title: string;
  message: string;
  items: readonly Item[];
  children?: ReactNode;
}

/** A notice about `items`, with thumbnails of some of them. */
export function ItemGroupCard({ title, message, items, children }: ItemGroupCardProps): ReactNode {
  const size = useColumnWidth(FEATURED_ITEM_COUNT, COLUMN_SPACING);
  return (
    <Card>
      <HeadingGroup title={title} subtitle={message} titleVariant="bodyStrong" />
      {items.length > 0 && (
        <View aria-hidden style={styles.thumbnails}>
          {selectFeaturedItems(items).map((item) => (
            <ItemThumbnail key={item.id} item={item} size={size} />
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: 6 },
});
