import { indexRecords } from './records';
import type { Wardrobe } from './wardrobe';

/** Returns `itemIds` without duplicates and without the ids of deleted items. */
export function filterExistingItemIds(wardrobe: Wardrobe, itemIds: readonly string[]): string[] {
  const itemsById = indexRecords(wardrobe.items);
  return [...new Set(itemIds)].filter((itemId) => itemsById.has(itemId));
}
