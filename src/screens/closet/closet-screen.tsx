import { useAtom, useAtomValue } from 'jotai';
import { useDeferredValue, type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import type { Item } from '../../domain/items/item';
import { filterItems } from '../../domain/items/item-filter';
import { sortItems } from '../../domain/items/sort-items';
import { formatCount } from '../../domain/text/format-count';
import { selectRecords } from '../../domain/wardrobe/records';
import { closetFilterAtom } from '../../state/closet-filter';
import { useViewPreference } from '../../state/view-preferences';
import { activeItemsAtom, itemsAtom, wearStatisticsAtom } from '../../state/wardrobe-atoms';
import { ItemFilterBar } from '../shared/item-filter/item-filter-bar';
import { NoMatchingItems } from '../shared/item-filter/no-matching-items';
import { ClosetGrid } from './closet-grid';
import { ClosetHeader } from './closet-header';
import { EmptyCloset } from './empty-closet';
import { SelectionActions } from './selection/selection-actions';
import { SelectionHeader } from './selection/selection-header';
import { useItemSelection } from './selection/use-item-selection';

export function ClosetScreen(): ReactNode {
  const items = useAtomValue(itemsAtom);
  const activeItems = useAtomValue(activeItemsAtom);
  const { availabilityStatuses } = useAtomValue(closetFilterAtom);
  const isArchiveOpen = items.length > 0 && availabilityStatuses.includes('archived');
  if (activeItems.length > 0 || isArchiveOpen) return <PopulatedCloset items={items} />;
  return (
    <Screen>
      <ClosetHeader />
      <EmptyCloset archivedCount={items.length} />
    </Screen>
  );
}

function PopulatedCloset({ items }: { items: readonly Item[] }): ReactNode {
  const sortedItems = useSortedItems();
  const [filter, setFilter] = useAtom(closetFilterAtom);
  // The search field echoes each keystroke before the grid renders its result.
  const deferredFilter = useDeferredValue(filter);
  const matchingItems = filterItems(sortedItems, deferredFilter);
  const selection = useItemSelection();
  const { selectedItemIds, selectItems, exitSelection } = selection;

  return (
    <Screen>
      {selectedItemIds ? (
        <SelectionHeader selection={selection} matchingItems={matchingItems} />
      ) : (
        <ClosetHeader
          subtitle={formatCount(matchingItems.length, 'item')}
          onStartSelection={() => selectItems([])}
        />
      )}
      <ItemFilterBar
        items={items}
        filter={filter}
        onChange={setFilter}
        selectedCount={selectedItemIds?.size ?? 0}
      />
      {matchingItems.length > 0 ? (
        <ClosetGrid items={matchingItems} filter={deferredFilter} selection={selection} />
      ) : (
        <NoMatchingItems items={items} filter={deferredFilter} onChange={setFilter} />
      )}
      {selectedItemIds && (
        <SelectionActions
          items={selectRecords(items, [...selectedItemIds])}
          onFinish={exitSelection}
        />
      )}
    </Screen>
  );
}

/** A separate hook is memoized separately, so a filter change does not sort again. */
function useSortedItems(): readonly Item[] {
  const [sortOrder] = useViewPreference('closetSortOrder');
  return sortItems(useAtomValue(itemsAtom), sortOrder, useAtomValue(wearStatisticsAtom));
}
