import { expandYear, isDate } from '../values/dates';
import { parseCount } from '../values/numbers';
import { createPhraseKeys, splitWords } from '../values/phrases';
import { isPlaceholder } from './cell-text';
import type { DataRow, TableContent } from './table';

const YEAR_KEYS = createPhraseKeys('year, yr, yy, yyyy');
const MONTH_KEYS = createPhraseKeys('month, mo, mth, mm');
const DAY_KEYS = createPhraseKeys('day, dd');
const QUALIFIER_KEYS = createPhraseKeys('purchase, purchased, bought, acquired, order, date, of');
/** A plural labels an age or a baby size. `splitWords` would reduce it to its singular. */
const DURATION_HEADER = /(?:year|yr|month|mo|mth|day)s\b/i;

function findPartIndex(headers: readonly string[], partKeys: readonly string[]): number {
  return headers.findIndex((header) => {
    const words = splitWords(header).filter((word) => !QUALIFIER_KEYS.includes(word));
    return partKeys.includes(words.join(' ')) && !DURATION_HEADER.test(header);
  });
}

/** Returns "11" for "11.0", and a month name unchanged. */
function normalizePart(text: string): string {
  return String(parseCount(text) ?? text);
}

/** Moves a month column and an optional day column into the year column, as "2024-3-23". */
export function mergeDatePartColumns(content: TableContent): TableContent {
  const { headers, rows } = content;
  const yearIndex = findPartIndex(headers, YEAR_KEYS);
  const monthIndex = findPartIndex(headers, MONTH_KEYS);
  const dayIndex = findPartIndex(headers, DAY_KEYS);
  if (yearIndex === -1 || monthIndex === -1) return content;

  function mergeCells(row: DataRow): DataRow {
    const cells = [...row.cells];
    const [year = '', month = '', day = ''] = [
      cells[yearIndex],
      cells[monthIndex],
      cells[dayIndex],
    ];
    const yearAndMonth = `${normalizePart(expandYear(year))}-${normalizePart(month)}`;
    if (isPlaceholder(year) || isPlaceholder(month) || !isDate(yearAndMonth)) return row;
    cells[yearIndex] = yearAndMonth;
    cells[monthIndex] = '';
    // A weekday stays in its own column.
    if (/^\p{Nd}/u.test(day)) {
      cells[yearIndex] += `-${normalizePart(day)}`;
      cells[dayIndex] = '';
    }
    return { ...row, cells };
  }

  const mergedHeader = [yearIndex, monthIndex, dayIndex]
    .flatMap((index) => headers[index] ?? [])
    .join(', ');
  return {
    ...content,
    headers: headers.map((header, index) => (index === yearIndex ? mergedHeader : header)),
    rows: rows.map(mergeCells),
  };
}
