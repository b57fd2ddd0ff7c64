import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { AvailabilityBadge } from '../../../components/availability-badge';
import { EmptyClosetArtwork } from '../../../components/empty-closet-artwork';
import { ItemTile } from '../../../components/item-tile';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { TileGrid } from '../../../components/layout/tile-grid';
import { formatAvailabilityHint } from '../../../domain/items/format-item';
import type { Item } from '../../../domain/items/item';
import { EMPTY_ITEM_FILTER, filterItems, type ItemFilter } from '../../../domain/items/item-filter';
import { sortItemsByNewest } from '../../../domain/items/sort-items';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { activeItemsAtom } from '../../../state/wardrobe-atoms';
import { ItemFilterBar } from '../item-filter/item-filter-bar';
import { NoMatchingItems } from '../item-filter/no-matching-items';

const COLUMN_COUNT = 3;

export interface ItemPickerOptions {
  /** The candidates in display order. The default is every active item, newest first. */
  items?: readonly Item[];
  initialFilter?: Partial<ItemFilter>;
  getCaption?: (item: Item) => string | undefined;
}

interface ItemPickerProps extends ItemPickerOptions {
  selectedItemIds: readonly string[];
  onItemPress: (item: Item) => unknown;
}

/** The Closet's search and filters above a grid. It fills a parent that has no side padding. */
export function ItemPicker({
  items,
  initialFilter,
  getCaption,
  selectedItemIds,
  onItemPress,
}: ItemPickerProps): ReactNode {
  const activeItems = useAtomValue(activeItemsAtom);
  const [filter, setFilter] = useState({ ...EMPTY_ITEM_FILTER, ...initialFilter });
  const deferredFilter = useDeferredValue(filter);
  const candidates = items ?? sortItemsByNewest(activeItems);
  const matchingItems = filterItems(candidates, deferredFilter);

  /** Clears the query once the press leaves no unselected match. */
  function handleItemPress(item: Item): unknown {
    const selectedIds = new Set(toggleValue(selectedItemIds, item.id));
    if (filter.query !== '' && matchingItems.every(({ id }) => selectedIds.has(id))) {
      setFilter({ ...filter, query: '' });
    }
    return onItemPress(item);
  }

  if (candidates.length === 0) return <NoCandidates />;
  return (
    <>
      <ItemFilterBar
        items={candidates}
        filter={filter}
        onChange={setFilter}
        selectedCount={selectedItemIds.length}
      />
      {matchingItems.length === 0 ? (
        <NoMatchingItems items={candidates} filter={deferredFilter} onChange={setFilter} />
      ) : (
        <TileGrid
          records={matchingItems}
          columnCount={COLUMN_COUNT}
          scrollResetKey={deferredFilter}
          renderTile={(item, size) => (
            <ItemTile
              item={item}
              size={size}
              caption={getCaption?.(item)}
              badgeLabel={formatAvailabilityHint(item.availabilityStatus)}
              isChecked={selectedItemIds.includes(item.id)}
              onPress={() => handleItemPress(item)}
            >
              <AvailabilityBadge status={item.availabilityStatus} />
            </ItemTile>
          )}
        />
      )}
    </>
  );
}

function NoCandidates(): ReactNode {
  const router = useRouter();
  return (
    <ScrollingEmptyState
      artwork={<EmptyClosetArtwork />}
      title="No items yet"
      message="Add some clothes to your closet and they'll show up here."
      action={{
        label: 'Quick add the basics',
        onPress: () => router.navigate('/items/quick-add'),
      }}
    />
  );
}
