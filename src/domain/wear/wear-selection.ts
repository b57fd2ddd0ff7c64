import type { LocalDate } from '../dates/local-date';
import { ITEM_NOT_FOUND } from '../items/item-transitions';
import { findOutfitWithItems, isIncomplete, type Outfit } from '../outfits/outfit';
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

/** True when `records` have the outfit of `selection`, or all of its loose items. */
export function containsSelection(
  records: readonly WearEntry[],
  selection: WearSelection,
): boolean {
  if ('outfitId' in selection) {
    return records.some((record) => record.outfitId === selection.outfitId);
  }
  const itemIds = new Set(records.flatMap((record) => record.itemIds));
  return selection.itemIds.every((itemId) => itemIds.has(itemId));
}

/** True when the other `records` of the same date contain what `candidate` adds. */
export function isDuplicateRecord(records: readonly WearEntry[], candidate: WearEntry): boolean {
  const { id, date, itemIds, outfitId } = candidate;
  const sameDayRecords = records.filter((record) => record.date === date && record.id !== id);
  return containsSelection(sameDayRecords, outfitId === null ? { itemIds } : { outfitId });
}

/**
 * Links the loose items of `candidate` to the outfit that has exactly those items. A duplicate of
 * `records` stays unlinked, so that validation still rejects it.
 */
export function linkMatchingOutfit(
  outfits: readonly Outfit[],
  records: readonly WearEntry[],
  candidate: WearEntry,
): WearEntry {
  if (candidate.outfitId !== null || isDuplicateRecord(records, candidate)) return candidate;
  return { ...candidate, outfitId: findOutfitWithItems(outfits, candidate.itemIds)?.id ?? null };
}
