import { getMonth, type LocalDate } from '../dates/local-date';

/** Months, not seasons: Christmas is in summer in the southern hemisphere. */
const HOLIDAYS = [
  { namePattern: /\b(?:christmas|xmas|hanukkah)\b/i, month: 12 },
  { namePattern: /\bhalloween\b/i, month: 10 },
];

/** Returns the month, from 1 to 12, of the holiday that `itemName` mentions. */
export function findHolidayMonth(itemName: string): number | undefined {
  return HOLIDAYS.find(({ namePattern }) => namePattern.test(itemName))?.month;
}

/** False only for a holiday item when `date` is in another month. */
export function suitsDate(
  { holidayMonth }: { holidayMonth: number | undefined },
  date: LocalDate,
): boolean {
  return holidayMonth === undefined || holidayMonth === getMonth(date);
}
