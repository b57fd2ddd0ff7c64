import { isKnownHeader } from '../mapping/headers';
import { findCategoryTerms } from '../values/categories';
import { findColors } from '../values/colors';
import { isSeasonName } from '../values/seasons';
import { createSkipWarning } from './row-warnings';
import { listFilledCells, type ImportWarning, type SourceRow } from './table';

export interface SplitRows {
  /** Empty when the file has no header row. */
  headers: readonly string[];
  bodyRows: readonly SourceRow[];
  warnings: ImportWarning[];
}

const SEARCHED_ROW_COUNT = 30;

function isItemText(cell: string): boolean {
  return (
    !isKnownHeader(cell) && (findCategoryTerms(cell).length > 0 || findColors(cell).length > 0)
  );
}

function scoreHeaderRow({ cells }: SourceRow): number {
  return cells.filter(isKnownHeader).length - cells.filter(isItemText).length;
}

function calculateMedianWidth(rows: readonly SourceRow[]): number {
  const widths = rows
    .map((row) => listFilledCells(row).length)
    .sort((first, second) => first - second);
  return widths[Math.floor(widths.length / 2)] ?? 0;
}

/** Returns the row with the most known column names. With only one, it must precede every item. */
function findKnownHeaderRow(
  rows: readonly SourceRow[],
  leadingRows: readonly SourceRow[],
  itemWidth: number,
): SourceRow | undefined {
  const scores = rows.map(scoreHeaderRow);
  const maxScore = Math.max(...scores);
  // A later table can have more columns, so the first row that is clearly a header wins.
  const requiredScore = Math.min(maxScore, Math.max(3, maxScore / 2));
  if (maxScore >= 2) return rows[scores.findIndex((score) => score >= requiredScore)];
  return leadingRows.findLast(
    (row) => scoreHeaderRow(row) === 1 && listFilledCells(row).length > itemWidth / 2,
  );
}

/** Separates the header row, and any title rows above it, from the rest of `rows`. */
export function splitHeader(rows: readonly SourceRow[]): SplitRows {
  const searchedRows = rows.slice(0, SEARCHED_ROW_COUNT);
  const medianWidth = calculateMedianWidth(searchedRows);
  const itemRows = searchedRows.filter(
    (row) => row.cells.some(isItemText) && listFilledCells(row).length >= medianWidth / 2,
  );
  const itemWidth = itemRows.length > 0 ? calculateMedianWidth(itemRows) : medianWidth;
  const leadingRows = rows.slice(0, itemRows[0] ? rows.indexOf(itemRows[0]) : 1);

  function splitAtRow(startIndex: number, headers: readonly string[]): SplitRows {
    return {
      headers,
      bodyRows: rows.slice(headers.length > 0 ? startIndex + 1 : startIndex),
      warnings: rows
        .slice(0, startIndex)
        .map((row) => createSkipWarning(row, 'is above the table')),
    };
  }

  const headerRow = findKnownHeaderRow(searchedRows, leadingRows, itemWidth);
  if (headerRow) return splitAtRow(rows.indexOf(headerRow), headerRow.cells);

  const firstRow = leadingRows.find((row) => listFilledCells(row).length > itemWidth / 2);
  if (!firstRow) return splitAtRow(leadingRows.length, []);

  // Unknown names are a header only when they are words above a column of numbers or dates.
  const startIndex = rows.indexOf(firstRow);
  const followingRows = searchedRows.slice(startIndex + 1);
  const isHeaderRow =
    !firstRow.cells.some((cell) => /\d/.test(cell) || isSeasonName(cell)) &&
    firstRow.cells.some((cell, index) => cell !== '' && isNumericColumn(followingRows, index));
  if (!isHeaderRow) return splitAtRow(startIndex, []);

  const result = splitAtRow(startIndex, firstRow.cells);
  result.warnings.push(createSkipWarning(firstRow, 'looks like column names'));
  return result;
}

function isNumericColumn(rows: readonly SourceRow[], columnIndex: number): boolean {
  const numericRows = rows.filter((row) => /^\W*\d[\d\W]*$/.test(row.cells[columnIndex] ?? ''));
  return numericRows.length > rows.length * 0.75;
}
