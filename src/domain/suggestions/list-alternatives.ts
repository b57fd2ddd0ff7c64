import type { Item } from '../items/item';
import { getItemProfile } from './item-profile';
import { MISMATCH_WEIGHTS, rankForOutfit, rankItems, type Conditions } from './rank-items';
import { createRotation } from './rotation';
import { selectSearchCandidates } from './search-outfits';
import type { SuggestionContext } from './suggestion-context';

/** Returns the items that can replace `replacedItem` in `outfitItems`, best first. */
export function listAlternatives(
  context: SuggestionContext,
  conditions: Conditions,
  outfitItems: readonly Item[],
  replacedItem: Item,
): Item[] {
  const { slot } = getItemProfile(replacedItem);
  const keptItems = outfitItems.filter((item) => item.id !== replacedItem.id).map(getItemProfile);
  const candidates = context.candidates.filter(
    (profile) => profile.slot === slot && profile.item.id !== replacedItem.id,
  );
  const pool = rankItems(
    { ...context, candidates },
    conditions,
    createRotation(context, []).scoreItem,
  )[slot];

  const climatePool = pool.filter(({ mismatch }) => mismatch < MISMATCH_WEIGHTS.climate);
  const matchingItems = selectSearchCandidates(
    climatePool,
    keptItems,
    context.isMatchingPair,
    context.excludedPairs,
  );
  const alternatives =
    matchingItems.length > 0
      ? matchingItems
      : selectSearchCandidates(pool, keptItems, context.isAllowedPair, context.excludedPairs);
  return rankForOutfit(alternatives, keptItems).map(({ profile }) => profile.item);
}
