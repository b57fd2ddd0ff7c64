import { formatDate } from '../dates/format-date';
import { countDaysBetween, getYear, type LocalDate } from '../dates/local-date';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function findRelativeLabel(date: LocalDate, today: LocalDate): string | undefined {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, date)];
}

function isCurrentYear(date: LocalDate, today: LocalDate): boolean {
  return getYear(date) === getYear(today);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Mon, Jan 4" or "Dec 28, 2026". */
export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  return (
    findRelativeLabel(date, today) ??
    formatDate(date, isCurrentYear(date, today) ? 'EEE, MMM d' : 'MMM d, yyyy')
  );
}

/** Returns the day as it reads inside a sentence: "today" or "Jan 4". */
export function formatDayInline(date: LocalDate, today: LocalDate): string {
  return (
    findRelativeLabel(date, today)?.toLowerCase() ??
    formatDate(date, isCurrentYear(date, today) ? 'MMM d' : 'MMM d, yyyy')
  );
}

/** Returns "January" or "Dec 2026". */
export function formatMonthTitle(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isCurrentYear(date, today) ? 'MMMM' : 'MMM yyyy');
}
