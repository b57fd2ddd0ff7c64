import { WEAR_LOG_HEADERS } from '../export/wear-log-export';
import { findHeaderField, isKnownHeader } from '../mapping/headers';
import { isCategoryName } from '../values/categories';
import type { CsvRefusalCause } from './refusals';
import type { HeaderFields } from './row-alignment';
import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow } from './split-header';
import { listFilledCells, type SourceRow } from './table';

const OUTFIT_HEADER = /^(?:outfit|what i wore)$/i;
/** A sheet with one of these describes one item in each row, even when it starts with a date. */
const ITEM_FIELDS: HeaderFields = ['name', 'colors', 'price', 'size', 'brand', 'material'];

/** True for "Date, Top, Bottom, Shoes", "Day, Outfit" and the header of this app's wear log. */
function isWearLogHeader(row: SourceRow): boolean {
  const headers = listFilledCells(row);
  if (headers.join() === WEAR_LOG_HEADERS.join()) return true;

  const [firstHeader = '', ...otherHeaders] = headers;
  if (!/^(?:date|day)(?: worn)?$/i.test(firstHeader)) return false;
  const hasItemField = otherHeaders.some(
    (header) => !OUTFIT_HEADER.test(header) && ITEM_FIELDS.includes(findHeaderField(header)),
  );
  const hasOutfitColumn = otherHeaders.some((header) => OUTFIT_HEADER.test(header));
  return !hasItemField && (hasOutfitColumn || otherHeaders.filter(isCategoryName).length > 1);
}

/** True when most of `rows` are lines such as "Brand: Ardent", with more than one distinct label. */
function hasLabeledLines(rows: readonly SourceRow[]): boolean {
  const labels = rows.flatMap(({ cells: [firstCell = ''] }) => {
    const [label = '', value = ''] = firstCell.split(':', 2);
    return value !== '' && isKnownHeader(label) ? [label] : [];
  });
  return labels.length > rows.length / 2 && new Set(labels).size > 1;
}

/** Recognizes a sheet whose rows are not items. Only its first header row counts. */
export function findUnsupportedLayout(rows: readonly SourceRow[]): CsvRefusalCause | null {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerRow = firstRows.find((row) => isWearLogHeader(row) || scoreHeaderRow(row) > 1);
  if (headerRow) return isWearLogHeader(headerRow) ? 'wearLog' : null;
  return hasLabeledLines(firstRows) ? 'labeledLines' : null;
}
