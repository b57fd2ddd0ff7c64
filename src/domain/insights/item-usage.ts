import { formatDuration } from '../dates/format-date';
import { countDaysBetween, toLocalDate, type LocalDate } from '../dates/local-date';
import type { Category } from '../items/category';
import type { Item } from '../items/item';
import { compareByNewest } from '../items/sort-items';
import { getItemLastWornOn, getItemWearCount, type WearStatistics } from '../wear/wear-statistics';
import { selectFirstValues } from './select-first-values';

/** Lower ranks sort first. Rank 2 is rarely logged, so its wear data is unreliable. */
const CATEGORY_RANKS: Record<Category, number> = {
  tops: 0,
  bottoms: 0,
  dresses: 0,
  outerwear: 0,
  shoes: 1,
  bags: 1,
  accessories: 1,
  activewear: 2,
  sleepwear: 2,
  swimwear: 2,
};

export interface ItemUsage {
  item: Item;
  wearCount: number;
  /** Also null for an imported item that has a wear count but no date. */
  lastWornOn: LocalDate | null;
  /** Days since `lastWornOn` or, when that is null, since the item's creation. */
  unwornDayCount: number;
}

export interface DatedItemUsage extends ItemUsage {
  lastWornOn: LocalDate;
}

export function calculateItemUsages(
  items: readonly Item[],
  statistics: WearStatistics,
  today: LocalDate,
): ItemUsage[] {
  return items.map((item) => {
    const lastWornOn = getItemLastWornOn(item, statistics);
    return {
      item,
      wearCount: getItemWearCount(item, statistics),
      lastWornOn,
      unwornDayCount: countDaysBetween(lastWornOn ?? toLocalDate(item.createdAt), today),
    };
  });
}

export function isNeverWorn({ wearCount, lastWornOn }: ItemUsage): boolean {
  return wearCount === 0 && lastWornOn === null;
}

/** Orders by category rank, then by descending `unwornDayCount`. */
export function compareByWearPriority(first: ItemUsage, second: ItemUsage): number {
  return (
    CATEGORY_RANKS[first.item.category] - CATEGORY_RANKS[second.item.category] ||
    second.unwornDayCount - first.unwornDayCount ||
    compareByNewest(first.item, second.item)
  );
}

/** Returns "Never worn", "5 months ago" or, when the date is unknown, "Over 5 months ago". */
export function formatLastWear(usage: ItemUsage): string {
  if (isNeverWorn(usage)) return 'Never worn';
  const elapsedTime = `${formatDuration(usage.unwornDayCount)} ago`;
  return usage.lastWornOn === null ? `Over ${elapsedTime}` : elapsedTime;
}

/** Returns up to `maxCount` worn items, by descending `wearCount`. */
export function selectMostWornUsages(usages: readonly ItemUsage[], maxCount: number): ItemUsage[] {
  return selectFirstValues(
    usages.filter(({ wearCount }) => wearCount > 0),
    maxCount,
    (first, second) =>
      second.wearCount - first.wearCount || compareByNewest(first.item, second.item),
  );
}

/** Returns the items worn in the `dayCount` days that end today. */
export function selectRecentUsages(
  usages: readonly ItemUsage[],
  dayCount: number,
): DatedItemUsage[] {
  return usages.filter(
    (usage): usage is DatedItemUsage =>
      usage.lastWornOn !== null && usage.unwornDayCount < dayCount,
  );
}

/** Sorts by descending `lastWornOn`. */
export function sortByLastWear(usages: readonly DatedItemUsage[]): DatedItemUsage[] {
  return [...usages].sort(
    (first, second) =>
      first.unwornDayCount - second.unwornDayCount || compareByNewest(first.item, second.item),
  );
}
