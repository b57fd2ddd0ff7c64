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

const DECIMAL_COMMA_PRICE = /^(?:€ ?)?\d+,\d\d(?: ?€)?$/;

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

/** True when the `cells` beyond the last of `fields` evidently come from a split value. */
export function hasShiftedValues(cells: readonly string[], fields: HeaderFields): boolean {
  const hasValueInNextColumn = fields.some(
    (field, index) =>
      validateCell(field, cells[index]) === 'invalid' &&
      validateCell(field, cells[index + 1]) === 'valid',
  );
  const lastText = cells.slice(fields.length - 1).join(',');
  return hasValueInNextColumn || (fields.at(-1) === 'price' && DECIMAL_COMMA_PRICE.test(lastText));
}

export function hasFreeTextLastColumn(fields: HeaderFields): boolean {
  return fields.at(-1) === 'notes' || fields.at(-1) === 'tags';
}
