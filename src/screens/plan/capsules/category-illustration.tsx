import type { ReactNode } from 'react';

import { ItemThumbnail } from '../../../components/item-thumbnail';
import type { ColorKey } from '../../../domain/colors/palette';
import type { Category } from '../../../domain/items/category';
import { BLANK_ITEM_FIELDS } from '../../../domain/items/item';

const CATEGORY_COLORS: Record<Category, ColorKey> = {
  tops: 'lightBlue',
  bottoms: 'blue',
  dresses: 'burgundy',
  outerwear: 'beige',
  shoes: 'white',
  bags: 'tan',
  accessories: 'green',
  activewear: 'teal',
  sleepwear: 'pink',
  swimwear: 'orange',
};

export function CategoryIllustration({ category }: { category: Category }): ReactNode {
  const item = { ...BLANK_ITEM_FIELDS, category, colors: [CATEGORY_COLORS[category]] };
  return <ItemThumbnail item={item} size={44} />;
}
