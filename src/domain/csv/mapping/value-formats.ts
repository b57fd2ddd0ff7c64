import type { DecimalSeparator } from '../../items/price-input';
import type { Table } from '../table/table';
import { detectDateOrder, type DateOrder } from '../values/dates';
import { detectDecimalSeparator, findCurrency } from '../values/numbers';
import type { ColumnMapping, ImportField } from './import-field';

/** How to read ambiguous values. A member is null while it is unknown. */
export interface ValueFormats {
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
}

export interface DetectedFormats extends ValueFormats {
  /** A date whose order only the user can state; null when there is none. */
  ambiguousDate: string | null;
  /** A price whose decimal separator only the user can state; null when there is none. */
  ambiguousPrice: string | null;
  hasMixedCurrencies: boolean;
}

function listDistinctValues(
  table: Table,
  mapping: ColumnMapping,
  fields: readonly ImportField[],
): string[] {
  const values = table.columns
    .filter((_column, mappingIndex) => fields.some((field) => field === mapping[mappingIndex]))
    .flatMap(({ index }) => table.rows.map((row) => row.cells[index] ?? ''));
  return [...new Set(values)];
}

/** The unambiguous `values` determine the format, provided that they all agree. */
function inferFormat<Format>(
  values: readonly string[],
  detectFormat: (value: string) => Format | 'ambiguous' | null,
): { format: Format | null; ambiguousValue: string | null } {
  const formats = new Set<Format>();
  let ambiguousValue: string | null = null;
  for (const value of values) {
    const format = detectFormat(value);
    if (format === 'ambiguous') ambiguousValue ??= value;
    else if (format !== null) formats.add(format);
  }
  const [format = null] = formats;
  return formats.size === 1 ? { format, ambiguousValue: null } : { format: null, ambiguousValue };
}

function countCurrencies({ columns }: Table, priceValues: readonly string[]): number {
  const currencyColumn = columns.find(({ header }) => /^currency$/i.test(header));
  const currencies =
    currencyColumn?.sampleValues.map((value) => value.toLowerCase()) ??
    priceValues.map(findCurrency);
  return new Set(currencies.filter(Boolean)).size;
}

export function detectValueFormats(table: Table, mapping: ColumnMapping): DetectedFormats {
  const dateValues = listDistinctValues(table, mapping, ['purchasedOn', 'lastWornOn']);
  const priceValues = listDistinctValues(table, mapping, ['price']);
  const dates = inferFormat<DateOrder>(dateValues, detectDateOrder);
  const prices = inferFormat<DecimalSeparator>(priceValues, detectDecimalSeparator);
  return {
    dateOrder: dates.format,
    ambiguousDate: dates.ambiguousValue,
    decimalSeparator: prices.format,
    ambiguousPrice: prices.ambiguousValue,
    hasMixedCurrencies: countCurrencies(table, priceValues) > 1,
  };
}

export function hasUnresolvedFormat(formats: DetectedFormats): boolean {
  return (
    (formats.ambiguousDate !== null && formats.dateOrder === null) ||
    (formats.ambiguousPrice !== null && formats.decimalSeparator === null)
  );
}
