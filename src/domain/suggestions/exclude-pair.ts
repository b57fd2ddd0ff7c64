import { ITEM_NOT_FOUND } from '../items/item-transitions';
import { haveSameIds } from '../wardrobe/have-same-ids';
import { removeRecord, selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { ExcludedItemPair } from './excluded-item-pair';

export function excludeItemPair(
  wardrobe: Wardrobe,
  itemIds: ExcludedItemPair['itemIds'],
  context: TransitionContext,
): TransitionResult<ExcludedItemPair> {
  if (selectRecords(wardrobe.items, itemIds).length < itemIds.length) return ITEM_NOT_FOUND;
  if (wardrobe.excludedItemPairs.some((pair) => haveSameIds(itemIds, pair.itemIds))) {
    return rejectTransition('alreadyExcluded', "You've already ruled out that pair");
  }
  const pair = { id: context.generateId(), itemIds };
  return acceptTransition(
    { ...wardrobe, excludedItemPairs: [...wardrobe.excludedItemPairs, pair] },
    pair,
  );
}

/** The inverse of `excludeItemPair`. */
export function allowItemPair(wardrobe: Wardrobe, pair: ExcludedItemPair): TransitionResult {
  return acceptTransition({
    ...wardrobe,
    excludedItemPairs: removeRecord(wardrobe.excludedItemPairs, pair.id),
  });
}
