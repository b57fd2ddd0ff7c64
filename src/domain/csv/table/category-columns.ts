import { isCategoryName, isCategoryOrGarmentName } from '../values/categories';
import { isPlaceholder } from './cell-text';
import type { SplitRows } from './split-header';
import { listFilledCells } from './table';

const MIN_CATEGORY_COLUMN_COUNT = 3;

/**
 * Turns a sheet with one list per column ("Tops, Bottoms, Shoes") into one row per item. Returns any
 * other sheet unchanged.
 */
export function unpivotCategoryColumns(splitRows: SplitRows): SplitRows {
  const [firstRow] = splitRows.bodyRows;
  if (!firstRow || splitRows.headerRow) return splitRows;
  const titles = listFilledCells(firstRow);
  const hasCategoryColumns =
    titles.every(isCategoryOrGarmentName) &&
    new Set(titles.filter(isCategoryName)).size >= MIN_CATEGORY_COLUMN_COUNT;
  if (!hasCategoryColumns) return splitRows;

  const bodyRows = splitRows.bodyRows
    .slice(1)
    .flatMap(({ rowNumber, cells }) =>
      cells.flatMap((name, index) =>
        isPlaceholder(name) ? [] : [{ rowNumber, cells: [name, firstRow.cells[index] ?? ''] }],
      ),
    );
  return { ...splitRows, headerRow: { ...firstRow, cells: ['Name', 'Category'] }, bodyRows };
}
