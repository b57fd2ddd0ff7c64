import { findHeaderField } from '../mapping/headers';
import { REFUSALS } from './refusals';
import {
  countInvalidCells,
  hasFreeTextLastColumn,
  isAlignedWithHeader,
  validateCell,
  type HeaderFields,
} from './row-alignment';
import { createSkipWarning } from './row-warnings';
import type { DataRow, ImportWarning, SourceRow, TableContent } from './table';

/** Bounds the time for one row. */
const MAX_JOIN_COUNT = 5;
/** One leading digit only: "$45,120" is more likely a price and a wear count. */
const GROUPED_AMOUNT = /^[$£€¥₹] ?\d,\d{3}(?:\.\d\d)?$/;
const NON_NUMERIC_FIELDS: HeaderFields = [
  'category',
  'colors',
  'seasons',
  'material',
  'brand',
  'notes',
];

function countUntrimmedCells(row: SourceRow): number {
  return row.untrimmedCellCount ?? row.cells.length;
}

function isThousandsGroup(cell = ''): boolean {
  return /^\d{3}(?!\d)/.test(cell);
}

/** Returns the text of the cell at `index` and the next one, with the comma between them. */
function formatPair(cells: readonly string[], index: number): string {
  const separator = isThousandsGroup(cells[index + 1]) ? ',' : ', ';
  return cells.slice(index, index + 2).join(separator);
}

function findPairIndex(
  cells: readonly string[],
  isMatch: (text: string, index: number) => boolean,
): number {
  return cells.slice(0, -1).findIndex((_cell, index) => isMatch(formatPair(cells, index), index));
}

/** Returns the index of the first part of "1,200", "Jan 5, 2024" or "black, white", or -1. */
function findSplitValueIndex(cells: readonly string[], fields: HeaderFields): number {
  return findPairIndex(cells, (text, index) => {
    const field = fields[index];
    const [first, second] = cells.slice(index, index + 2).map((cell) => validateCell(field, cell));
    switch (field) {
      case 'price':
        return (
          first === 'valid' &&
          isThousandsGroup(cells[index + 1]) &&
          validateCell(field, text) === 'valid'
        );
      case 'purchasedOn':
      case 'lastWornOn':
        return first === 'invalid' && validateCell(field, text) === 'valid';
      case 'colors':
      case 'seasons':
        return first === 'valid' && second === 'valid' && fields[index + 1] !== field;
      default:
        return GROUPED_AMOUNT.test(text);
    }
  });
}

/** Joins from left to right, unless that moves more values into columns that cannot hold them. */
function joinSplitValues(
  cells: readonly string[],
  fields: HeaderFields,
  maxJoinCount: number,
): readonly string[] {
  const index = maxJoinCount > 0 ? findSplitValueIndex(cells, fields) : -1;
  if (index === -1) return cells;
  const joinedCells = joinSplitValues(
    [...cells.slice(0, index), formatPair(cells, index), ...cells.slice(index + 2)],
    fields,
    maxJoinCount - 1,
  );
  const isWorse = countInvalidCells(joinedCells, fields) > countInvalidCells(cells, fields);
  return isWorse ? cells : joinedCells;
}

function joinLastCells(cells: readonly string[], startIndex: number): string[] {
  return [...cells.slice(0, startIndex), cells.slice(startIndex).join(', ')];
}

function hasGroupedAmount({ cells }: SourceRow): boolean {
  return findPairIndex(cells, (text) => GROUPED_AMOUNT.test(text)) !== -1;
}

/** Without a header, the rows that hold no split amount show how many columns there are. */
function repairHeaderlessRows(rows: readonly DataRow[]): DataRow[] {
  const intactRows = rows.filter((row) => !hasGroupedAmount(row));
  const columnCount = Math.max(0, ...intactRows.map(countUntrimmedCells));
  return rows.map((row) =>
    countUntrimmedCells(row) > columnCount
      ? { ...row, cells: joinSplitValues(row.cells, [], 1) }
      : row,
  );
}

/** Such a row has a split amount even when it omits its last columns and so is not too long. */
function hasAmountBeforeTextColumn(row: SourceRow, fields: HeaderFields): boolean {
  const index = fields.indexOf('price');
  return (
    index !== -1 &&
    NON_NUMERIC_FIELDS.includes(fields[index + 1] ?? null) &&
    GROUPED_AMOUNT.test(formatPair(row.cells, index))
  );
}

function createExtraCellWarning(row: SourceRow): ImportWarning {
  const { rowNumber, message } = createSkipWarning(
    row,
    'has more cells than there are column names',
  );
  return { rowNumber, message: `${message} ${REFUSALS.unquotedCommas.message}` };
}

export function isExtraCellWarning({ message }: ImportWarning): boolean {
  return message.endsWith(REFUSALS.unquotedCommas.message);
}

/**
 * Joins the values that a comma split in a hand-typed, comma-separated file. Skips a row that is
 * still longer than the header, unless its values are evidently in their columns.
 */
export function repairUnquotedCommas(
  content: TableContent,
  headerRow: SourceRow | null,
): TableContent {
  if (!headerRow) return { ...content, rows: repairHeaderlessRows(content.rows) };

  const fields = content.headers.map(findHeaderField);
  const columnCount = Math.max(fields.length, countUntrimmedCells(headerRow));
  // A comma that ends every row does not come from a split value.
  const hasTrailingCommas =
    content.rows.length > 1 &&
    content.rows.every((row) => countUntrimmedCells(row) > Math.max(columnCount, row.cells.length));

  const rows: DataRow[] = [];
  const warnings = [...content.warnings];
  for (const row of content.rows) {
    const extraCellCount = countUntrimmedCells(row) - columnCount - (hasTrailingCommas ? 1 : 0);
    const joinCount = Math.max(extraCellCount, hasAmountBeforeTextColumn(row, fields) ? 1 : 0);
    const cells = joinSplitValues(row.cells, fields, Math.min(joinCount, MAX_JOIN_COUNT));
    if (cells.length <= columnCount) {
      rows.push({ ...row, cells });
    } else if (isAlignedWithHeader(cells, fields)) {
      rows.push({
        ...row,
        cells: hasFreeTextLastColumn(fields) ? joinLastCells(cells, fields.length - 1) : cells,
      });
    } else {
      warnings.push(createExtraCellWarning(row));
    }
  }
  return { ...content, rows, warnings };
}
