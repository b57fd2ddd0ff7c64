import { addDays, countDaysBetween, type LocalDate } from '../dates/local-date';
import type { Item } from '../items/item';
import type { PackingList, TripType } from '../packing/packing-list';
import { formatPlannedDays } from '../packing/planned-days';
import { compareCodeUnits } from '../text/compare-text';
import { selectRecords } from '../wardrobe/records';
import type { PlannedOutfit } from '../wear/planned-outfit';
import type { ItemProfile } from './item-profile';
import { suitsDressCodeAsPair, type DressCode } from './occasion-rules';
import {
  combineItems,
  isCombinable,
  type OutfitBase,
  type OutfitCombinations,
} from './outfit-combinations';
import { scorePair, type PairRules } from './pair-rules';
import { sortByScore, type Conditions } from './rank-items';

/** Longer trips repeat their outfits after laundry. */
const LAUNDRY_CYCLE_DAY_COUNT = 7;
const MAX_TOP_WEAR_COUNT = 2;
const MAX_SCHEDULED_DAY_COUNT = 90;

const TRIP_DRESS_CODES: Record<TripType, DressCode> = {
  business: 'work',
  weekend: 'travel',
  beach: 'travel',
  mountains: 'outdoor',
  camping: 'outdoor',
  cruise: 'casual',
  city: 'travel',
  other: 'travel',
};

export type TripFields = Pick<PackingList, 'tripType' | 'climate' | 'startDate' | 'endDate'>;

export interface PackingOutfits {
  combinations: OutfitCombinations;
  /** A different outfit for each day before laundry. Shorter when the items make too few. */
  dailyOutfits: Item[][];
}

export interface ScheduledOutfit {
  date: LocalDate;
  itemIds: string[];
}

export function getTripConditions({ tripType, climate }: TripFields): Conditions {
  return { occasion: TRIP_DRESS_CODES[tripType], climate };
}

export function countTripDays({ startDate, endDate }: TripFields): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function countRequiredOutfits(trip: TripFields): number {
  return Math.min(countTripDays(trip), LAUNDRY_CYCLE_DAY_COUNT);
}

/** Returns those of `itemIds` that can be part of an outfit. */
export function selectDaywear(items: readonly Item[], itemIds: readonly string[]): Item[] {
  return selectRecords(items, itemIds).filter(isCombinable);
}

/** The result does not depend on the order of `items`, so reordering rows changes no day. */
export function createPackingOutfits(
  items: readonly Item[],
  trip: TripFields,
  rules: PairRules,
): PackingOutfits {
  const sortedItems = [...items].sort((first, second) => compareCodeUnits(first.id, second.id));
  const combinations = combineItems(sortedItems, trip.climate, rules);
  const { occasion } = getTripConditions(trip);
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
  while (dailyOutfits.length < countRequiredOutfits(trip)) {
    const [best] = sortByScore(remainingBases.map((base) => ({ base, score: scoreBase(base) })));
    if (!best) break;
    dailyOutfits.push(combinations.completeBase(best.base, scoreRotation));
    remainingBases = remainingBases.filter(
      (base) => base !== best.base && countWears(base[0]) < MAX_TOP_WEAR_COUNT,
    );
  }
  return { combinations, dailyOutfits };
}

/** Assigns `dailyOutfits` to the dates of each laundry cycle. A day without an outfit is absent. */
export function scheduleOutfits(
  dailyOutfits: readonly Item[][],
  trip: TripFields,
): ScheduledOutfit[] {
  const dayCount = Math.min(countTripDays(trip), MAX_SCHEDULED_DAY_COUNT);
  return Array.from({ length: dayCount }, (_value, dayIndex) => ({
    date: addDays(trip.startDate, dayIndex),
    itemIds: dailyOutfits[dayIndex % LAUNDRY_CYCLE_DAY_COUNT]?.map((item) => item.id) ?? [],
  })).filter(({ itemIds }) => itemIds.length > 0);
}

/**
 * Returns the checklist's day captions: those of the list's planned outfits or, before a trip
 * without any, those of `dailyOutfits` once they cover every day.
 */
export function formatDayCaptions(
  packingList: TripFields & Pick<PackingList, 'id'>,
  plannedOutfits: readonly PlannedOutfit[],
  dailyOutfits: readonly Item[][],
  today: LocalDate,
): ReadonlyMap<string, string> {
  const captions = formatPlannedDays(packingList, plannedOutfits);
  const coversEveryDay = dailyOutfits.length === countRequiredOutfits(packingList);
  if (captions.size > 0 || !coversEveryDay || packingList.startDate < today) return captions;
  const schedule = scheduleOutfits(dailyOutfits, packingList);
  return formatPlannedDays(
    packingList,
    schedule.map((day) => ({ ...day, packingListId: packingList.id })),
  );
}
