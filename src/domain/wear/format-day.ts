import { formatDate } from '../dates/format-date';
import { countDaysBetween, type LocalDate } from '../dates/local-date';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function findRelativeLabel(date: LocalDate, today: LocalDate): string | undefined {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, date)];
}

/** Formats `date` with `pattern`, followed by `yearPattern` when it is not in the year of `today`. */
function formatWithYear(
  date: LocalDate,
  today: LocalDate,
  pattern: string,
  yearPattern = ', yyyy',
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? pattern : pattern + yearPattern);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Mon, Jan 4" or "Mon, Dec 28, 2026". */
export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  return findRelativeLabel(date, today) ?? formatWithYear(date, today, 'EEE, MMM d');
}

/** Returns the day as it reads inside a sentence: "today" or "Jan 4". */
export function formatDayInline(date: LocalDate, today: LocalDate): string {
  return findRelativeLabel(date, today)?.toLowerCase() ?? formatWithYear(date, today, 'MMM d');
}

/** Returns "January" or "December 2026". */
export function formatMonthTitle(date: LocalDate, today: LocalDate): string {
  return formatWithYear(date, today, 'MMMM', ' yyyy');
}
