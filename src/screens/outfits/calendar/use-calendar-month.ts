import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { countDatesInMonth, getMonthStart } from '../../../domain/dates/calendar-month';
import type { LocalDate } from '../../../domain/dates/local-date';
import { formatCount } from '../../../domain/text/format-count';
import { formatMonthTitle } from '../../../domain/wear/format-day';
import { todayAtom } from '../../../state/app-store';
import { plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';

interface CalendarMonth {
  monthStart: LocalDate;
  selectMonth: (monthStart: LocalDate) => void;
  /** For example, "18 days logged this month", or a hint until the first day is logged. */
  summary: string;
}

/** The month that the calendar shows. It follows today until the user selects another month. */
export function useCalendarMonth(): CalendarMonth {
  const today = useAtomValue(todayAtom);
  const { loggedDates } = useAtomValue(wearStatisticsAtom);
  const plannedDates = useAtomValue(plannedOutfitsAtom).map((plan) => plan.date);
  const [otherMonthStart, setOtherMonthStart] = useState<LocalDate | null>(null);
  const currentMonthStart = getMonthStart(today);
  const monthStart = otherMonthStart ?? currentMonthStart;

  const isFuture = monthStart > today;
  const dayCount = countDatesInMonth(isFuture ? plannedDates : loggedDates, monthStart);
  const period =
    monthStart === currentMonthStart ? 'this month' : `in ${formatMonthTitle(monthStart, today)}`;
  const countText = dayCount === 0 ? 'Nothing' : formatCount(dayCount, 'day');
  const summary = `${countText} ${isFuture ? 'planned' : 'logged'} ${period}`;
  const isCalendarEmpty = loggedDates.length === 0 && dayCount === 0;
  return {
    monthStart,
    selectMonth: (date) => setOtherMonthStart(date === currentMonthStart ? null : date),
    summary: isCalendarEmpty ? 'Tap a day to log or plan it' : summary,
  };
}
