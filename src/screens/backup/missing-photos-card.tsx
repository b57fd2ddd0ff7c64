import type { ReactNode } from 'react';

import type { Item } from '../../domain/items/item';
import { formatCount, formatNumber } from '../../domain/text/format-count';
import { ItemGroupCard } from './item-group-card';

const MAX_NAME_COUNT = 3;

export function MissingPhotosCard({ items }: { items: readonly Item[] }): ReactNode {
  if (items.length === 0) return null;
  const names = items.slice(0, MAX_NAME_COUNT).map((item) => item.name);
  const otherCount = items.length - names.length;
  const suffix = otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '';
  return (
    <ItemGroupCard
      title={`Photo missing for ${formatCount(items.length, 'item')}`}
      message={`A photo couldn't be read for ${names.join(', ')}${suffix}. Everything else is in the backup.`}
      items={items}
    />
  );
}
