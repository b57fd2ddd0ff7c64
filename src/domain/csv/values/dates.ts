import { addDays, isLocalDate, type LocalDate } from '../../dates/local-date';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface ParsedDate {
  date: LocalDate;
  /** True when the text has only a month or a year, and `date` is its first day. */
  isPartial: boolean;
}

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Day 0 of the serial numbers in Excel, Numbers and Google Sheets. */
const SERIAL_EPOCH = '1899-12-30';
/** Serial numbers from 1954 to 2064, with an optional time fraction. */
const SERIAL_PATTERN = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const TIME_SUFFIX = /(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d{2}.*$/;
const IGNORED_WORD = /^(?:st|nd|rd|th|of|the|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
/** A two-digit year from this value on is in the 1900s. */
const CENTURY_PIVOT = 60;
const MAX_DATE_TEXT_LENGTH = 80;
/** "Nov '22", and "Nov-22" as Excel saves a month. It saves a day without a year as "22-Nov". */
const MONTH_AND_SHORT_YEAR = /^([a-z]{3,9})(?:-|\.? ?['’])(\d\d)$/;

/** Returns the numbers and month names in `text`, without weekday, ordinal suffix and time. */
function splitDateParts(text: string): string[] {
  if (text.length > MAX_DATE_TEXT_LENGTH) return [];
  const parts = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d{4})\.0$/, '$1')
    .match(/\d+|[a-z]+|[$£€%]/g);
  return parts?.filter((part) => !IGNORED_WORD.test(part)) ?? [];
}

export function isMonthName(part: string): boolean {
  return part.length >= 3 && MONTH_NAMES.some((name) => name.startsWith(part));
}

/** Returns "2024" for "24". A `year` of another length is returned unchanged. */
export function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return (Number(year) < CENTURY_PIVOT ? '20' : '19') + year;
}

function createDate(year: string, month: string, day: string): LocalDate | null {
  const monthNumber = isMonthName(month)
    ? String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1)
    : month;
  const date = [expandYear(year), monthNumber.padStart(2, '0'), day.padStart(2, '0')].join('-');
  return /^(?:19|20)\d\d-\d\d-\d\d$/.test(date) && isLocalDate(date) ? date : null;
}

/** Returns the date that three `parts` denote in each order; null where that date does not exist. */
function createCandidateDates(parts: readonly string[]): Record<DateOrder, LocalDate | null> {
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) {
    const date = createDate(first, second, third);
    return { dayFirst: date, monthFirst: date };
  }
  return {
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
  };
}

/** Reads "2024", "March 2024", "03/2024" and "2024-03". "March 24" could lack its year instead. */
function createPartialDate(parts: readonly string[]): LocalDate | null {
  const year = parts.find((part) => /^\d{4}$/.test(part));
  const month = parts.find((part) => part !== year) ?? '1';
  return year === undefined ? null : createDate(year, month, '1');
}

/** True for "January", "2024" and "March 2024". */
export function isPeriodName(text: string): boolean {
  const parts = splitDateParts(text);
  return isMonthName(text.toLowerCase()) || (parts.length < 3 && createPartialDate(parts) !== null);
}

/** Returns the order that a date in digits implies, or null when `text` does not depend on one. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const parts = splitDateParts(text);
  if (parts.length !== 3 || parts.some(isMonthName)) return null;
  const { dayFirst, monthFirst } = createCandidateDates(parts);
  if (dayFirst === monthFirst) return null;
  if (dayFirst && monthFirst) return 'ambiguous';
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

function selectCandidateDate(
  candidateDates: Record<DateOrder, LocalDate | null>,
  defaultOrder: DateOrder | null,
): LocalDate | null {
  const { dayFirst, monthFirst } = candidateDates;
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  return defaultOrder === null ? null : candidateDates[defaultOrder];
}

/** `defaultOrder` applies only to an ambiguous date. When it is null, such a date gives null. */
export function parseDate(text: string, defaultOrder: DateOrder | null): ParsedDate | null {
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial !== undefined) {
    return { date: addDays(SERIAL_EPOCH, Number(serial)), isPartial: false };
  }

  const [, month, shortYear] = MONTH_AND_SHORT_YEAR.exec(text.toLowerCase()) ?? [];
  const firstDayOfMonth = month && shortYear ? createDate(shortYear, month, '1') : null;
  if (firstDayOfMonth !== null) return { date: firstDayOfMonth, isPartial: true };

  const parts = splitDateParts(text);
  if (parts.length > 3) return null;
  const isPartial = parts.length < 3;
  const date = isPartial
    ? createPartialDate(parts)
    : selectCandidateDate(createCandidateDates(parts), defaultOrder);
  return date === null ? null : { date, isPartial };
}

export function isDate(text: string): boolean {
  return parseDate(text, 'dayFirst') !== null;
}
