import { isArchived, type Item } from '../items/item';
import { countPhotos } from '../items/photo-files';
import { formatCount, formatNumber } from '../text/format-count';
import { indexRecords } from '../wardrobe/records';
import { COLLECTION_NAMES, type Wardrobe } from '../wardrobe/wardrobe';
import { getWearStatistics } from '../wear/wear-statistics';

export interface WardrobeSummary {
  /** The count that the Closet shows. */
  activeItemCount: number;
  archivedItemCount: number;
  photoCount: number;
  outfitCount: number;
  loggedDayCount: number;
  capsuleCount: number;
  packingListCount: number;
}

export function summarizeWardrobe(wardrobe: Wardrobe): WardrobeSummary {
  const archivedItemCount = wardrobe.items.filter(isArchived).length;
  return {
    activeItemCount: wardrobe.items.length - archivedItemCount,
    archivedItemCount,
    photoCount: countPhotos(wardrobe.items),
    outfitCount: wardrobe.outfits.length,
    loggedDayCount: getWearStatistics(wardrobe.wearEntries).loggedDates.length,
    capsuleCount: wardrobe.capsules.length,
    packingListCount: wardrobe.packingLists.length,
  };
}

/** Returns "80 items", "2 archived items" or "80 items and 2 archived". */
export function formatItemCounts(items: readonly Item[]): string {
  const archivedItemCount = items.filter(isArchived).length;
  const activeItemCount = items.length - archivedItemCount;
  if (archivedItemCount === 0) return formatCount(activeItemCount, 'item');
  if (activeItemCount === 0) return formatCount(archivedItemCount, 'archived item');
  return `${formatCount(activeItemCount, 'item')} and ${formatNumber(archivedItemCount)} archived`;
}

export function hasRecords(wardrobe: Wardrobe): boolean {
  return COLLECTION_NAMES.some((collection) => wardrobe[collection].length > 0);
}

/** Returns the items of `wardrobe` that `replacement` does not contain. */
export function findRemovedItems(wardrobe: Wardrobe, replacement: Wardrobe): Item[] {
  const replacementItemsById = indexRecords(replacement.items);
  return wardrobe.items.filter((item) => !replacementItemsById.has(item.id));
}
