import { quoteExcerpt } from './cell-text';
import type { Delimiter } from './parse-rows';
import { listFilledCells, type ImportWarning, type SourceRow } from './table';

/** `reason` is user text that follows "it": "is a heading". */
export function createSkipWarning(row: SourceRow, reason: string): ImportWarning {
  return {
    rowNumber: row.rowNumber,
    message: `Skipped ${quoteExcerpt(listFilledCells(row).join(', '))} because it ${reason}.`,
  };
}

function hasUnclosedQuote(cell: string): boolean {
  return cell.lastIndexOf('"') === 0;
}

/** Two stray quotes in different rows form valid CSV, with the rows between them in one cell. */
function containsRows(cell: string, delimiter: Delimiter, columnCount: number): boolean {
  if (!cell.includes('\n')) return false;
  const lineEndCount = cell.split('\n').length - 1;
  const delimiterCount = cell.split(delimiter).length - 1;
  return delimiterCount >= Math.max(columnCount - 1, (lineEndCount * (columnCount - 1)) / 2);
}

/** Returns a warning when the cells of `row` may not be split as their author meant. */
export function checkRowStructure(
  { rowNumber, cells }: SourceRow,
  delimiter: Delimiter,
  headerCount: number,
): ImportWarning[] {
  if (cells.some(hasUnclosedQuote)) {
    const message =
      'A quotation mark opens here and never closes. Check that this row reads correctly.';
    return [{ rowNumber, message }];
  }
  if (cells.some((cell) => containsRows(cell, delimiter, headerCount || cells.length))) {
    const message =
      'One cell seems to hold several rows. If items are missing, remove the stray quotation mark from this row and choose the file again.';
    return [{ rowNumber, message }];
  }
  if (headerCount > 0 && cells.length > headerCount) {
    const message =
      'This row has more cells than there are column names. Check that its values line up.';
    return [{ rowNumber, message }];
  }
  return [];
}
