import Papa from 'papaparse';

import { unescapeFormula } from '../export/format-csv';
import type { SourceRow } from './table';

export const DELIMITERS = ['\t', ';', ',', '|'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** Bounds the backtracking stack of the pattern in `repairQuotes`. */
const MAX_ESCAPED_QUOTE_COUNT = 5000;

/**
 * Rewrites the two kinds of hand-typed field that papaparse misreads. Spaces before an opening quote
 * are removed. A quote that does not close at the end of a field becomes literal text, so that the
 * field cannot extend over the following rows.
 */
function repairQuotes(text: string, delimiter: Delimiter): string {
  const quotedField = `"[^"]*(?:""[^"]*){0,${MAX_ESCAPED_QUOTE_COUNT}}"(?= *(?:[${delimiter}]|$))`;
  const malformedField = `"[^${delimiter}\\n]*`;
  return text.replace(
    new RegExp(`(^|[${delimiter}]) *(?:(${quotedField})|(${malformedField}))`, 'gm'),
    (_match, start: string, quoted: string | undefined, malformed: string) =>
      start + (quoted ?? `"${malformed.replaceAll('"', '""')}"`),
  );
}

/** Excel can save a formatted sheet with a million empty rows, which are slow to parse. */
function removeTrailingEmptyRows(text: string, delimiter: Delimiter): string {
  let length = text.length;
  while (text[length - 1] === delimiter || text[length - 1] === '\n') length -= 1;
  const lineEndIndex = text.indexOf('\n', length);
  return lineEndIndex === -1 ? text : text.slice(0, lineEndIndex);
}

/** Returns up to `maxRowCount` non-empty rows of `text`, whose line ends must be "\n". */
export function parseRows(text: string, delimiter: Delimiter, maxRowCount: number): SourceRow[] {
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  const repairedText = repairQuotes(removeTrailingEmptyRows(text, delimiter), delimiter);
  Papa.parse<string[]>(`${repairedText}\n`, {
    delimiter,
    newline: '\n',
    step: ({ data }, parser) => {
      rowNumber += 1;
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      while (cells.at(-1) === '') cells.pop();
      if (cells.length === 0) return;
      const spacedCells = cells.filter(
        (cell, index) => index > 0 && cell !== '' && data[index]?.startsWith(' '),
      );
      rows.push({ rowNumber, cells, untrimmedCellCount: data.length, spacedCells });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
