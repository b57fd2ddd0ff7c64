import { isKnownHeader } from '../mapping/headers';
import { findCategoryTerms, isCategoryName, isCategoryOrGarmentName } from '../values/categories';
import { findColors } from '../values/colors';
import { isSeasonName } from '../values/seasons';
import { listFilledCells, type SourceRow } from './table';

export interface SplitRows {
  /** The rows above the header, or above the first item when there is no header. */
  titleRows: readonly SourceRow[];
  headerRow: SourceRow | null;
  bodyRows: readonly SourceRow[];
}

export const HEADER_SEARCH_ROW_COUNT = 30;

function isItemText(cell: string): boolean {
  return (
    !isKnownHeader(cell) && (findCategoryTerms(cell).length > 0 || findColors(cell).length > 0)
  );
}

function isNumericText(cell: string): boolean {
  return /^\W*\d[\d\W]*$/.test(cell);
}

/** Returns the count of known headers in a row, less the count of cells that describe an item. */
export function scoreHeaderRow({ cells }: SourceRow): number {
  // The first header can name the garments below it: "Jeans, Brand, Size".
  const itemCells = cells.filter(
    (cell, index) =>
      isItemText(cell) && !(index === 0 ? isCategoryOrGarmentName(cell) : isCategoryName(cell)),
  );
  return cells.filter(isKnownHeader).length - itemCells.length;
}

function calculateMedianWidth(rows: readonly SourceRow[]): number {
  const widths = rows
    .map((row) => listFilledCells(row).length)
    .sort((first, second) => first - second);
  return widths[Math.floor(widths.length / 2)] ?? 0;
}

/** Returns the first row with several known column names; a later table can have more of them. */
function findKnownHeaderRow(rows: readonly SourceRow[]): SourceRow | undefined {
  const scores = rows.map(scoreHeaderRow);
  const maxScore = Math.max(...scores);
  const requiredScore = maxScore <= 2 ? 2 : Math.max(3, maxScore / 2);
  return rows[scores.findIndex((score) => score >= requiredScore)];
}

/** True when `row` has plain words above a column of numbers, or above two of garments or colors. */
function isUnknownHeaderRow({ cells }: SourceRow, followingRows: readonly SourceRow[]): boolean {
  function countMatchingColumns(isMatch: (cell: string) => boolean): number {
    return cells.filter((cell, index) => {
      const matchingRows = followingRows.filter((row) => isMatch(row.cells[index] ?? ''));
      return cell !== '' && matchingRows.length > followingRows.length * 0.75;
    }).length;
  }
  if (cells.some((cell) => /\d/.test(cell) || isSeasonName(cell))) return false;
  return countMatchingColumns(isNumericText) >= 1 || countMatchingColumns(isItemText) >= 2;
}

function splitAtHeader(rows: readonly SourceRow[], headerRow: SourceRow): SplitRows {
  const index = rows.indexOf(headerRow);
  return { titleRows: rows.slice(0, index), headerRow, bodyRows: rows.slice(index + 1) };
}

export function splitHeader(rows: readonly SourceRow[]): SplitRows {
  const searchedRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownHeaderRow = findKnownHeaderRow(searchedRows);
  if (knownHeaderRow) return splitAtHeader(rows, knownHeaderRow);

  // Any other header precedes the first recognizable item and, unlike a title, is about as wide.
  const medianWidth = calculateMedianWidth(searchedRows);
  const itemRows = searchedRows.filter(
    (row) => row.cells.some(isItemText) && listFilledCells(row).length >= medianWidth / 2,
  );
  const itemWidth = itemRows.length > 0 ? calculateMedianWidth(itemRows) : medianWidth;
  const leadingRows = rows.slice(0, itemRows[0] ? rows.indexOf(itemRows[0]) : 1);
  const wideRows = leadingRows.filter((row) => listFilledCells(row).length > itemWidth / 2);
  const headerRow =
    wideRows.findLast((row) => scoreHeaderRow(row) > 0) ??
    wideRows.find((row) => isUnknownHeaderRow(row, searchedRows.slice(leadingRows.length)));
  if (headerRow) return splitAtHeader(rows, headerRow);

  const startIndex = wideRows[0] ? rows.indexOf(wideRows[0]) : leadingRows.length;
  return {
    titleRows: rows.slice(0, startIndex),
    headerRow: null,
    bodyRows: rows.slice(startIndex),
  };
}
