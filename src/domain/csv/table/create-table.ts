import { truncateText } from '../../text/truncate-text';
import { hasItemExportHeaders } from '../export/item-export';
import { cleanCellText, isPlaceholder } from './cell-text';
import { splitDashSeparatedList } from './dash-separated-list';
import { mergeDatePartColumns } from './date-part-columns';
import { expandDittoMarks } from './ditto-marks';
import { applyMergedCategories } from './merged-cells';
import type { Delimiter } from './parse-rows';
import { checkRowStructure } from './row-warnings';
import { selectDataRows } from './select-data-rows';
import { unpivotLists } from './side-by-side-lists';
import { splitHeader } from './split-header';
import type { Column, SourceRow, Table, TableContent } from './table';
import { splitTransposedSheet, TRANSPOSITION_WARNING } from './transposed-sheet';
import { repairUnquotedCommas } from './unquoted-commas';

const MAX_SAMPLE_VALUE_COUNT = 60;
/** A header can be copied into the notes of every row, so its length multiplies by the row count. */
const MAX_HEADER_LENGTH = 200;

function listColumns(
  headers: readonly string[],
  rows: readonly SourceRow[],
  isEmptyCell: (cell: string) => boolean,
): Column[] {
  const valuesByIndex: string[][] = [];
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (!isEmptyCell(cell)) (valuesByIndex[index] ??= []).push(cell);
    });
  }
  // `flatMap` skips the holes that empty columns leave in `valuesByIndex`.
  return valuesByIndex.flatMap((values, index) => {
    const stride = Math.ceil(values.length / MAX_SAMPLE_VALUE_COUNT);
    const sampleValues = values.filter((_value, valueIndex) => valueIndex % stride === 0);
    return { index, header: truncateText(headers[index] ?? '', MAX_HEADER_LENGTH), sampleValues };
  });
}

/** 32-bit FNV-1a of the cells, so the same rows with another delimiter or title have the same hash. */
function calculateContentHash(rows: readonly SourceRow[]): string {
  const text = rows.map((row) => row.cells.join('\t')).join('\n');
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return `${text.length}-${(hash >>> 0).toString(16)}`;
}

function createItemExportTable(headers: readonly string[], bodyRows: readonly SourceRow[]): Table {
  return {
    columns: listColumns(headers, bodyRows, (cell) => cell === ''),
    rows: bodyRows.map((row) => ({ ...row, sectionTitle: '' })),
    warnings: [],
    isItemExport: true,
    contentHash: calculateContentHash(bodyRows),
  };
}

/** Reduces each supported layout to one header and one row for each item. */
function normalizeLayout(sourceRows: readonly SourceRow[], delimiter: Delimiter): TableContent {
  const rows = splitDashSeparatedList(sourceRows);
  const transposedRows = splitTransposedSheet(rows);
  const splitRows = unpivotLists(transposedRows ?? splitHeader(rows));
  const content = selectDataRows(splitRows);
  if (transposedRows) return { ...content, warnings: [TRANSPOSITION_WARNING, ...content.warnings] };
  return delimiter === ',' ? repairUnquotedCommas(content, splitRows.headerRow) : content;
}

/** Locates the header and the item rows among `sourceRows`. */
export function createTable(sourceRows: readonly SourceRow[], delimiter: Delimiter): Table {
  const firstCells = sourceRows[0]?.cells ?? [];
  if (hasItemExportHeaders(firstCells)) {
    return createItemExportTable(firstCells, sourceRows.slice(1));
  }

  const cleanRows = sourceRows.map((row) => ({ ...row, cells: row.cells.map(cleanCellText) }));
  const {
    headers,
    rows: dataRows,
    warnings,
  } = mergeDatePartColumns(normalizeLayout(cleanRows, delimiter));
  const rows = expandDittoMarks(dataRows);
  const columns = listColumns(headers, rows, isPlaceholder);
  return {
    columns,
    rows: applyMergedCategories(rows, columns),
    warnings: [
      ...warnings,
      ...rows.flatMap((row) => checkRowStructure(row, delimiter, headers.length)),
    ],
    isItemExport: false,
    contentHash: calculateContentHash(rows),
  };
}
