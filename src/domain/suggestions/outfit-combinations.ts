import { isArchived, type Item } from '../items/item';
import type { Climate } from '../packing/packing-list';
import { getItemProfile, getProfileItems, type ItemProfile } from './item-profile';
import { addOptionalItems } from './optional-items';
import { memoizePairRule, type PairRule, type PairRules } from './pair-rules';
import { createRandomScorer, groupIntoPools, type Pools, type RankedItem } from './rank-items';
import { isCompatibleWithOutfit, searchOutfits } from './search-outfits';

/** Counting stops here. A capsule of 60 items has at most 900. */
export const MAX_COMBINATION_COUNT = 1000;

/** A top and a bottom, in that order, or a one-piece. */
export type OutfitBase = readonly [ItemProfile] | readonly [ItemProfile, ItemProfile];

/** The outfits of a fixed set of items. Other shoes or another layer do not make another outfit. */
export interface OutfitCombinations {
  bases: OutfitBase[];
  /** Adds shoes, layers and accessories to `base`, preferring those with a high `getScore`. */
  completeBase: (base: OutfitBase, getScore: (profile: ItemProfile) => number) => Item[];
}

/**
 * Includes items in the laundry or in storage, because capsules and packing lists are for later
 * use.
 */
export function isCombinable(item: Item): boolean {
  return getItemProfile(item).isDaywear && !isArchived(item);
}

/** Returns the pools of the slots that each outfit must fill besides its base. */
function getRequiredPools(pools: Pools, climate: Climate): RankedItem[][] {
  const layers = pools.outerwear.length > 0 ? pools.outerwear : pools.midLayer;
  return [pools.shoes, climate === 'cold' ? layers : []].filter((pool) => pool.length > 0);
}

function canCompleteOutfit(
  outfit: readonly ItemProfile[],
  pools: readonly RankedItem[][],
  pairRule: PairRule,
): boolean {
  const [pool, ...laterPools] = pools;
  if (!pool) return true;
  return pool.some(
    ({ profile }) =>
      isCompatibleWithOutfit(profile, outfit, pairRule) &&
      canCompleteOutfit([...outfit, profile], laterPools, pairRule),
  );
}

/** Consecutive bases differ in both top and bottom where possible. */
function listBases(pools: Pools, climate: Climate, pairRule: PairRule): OutfitBase[] {
  const requiredPools = getRequiredPools(pools, climate);
  const bases: OutfitBase[] = [];
  const roundCount = Math.max(pools.bottom.length, pools.onePiece.length);
  for (let round = 0; round < roundCount && bases.length < MAX_COMBINATION_COUNT; round += 1) {
    const tops = round < pools.bottom.length ? pools.top : [];
    const candidates = tops.flatMap(({ profile: top }, topIndex): OutfitBase[] => {
      const bottom = pools.bottom[(topIndex + round) % pools.bottom.length]?.profile;
      return bottom && pairRule(top, bottom) ? [[top, bottom]] : [];
    });
    const onePiece = pools.onePiece[round]?.profile;
    if (onePiece) candidates.push([onePiece]);
    bases.push(...candidates.filter((base) => canCompleteOutfit(base, requiredPools, pairRule)));
  }
  return bases.slice(0, MAX_COMBINATION_COUNT);
}

/** Like a suggestion, the result ignores the style rules only when they leave no outfit. */
export function combineItems(
  items: readonly Item[],
  climate: Climate,
  rules: PairRules,
): OutfitCombinations {
  const profiles = items.filter(isCombinable).map(getItemProfile);
  const createPools = (getScore: (profile: ItemProfile) => number): Pools =>
    groupIntoPools(profiles.map((profile) => ({ profile, mismatch: 0, score: getScore(profile) })));

  const unrankedPools = createPools(() => 0);
  const isMatchingPair = memoizePairRule(rules.isMatchingPair);
  const matchingBases = listBases(unrankedPools, climate, isMatchingPair);
  const pairRule = matchingBases.length > 0 ? isMatchingPair : rules.isAllowedPair;

  return {
    bases: matchingBases.length > 0 ? matchingBases : listBases(unrankedPools, climate, pairRule),
    completeBase(base, getScore) {
      const pools = createPools(getScore);
      const requiredPools = getRequiredPools(pools, climate).map((pool) =>
        pool.filter(({ profile }) => isCompatibleWithOutfit(profile, base, pairRule)),
      );
      const outfit = searchOutfits(base, requiredPools, pairRule).next().value ?? base;
      return getProfileItems(addOptionalItems(outfit, pools, climate, isMatchingPair));
    },
  };
}

/** Returns the complete outfit at `index`, the same on every call. */
export function getCombinationItems(
  { bases, completeBase }: OutfitCombinations,
  index: number,
): Item[] {
  const base = bases[index];
  return base ? completeBase(base, createRandomScorer(index)) : [];
}
