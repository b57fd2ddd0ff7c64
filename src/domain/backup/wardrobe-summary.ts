import type { Item } from '../items/item';
import { indexRecords } from '../wardrobe/records';
import { COLLECTION_NAMES, type Wardrobe } from '../wardrobe/wardrobe';

export function hasRecords(wardrobe: Wardrobe): boolean {
  return COLLECTION_NAMES.some((collection) => wardrobe[collection].length > 0);
}

/** Returns the items of `wardrobe` that `replacement` does not contain. */
export function findRemovedItems(wardrobe: Wardrobe, replacement: Wardrobe): Item[] {
  const replacementItemsById = indexRecords(replacement.items);
  return wardrobe.items.filter((item) => !replacementItemsById.has(item.id));
}
