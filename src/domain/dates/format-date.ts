import { format } from 'date-fns/format';

import { formatCount } from '../text/format-count';
import { countDaysBetween, parseLocalDate, type LocalDate } from './local-date';

/** Formats `date` with a date-fns `pattern`; the default gives "Jan 22, 2027". */
export function formatDate(date: LocalDate, pattern = 'MMM d, yyyy'): string {
  return format(parseLocalDate(date), pattern);
}

/** Returns "Today", "Yesterday", "3 days ago", "7 weeks ago", "5 months ago" or "2 years ago". */
export function formatElapsedTime(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : `${formatDuration(dayCount)} ago`;
}

/** Expresses `dayCount` in days, weeks, months or years, rounded down. */
export function formatDuration(dayCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (dayCount < 61) return formatCount(Math.floor(dayCount / 7), 'week');
  if (dayCount < 365) return formatCount(Math.min(Math.floor(dayCount / 30), 11), 'month');
  return formatCount(Math.floor(dayCount / 365), 'year');
}
