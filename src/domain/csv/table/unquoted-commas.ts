import { findHeaderField } from '../mapping/headers';
import { REFUSALS } from './refusals';
import { hasFreeTextLastColumn, hasShiftedValues, type HeaderFields } from './row-alignment';
import { createSkipWarning } from './row-warnings';
import { isGroupedAmount, joinSpacedCells, joinSplitValues, listCellPairs } from './split-values';
import type { DataRow, ImportWarning, SourceRow, TableContent } from './table';

/** Bounds the time for one row. */
const MAX_JOIN_COUNT = 5;
const NON_NUMERIC_FIELDS: HeaderFields = [
  'category',
  'colors',
  'seasons',
  'material',
  'brand',
  'purchasedOn',
  'notes',
];

function countUntrimmedCells(row: SourceRow): number {
  return row.untrimmedCellCount ?? row.cells.length;
}

/** Reports how an unquoted "$1,200" in `row` was read, because either reading can be the wrong one. */
function listAmountWarnings(
  { rowNumber, cells }: SourceRow,
  repairedCells: readonly string[],
  fields: HeaderFields,
): ImportWarning[] {
  return listCellPairs(cells)
    .filter(
      (text, index) =>
        isGroupedAmount(text, fields[index]) ||
        (fields[index] === 'price' && repairedCells.includes(text)),
    )
    .map((amount) => ({
      rowNumber,
      message: repairedCells.some((cell) => cell.includes(amount))
        ? `"${amount}" was read as one amount, though its comma could separate two columns.`
        : `The comma in "${amount}" splits it into two columns. If it's one amount, put quotation marks around it, then choose the file again.`,
    }));
}

/** Without a header, the rows that hold no split amount show how many columns there are. */
function repairHeaderlessRows(content: TableContent): TableContent {
  const intactRows = content.rows.filter(
    (row) => !listCellPairs(row.cells).some((text) => isGroupedAmount(text)),
  );
  const columnCount = Math.max(0, ...intactRows.map(countUntrimmedCells));

  const rows: DataRow[] = [];
  const warnings = [...content.warnings];
  for (const row of content.rows) {
    const cells = joinSplitValues(row.cells, [], countUntrimmedCells(row) > columnCount ? 1 : 0);
    rows.push({ ...row, cells });
    warnings.push(...listAmountWarnings(row, cells, []));
  }
  return { ...content, rows, warnings };
}

/** Such a row has a split amount even when it omits its last columns and so is not too long. */
function hasAmountBeforeTextColumn(cells: readonly string[], fields: HeaderFields): boolean {
  const index = fields.indexOf('price');
  if (index === -1 || !NON_NUMERIC_FIELDS.includes(fields[index + 1] ?? null)) return false;
  return isGroupedAmount(cells.slice(index, index + 2).join(','));
}

/** Counts the extra commas that end every row, which do not come from a split value. */
function countTrailingCommas(rows: readonly SourceRow[], columnCount: number): number {
  if (rows.length < 2) return 0;
  const commaCounts = rows.map(
    (row) => countUntrimmedCells(row) - Math.max(columnCount, row.cells.length),
  );
  return Math.max(0, Math.min(...commaCounts));
}

function joinCells(
  row: SourceRow,
  fields: HeaderFields,
  extraCellCount: number,
): readonly string[] {
  const maxJoinCount = Math.min(extraCellCount, MAX_JOIN_COUNT);
  const cells = joinSpacedCells(row, fields, maxJoinCount);
  const remainingJoinCount = maxJoinCount - (row.cells.length - cells.length);
  const minJoinCount = hasAmountBeforeTextColumn(cells, fields) ? 1 : 0;
  return joinSplitValues(cells, fields, Math.max(remainingJoinCount, minJoinCount));
}

/** Appends the cells beyond the last of `fields` to it, when it holds notes or tags. */
function joinLastCells(cells: readonly string[], fields: HeaderFields): readonly string[] {
  if (!hasFreeTextLastColumn(fields)) return cells;
  const lastIndex = fields.length - 1;
  return [...cells.slice(0, lastIndex), cells.slice(lastIndex).filter(Boolean).join(', ')];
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
 * still longer than the header only when its values are evidently in the wrong columns.
 */
export function repairUnquotedCommas(
  content: TableContent,
  headerRow: SourceRow | null,
): TableContent {
  if (!headerRow) return repairHeaderlessRows(content);

  const fields = content.headers.map(findHeaderField);
  const columnCount = Math.max(fields.length, countUntrimmedCells(headerRow));
  const expectedCellCount = columnCount + countTrailingCommas(content.rows, columnCount);

  const rows: DataRow[] = [];
  const warnings = [...content.warnings];
  for (const row of content.rows) {
    const cells = joinCells(row, fields, countUntrimmedCells(row) - expectedCellCount);
    const hasExtraCells = cells.length > columnCount;
    if (hasExtraCells && hasShiftedValues(cells, fields)) {
      warnings.push(createExtraCellWarning(row));
    } else {
      rows.push({ ...row, cells: hasExtraCells ? joinLastCells(cells, fields) : cells });
      warnings.push(...listAmountWarnings(row, cells, fields));
    }
  }
  return { ...content, rows, warnings };
}
