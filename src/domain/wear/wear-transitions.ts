import type { LocalDate } from '../dates/local-date';
import { ITEM_NOT_FOUND } from '../items/item-transitions';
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
import type { WearEntry } from './wear-entry';
import {
  applyWearEdit,
  createWearEntry,
  isDuplicate,
  type WearEdit,
  type WearSelection,
} from './wear-selection';

export const FUTURE_DATE = rejectTransition('futureDate', "That day hasn't come yet");

const WEAR_ENTRY_NOT_FOUND = rejectTransition(
  'wearEntryNotFound',
  'That entry is no longer in your calendar',
);

function validateWearEntry(
  wardrobe: Wardrobe,
  wearEntry: WearEntry,
  today: LocalDate,
): RejectedTransition | null {
  if (wearEntry.itemIds.length === 0) return ITEM_NOT_FOUND;
  if (wearEntry.date > today) return FUTURE_DATE;
  if (!isDuplicate(wardrobe.wearEntries, wearEntry)) return null;
  const day = formatDayInline(wearEntry.date, today);
  return rejectTransition('alreadyWorn', `Already logged for ${day}`);
}

/** Logs `selection` for `date`. A plan for the same clothes on that date is replaced by the entry. */
export function logWear(
  wardrobe: Wardrobe,
  selection: WearSelection,
  date: LocalDate,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  const wearEntry = createWearEntry(wardrobe, selection, date, context);
  if ('status' in wearEntry) return wearEntry;

  const plannedOutfit = wardrobe.plannedOutfits.find((plan) => isDuplicate([wearEntry], plan));
  return (
    validateWearEntry(wardrobe, wearEntry, context.today) ??
    applyCalendarChange(wardrobe, { before: { plannedOutfit }, after: { wearEntry } })
  );
}

export function updateWearEntry(
  wardrobe: Wardrobe,
  wearEntryId: string,
  edit: WearEdit,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  const wearEntry = indexRecords(wardrobe.wearEntries).get(wearEntryId);
  if (!wearEntry) return WEAR_ENTRY_NOT_FOUND;

  const updatedEntry = applyWearEdit(wardrobe, wearEntry, edit);
  return (
    validateWearEntry(wardrobe, updatedEntry, context.today) ??
    applyCalendarChange(wardrobe, { before: { wearEntry }, after: { wearEntry: updatedEntry } })
  );
}

export function removeWearEntry(
  wardrobe: Wardrobe,
  wearEntryId: string,
): TransitionResult<CalendarChange> {
  const wearEntry = indexRecords(wardrobe.wearEntries).get(wearEntryId);
  if (!wearEntry) return WEAR_ENTRY_NOT_FOUND;
  return applyCalendarChange(wardrobe, { before: { wearEntry }, after: {} });
}
