import { countDaysBetween } from '../dates/local-date';
import type { Item } from '../items/item';
import type { PackingList, TripType } from '../packing/packing-list';
import { compareCodeUnits } from '../text/compare-text';
import { selectRecords } from '../wardrobe/records';
import type { ItemProfile } from './item-profile';
import { suitsDressCodeAsPair, type DressCode } from './occasion-rules';
import {
  combineItems,
  isCombinable,
  type OutfitBase,
  type OutfitCombinations,
} from './outfit-combinations';
import type { PairRules } from './pair-rules';
import { scorePair } from './pair-score';
import { sortByScore, type Conditions } from './rank-items';

/** A packing list with more days repeats its outfits. */
export const LAUNDRY_CYCLE_DAY_COUNT = 7;
const MAX_TOP_WEAR_COUNT = 2;

const DRESS_CODES_BY_TRIP_TYPE: Record<TripType, DressCode> = {
  business: 'work',
  weekend: 'travel',
  beach: 'travel',
  mountains: 'outdoor',
  camping: 'outdoor',
  cruise: 'casual',
  city: 'travel',
  other: 'travel',
};

export type PackingParameters = Pick<PackingList, 'tripType' | 'climate' | 'startDate' | 'endDate'>;

export interface PackingOutfits {
  combinations: OutfitCombinations;
  /** A different outfit for each day before laundry. Shorter when the items make too few. */
  dailyOutfits: Item[][];
}

export function getPackingConditions({ tripType, climate }: PackingParameters): Conditions {
  return { occasion: DRESS_CODES_BY_TRIP_TYPE[tripType], climate };
}

export function countPackingDays({ startDate, endDate }: PackingParameters): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function countRequiredOutfits(packingList: PackingParameters): number {
  return Math.min(countPackingDays(packingList), LAUNDRY_CYCLE_DAY_COUNT);
}

/** Returns those of `itemIds` that can be part of an outfit. */
export function selectDaywear(items: readonly Item[], itemIds: readonly string[]): Item[] {
  return selectRecords(items, itemIds).filter(isCombinable);
}

/** The result does not depend on the order of `items`, so reordering rows changes no day. */
export function createPackingOutfits(
  items: readonly Item[],
  packingList: PackingParameters,
  rules: PairRules,
): PackingOutfits {
  const sortedItems = [...items].sort((first, second) => compareCodeUnits(first.id, second.id));
  const combinations = combineItems(sortedItems, packingList.climate, rules);
  const { occasion } = getPackingConditions(packingList);
  const dailyOutfits: Item[][] = [];
  const countWears = ({ item }: ItemProfile): number =>
    dailyOutfits.filter((outfit) => outfit.includes(item)).length;
  const scoreRotation = (profile: ItemProfile): number =>
    -3 * countWears(profile) - (dailyOutfits.at(-1)?.includes(profile.item) ? 2 : 0);

  function scoreBase([top, bottom]: OutfitBase): number {
    if (!bottom) return -1;
    const dressCodePenalty = suitsDressCodeAsPair(top, bottom, occasion) ? 0 : 10;
    return (
      2 * scoreRotation(top) + scoreRotation(bottom) + scorePair(top, bottom) - dressCodePenalty
    );
  }

  let remainingBases = combinations.bases;
  while (dailyOutfits.length < countRequiredOutfits(packingList)) {
    const [best] = sortByScore(remainingBases.map((base) => ({ base, score: scoreBase(base) })));
    if (!best) break;
    dailyOutfits.push(combinations.completeBase(best.base, scoreRotation));
    remainingBases = remainingBases.filter(
      (base) => base !== best.base && countWears(base[0]) < MAX_TOP_WEAR_COUNT,
    );
  }
  return { combinations, dailyOutfits };
}
