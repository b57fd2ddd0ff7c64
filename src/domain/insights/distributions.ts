import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { countValues } from '../collections/count-values';
import { COLOR_KEYS, type ColorKey } from '../colors/palette';
import { parseLocalDate, toLocalDate, type LocalDate } from '../dates/local-date';
import { CATEGORIES, type Category } from '../items/category';
import type { Item } from '../items/item';
import type { ItemUsage } from './item-usage';

const GROWTH_MONTH_COUNT = 12;

// These are type aliases because an interface is not assignable to the charts' data constraint.
export type CategoryCount = { category: Category; itemCount: number; mostWornItem: Item };
export type ColorCount = { colorKey: ColorKey; itemCount: number };
export type MonthCount = { firstDate: LocalDate; itemCount: number };

function compareByItemCount(first: { itemCount: number }, second: { itemCount: number }): number {
  return second.itemCount - first.itemCount;
}

/** Lists the categories that have an item, largest first. */
export function countItemsByCategory(usages: readonly ItemUsage[]): CategoryCount[] {
  return CATEGORIES.flatMap((category) => {
    const categoryUsages = usages.filter(({ item }) => item.category === category);
    if (categoryUsages.length === 0) return [];
    const mostWornUsage = categoryUsages.reduce((maxUsage, usage) =>
      usage.wearCount > maxUsage.wearCount ? usage : maxUsage,
    );
    return { category, itemCount: categoryUsages.length, mostWornItem: mostWornUsage.item };
  }).sort(compareByItemCount);
}

/** Lists the colors in use, most frequent first. As in the Closet filter, each of an item's colors counts. */
export function countItemsByColor(items: readonly Item[]): ColorCount[] {
  const itemCounts = countValues(items.flatMap((item) => item.colors));
  return COLOR_KEYS.map((colorKey) => ({ colorKey, itemCount: itemCounts.get(colorKey) ?? 0 }))
    .filter(({ itemCount }) => itemCount > 0)
    .sort(compareByItemCount);
}

/** Counts the items created in each of the local months that end with today's, oldest first. */
export function countItemsByMonth(items: readonly Item[], today: LocalDate): MonthCount[] {
  const currentMonthStart = startOfMonth(parseLocalDate(today));
  return Array.from({ length: GROWTH_MONTH_COUNT }, (_, index) => {
    const monthStart = addMonths(currentMonthStart, index + 1 - GROWTH_MONTH_COUNT);
    const startTimestamp = monthStart.toISOString();
    const endTimestamp = addMonths(monthStart, 1).toISOString();
    const monthItems = items.filter(
      ({ createdAt }) => createdAt >= startTimestamp && createdAt < endTimestamp,
    );
    return { firstDate: toLocalDate(monthStart), itemCount: monthItems.length };
  });
}
