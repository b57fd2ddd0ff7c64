import { useAtomValue } from 'jotai';

import type { Item } from '../../../domain/items/item';
import type { Outfit } from '../../../domain/outfits/outfit';
import { proposeOutfitName } from '../../../domain/outfits/outfit-name';
import { haveSameIds } from '../../../domain/wardrobe/have-same-ids';
import type { WearSelection } from '../../../domain/wear/wear-selection';
import { outfitsAtom } from '../../../state/wardrobe-atoms';

export interface SuggestedOutfit {
  items: readonly Item[];
  name: string;
  /** The saved outfit with exactly these items. */
  savedOutfit: Outfit | undefined;
  selection: WearSelection;
}

export function useSuggestedOutfit(items: readonly Item[]): SuggestedOutfit {
  const outfits = useAtomValue(outfitsAtom);
  const itemIds = items.map((item) => item.id);
  const savedOutfit = outfits.find((outfit) => haveSameIds(outfit.itemIds, itemIds));
  return {
    items,
    name: savedOutfit?.name ?? proposeOutfitName(items, []),
    savedOutfit,
    selection: savedOutfit ? { outfitId: savedOutfit.id } : { itemIds },
  };
}
