import type { ItemFields } from '../../items/item';
import { formatCount } from '../../text/format-count';
import { scoreHeader } from '../mapping/headers';
import type { ColumnMapping } from '../mapping/import-field';
import { calculateCompatibleShare } from '../mapping/score-values';
import { findSideTableColumns } from '../mapping/side-table';
import type { DetectedFormats } from '../mapping/value-formats';
import { quoteExcerpt } from '../table/cell-text';
import { formatColumnName, type Column, type ImportWarning, type Table } from '../table/table';

/** A closet has a few identical items. From both of these values on, a sheet resembles a wear log. */
const MIN_REPEATED_ITEM_COUNT = 3;
const MIN_REPEATED_ITEM_SHARE = 0.3;
const QUANTITY_HEADER = /^(?:quantity|qty|how many)\W*$/i;

function quoteColumnName(column: Column): string {
  return quoteExcerpt(formatColumnName(column));
}

function describeIgnoredColumns({ columns }: Table, mapping: ColumnMapping): string[] {
  const sideTableColumns = findSideTableColumns(columns);
  return columns.flatMap((column, mappingIndex) => {
    if (mapping[mappingIndex] !== 'ignored') return [];
    const name = quoteColumnName(column);
    if (sideTableColumns.includes(column)) {
      return [`The column ${name} on the right looks like a separate table, so it's left out.`];
    }
    return scoreHeader(column.header, 'ignored') > 0
      ? [`A CSV file holds no photos, so the column ${name} is left out.`]
      : [];
  });
}

function describeWearColumns({ columns }: Table, mapping: ColumnMapping): string[] {
  const names = columns
    .filter((_column, mappingIndex) => mapping[mappingIndex] === 'wearCount')
    .map(quoteColumnName);
  if (names.length < 2) return [];
  return [
    `Times worn is the sum of ${formatCount(names.length, 'column')}, from ${names[0]} to ${names.at(-1)}.`,
  ];
}

function describeUnnamedNumberColumns({ columns }: Table, mapping: ColumnMapping): string[] {
  return columns
    .filter(
      (column, mappingIndex) =>
        column.header === '' &&
        mapping[mappingIndex] === 'notes' &&
        calculateCompatibleShare(column, 'wearCount') > 0.5,
    )
    .map(
      (column) =>
        `${formatColumnName(column)} has no name, so its numbers could be times worn, prices or sizes. They're kept in the notes until you choose under Columns.`,
    );
}

function describeQuantityColumns({ columns }: Table): string[] {
  return columns
    .filter(
      ({ header, sampleValues }) =>
        QUANTITY_HEADER.test(header) && sampleValues.some((value) => Number(value) > 1),
    )
    .map((column) => `Each row becomes one item, whatever its ${quoteColumnName(column)} says.`);
}

function describeRepeatedItems(items: readonly ItemFields[]): string[] {
  const keys = items.map(({ name, colors, brand, size }) => [name, colors, brand, size].join('\n'));
  const repeatedCount = items.length - new Set(keys).size;
  if (repeatedCount < Math.max(MIN_REPEATED_ITEM_COUNT, items.length * MIN_REPEATED_ITEM_SHARE)) {
    return [];
  }
  return [
    `${formatCount(repeatedCount, 'item')} repeat an earlier one, as in a log of what you wore. Each is imported separately.`,
  ];
}

/** Returns the warnings that concern no single row. */
export function listFileWarnings(
  table: Table,
  mapping: ColumnMapping,
  formats: DetectedFormats,
  items: readonly ItemFields[],
): ImportWarning[] {
  const messages = [
    ...(table.isItemExport ? [] : describeRepeatedItems(items)),
    ...describeIgnoredColumns(table, mapping),
    ...describeWearColumns(table, mapping),
    ...describeUnnamedNumberColumns(table, mapping),
    ...describeQuantityColumns(table),
  ];
  if (formats.hasMixedCurrencies) {
    messages.push(
      "The prices are in more than one currency and aren't converted. Each is also kept in the notes as you wrote it.",
    );
  }
  return messages.map((message) => ({ rowNumber: null, message }));
}
