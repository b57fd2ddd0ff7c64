import type { ExcludedItemPair } from '../suggestions/excluded-item-pair';
import { indexRecords } from '../wardrobe/records';
import { acceptTransition, type TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';

/** The result's value is the input of `restoreExcludedPairs`. */
export function clearExcludedPairs(
  wardrobe: Wardrobe,
): TransitionResult<readonly ExcludedItemPair[]> {
  return acceptTransition({ ...wardrobe, excludedItemPairs: [] }, wardrobe.excludedItemPairs);
}

function createPairKey({ itemIds }: ExcludedItemPair): string {
  return [...itemIds].sort().join(' ');
}

/** Skips a pair that has been excluded again, or one of whose items has been deleted. */
export function restoreExcludedPairs(
  wardrobe: Wardrobe,
  clearedPairs: readonly ExcludedItemPair[],
): TransitionResult {
  const itemsById = indexRecords(wardrobe.items);
  const currentKeys = new Set(wardrobe.excludedItemPairs.map(createPairKey));
  const restoredPairs = clearedPairs.filter(
    (pair) =>
      !currentKeys.has(createPairKey(pair)) && pair.itemIds.every((id) => itemsById.has(id)),
  );
  return acceptTransition({
    ...wardrobe,
    excludedItemPairs: [...wardrobe.excludedItemPairs, ...restoredPairs],
  });
}
