import type { Item } from '../items/item';
import { sortItemsByCategory } from '../items/sort-items-by-category';
import { selectRecords } from '../wardrobe/records';
import type { Capsule } from './capsule';

/** Returns the items of `capsule` in category order. */
export function selectCapsuleItems(capsule: Capsule, items: readonly Item[]): Item[] {
  return sortItemsByCategory(selectRecords(items, capsule.itemIds));
}
