import { useAtom, useAtomValue } from 'jotai';
import { useDeferredValue, type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import type { Item } from '../../domain/items/item';
import { filterItems } from '../../domain/items/item-filter';
import { sortItems } from '../../domain/items/sort-items';
import { formatCount } from '../../domain/text/format-count';
import { closetFilterAtom } from '../../state/closet-filter';
import { useViewPreference } from '../../state/view-preferences';
import { activeItemsAtom, itemsAtom, wearStatisticsAtom } from '../../state/wardrobe-atoms';
import { ItemFilterBar } from '../shared/item-filter/item-filter-bar';
import { NoMatchingItems } from '../shared/item-filter/no-matching-items';
import { ClosetGrid } from './closet-grid';
import { ClosetHeader } from './closet-header';
import { EmptyCloset } from './empty-closet';

export function ClosetScreen(): ReactNode {
  const items = useAtomValue(itemsAtom);
  const activeItems = useAtomValue(activeItemsAtom);
  const sortedItems = useSortedItems();
  const [filter, setFilter] = useAtom(closetFilterAtom);
  // The search field echoes each keystroke before the grid renders its result.
  const deferredFilter = useDeferredValue(filter);
  const matchingItems = filterItems(sortedItems, deferredFilter);

  const isArchiveOpen = items.length > 0 && filter.availabilityStatuses.includes('archived');
  if (activeItems.length === 0 && !isArchiveOpen) {
    return (
      <Screen>
        <ClosetHeader isEmpty />
        <EmptyCloset archivedCount={items.length} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ClosetHeader subtitle={formatCount(matchingItems.length, 'item')} />
      <ItemFilterBar items={items} filter={filter} onChange={setFilter} />
      {matchingItems.length > 0 ? (
        <ClosetGrid items={matchingItems} filter={deferredFilter} />
      ) : (
        <NoMatchingItems items={items} filter={deferredFilter} onChange={setFilter} />
      )}
    </Screen>
  );
}

/** A separate hook is memoized separately, so a filter change does not sort again. */
function useSortedItems(): readonly Item[] {
  const [sortOrder] = useViewPreference('closetSortOrder');
  return sortItems(useAtomValue(itemsAtom), sortOrder, useAtomValue(wearStatisticsAtom));
}
