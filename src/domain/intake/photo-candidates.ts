import type { ColorKey } from '../colors/palette';
import type { Item } from '../items/item';
import { EMPTY_ITEM_FILTER, filterItems } from '../items/item-filter';
import { sortItemsByNewest } from '../items/sort-items';

/** Lists the items that are not archived and have no photo, newest first. */
export function listItemsWithoutPhoto(items: readonly Item[]): Item[] {
  return filterItems(sortItemsByNewest(items), { ...EMPTY_ITEM_FILTER, isWithoutPhotoOnly: true });
}

/** Lists the `items` that have `colorKey`. Those with it as their main color come first. */
export function listColorMatches(items: readonly Item[], colorKey: ColorKey): Item[] {
  return items
    .filter((item) => item.colors.includes(colorKey))
    .sort((first, second) => first.colors.indexOf(colorKey) - second.colors.indexOf(colorKey));
}
