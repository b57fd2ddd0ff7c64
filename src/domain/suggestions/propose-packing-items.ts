import type { BodySlot } from '../flat-lay/body-slot';
import type { Item } from '../items/item';
import { isOptimalForClimate } from './climate-rules';
import { getItemProfile, getProfileItems, isBaseItem } from './item-profile';
import {
  countRequiredOutfits,
  createPackingOutfits,
  getPackingConditions,
  type PackingParameters,
} from './packing-outfits';
import {
  createRandomScorer,
  filterClosestItems,
  MISMATCH_WEIGHTS,
  rankItems,
  sortByScore,
  type Pools,
  type RankedItem,
} from './rank-items';
import {
  createGainCounter,
  scoreVersatility,
  selectVersatileItems,
  type SelectionGroup,
} from './select-versatile-items';
import { createDressCodeRule, suggestOutfit } from './suggest-outfit';
import type { SuggestionContext } from './suggestion-context';

const MAX_EXTRA_CANDIDATES_PER_SLOT = 15;

/** Returns the number of items to pack for each slot, in the order in which they are chosen. */
function calculateSlotCounts(
  packingList: PackingParameters,
  packedOutfitCount: number,
): [BodySlot, number][] {
  const outfitCount = countRequiredOutfits(packingList);
  const outerwearCount = packingList.climate === 'hot' ? 0 : 1;
  if (packedOutfitCount === outfitCount)
    return [
      ['shoes', 1],
      ['outerwear', outerwearCount],
    ];

  const needsVariety = outfitCount >= 4;
  return [
    ['shoes', needsVariety ? 2 : 1],
    ['bottom', Math.floor(outfitCount / 3) + 1],
    ['top', Math.floor(outfitCount / 2) + 1],
    ['onePiece', needsVariety ? 1 : 0],
    ['outerwear', outerwearCount],
    ['midLayer', packingList.climate === 'cold' ? 1 : 0],
  ];
}

function rankUnpackedItems(
  context: SuggestionContext,
  packingList: PackingParameters,
  packedItems: readonly Item[],
  seed: number,
): Pools {
  const packedItemSet = new Set(packedItems);
  const candidates = context.candidates.filter(({ item }) => !packedItemSet.has(item));
  const getRandomScore = createRandomScorer(seed);
  return rankItems(
    { ...context, candidates },
    getPackingConditions(packingList),
    (profile) => scoreVersatility(profile) + getRandomScore(),
  );
}

function selectCoreItems(
  context: SuggestionContext,
  packingList: PackingParameters,
  packedItems: readonly Item[],
  pools: Pools,
): Item[] {
  const pairRule = createDressCodeRule(context, getPackingConditions(packingList));
  const profiles = packedItems.map(getItemProfile);

  function createGroup([slot, count]: [BodySlot, number]): SelectionGroup {
    const packedCount = profiles.filter((profile) => profile.slot === slot).length;
    const suitableItems = pools[slot].filter(({ mismatch }) => mismatch === 0);
    const optimalItems = suitableItems.filter(({ profile }) =>
      isOptimalForClimate(profile, packingList.climate),
    );
    const isRequired = slot === 'shoes' || (slot === 'outerwear' && packingList.climate === 'cold');
    if (isRequired && suitableItems.length === 0) {
      return { candidates: filterClosestItems(pools[slot]), count: 1 - packedCount };
    }
    const missingCount = count - packedCount;
    return {
      candidates: optimalItems.length >= missingCount ? optimalItems : suitableItems,
      count: missingCount,
    };
  }

  const { dailyOutfits } = createPackingOutfits(packedItems, packingList, context);
  const slotCounts = calculateSlotCounts(packingList, dailyOutfits.length);
  // Layers are selected last, so that they are scored against the other selected items.
  const isLayerSlot = ([slot]: [BodySlot, number]): boolean =>
    slot === 'outerwear' || slot === 'midLayer';
  for (const stage of [
    slotCounts.filter((entry) => !isLayerSlot(entry)),
    slotCounts.filter(isLayerSlot),
  ]) {
    profiles.push(...selectVersatileItems(profiles, stage.map(createGroup), pairRule));
  }
  return getProfileItems(profiles);
}

/** Adds tops, bottoms and one-pieces that suit the climate until each day has an outfit. */
function addItemsForUncoveredDays(
  context: SuggestionContext,
  packingList: PackingParameters,
  initialItems: readonly Item[],
  pools: Pools,
): Item[] {
  const countOutfits = (items: readonly Item[]): number =>
    createPackingOutfits(items, packingList, context).dailyOutfits.length;
  const isCandidate = ({ profile, mismatch }: RankedItem): boolean =>
    mismatch < MISMATCH_WEIGHTS.climate && !initialItems.includes(profile.item);
  const candidates = [pools.top, pools.bottom, pools.onePiece].flatMap((pool) =>
    pool.filter(isCandidate).slice(0, MAX_EXTRA_CANDIDATES_PER_SLOT),
  );

  const items = [...initialItems];
  let outfitCount = countOutfits(items);
  for (const { profile } of sortByScore(candidates)) {
    if (outfitCount === countRequiredOutfits(packingList)) break;
    const newOutfitCount = countOutfits([...items, profile.item]);
    if (newOutfitCount > outfitCount) {
      items.push(profile.item);
      outfitCount = newOutfitCount;
    }
  }
  return items;
}

/**
 * Returns `packedItems` and the available items that give each day of `packingList` an outfit. Adds
 * nothing when no outfit is possible.
 */
export function proposePackingItems(
  context: SuggestionContext,
  packingList: PackingParameters,
  packedItems: readonly Item[],
  seed: number,
): Item[] {
  const pools = rankUnpackedItems(context, packingList, packedItems, seed);
  let items = selectCoreItems(context, packingList, packedItems, pools);
  if (createPackingOutfits(items, packingList, context).dailyOutfits.length === 0) {
    // The selected items form no outfit, so the result of `suggestOutfit` replaces them.
    const request = {
      ...getPackingConditions(packingList),
      seed,
      pinnedItemIds: [],
      shownOutfits: [],
    };
    items = [...new Set([...packedItems, ...(suggestOutfit(context, request)?.items ?? [])])];
  }
  items = addItemsForUncoveredDays(context, packingList, items, pools);

  const wornItems = createPackingOutfits(items, packingList, context).dailyOutfits.flat();
  return [...new Set([...packedItems, ...wornItems])];
}

/** Returns the available items of the same slot as `replacedItem`, the most useful first. */
export function listPackingAlternatives(
  context: SuggestionContext,
  packingList: PackingParameters,
  items: readonly Item[],
  replacedItem: Item,
): Item[] {
  const replacedProfile = getItemProfile(replacedItem);
  const keptProfiles = items.map(getItemProfile).filter((profile) => profile !== replacedProfile);
  const countGain = isBaseItem(replacedProfile)
    ? createGainCounter(keptProfiles, context.isMatchingPair)
    : () => 0;
  const pool = rankUnpackedItems(context, packingList, items, 0)[replacedProfile.slot];
  return sortByScore(
    pool.map(({ profile, mismatch, score }) => ({
      profile,
      score: score + (mismatch === 0 ? countGain(profile) : 0),
    })),
  ).map(({ profile }) => profile.item);
}
