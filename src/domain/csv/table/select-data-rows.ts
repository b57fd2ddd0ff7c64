import { isKnownHeader } from '../mapping/headers';
import { hasGarmentWord, isCategoryName } from '../values/categories';
import { isPeriodName } from '../values/dates';
import { isPlaceholder } from './cell-text';
import { createSkipWarning } from './row-warnings';
import { findHeaderTitle, findSectionTitles } from './section-rows';
import type { SplitRows } from './split-header';
import { listFilledCells, type DataRow, type ImportWarning, type SourceRow } from './table';

const TOTAL_WORD = /\b(?:(?:sub-?)?totals?|sum|summary|average|avg|count|budget|remaining)\b/i;
const TOTAL_LABEL_PARTS =
  /\b(?:(?:sub-?)?totals?|sum|summary|average|avg|count|budget|remaining|for|grand|of|all|per|number|items?|pieces?|costs?|price|spent|spend|value|worth|wears?|cpw|wardrobe|closet)\b|[\d\s:=().,$£€-]+/gi;
/** An amount, a formula or a formula error. */
const CALCULATED_VALUE = /^(?:\D{0,4}\d|[=#])/;
const FOOTNOTE_PATTERN = /^(?:\*|(?:last )?updated\b|as of\b|(?:notes?|key|legend):)/i;
const DIVIDER_PATTERN = /^[-=_*~`#:+\s]*$/;

/** True for "Total spent, 1944" and "Tops total, 12", but not for "Total eclipse tee, 25". */
function isTotalRow({ cells }: SourceRow): boolean {
  const label = cells.find((cell) => TOTAL_WORD.test(cell));
  if (label === undefined) return false;
  const subject = label.replace(TOTAL_LABEL_PARTS, ' ').trim();
  return (
    (subject === '' || isCategoryName(subject) || isPeriodName(subject)) &&
    cells.every(
      (cell) => TOTAL_WORD.test(cell) || isPlaceholder(cell) || CALCULATED_VALUE.test(cell),
    )
  );
}

function isFootnoteRow(row: SourceRow): boolean {
  const [text = '', ...otherCells] = listFilledCells(row);
  return otherCells.length === 0 && FOOTNOTE_PATTERN.test(text) && !hasGarmentWord(text);
}

/** True for a header row without a known name, or with a garment first: "Blouse, Print, Occasion". */
function isPossibleItemRow(headerRow: SourceRow): boolean {
  const title = findHeaderTitle(headerRow.cells);
  return !headerRow.cells.some(isKnownHeader) || (title !== undefined && !isCategoryName(title));
}

function isRepeatedHeaderRow(row: SourceRow, lowercaseHeaders: ReadonlySet<string>): boolean {
  const cells = listFilledCells(row);
  const repeatedCells = cells.filter((cell) => lowercaseHeaders.has(cell.toLowerCase()));
  return repeatedCells.length > cells.length / 2 && repeatedCells.some(isKnownHeader);
}

/**
 * Returns the index in `headers` of each cell of a repeated header row, which can list its columns
 * in another order. Appends the columns that are new to `headers`.
 */
function mergeHeaders(headers: string[], { cells }: SourceRow): number[] {
  const unmatchedHeaders: (string | null)[] = headers.map((header) => header.toLowerCase());
  const lowercaseCells = cells.map((cell) => cell.toLowerCase());
  return cells.map((cell, cellIndex) => {
    let columnIndex = unmatchedHeaders.indexOf(cell.toLowerCase());
    if (columnIndex === -1) {
      const replacedHeader = unmatchedHeaders[cellIndex];
      const isRenamed =
        typeof replacedHeader === 'string' && !lowercaseCells.includes(replacedHeader);
      columnIndex = isRenamed ? cellIndex : headers.length;
      if (!isRenamed) headers.push(cell);
    }
    unmatchedHeaders[columnIndex] = null;
    return columnIndex;
  });
}

function reorderCells(
  cells: readonly string[],
  columnIndexes: readonly number[],
  columnCount: number,
): string[] {
  const orderedCells = new Array<string>(columnCount).fill('');
  cells.forEach((cell, cellIndex) => {
    orderedCells[columnIndexes[cellIndex] ?? orderedCells.length] = cell;
  });
  return orderedCells;
}

/** Returns the item rows, and a warning for each title, total, divider, footnote and repeated header. */
export function selectDataRows({ titleRows, headerRow, bodyRows }: SplitRows): {
  headers: string[];
  rows: DataRow[];
  warnings: ImportWarning[];
} {
  const headers = [...(headerRow?.cells ?? [])];
  const lowercaseHeaders = new Set(headers.map((header) => header.toLowerCase()));
  const sectionTitles = findSectionTitles(bodyRows);
  const rows: DataRow[] = [];
  const warnings = titleRows.map((row) => createSkipWarning(row, 'is above the table'));
  if (headerRow && isPossibleItemRow(headerRow)) {
    warnings.push(createSkipWarning(headerRow, 'looks like column names'));
  }
  const [titleAboveHeader = ''] = findSectionTitles(titleRows.slice(-1)).values();
  let sectionTitle = findHeaderTitle(headers) ?? titleAboveHeader;
  let columnIndexes: number[] | null = null;

  for (const row of bodyRows) {
    const title = sectionTitles.get(row);
    if (row.cells.every((cell) => DIVIDER_PATTERN.test(cell))) {
      warnings.push(createSkipWarning(row, 'is a dividing line'));
    } else if (isTotalRow(row)) {
      warnings.push(createSkipWarning(row, 'is a total'));
    } else if (title !== undefined) {
      sectionTitle = title;
      warnings.push(createSkipWarning(row, 'is a heading'));
    } else if (isFootnoteRow(row)) {
      warnings.push(createSkipWarning(row, 'is a footnote'));
    } else if (isRepeatedHeaderRow(row, lowercaseHeaders)) {
      columnIndexes = mergeHeaders(headers, row);
      sectionTitle = findHeaderTitle(row.cells) ?? sectionTitle;
      warnings.push(createSkipWarning(row, 'repeats the column names'));
    } else {
      const cells = columnIndexes
        ? reorderCells(row.cells, columnIndexes, headers.length)
        : row.cells;
      rows.push({
        rowNumber: row.rowNumber,
        cells,
        sectionTitle: row.sectionTitle || sectionTitle,
      });
    }
  }
  return { headers, rows, warnings };
}
