import { addDays, countDaysBetween, type LocalDate } from '../dates/local-date';
import { getSeason, type Hemisphere, type Season } from '../dates/season';
import { isAvailable, type Item } from '../items/item';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { getItemLastWornOn, getWearStatistics } from '../wear/wear-statistics';
import { getItemProfile, type ItemProfile } from './item-profile';
import { createPairIndex, type PairIndex } from './pair-index';
import { createPairRules, type PairRules } from './pair-rules';

const RECENT_WEAR_DAY_COUNT = 90;

/** What the rules know about a wardrobe on one day. */
export interface SuggestionContext extends PairRules {
  items: readonly Item[];
  /** The available daywear. */
  candidates: readonly ItemProfile[];
  excludedPairs: PairIndex;
  /** Days since the last wear, by item id. An item that was never worn is absent. */
  idleDayCounts: ReadonlyMap<string, number>;
  /** The `itemIds` of recent wear entries, oldest first. */
  wornOutfits: readonly (readonly string[])[];
  /** The day on which the suggestions are worn. */
  date: LocalDate;
  season: Season;
}

export function isAvailableDaywear(item: Item): boolean {
  return isAvailable(item) && getItemProfile(item).isDaywear;
}

export function createSuggestionContext(
  {
    items,
    wearEntries,
    excludedItemPairs,
  }: Pick<Wardrobe, 'items' | 'wearEntries' | 'excludedItemPairs'>,
  today: LocalDate,
  season: Season,
): SuggestionContext {
  const statistics = getWearStatistics(wearEntries);
  const idleDayCounts = new Map<string, number>();
  for (const item of items) {
    const lastWornOn = getItemLastWornOn(item, statistics);
    if (lastWornOn !== null) idleDayCounts.set(item.id, countDaysBetween(lastWornOn, today));
  }

  const firstRecentDate = addDays(today, -RECENT_WEAR_DAY_COUNT);
  const wornOutfits = statistics.loggedDates
    .slice(-RECENT_WEAR_DAY_COUNT)
    .filter((date) => date >= firstRecentDate)
    .flatMap((date) => statistics.entriesByDate.get(date) ?? [])
    .map((entry) => entry.itemIds);

  const excludedPairs = createPairIndex(excludedItemPairs.map((pair) => pair.itemIds));
  return {
    ...createPairRules(excludedPairs),
    items,
    candidates: items.filter(isAvailableDaywear).map(getItemProfile),
    excludedPairs,
    idleDayCounts,
    wornOutfits,
    date: today,
    season,
  };
}

/** Returns `context` for clothes that are worn on `date` instead of today. */
export function createContextForDate(
  context: SuggestionContext,
  date: LocalDate,
  hemisphere: Hemisphere,
): SuggestionContext {
  return { ...context, date, season: getSeason(date, hemisphere) };
}
