import { formatDate, formatDuration, formatElapsedTime } from '../dates/format-date';
import { countDaysBetween, type LocalDate } from '../dates/local-date';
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
import { getScheduleStatus } from './packing-schedule';

/** Returns "June 1–5" or "Jun 28 – Jul 3", with the year unless it is the year of `today`. */
export function formatDateRange({ startDate, endDate }: PackingDates, today: LocalDate): string {
  const year = endDate.slice(0, 4);
  if (!startDate.startsWith(year)) return `${formatDate(startDate)} – ${formatDate(endDate)}`;

  const yearSuffix = today.startsWith(year) ? '' : `, ${year}`;
  if (startDate === endDate) return `${formatDate(startDate, 'MMMM d')}${yearSuffix}`;
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${formatDate(startDate, 'MMMM d')}–${formatDate(endDate, 'd')}${yearSuffix}`
    : `${formatDate(startDate, 'MMM d')} – ${formatDate(endDate, 'MMM d')}${yearSuffix}`;
}

export function formatNightCount({ startDate, endDate }: PackingDates): string {
  const nightCount = countDaysBetween(startDate, endDate);
  return nightCount === 0 ? 'Day trip' : formatCount(nightCount, 'night');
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

/** Returns "In 10 days", "Tomorrow", "Day 2 of 5" or "3 months ago". */
export function formatSchedule(dates: PackingDates, today: LocalDate): string {
  const { startDate, endDate } = dates;
  switch (getScheduleStatus(dates, today)) {
    case 'upcoming': {
      const dayCount = countDaysBetween(today, startDate);
      return dayCount === 1 ? 'Tomorrow' : `In ${formatDuration(dayCount)}`;
    }
    case 'current': {
      const dayNumber = countDaysBetween(startDate, today) + 1;
      return `Day ${dayNumber} of ${countDaysBetween(startDate, endDate) + 1}`;
    }
    case 'past':
      return formatElapsedTime(endDate, today);
  }
}

export function formatPackingProgress(rows: readonly PackingRow[]): string {
  return `${countCheckedRows(rows)} of ${rows.length} packed`;
}

function formatRowLine({ checked, label, qty }: PackingRow): string {
  return `[${checked ? 'x' : ' '}] ${label}${qty > 1 ? ` ×${qty}` : ''}`;
}

/** Returns the whole list as plain text, for sharing. */
export function formatPackingListText(packingList: PackingList, today: LocalDate): string {
  const sections = groupRows(packingList.rows).map(({ section, rows }) =>
    [PACKING_SECTION_LABELS[section], ...rows.map(formatRowLine)].join('\n'),
  );
  const heading = `${packingList.name}\n${formatPackingSummary(packingList, today)}`;
  return [heading, ...sections].join('\n\n');
}
