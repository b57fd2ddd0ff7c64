import Papa from 'papaparse';

export type CellValue = string | number | null;

/** Includes text that already has the apostrophe, so that `unescapeFormula` is an exact inverse. */
const FORMULA_PATTERN = /^'*[=+\-@]/;

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. Excel needs the byte
 * order mark to read the file as UTF-8.
 */
export function formatCsv(headers: readonly string[], rows: readonly CellValue[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
