import type { Item } from '../items/item';
import { listItemFileNames } from '../items/photo-files';
import { mapRecords } from '../wardrobe/records';
import type { Wardrobe } from '../wardrobe/wardrobe';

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
  const availableFileNames = new Set(fileNames);
  const items = mapRecords(wardrobe.items, (item) =>
    item.photoFileName === null || availableFileNames.has(item.photoFileName)
      ? item
      : { ...item, photoFileName: null },
  );
  return { ...wardrobe, items };
}
