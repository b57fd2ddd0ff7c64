import type { LocalDate } from '../dates/local-date';
import type { TransitionContext, TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { applyCalendarChange, type CalendarChange } from './calendar-change';
import { validateCalendarRecord } from './calendar-record';
import {
  createWearEntry,
  isDuplicateRecord,
  linkMatchingOutfit,
  type WearSelection,
} from './wear-selection';

/** Logs `selection` for `date`. The entry replaces a plan for `date` that it contains. */
export function logWear(
  wardrobe: Wardrobe,
  selection: WearSelection,
  date: LocalDate,
  context: TransitionContext,
): TransitionResult<CalendarChange> {
  const entry = createWearEntry(wardrobe, selection, date, context);
  if ('status' in entry) return entry;

  const wearEntry = linkMatchingOutfit(wardrobe.outfits, wardrobe.wearEntries, entry);
  const plannedOutfit = wardrobe.plannedOutfits.find((plan) =>
    isDuplicateRecord([wearEntry], plan),
  );
  return (
    validateCalendarRecord(wardrobe, wearEntry, context.today) ??
    applyCalendarChange(wardrobe, { before: { plannedOutfit }, after: { wearEntry } })
  );
}
