import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { TileGrid } from '../../components/layout/tile-grid';
import type { Item } from '../../domain/items/item';
import type { ItemFilter } from '../../domain/items/item-filter';
import { getItemWearCount } from '../../domain/wear/wear-statistics';
import { useViewPreference } from '../../state/view-preferences';
import { wearStatisticsAtom } from '../../state/wardrobe-atoms';
import { ClosetBanners } from './closet-banners';
import { ItemCard } from './item-card';
import type { ItemSelection } from './selection/use-item-selection';

interface ClosetGridProps {
  /** The sorted items that match `filter`. */
  items: readonly Item[];
  filter: ItemFilter;
  selection: ItemSelection;
}

export function ClosetGrid({ items, filter, selection }: ClosetGridProps): ReactNode {
  const statistics = useAtomValue(wearStatisticsAtom);
  const [columnCount] = useViewPreference('closetColumnCount');
  const [sortOrder] = useViewPreference('closetSortOrder');
  return (
    <TileGrid
      records={items}
      columnCount={columnCount}
      scrollResetKey={JSON.stringify([filter, sortOrder])}
      header={filter.query === '' ? <ClosetBanners /> : undefined}
      renderTile={(item, size) => (
        <ItemCard
          item={item}
          size={size}
          wearCount={getItemWearCount(item, statistics)}
          isSelected={selection.selectedItemIds?.has(item.id)}
          onToggleSelection={selection.toggleItem}
        />
      )}
    />
  );
}
