import { calculateCostPerWear } from '../items/cost-per-wear';
import type { Item } from '../items/item';
import { compareByNewest } from '../items/sort-items';
import { getItemWearCount, type WearStatistics } from '../wear/wear-statistics';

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

function rankByCostPerWear(items: readonly Item[], statistics: WearStatistics): ItemCost[] {
  return items
    .flatMap((item) => {
      const costPerWear = calculateCostPerWear(item, statistics);
      if (costPerWear === null) return [];
      return { item, costPerWear, wearCount: getItemWearCount(item, statistics) };
    })
    .sort(
      (first, second) =>
        first.costPerWear - second.costPerWear || compareByNewest(first.item, second.item),
    );
}

export function calculateClosetValue(
  items: readonly Item[],
  statistics: WearStatistics,
): ClosetValue {
  const prices = items.map((item) => item.price).filter((price) => price !== null);
  const costs = rankByCostPerWear(items, statistics);
  const middleIndex = Math.ceil(costs.length / 2);
  return {
    totalPrice: prices.reduce((sum, price) => sum + price, 0),
    pricedItemCount: prices.length,
    unpricedItemCount: items.length - prices.length,
    unwornPricedItemCount: prices.length - costs.length,
    lowestCosts: costs.slice(0, Math.min(middleIndex, MAX_RANKED_ITEM_COUNT)),
    highestCosts: costs.slice(middleIndex).slice(-MAX_RANKED_ITEM_COUNT).reverse(),
  };
}
