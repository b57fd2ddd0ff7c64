import { getItemWearCount, type WearStatistics } from '../wear/wear-statistics';
import type { Item } from './item';

/** Returns null when `item` has no price or was never worn. */
export function calculateCostPerWear(item: Item, statistics: WearStatistics): number | null {
  const wearCount = getItemWearCount(item, statistics);
  return item.price === null || wearCount === 0 ? null : item.price / wearCount;
}
