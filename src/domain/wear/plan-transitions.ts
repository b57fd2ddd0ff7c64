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
import type { PlannedOutfit } from './planned-outfit';
import {
  applyWearEdit,
  createWearEntry,
  isDuplicate,
  type WearEdit,
  type WearSelection,
} from './wear-selection';
import { FUTURE_DATE } from './wear-transitions';

const PAST_DATE = rejectTransition('pastDate', 'That day has already passed');
const PLAN_NOT_FOUND = rejectTransition(
  'plannedOutfitNotFound',
  'That plan is no longer in your calendar',
);

function validatePlannedOutfit(
  wardrobe: Wardrobe,
  plannedOutfit: PlannedOutfit,
  today: LocalDate,
): RejectedTransition | null {
  if (plannedOutfit.itemIds.length === 0) return ITEM_NOT_FOUND;
  if (!isDuplicate(wardrobe.plannedOutfits, plannedOutfit)) return null;
  const day = formatDayInline(plannedOutfit.date, today);
  return rejectTransition('alreadyPlanned', `Already planned for ${day}`);
}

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

  const plannedOutfit = { ...entry, packingListId: null };
  return (
    validatePlannedOutfit(wardrobe, plannedOutfit, context.today) ??
    applyCalendarChange(wardrobe, { before: {}, after: { plannedOutfit } })
  );
}

/** Replaces a due plan with a wear entry, or only removes it when its clothes are already logged. */
export function confirmPlannedOutfit(
  wardrobe: Wardrobe,
  plannedOutfitId: string,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  const plannedOutfit = indexRecords(wardrobe.plannedOutfits).get(plannedOutfitId);
  if (!plannedOutfit) return PLAN_NOT_FOUND;
  const { date, itemIds, outfitId } = plannedOutfit;
  if (date > context.today) return FUTURE_DATE;

  const wearEntry = { id: context.generateId(), date, itemIds, outfitId, createdAt: context.now };
  const after = isDuplicate(wardrobe.wearEntries, wearEntry) ? {} : { wearEntry };
  return applyCalendarChange(wardrobe, { before: { plannedOutfit }, after });
}

export function updatePlannedOutfit(
  wardrobe: Wardrobe,
  plannedOutfitId: string,
  edit: WearEdit,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  const plannedOutfit = indexRecords(wardrobe.plannedOutfits).get(plannedOutfitId);
  if (!plannedOutfit) return PLAN_NOT_FOUND;
  if (edit.date !== plannedOutfit.date && edit.date < context.today) return PAST_DATE;

  const after = { plannedOutfit: applyWearEdit(wardrobe, plannedOutfit, edit) };
  return (
    validatePlannedOutfit(wardrobe, after.plannedOutfit, context.today) ??
    applyCalendarChange(wardrobe, { before: { plannedOutfit }, after })
  );
}

export function removePlannedOutfit(
  wardrobe: Wardrobe,
  plannedOutfitId: string,
): TransitionResult<CalendarChange> {
  const plannedOutfit = indexRecords(wardrobe.plannedOutfits).get(plannedOutfitId);
  if (!plannedOutfit) return PLAN_NOT_FOUND;
  return applyCalendarChange(wardrobe, { before: { plannedOutfit }, after: {} });
}
