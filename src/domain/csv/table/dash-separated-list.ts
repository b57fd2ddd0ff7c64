import { isKnownHeader } from '../mapping/headers';
import { findCategoryTerms } from '../values/categories';
import { countColumns, type SourceRow } from './table';

const DASH_SEPARATOR = / [-–—] /;
/** Two parts can be one name: "Bodysuit - Black". */
const MIN_PART_COUNT = 3;
const MAX_PART_COUNT = 20;

/** False for "Ardent - Blazer - Black", whose first part would be read as the name. */
function isItemLine({ cells }: SourceRow): boolean {
  return cells.length >= MIN_PART_COUNT && findCategoryTerms(cells[0] ?? '').length > 0;
}

/**
 * Splits a one-column list of lines such as "Blazer - Black - $60" into cells. Below a header such
 * as "Name", each line is one value.
 */
export function splitDashSeparatedList(rows: readonly SourceRow[]): readonly SourceRow[] {
  if (rows.some((row) => row.cells.length > 1 || row.cells.some(isKnownHeader))) return rows;
  const splitRows = rows.map(({ rowNumber, cells: [line = ''] }) => ({
    rowNumber,
    cells: line.split(DASH_SEPARATOR).map((cell) => cell.trim()),
  }));
  const isList = splitRows.filter(isItemLine).length >= rows.length / 2;
  return isList && countColumns(splitRows) <= MAX_PART_COUNT ? splitRows : rows;
}
