import { useAtomValue } from 'jotai';
import { useState } from 'react';

import type { Item } from '../../../domain/items/item';
import type { PackingList } from '../../../domain/packing/packing-list';
import { getLinkedItemIds } from '../../../domain/packing/packing-rows';
import {
  createPackingOutfits,
  selectDaywear,
  type PackingOutfits,
} from '../../../domain/suggestions/packing-outfits';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';

export interface PackedOutfits extends PackingOutfits {
  items: Item[];
}

/** Returns the outfits of the daywear that is linked to `packingList`. */
export function usePackedOutfits({
  rows,
  tripType,
  climate,
  startDate,
  endDate,
}: PackingList): PackedOutfits {
  const context = useAtomValue(suggestionContextAtom);
  // Checking a row changes `rows`. The ids keep their reference then, so nothing is recomputed.
  const [itemIds, setItemIds] = useState(() => getLinkedItemIds(rows));
  if (itemIds.join() !== getLinkedItemIds(rows).join()) setItemIds(getLinkedItemIds(rows));

  const items = selectDaywear(context.items, itemIds);
  return {
    items,
    ...createPackingOutfits(items, { tripType, climate, startDate, endDate }, context),
  };
}
