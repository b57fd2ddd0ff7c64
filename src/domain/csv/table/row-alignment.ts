import type { ImportField } from '../mapping/import-field';
import { findColors } from '../values/colors';
import { isDate } from '../values/dates';
import { parsePrice, parseWearCount } from '../values/numbers';
import { isSeasonName } from '../values/seasons';
import { isPlaceholder } from './cell-text';

/** The field that each header suggests. */
export type HeaderFields = readonly (ImportField | null)[];

/** The fields whose values show whether a row is aligned with the header. */
const VALUE_PREDICATES: Partial<Record<ImportField, (cell: string) => boolean>> = {
  price: (cell) => parsePrice(cell, null) !== null,
  purchasedOn: isDate,
  lastWornOn: isDate,
  wearCount: (cell) => parseWearCount(cell) !== null,
  colors: (cell) => findColors(cell).length > 0,
  seasons: isSeasonName,
};

/** The result is `unknown` when `cell` is empty or `field` accepts any text. */
export function validateCell(
  field: ImportField | null | undefined,
  cell = '',
): 'valid' | 'invalid' | 'unknown' {
  const isValid = field && VALUE_PREDICATES[field];
  if (!isValid || isPlaceholder(cell)) return 'unknown';
  return isValid(cell) ? 'valid' : 'invalid';
}

export function countInvalidCells(cells: readonly string[], fields: HeaderFields): number {
  return fields.filter((field, index) => validateCell(field, cells[index]) === 'invalid').length;
}

/** True when the `cells` beyond the last of `fields` evidently did not shift any value. */
export function isAlignedWithHeader(cells: readonly string[], fields: HeaderFields): boolean {
  const hasShiftedValue = fields.some(
    (field, index) =>
      validateCell(field, cells[index]) === 'invalid' &&
      validateCell(field, cells[index + 1]) === 'valid',
  );
  if (hasShiftedValue) return false;
  if (hasFreeTextLastColumn(fields)) return true;

  const [lastCell, extraCell = ''] = cells.slice(fields.length - 1);
  // A numeric `extraCell` can be the decimals of "12,50".
  return validateCell(fields.at(-1), lastCell) === 'valid' && !/^\d+$/.test(extraCell);
}

export function hasFreeTextLastColumn(fields: HeaderFields): boolean {
  return fields.at(-1) === 'notes' || fields.at(-1) === 'tags';
}
