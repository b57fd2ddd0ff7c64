import type { LocalDate } from '../dates/local-date';
import { ITEM_NOT_FOUND } from '../items/item-transitions';
import { findOutfitWithItems, type Outfit } from '../outfits/outfit';
import { filterExistingItemIds } from '../wardrobe/existing-item-ids';
import { haveSameIds } from '../wardrobe/have-same-ids';
import { indexRecords } from '../wardrobe/records';
import {
  rejectTransition,
  type RejectedTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { applyCalendarChange, type CalendarChange } from './calendar-change';
import { formatDayInline } from './format-day';
import { isPlannedOutfit, type PlannedOutfit } from './planned-outfit';
import type { WearEntry } from './wear-entry';
import { isDuplicateRecord } from './wear-selection';

export type CalendarRecord = WearEntry | PlannedOutfit;

export interface WearEdit {
  date: LocalDate;
  itemIds: readonly string[];
}

export const FUTURE_DATE = rejectTransition('futureDate', "That day hasn't come yet");
export const PAST_DATE = rejectTransition('pastDate', 'That day has already passed');
export const RECORD_NOT_FOUND = rejectTransition(
  'recordNotFound',
  "That's no longer in your calendar",
);

export function findCalendarRecord(wardrobe: Wardrobe, id: string): CalendarRecord | undefined {
  return (
    indexRecords(wardrobe.wearEntries).get(id) ?? indexRecords(wardrobe.plannedOutfits).get(id)
  );
}

export function rejectDuplicateWear(date: LocalDate, today: LocalDate): RejectedTransition {
  return rejectTransition('alreadyWorn', `Already logged for ${formatDayInline(date, today)}`);
}

/** Returns the reason why `record` cannot be stored, or null when it can. */
export function validateCalendarRecord(
  wardrobe: Wardrobe,
  record: CalendarRecord,
  today: LocalDate,
): RejectedTransition | null {
  if (record.itemIds.length === 0) return ITEM_NOT_FOUND;
  if (isPlannedOutfit(record)) {
    const day = formatDayInline(record.date, today);
    return isDuplicateRecord(wardrobe.plannedOutfits, record)
      ? rejectTransition('alreadyPlanned', `Already planned for ${day}`)
      : null;
  }
  if (record.date > today) return FUTURE_DATE;
  return isDuplicateRecord(wardrobe.wearEntries, record)
    ? rejectDuplicateWear(record.date, today)
    : null;
}

function createChangeRecords(record: CalendarRecord): CalendarChange['before'] {
  return isPlannedOutfit(record) ? { plannedOutfit: record } : { wearEntry: record };
}

/** The outfit with exactly the changed `itemIds`, else `record.outfitId` while an item remains. */
function findEditedOutfitId(
  outfits: readonly Outfit[],
  record: CalendarRecord,
  itemIds: readonly string[],
): string | null {
  if (haveSameIds(record.itemIds, itemIds)) return record.outfitId;
  // A duplicated outfit has the same items as its source, so the linked one takes precedence.
  const linkedOutfits = outfits.filter((outfit) => outfit.id === record.outfitId);
  const matchingOutfit = findOutfitWithItems([...linkedOutfits, ...outfits], itemIds);
  if (matchingOutfit) return matchingOutfit.id;
  const previousItemIds = new Set(record.itemIds);
  return itemIds.some((itemId) => previousItemIds.has(itemId)) ? record.outfitId : null;
}

export function updateCalendarRecord(
  wardrobe: Wardrobe,
  id: string,
  edit: WearEdit,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  const record = findCalendarRecord(wardrobe, id);
  if (!record) return RECORD_NOT_FOUND;
  const isMovedToPast = edit.date !== record.date && edit.date < context.today;
  if (isMovedToPast && isPlannedOutfit(record)) return PAST_DATE;

  const itemIds = filterExistingItemIds(wardrobe, edit.itemIds);
  const outfitId = findEditedOutfitId(wardrobe.outfits, record, itemIds);
  const updatedRecord = { ...record, date: edit.date, itemIds, outfitId };
  const change = { before: createChangeRecords(record), after: createChangeRecords(updatedRecord) };
  return (
    validateCalendarRecord(wardrobe, updatedRecord, context.today) ??
    applyCalendarChange(wardrobe, change)
  );
}

export function removeCalendarRecord(
  wardrobe: Wardrobe,
  id: string,
): TransitionResult<CalendarChange> {
  const record = findCalendarRecord(wardrobe, id);
  if (!record) return RECORD_NOT_FOUND;
  return applyCalendarChange(wardrobe, { before: createChangeRecords(record), after: {} });
}
