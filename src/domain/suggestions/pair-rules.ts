import type { Season } from '../dates/season';
import { haveSlotConflict, type ItemProfile } from './item-profile';
import { hasPair, type PairIndex } from './pair-index';
import { hasStyleConflict } from './style-conflicts';

/** Returns whether two items may be in one outfit. */
export type PairRule = (first: ItemProfile, second: ItemProfile) => boolean;

export interface PairRules {
  /** The rules that no suggestion breaks. */
  isAllowedPair: PairRule;
  /** `isAllowedPair` and the style rules, which are relaxed only when no outfit satisfies them. */
  isMatchingPair: PairRule;
}

export function getOnlySeason({ item }: ItemProfile): Season | undefined {
  return item.seasons.length === 1 ? item.seasons[0] : undefined;
}

function isSummerWithWinter(first: ItemProfile, second: ItemProfile): boolean {
  return getOnlySeason(first) === 'summer' && getOnlySeason(second) === 'winter';
}

export function createPairRules(excludedPairs: PairIndex): PairRules {
  const isAllowedPair: PairRule = (first, second) =>
    !haveSlotConflict(first.slot, second.slot) &&
    !(first.hasPattern && second.hasPattern) &&
    !isSummerWithWinter(first, second) &&
    !isSummerWithWinter(second, first) &&
    !hasPair(excludedPairs, first.item.id, second.item.id);
  return {
    isAllowedPair,
    isMatchingPair: (first, second) =>
      isAllowedPair(first, second) && !hasStyleConflict(first, second),
  };
}

/** Caches `pairRule`, for callers that test the same pairs many times. */
export function memoizePairRule(pairRule: PairRule): PairRule {
  const cache = new Map<ItemProfile, Map<ItemProfile, boolean>>();
  return (first, second) => {
    const cachedResult = cache.get(first)?.get(second);
    if (cachedResult !== undefined) return cachedResult;
    const result = pairRule(first, second);
    cache.set(first, (cache.get(first) ?? new Map<ItemProfile, boolean>()).set(second, result));
    return result;
  };
}
