import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { groupValues } from '../collections/group-values';
import { addDays, parseLocalDate, toLocalDate, type LocalDate } from './local-date';

export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function shiftMonth(monthStart: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(monthStart), monthCount));
}

/** `firstWeekday` is 0 for Sunday. */
export function listWeekdayNames(firstWeekday: number): string[] {
  return [...WEEKDAY_NAMES.slice(firstWeekday), ...WEEKDAY_NAMES.slice(0, firstWeekday)];
}

/** Returns rows of seven days that start on `firstWeekday`. A day of another month is null. */
export function listMonthWeeks(
  monthStart: LocalDate,
  firstWeekday: number,
): (LocalDate | null)[][] {
  const firstDay = parseLocalDate(monthStart);
  const leadingCount = (firstDay.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, columnIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(monthStart, dayIndex) : null;
    }),
  );
}

interface MonthDates {
  monthStart: LocalDate;
  dates: LocalDate[];
}

/** Groups ascending `dates` by month, with the latest month first. */
export function groupDatesByMonth(dates: readonly LocalDate[]): MonthDates[] {
  return [...groupValues(dates, getMonthStart)]
    .map(([monthStart, monthDates]) => ({ monthStart, dates: monthDates }))
    .reverse();
}

/** Counts the distinct `dates` in the month of `monthStart`. */
export function countDatesInMonth(dates: readonly LocalDate[], monthStart: LocalDate): number {
  const nextMonthStart = shiftMonth(monthStart, 1);
  return new Set(dates.filter((date) => date >= monthStart && date < nextMonthStart)).size;
}

/** Returns the first day of each month of `year`. */
export function listMonthStarts(year: number): LocalDate[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_month, monthIndex) =>
    toLocalDate(new Date(year, monthIndex)),
  );
}
