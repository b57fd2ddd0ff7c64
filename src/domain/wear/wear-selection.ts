import type { LocalDate } from '../dates/local-date';
import { ITEM_NOT_FOUND } from '../items/item-transitions';
import { isIncomplete } from '../outfits/outfit';
import { OUTFIT_NOT_FOUND } from '../outfits/outfit-transitions';
import { filterExistingItemIds } from '../wardrobe/existing-item-ids';
import { indexRecords } from '../wardrobe/records';
import {
  rejectTransition,
  type RejectedTransition,
  type TransitionContext,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { WearEntry } from './wear-entry';

/** What the user logs or plans: a saved outfit, or loose items. */
export type WearSelection = { outfitId: string } | { itemIds: readonly string[] };

const OUTFIT_INCOMPLETE = rejectTransition(
  'outfitIncomplete',
  'Add an item to this outfit before you wear it',
);

/** Creates an entry with the items that `selection` has now. */
export function createWearEntry(
  wardrobe: Wardrobe,
  selection: WearSelection,
  date: LocalDate,
  context: TransitionContext,
): WearEntry | RejectedTransition {
  const fields = { id: context.generateId(), date, createdAt: context.now };
  if ('itemIds' in selection) {
    const itemIds = filterExistingItemIds(wardrobe, selection.itemIds);
    return itemIds.length > 0 ? { ...fields, itemIds, outfitId: null } : ITEM_NOT_FOUND;
  }

  const outfit = indexRecords(wardrobe.outfits).get(selection.outfitId);
  if (!outfit) return OUTFIT_NOT_FOUND;
  if (isIncomplete(outfit)) return OUTFIT_INCOMPLETE;
  return { ...fields, itemIds: outfit.itemIds, outfitId: outfit.id };
}

/** True when other `records` of the same date have the candidate's outfit, or all of its loose items. */
export function isDuplicateRecord(records: readonly WearEntry[], candidate: WearEntry): boolean {
  const sameDayRecords = records.filter(
    (record) => record.date === candidate.date && record.id !== candidate.id,
  );
  if (candidate.outfitId !== null) {
    return sameDayRecords.some((record) => record.outfitId === candidate.outfitId);
  }
  const sameDayItemIds = new Set(sameDayRecords.flatMap((record) => record.itemIds));
  return candidate.itemIds.every((itemId) => sameDayItemIds.has(itemId));
}
