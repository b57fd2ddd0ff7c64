import { isKnownHeader } from '../mapping/headers';
import { isCategoryName } from '../values/categories';
import { alignCells, mergeHeaders, type MergedHeaders } from './merge-headers';
import { createSkipWarning } from './row-warnings';
import { findHeaderTitle, findSectionTitles } from './section-rows';
import { isDividerRow, isFootnoteRow, isTotalRow } from './skipped-rows';
import type { SplitRows } from './split-header';
import { listFilledCells, type DataRow, type SourceRow, type TableContent } from './table';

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

/** Returns the item rows, and a warning for each title, total, divider, footnote and repeated header. */
export function selectDataRows({ titleRows, headerRow, bodyRows }: SplitRows): TableContent {
  const headers = headerRow?.cells ?? [];
  const lowercaseHeaders = new Set(headers.map((header) => header.toLowerCase()));
  const sectionTitles = findSectionTitles(bodyRows);
  const rows: DataRow[] = [];
  const warnings = titleRows.map((row) => createSkipWarning(row, 'is above the table'));
  if (headerRow && isPossibleItemRow(headerRow)) {
    warnings.push(createSkipWarning(headerRow, 'looks like column names'));
  }
  const [titleAboveHeader = ''] = findSectionTitles(titleRows.slice(-1)).values();
  let sectionTitle = findHeaderTitle(headers) ?? titleAboveHeader;
  let mergedHeaders: MergedHeaders | undefined;

  for (const row of bodyRows) {
    const title = sectionTitles.get(row);
    if (isDividerRow(row)) {
      warnings.push(createSkipWarning(row, 'is a dividing line'));
    } else if (isTotalRow(row)) {
      warnings.push(createSkipWarning(row, 'is a total'));
    } else if (title !== undefined) {
      sectionTitle = title;
      warnings.push(createSkipWarning(row, 'is a heading'));
    } else if (isFootnoteRow(row)) {
      warnings.push(createSkipWarning(row, 'is a footnote'));
    } else if (isRepeatedHeaderRow(row, lowercaseHeaders)) {
      mergedHeaders = mergeHeaders(mergedHeaders?.headers ?? headers, row.cells);
      sectionTitle = findHeaderTitle(row.cells) ?? sectionTitle;
      warnings.push(createSkipWarning(row, 'repeats the column names'));
    } else {
      rows.push({
        ...row,
        cells: mergedHeaders ? alignCells(row.cells, mergedHeaders) : row.cells,
        sectionTitle: row.sectionTitle || sectionTitle,
      });
    }
  }
  return { headers: mergedHeaders?.headers ?? headers, rows, warnings };
}
