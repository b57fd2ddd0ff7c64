import { useSetAtom } from 'jotai';

import { EMPTY_ITEM_FILTER, type ItemFilter } from '../../domain/items/item-filter';
import { closetFilterAtom } from '../../state/closet-filter';
import { useOpenCloset } from './use-open-closet';

/** Returns a function that opens the Closet with `criteria` as its only filter. */
export function useFilteredClosetLink(): (criteria: Partial<ItemFilter>) => void {
  const openCloset = useOpenCloset();
  const setFilter = useSetAtom(closetFilterAtom);
  return (criteria) => {
    setFilter({ ...EMPTY_ITEM_FILTER, ...criteria });
    openCloset();
  };
}
