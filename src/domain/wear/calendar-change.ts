import { filterExistingItemIds } from '../wardrobe/existing-item-ids';
import { appendRecord, removeRecord, replaceRecord, resolveReference } from '../wardrobe/records';
import { acceptTransition, type AcceptedTransition } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { PlannedOutfit } from './planned-outfit';
import type { WearEntry } from './wear-entry';

interface CalendarRecords {
  wearEntry?: WearEntry;
  plannedOutfit?: PlannedOutfit;
}

/** The records that one action replaces. A record that is absent on one side is added or removed. */
export interface CalendarChange {
  before: CalendarRecords;
  after: CalendarRecords;
}

/** Drops references to deleted records. Returns undefined when no item of `record` is left. */
export function removeDanglingIds<Entry extends WearEntry>(
  wardrobe: Wardrobe,
  record: Entry,
): Entry | undefined {
  const itemIds = filterExistingItemIds(wardrobe, record.itemIds);
  if (itemIds.length === 0) return undefined;
  return { ...record, itemIds, outfitId: resolveReference(wardrobe.outfits, record.outfitId) };
}

function swapRecord<Entry extends WearEntry>(
  wardrobe: Wardrobe,
  records: readonly Entry[],
  before: Entry | undefined,
  after: Entry | undefined,
): readonly Entry[] {
  const record = after && removeDanglingIds(wardrobe, after);
  if (!record) return before ? removeRecord(records, before.id) : records;
  return before ? replaceRecord(records, record) : appendRecord(records, record);
}

function unlinkDeletedPackingList(wardrobe: Wardrobe, plannedOutfit: PlannedOutfit): PlannedOutfit {
  const packingListId = resolveReference(wardrobe.packingLists, plannedOutfit.packingListId);
  return { ...plannedOutfit, packingListId };
}

export function applyCalendarChange(
  wardrobe: Wardrobe,
  change: CalendarChange,
): AcceptedTransition<CalendarChange> {
  const { before, after } = change;
  const wearEntries = swapRecord(wardrobe, wardrobe.wearEntries, before.wearEntry, after.wearEntry);
  const plannedOutfits = swapRecord(
    wardrobe,
    wardrobe.plannedOutfits,
    before.plannedOutfit,
    after.plannedOutfit && unlinkDeletedPackingList(wardrobe, after.plannedOutfit),
  );
  return acceptTransition({ ...wardrobe, wearEntries, plannedOutfits }, change);
}

/** The inverse of every wear and plan transition. */
export function revertCalendarChange(
  wardrobe: Wardrobe,
  { before, after }: CalendarChange,
): AcceptedTransition<CalendarChange> {
  return applyCalendarChange(wardrobe, { before: after, after: before });
}
