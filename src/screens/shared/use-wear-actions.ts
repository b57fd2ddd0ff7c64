import { useStore } from 'jotai';

import type { LocalDate } from '../../domain/dates/local-date';
import type { Transition } from '../../domain/wardrobe/transition';
import { revertCalendarChange, type CalendarChange } from '../../domain/wear/calendar-change';
import {
  removeCalendarRecord,
  updateCalendarRecord,
  type CalendarRecord,
  type WearEdit,
} from '../../domain/wear/calendar-record';
import { formatDayInline } from '../../domain/wear/format-day';
import { confirmPlannedOutfit, planWear } from '../../domain/wear/plan-transitions';
import { isPlannedOutfit, type PlannedOutfit } from '../../domain/wear/planned-outfit';
import type { WearSelection } from '../../domain/wear/wear-selection';
import { logWear } from '../../domain/wear/wear-transitions';
import { refreshToday, todayAtom } from '../../state/app-store';
import { useAppActions } from '../../state/use-app-actions';

/** Each action shows its own toast, with Undo on success, and resolves to true when committed. */
interface WearActions {
  /** `date` defaults to today. */
  logWear: (selection: WearSelection, date?: LocalDate) => Promise<boolean>;
  planWear: (selection: WearSelection, date: LocalDate) => Promise<boolean>;
  /** Plans `selection` when `date` is in the future, else logs it. */
  addToCalendar: (selection: WearSelection, date: LocalDate) => Promise<boolean>;
  confirmPlan: (plannedOutfit: PlannedOutfit) => Promise<boolean>;
  updateRecord: (record: CalendarRecord, edit: WearEdit) => Promise<boolean>;
  removeRecord: (record: CalendarRecord) => Promise<boolean>;
}

export function useWearActions(): WearActions {
  const store = useStore();
  const { commitWithUndo, playHaptic } = useAppActions();

  function getToday(): LocalDate {
    refreshToday(store);
    return store.get(todayAtom);
  }

  async function commitChange(
    message: string,
    transition: Transition<CalendarChange>,
  ): Promise<boolean> {
    const { status } = await commitWithUndo(transition, { message, undo: revertCalendarChange });
    if (status === 'committed') playHaptic('selection');
    return status === 'committed';
  }

  function commitLog(selection: WearSelection, date?: LocalDate): Promise<boolean> {
    const today = getToday();
    const wornOn = date ?? today;
    return commitChange(`Logged for ${formatDayInline(wornOn, today)}`, (wardrobe, context) =>
      logWear(wardrobe, selection, wornOn, context),
    );
  }

  function commitPlan(selection: WearSelection, date: LocalDate): Promise<boolean> {
    return commitChange(`Planned for ${formatDayInline(date, getToday())}`, (wardrobe, context) =>
      planWear(wardrobe, selection, date, context),
    );
  }

  return {
    logWear: commitLog,
    planWear: commitPlan,
    addToCalendar: (selection, date) =>
      date > getToday() ? commitPlan(selection, date) : commitLog(selection, date),
    confirmPlan: ({ id, date }) =>
      commitChange(`Logged for ${formatDayInline(date, getToday())}`, (wardrobe, context) =>
        confirmPlannedOutfit(wardrobe, id, context),
      ),
    updateRecord: ({ id }, edit) =>
      commitChange('Calendar updated', (wardrobe, context) =>
        updateCalendarRecord(wardrobe, id, edit, context),
      ),
    removeRecord: (record) =>
      commitChange(isPlannedOutfit(record) ? 'Plan removed' : 'Entry removed', (wardrobe) =>
        removeCalendarRecord(wardrobe, record.id),
      ),
  };
}
