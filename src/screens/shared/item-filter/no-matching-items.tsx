import type { ReactNode } from 'react';

import { NoResultsState } from '../../../components/layout/no-results-state';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import type { Item } from '../../../domain/items/item';
import { EMPTY_ITEM_FILTER, filterItems, type ItemFilter } from '../../../domain/items/item-filter';
import { formatCount } from '../../../domain/text/format-count';

interface NoMatchingItemsProps {
  /** The unfiltered items. */
  items: readonly Item[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

/** The no-results state. It also offers the archived items that match `filter`. */
export function NoMatchingItems({ items, filter, onChange }: NoMatchingItemsProps): ReactNode {
  const hasCompactHeight = useHasCompactHeight();
  const archiveFilter: ItemFilter = { ...filter, availabilityStatuses: ['archived'] };
  const archivedCount = filterItems(items, archiveFilter).length;
  const archiveAction = {
    label: `Show ${formatCount(archivedCount, 'archived item')}`,
    onPress: () => onChange(archiveFilter),
  };
  return (
    <NoResultsState
      hasArtwork={!hasCompactHeight}
      title="No items match"
      message="Try another word or fewer filters."
      action={{ label: 'Show all items', onPress: () => onChange(EMPTY_ITEM_FILTER) }}
      secondaryAction={archivedCount > 0 ? archiveAction : undefined}
    />
  );
}
