import type { ReactNode } from 'react';

import { ItemThumbnailRow } from '../../components/item-thumbnail-row';
import { Card, CARD_INSET } from '../../components/layout/card';
import { HeadingGroup } from '../../components/layout/heading-group';
import { selectFeaturedItems } from '../../domain/backup/featured-items';
import type { Item } from '../../domain/items/item';

interface ItemGroupCardProps {
  title: string;
  message: string;
  items: readonly Item[];
  children?: ReactNode;
}

/** A notice about `items`, with thumbnails of some of them. */
export function ItemGroupCard({ title, message, items, children }: ItemGroupCardProps): ReactNode {
  const featuredItems = selectFeaturedItems(items);
  const otherItems = items.filter((item) => !featuredItems.includes(item));
  return (
    <Card>
      <HeadingGroup title={title} subtitle={message} titleVariant="bodyStrong" />
      {items.length > 0 && (
        <ItemThumbnailRow items={[...featuredItems, ...otherItems]} horizontalInset={CARD_INSET} />
      )}
      {children}
    </Card>
  );
}
