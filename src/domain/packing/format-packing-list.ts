import { getMonthStart } from '../dates/calendar-month';
import { formatDate, formatDuration } from '../dates/format-date';
import { countDaysBetween, getYear, type LocalDate } from '../dates/local-date';
import { formatCount } from '../text/format-count';
import type { PackingDates } from './generate-rows';
import {
  CLIMATE_LABELS,
  PACKING_SECTION_LABELS,
  TRIP_TYPE_LABELS,
  type PackingList,
  type PackingRow,
} from './packing-list';
import { countCheckedRows, groupRows } from './packing-rows';

/** Returns "June 1–5" or "Jun 28 – Jul 3", with the year unless it is the year of `today`. */
export function formatDateRange({ startDate, endDate }: PackingDates, today: LocalDate): string {
  const year = getYear(endDate);
  if (getYear(startDate) !== year) return `${formatDate(startDate)} – ${formatDate(endDate)}`;

  const yearSuffix = getYear(today) === year ? '' : `, ${year}`;
  if (startDate === endDate) return `${formatDate(startDate, 'MMMM d')}${yearSuffix}`;
  return getMonthStart(startDate) === getMonthStart(endDate)
    ? `${formatDate(startDate, 'MMMM d')}–${formatDate(endDate, 'd')}${yearSuffix}`
    : `${formatDate(startDate, 'MMM d')} – ${formatDate(endDate, 'MMM d')}${yearSuffix}`;
}

/** The no-break space keeps the count and its noun on one line. */
export function formatNightCount({ startDate, endDate }: PackingDates): string {
  const nightCount = countDaysBetween(startDate, endDate);
  return nightCount === 0 ? 'Day trip' : formatCount(nightCount, 'night').replace(' ', '\u00A0');
}

/** Returns "City · June 1–5 · 4 nights · Hot". */
export function formatPackingSummary(packingList: PackingList, today: LocalDate): string {
  return [
    TRIP_TYPE_LABELS[packingList.tripType],
    formatDateRange(packingList, today),
    formatNightCount(packingList),
    CLIMATE_LABELS[packingList.climate],
  ].join(' · ');
}

/** Returns "In 10 days", "Tomorrow", "Today" or "Day 2 of 5". `today` must not be after `endDate`. */
export function formatSchedule({ startDate, endDate }: PackingDates, today: LocalDate): string {
  if (startDate === today && endDate === today) return 'Today';
  const dayIndex = countDaysBetween(startDate, today);
  if (dayIndex >= 0) return `Day ${dayIndex + 1} of ${countDaysBetween(startDate, endDate) + 1}`;
  return dayIndex === -1 ? 'Tomorrow' : `In ${formatDuration(-dayIndex)}`;
}

export function formatPackingProgress(rows: readonly PackingRow[]): string {
  if (rows.length === 0) return 'Empty list';
  return `${countCheckedRows(rows)} of ${rows.length} packed`;
}

export function formatRowLabel({ label, qty }: Pick<PackingRow, 'label' | 'qty'>): string {
  return qty > 1 ? `${label} ×${qty}` : label;
}

function formatRowLine(row: PackingRow): string {
  return `[${row.checked ? 'x' : ' '}] ${formatRowLabel(row)}`;
}

/** Returns the whole list as plain text, for sharing. */
export function formatPackingListText(packingList: PackingList, today: LocalDate): string {
  const sections = groupRows(packingList.rows).map(({ section, rows }) =>
    [PACKING_SECTION_LABELS[section], ...rows.map(formatRowLine)].join('\n'),
  );
  const heading = `${packingList.name}\n${formatPackingSummary(packingList, today)}`;
  return [heading, ...sections].join('\n\n');
}
