import type { LocalDate } from '../dates/local-date';
import { indexRecords } from '../wardrobe/records';
import type { TransitionContext, TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { applyCalendarChange, type CalendarChange } from './calendar-change';
import {
  FUTURE_DATE,
  PAST_DATE,
  RECORD_NOT_FOUND,
  rejectDuplicateWear,
  validateCalendarRecord,
} from './calendar-record';
import {
  createWearEntry,
  isDuplicateRecord,
  linkMatchingOutfit,
  type WearSelection,
} from './wear-selection';

/** Plans `selection` for today or a later `date`. */
export function planWear(
  wardrobe: Wardrobe,
  selection: WearSelection,
  date: LocalDate,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  if (date < context.today) return PAST_DATE;
  const entry = createWearEntry(wardrobe, selection, date, context);
  if ('status' in entry) return entry;

  const linkedEntry = linkMatchingOutfit(wardrobe.outfits, wardrobe.plannedOutfits, entry);
  if (isDuplicateRecord(wardrobe.wearEntries, linkedEntry)) {
    return rejectDuplicateWear(date, context.today);
  }

  const plannedOutfit = { ...linkedEntry, packingListId: null };
  return (
    validateCalendarRecord(wardrobe, plannedOutfit, context.today) ??
    applyCalendarChange(wardrobe, { before: {}, after: { plannedOutfit } })
  );
}

/** Replaces a due plan with a wear entry, or only removes it when the entry is a duplicate. */
export function confirmPlannedOutfit(
  wardrobe: Wardrobe,
  plannedOutfitId: string,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  const plannedOutfit = indexRecords(wardrobe.plannedOutfits).get(plannedOutfitId);
  if (!plannedOutfit) return RECORD_NOT_FOUND;
  const { date, itemIds, outfitId } = plannedOutfit;
  if (date > context.today) return FUTURE_DATE;

  const entry = { id: context.generateId(), date, itemIds, outfitId, createdAt: context.now };
  const wearEntry = linkMatchingOutfit(wardrobe.outfits, wardrobe.wearEntries, entry);
  const after = isDuplicateRecord(wardrobe.wearEntries, wearEntry) ? {} : { wearEntry };
  return applyCalendarChange(wardrobe, { before: { plannedOutfit }, after });
}
