import { useAtomValue } from 'jotai';

import type { Item } from '../../../domain/items/item';
import { findOutfitWithItems, type Outfit } from '../../../domain/outfits/outfit';
import { proposeOutfitName } from '../../../domain/outfits/outfit-name';
import { outfitsAtom } from '../../../state/wardrobe-atoms';

export interface SuggestedOutfit {
  items: readonly Item[];
  itemIds: string[];
  name: string;
  /** The saved outfit with exactly these items. */
  savedOutfit: Outfit | undefined;
}

export function useSuggestedOutfit(items: readonly Item[]): SuggestedOutfit {
  const outfits = useAtomValue(outfitsAtom);
  const itemIds = items.map((item) => item.id);
  const savedOutfit = findOutfitWithItems(outfits, itemIds);
  return { items, itemIds, name: savedOutfit?.name ?? proposeOutfitName(items, []), savedOutfit };
}
