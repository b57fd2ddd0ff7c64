import type { Category } from '../items/category';
import type { Item } from '../items/item';
import { indexRecords, mapRecords } from '../wardrobe/records';
import { COLLECTION_NAMES, type Wardrobe } from '../wardrobe/wardrobe';

export const FEATURED_ITEM_COUNT = 5;

const FEATURED_CATEGORIES: readonly Category[] = [
  'outerwear',
  'tops',
  'bottoms',
  'dresses',
  'shoes',
  'bags',
];

export function hasRecords(wardrobe: Wardrobe): boolean {
  return COLLECTION_NAMES.some((collection) => wardrobe[collection].length > 0);
}

export function listItemFileNames({ photoFileName, cutoutFileName }: Item): string[] {
  return [photoFileName, cutoutFileName].filter((fileName) => fileName !== null);
}

/** Counts a photo and its cut-out once. */
export function countPhotos(items: readonly Item[]): number {
  return items.filter((item) => item.photoFileName !== null).length;
}

/** Returns the `items` that reference a file which is not among `fileNames`. */
export function findItemsWithMissingPhotos(
  items: readonly Item[],
  fileNames: readonly string[],
): Item[] {
  const availableFileNames = new Set(fileNames);
  return items.filter((item) =>
    listItemFileNames(item).some((fileName) => !availableFileNames.has(fileName)),
  );
}

/** Clears each `photoFileName` that is not among `fileNames`. */
export function removeMissingPhotos(wardrobe: Wardrobe, fileNames: readonly string[]): Wardrobe {
  const availableFileNames = new Set([null, ...fileNames]);
  const items = mapRecords(wardrobe.items, (item) =>
    availableFileNames.has(item.photoFileName) ? item : { ...item, photoFileName: null },
  );
  return { ...wardrobe, items };
}

/** Returns the items of `wardrobe` that `replacement` does not contain. */
export function findRemovedItems(wardrobe: Wardrobe, replacement: Wardrobe): Item[] {
  const replacementItemsById = indexRecords(replacement.items);
  return wardrobe.items.filter((item) => !replacementItemsById.has(item.id));
}

/** Selects up to FEATURED_ITEM_COUNT items: one for each category first, favorites preferred. */
export function selectFeaturedItems(items: readonly Item[]): Item[] {
  const candidates = [...items.filter((item) => item.favorite), ...items];
  const categoryItems = FEATURED_CATEGORIES.map((category) =>
    candidates.find((item) => item.category === category),
  ).filter((item) => item !== undefined);
  const featuredItems = new Set([...categoryItems, ...items.slice(0, FEATURED_ITEM_COUNT)]);
  return [...featuredItems].slice(0, FEATURED_ITEM_COUNT);
}
