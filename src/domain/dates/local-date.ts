import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type LocalDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

// Day arithmetic runs in UTC, where no day is shortened by daylight saving time.
function formatUtcDate(epochMilliseconds: number): LocalDate {
  return new Date(epochMilliseconds).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  // A day that its month lacks is either invalid or rolls over to another day of the month.
  return v.ISO_DATE_REGEX.test(text) && new Date(text).getUTCDate() === getDayOfMonth(text);
}

export const localDateSchema = v.pipe(v.string(), v.check(isLocalDate, 'Enter a real date'));

/** Returns the day on which `instant` (a Date or an ISO timestamp) falls in the device time zone. */
export function toLocalDate(instant: Date | string): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns `endDate − startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the day count between each two neighbors in `dates`. Each date is parsed once. */
export function calculateDayGaps(dates: readonly LocalDate[]): number[] {
  const dayGaps: number[] = [];
  let previousTime: number | undefined;
  for (const time of dates.map(Date.parse)) {
    if (previousTime !== undefined) dayGaps.push((time - previousTime) / MILLISECONDS_PER_DAY);
    previousTime = time;
  }
  return dayGaps;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}
