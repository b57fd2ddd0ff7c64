import { sumValues } from '../collections/sum-values';
import { calculateCostPerWear } from '../items/cost-per-wear';
import type { Item } from '../items/item';
import { compareByNewest } from '../items/sort-items';
import { getItemWearCount, type WearStatistics } from '../wear/wear-statistics';
import { selectFirstValues } from './select-first-values';

const MAX_RANKED_ITEM_COUNT = 3;

export interface ItemCost {
  item: Item;
  wearCount: number;
  costPerWear: number;
}

export interface ClosetValue {
  totalPrice: number;
  pricedItemCount: number;
  unpricedItemCount: number;
  /** Items that have a price but no wear, and therefore no cost per wear. */
  unwornPricedItemCount: number;
  /** Ascending. It shares no item with `highestCosts`. */
  lowestCosts: ItemCost[];
  /** Descending. */
  highestCosts: ItemCost[];
}

function listItemCosts(items: readonly Item[], statistics: WearStatistics): ItemCost[] {
  return items.flatMap((item) => {
    const costPerWear = calculateCostPerWear(item, statistics);
    if (costPerWear === null) return [];
    return { item, costPerWear, wearCount: getItemWearCount(item, statistics) };
  });
}

function compareByCostPerWear(first: ItemCost, second: ItemCost): number {
  return first.costPerWear - second.costPerWear || compareByNewest(first.item, second.item);
}

export function calculateClosetValue(
  items: readonly Item[],
  statistics: WearStatistics,
): ClosetValue {
  const prices = items.map((item) => item.price).filter((price) => price !== null);
  const costs = listItemCosts(items, statistics);
  const lowestCount = Math.min(Math.ceil(costs.length / 2), MAX_RANKED_ITEM_COUNT);
  const highestCount = Math.min(Math.floor(costs.length / 2), MAX_RANKED_ITEM_COUNT);
  return {
    totalPrice: sumValues(prices),
    pricedItemCount: prices.length,
    unpricedItemCount: items.length - prices.length,
    unwornPricedItemCount: prices.length - costs.length,
    lowestCosts: selectFirstValues(costs, lowestCount, compareByCostPerWear),
    highestCosts: selectFirstValues(costs, highestCount, (first, second) =>
      compareByCostPerWear(second, first),
    ),
  };
}
