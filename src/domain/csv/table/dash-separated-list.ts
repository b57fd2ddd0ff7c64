import { countColumns, type SourceRow } from './table';

const DASH_SEPARATOR = / [-–—] /;
/** Two parts can be one name: "Bodysuit - Black". */
const MIN_PART_COUNT = 3;
const MAX_PART_COUNT = 20;

/** Splits a one-column list of lines such as "Blazer - Black - $60" into cells. */
export function splitDashSeparatedList(rows: readonly SourceRow[]): readonly SourceRow[] {
  if (rows.some((row) => row.cells.length > 1)) return rows;
  const splitRows = rows.map(({ rowNumber, cells: [line = ''] }) => ({
    rowNumber,
    cells: line.split(DASH_SEPARATOR).map((cell) => cell.trim()),
  }));
  const listRows = splitRows.filter((row) => row.cells.length >= MIN_PART_COUNT);
  return listRows.length > rows.length / 2 && countColumns(splitRows) <= MAX_PART_COUNT
    ? splitRows
    : rows;
}
