import { createTable } from './create-table';
import { detectDelimiter } from './detect-delimiter';
import { DELIMITERS, parseRows, type Delimiter } from './parse-rows';
import {
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_FILLED_CELL_COUNT,
  MAX_ROW_COUNT,
  type CsvRefusalCause,
} from './refusals';
import type { Table } from './table';
import { isExtraCellWarning } from './unquoted-commas';
import { findUnsupportedLayout } from './unsupported-layouts';

export type TableResult =
  { status: 'read'; table: Table } | { status: 'refused'; cause: CsvRefusalCause };

/** ZIP (.xlsx, .ods, .numbers) and OLE2 (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** The start of JSON, RTF, HTML, XML and PDF. */
const OTHER_FORMAT_PATTERN = /^\s*(?:(?:\[\s*)?\{\s*["\\]|<[!?]|<html|<table|%PDF)/i;
/** Excel's delimiter declaration, which it does not count as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;
/** Exceeds MAX_ROW_COUNT to allow rows that are not items, such as headings and totals. */
const MAX_SOURCE_ROW_COUNT = MAX_ROW_COUNT * 1.5;

/** Returns null when `bytes` is not valid UTF-8. Hermes implements `TextDecoder` natively. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function refuseFile(cause: CsvRefusalCause): TableResult {
  return { status: 'refused', cause };
}

/** Bounds the memory of `parseRows`, which grows with the cell count. Quotes are not interpreted. */
function hasTooManyCells(text: string, delimiter: Delimiter): boolean {
  const filledCell = new RegExp(`[^${delimiter}\\n]+`, 'g');
  let cellCount = 0;
  while (cellCount <= MAX_FILLED_CELL_COUNT && filledCell.test(text)) cellCount += 1;
  return cellCount > MAX_FILLED_CELL_COUNT;
}

function parseTable(text: string): TableResult {
  const declaredDelimiter = SEPARATOR_LINE.exec(text)?.[1];
  const body = text.replace(SEPARATOR_LINE, '');
  const delimiter =
    DELIMITERS.find((candidate) => candidate === declaredDelimiter) ?? detectDelimiter(body);
  if (hasTooManyCells(body, delimiter)) return refuseFile('tooManyCells');

  const sourceRows = parseRows(body, delimiter, MAX_SOURCE_ROW_COUNT);
  if (sourceRows.length === MAX_SOURCE_ROW_COUNT) return refuseFile('tooManyRows');
  for (const { cells } of sourceRows) {
    if (cells.length > MAX_COLUMN_COUNT) return refuseFile('tooManyColumns');
    if (cells.some((cell) => cell.length > MAX_CELL_LENGTH)) return refuseFile('cellTooLong');
  }

  const unsupportedLayout = findUnsupportedLayout(sourceRows);
  if (unsupportedLayout) return refuseFile(unsupportedLayout);

  const table = createTable(sourceRows, delimiter);
  if (table.rows.length > MAX_ROW_COUNT) return refuseFile('tooManyRows');
  if (table.columns.length > 0) return { status: 'read', table };
  return refuseFile(table.warnings.some(isExtraCellWarning) ? 'unquotedCommas' : 'noRows');
}

/** Reads the content of a CSV or TSV file. */
export function readTable(bytes: Uint8Array): TableResult {
  if (bytes.length > MAX_FILE_BYTE_COUNT) return refuseFile('fileTooLarge');
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    return refuseFile('workbook');
  }
  const text = decodeUtf8(bytes);
  // UTF-16 without a byte order mark is valid UTF-8 in which every second character is NUL.
  if (text === null || /\0.\0/.test(text)) return refuseFile('notUtf8');
  if (OTHER_FORMAT_PATTERN.test(text)) return refuseFile('notTabular');
  return parseTable(text.replace(/\r\n?/g, '\n'));
}
