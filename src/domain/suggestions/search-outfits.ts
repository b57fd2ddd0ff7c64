import type { ItemProfile } from './item-profile';
import type { PairIndex } from './pair-index';
import { getOnlySeason, type PairRule } from './pair-rules';
import { rankForOutfit, type RankedItem, type scoreWithOutfit } from './rank-items';

const MAX_SEARCH_CANDIDATE_COUNT = 30;

type Pool = readonly RankedItem[];

export function isCompatibleWithOutfit(
  profile: ItemProfile,
  outfit: readonly ItemProfile[],
  pairRule: PairRule,
): boolean {
  return outfit.every((outfitItem) => pairRule(profile, outfitItem));
}

/** Two items of one slot with equal keys give the same results in `isAllowedPair`. */
function getEquivalenceKey(profile: ItemProfile, excludedPairs: PairIndex): string {
  if (excludedPairs.has(profile.item.id)) return profile.item.id;
  const season = getOnlySeason(profile) ?? 'several seasons';
  return profile.hasPattern ? `${season} with pattern` : season;
}

/**
 * Bounds the search: returns the first items of `pool` that are compatible with `outfit`, and one
 * more for each equivalence key that those lack. No outfit that `isAllowedPair` permits becomes
 * impossible.
 */
export function selectSearchCandidates(
  pool: Pool,
  outfit: readonly ItemProfile[],
  pairRule: PairRule,
  excludedPairs: PairIndex,
): RankedItem[] {
  const candidates: RankedItem[] = [];
  const keys = new Set<string>();
  for (const entry of pool) {
    const key = getEquivalenceKey(entry.profile, excludedPairs);
    const hasCapacity = candidates.length < MAX_SEARCH_CANDIDATE_COUNT || !keys.has(key);
    if (hasCapacity && isCompatibleWithOutfit(entry.profile, outfit, pairRule)) {
      candidates.push(entry);
      keys.add(key);
    }
  }
  return candidates;
}

/** True when two of `pools` have no pair that passes `pairRule`, so that a search must fail. */
export function hasIncompatiblePools(pools: readonly Pool[], pairRule: PairRule): boolean {
  const hasValidPair = (firstPool: Pool, secondPool: Pool): boolean =>
    firstPool.some((first) => secondPool.some((second) => pairRule(first.profile, second.profile)));
  return pools.some((pool, index) =>
    pools.slice(index + 1).some((laterPool) => !hasValidPair(pool, laterPool)),
  );
}

/** Yields `outfit` with one item of each of `pools`, depth first and best first. */
export function* searchOutfits(
  outfit: readonly ItemProfile[],
  pools: readonly Pool[],
  pairRule: PairRule,
  getScore?: typeof scoreWithOutfit,
): Generator<readonly ItemProfile[], undefined> {
  const [pool, ...laterPools] = pools;
  if (!pool) {
    yield outfit;
    return;
  }
  if (laterPools.some((laterPool) => laterPool.length === 0)) return;

  for (const { profile } of rankForOutfit(pool, outfit, getScore)) {
    const remainingPools = laterPools.map((laterPool) =>
      laterPool.filter((entry) => pairRule(entry.profile, profile)),
    );
    yield* searchOutfits([...outfit, profile], remainingPools, pairRule, getScore);
  }
}
