import type { ImportField } from '../mapping/import-field';
import { countInvalidCells, validateCell, type HeaderFields } from './row-alignment';
import type { SourceRow } from './table';

/** One leading digit only: "$45,120" is more likely a price and a wear count. */
const GROUPED_AMOUNT = /^([$£€¥₹] ?)?[1-9],\d{3}(?:\.\d\d)?$/;

/** True for "$1,200" in any column, and for "1,200" in a price column. */
export function isGroupedAmount(text: string, field?: ImportField | null): boolean {
  const match = GROUPED_AMOUNT.exec(text);
  return match !== null && (match[1] !== undefined || field === 'price');
}

function isThousandsGroup(cell = ''): boolean {
  return /^\d{3}(?!\d)/.test(cell);
}

/** Returns the text of each cell and the next one, with the comma between them. */
export function listCellPairs(cells: readonly string[]): string[] {
  return cells
    .slice(1)
    .map((cell, index) => [cells[index], cell].join(isThousandsGroup(cell) ? ',' : ', '));
}

/** Returns the index of the first part of "1,200", "Jan 5, 2024" or "black, white", or -1. */
function findSplitValueIndex(cells: readonly string[], fields: HeaderFields): number {
  return listCellPairs(cells).findIndex((text, index) => {
    const [field, nextField] = fields.slice(index, index + 2);
    if (isGroupedAmount(text, field)) return true;

    const [cell, nextCell] = cells.slice(index, index + 2);
    switch (field) {
      case 'price':
        return (
          isThousandsGroup(nextCell) &&
          [cell, text].every((price) => validateCell(field, price) === 'valid') &&
          (cells.length > fields.length || validateCell(nextField, nextCell) !== 'valid')
        );
      case 'purchasedOn':
      case 'lastWornOn':
        return validateCell(field, cell) === 'invalid' && validateCell(field, text) === 'valid';
      case 'colors':
      case 'seasons':
        return (
          nextField !== field &&
          [cell, nextCell].every((value) => validateCell(field, value) === 'valid')
        );
      default:
        return false;
    }
  });
}

/** Returns `joinedCells`, unless the join moved more values into columns that cannot hold them. */
function selectCells(
  cells: readonly string[],
  joinedCells: readonly string[],
  fields: HeaderFields,
): readonly string[] {
  const isWorse = countInvalidCells(joinedCells, fields) > countInvalidCells(cells, fields);
  return isWorse ? cells : joinedCells;
}

/** Joins split amounts, dates, colors and seasons from left to right. */
export function joinSplitValues(
  cells: readonly string[],
  fields: HeaderFields,
  maxJoinCount: number,
): readonly string[] {
  const index = maxJoinCount > 0 ? findSplitValueIndex(cells, fields) : -1;
  if (index === -1) return cells;
  const joinedCells = [
    ...cells.slice(0, index),
    ...listCellPairs(cells.slice(index, index + 2)),
    ...cells.slice(index + 2),
  ];
  return selectCells(cells, joinSplitValues(joinedCells, fields, maxJoinCount - 1), fields);
}

/**
 * Joins the cells of "Coat, wool,Ardent,M" at each comma that a space follows. Joins none when that
 * is every comma, or more than `maxJoinCount`, because some of them are then delimiters.
 */
export function joinSpacedCells(
  { cells, spacedCells = [] }: SourceRow,
  fields: HeaderFields,
  maxJoinCount: number,
): readonly string[] {
  const joinCount = spacedCells.length;
  if (joinCount === 0 || joinCount === cells.length - 1 || joinCount > maxJoinCount) return cells;

  const joinedCells = cells.slice(0, 1);
  for (const cell of cells.slice(1)) {
    joinedCells.push(spacedCells.includes(cell) ? [joinedCells.pop(), cell].join(', ') : cell);
  }
  const hasDuplicateText = joinedCells.length !== cells.length - joinCount;
  return hasDuplicateText ? cells : selectCells(cells, joinedCells, fields);
}
