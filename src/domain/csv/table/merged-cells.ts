import { scoreHeader } from '../mapping/headers';
import { isListTitle } from '../values/categories';
import { hasLetter } from './cell-text';
import type { Column, DataRow } from './table';

/** A cell that is merged over several rows is saved in the first of them only. */
function hasMergedCategoryCells(
  { header, index, sampleValues }: Column,
  rows: readonly DataRow[],
): boolean {
  const isCategoryColumn =
    header === '' ? sampleValues.every(isListTitle) : scoreHeader(header, 'category') > 0;
  return (
    isCategoryColumn &&
    rows[0]?.cells[index] === sampleValues[0] &&
    sampleValues.length <= rows.length * 0.75 &&
    new Set(sampleValues).size === sampleValues.length
  );
}

/** When the first text column names each category once, makes that the section title of the rows below it. */
export function applyMergedCategories(
  rows: readonly DataRow[],
  columns: readonly Column[],
): readonly DataRow[] {
  const firstColumn = columns.find((column) => column.sampleValues.some(hasLetter));
  if (!firstColumn || !hasMergedCategoryCells(firstColumn, rows)) return rows;
  let sectionTitle = '';
  return rows.map((row) => {
    sectionTitle = row.cells[firstColumn.index] || sectionTitle;
    return { ...row, sectionTitle };
  });
}
