import {
  findCategoryTerms,
  hasGarmentWord,
  isCategoryName,
  isCategoryOrGarmentName,
  isListTitle,
} from '../values/categories';
import { findGarment } from '../values/garments';
import { MAX_COLUMN_COUNT } from './refusals';
import { scoreHeaderRow, type SplitRows } from './split-header';
import { countColumns, listFilledCells, type ImportWarning, type SourceRow } from './table';

/** Above 0.5, the share in a sheet of "category, garment, color" rows. */
const MIN_GARMENT_SHARE = 0.7;
const LABELED_CELL = /^([^:]+): *(.+)$/;

export const TRANSPOSITION_WARNING: ImportWarning = {
  rowNumber: null,
  message: 'This sheet lists its items from left to right, so row 2 here is its column B.',
};

/** Splits the first cell of "Tops: white shirt, black tee" into the title and the first item. */
function splitListTitle(row: SourceRow): SourceRow {
  const [firstCell = '', ...otherCells] = row.cells;
  const [, title = '', firstItem = ''] = LABELED_CELL.exec(firstCell) ?? [];
  return isListTitle(title) ? { ...row, cells: [title, firstItem, ...otherCells] } : row;
}

function readColumn(rows: readonly SourceRow[], index: number): SourceRow {
  return { rowNumber: index + 1, cells: rows.map((row) => row.cells[index] ?? '') };
}

/** True when `firstColumn` is "Name, Color, Price" and no row is as good a header. */
function hasFieldNames(firstColumn: SourceRow, rows: readonly SourceRow[]): boolean {
  const score = scoreHeaderRow(firstColumn);
  return score >= Math.max(2, rows.length / 2) && rows.every((row) => scoreHeaderRow(row) < score);
}

/** True for "Tops, T-shirt, White crew tee": the category, the type and the name of one item. */
function hasTypeAndName(row: SourceRow): boolean {
  const [, type = '', name = ''] = listFilledCells(row);
  const template = isCategoryOrGarmentName(type) ? findGarment([type]) : null;
  return template !== null && template === findGarment([name]);
}

/** True when `firstColumn` is "Tops, Bottoms, Shoes" and each of those rows lists several garments. */
function hasListTitles(firstColumn: SourceRow, rows: readonly SourceRow[]): boolean {
  const titles = listFilledCells(firstColumn);
  if (!titles.every(isListTitle) || new Set(titles).size < titles.length) return false;
  if (rows.filter(hasTypeAndName).length >= rows.length / 2) return false;
  const categories = new Set(titles.map((title) => findCategoryTerms(title)[0]?.category));
  const cells = rows
    .filter((_row, index) => firstColumn.cells[index] !== '')
    .flatMap((row) => listFilledCells(row).slice(1));
  const garmentCount = cells.filter((cell) => hasGarmentWord(cell) && !isCategoryName(cell)).length;
  // Only a first row can lack a title. It labels the columns, as with colors or seasons.
  const hasTitleInEachRow = !firstColumn.cells.includes('', 1);
  return (
    categories.size > 1 &&
    hasTitleInEachRow &&
    garmentCount > Math.max(titles.length, cells.length * MIN_GARMENT_SHARE)
  );
}

/**
 * Swaps the rows and columns of a sheet whose headers run down its first column. The `rowNumber`s
 * of the result are column numbers. Returns null for any other sheet.
 */
export function splitTransposedSheet(sourceRows: readonly SourceRow[]): SplitRows | null {
  if (sourceRows.length > MAX_COLUMN_COUNT) return null;
  const allRows = sourceRows.map(splitListTitle);
  const startIndex = allRows.findIndex((row) => listFilledCells(row).length > 1);
  if (startIndex === -1) return null;

  const rows = allRows.slice(startIndex);
  const [firstColumn, ...otherColumns] = Array.from(
    { length: countColumns(rows) },
    (_value, index) => readColumn(rows, index),
  ).filter((column) => column.cells.some((cell) => cell !== ''));
  if (!firstColumn || !(hasFieldNames(firstColumn, rows) || hasListTitles(firstColumn, rows))) {
    return null;
  }
  return {
    titleRows: allRows.slice(0, startIndex),
    headerRow: firstColumn,
    bodyRows: otherColumns,
  };
}
