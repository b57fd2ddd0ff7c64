import { CATEGORIES } from '../items/category';
import type { Item } from '../items/item';
import { selectRecords } from '../wardrobe/records';
import type { Capsule } from './capsule';

/** Returns the items of `capsule` in category order. */
export function selectCapsuleItems(capsule: Capsule, items: readonly Item[]): Item[] {
  return selectRecords(items, capsule.itemIds).sort(
    (first, second) => CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category),
  );
}
