import { ACTION_POINTS, awardPoints } from '../rewards/points';
import { replaceRecord, resolveReference } from '../wardrobe/records';
import { rejectTransition, type TransitionContext } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { PackingList, PackingRow } from './packing-list';
import { isFullyChecked } from './packing-rows';

export const PACKING_LIST_NOT_FOUND = rejectTransition(
  'packingListNotFound',
  'That trip no longer exists',
);

export function findPackingList(
  wardrobe: Wardrobe,
  packingListId: string,
): PackingList | undefined {
  return wardrobe.packingLists.find(({ id }) => id === packingListId);
}

export function replacePackingList(wardrobe: Wardrobe, packingList: PackingList): Wardrobe {
  return { ...wardrobe, packingLists: replaceRecord(wardrobe.packingLists, packingList) };
}

/**
 * Stores `packingList`. The first time that all its rows are checked, sets `completedAt` and awards
 * the points.
 */
export function savePackingList(
  wardrobe: Wardrobe,
  packingList: PackingList,
  context: TransitionContext,
): Wardrobe {
  if (packingList.completedAt !== null || !isFullyChecked(packingList.rows)) {
    return replacePackingList(wardrobe, packingList);
  }
  return awardPoints(
    replacePackingList(wardrobe, { ...packingList, completedAt: context.now }),
    ACTION_POINTS.completePackingList,
  );
}

/** Sets `itemId` to null when that item is not in `wardrobe`. */
export function unlinkMissingItem(wardrobe: Wardrobe, row: PackingRow): PackingRow {
  const itemId = resolveReference(wardrobe.items, row.itemId);
  return itemId === row.itemId ? row : { ...row, itemId };
}
