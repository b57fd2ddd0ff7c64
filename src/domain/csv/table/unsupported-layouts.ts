import { findHeaderField, isKnownHeader } from '../mapping/headers';
import { isCategoryName } from '../values/categories';
import type { CsvRefusalCause } from './refusals';
import { HEADER_SEARCH_ROW_COUNT } from './split-header';
import { listFilledCells, type SourceRow } from './table';

/** True for "Date, Top, Bottom, Shoes" and "Date, Item, Outfit", whose rows are days, not items. */
function isWearLogHeader(row: SourceRow): boolean {
  const [firstHeader = '', ...otherHeaders] = listFilledCells(row);
  if (!/^(?:date|day)(?: worn)?$/i.test(firstHeader)) return false;
  if (otherHeaders.some((header) => /^(?:outfit|what i wore)$/i.test(header))) return true;
  return (
    otherHeaders.filter(isCategoryName).length > 1 &&
    !otherHeaders.some((header) => findHeaderField(header) === 'name')
  );
}

/** True for "Brand: Ardent". */
function isLabeledLine({ cells: [firstCell = ''] }: SourceRow): boolean {
  const [label = '', value = ''] = firstCell.split(':', 2);
  return value !== '' && isKnownHeader(label);
}

/** Recognizes a sheet whose rows are not items, and cannot be rearranged into items. */
export function findUnsupportedLayout(rows: readonly SourceRow[]): CsvRefusalCause | null {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  if (firstRows.some(isWearLogHeader)) return 'wearLog';
  return firstRows.filter(isLabeledLine).length > firstRows.length / 2 ? 'labeledLines' : null;
}
