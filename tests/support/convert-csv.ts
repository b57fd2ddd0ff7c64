import { convertTable, proposeOptions } from '../../src/domain/csv/conversion/convert-table';
import { readTable } from '../../src/domain/csv/table/read-table';
import { TEST_TODAY } from './builders';

/** Converts CSV `text` with the proposed mapping. `options` overrides the proposed options. */
export function convertCsv(text, options = {}) {
  const result = readTable(new TextEncoder().encode(text));
  if (result.status === 'refused') {
    throw new Error(`readTable refused text with cause ${result.cause}`);
  }

  const { table } = result;
  const importOptions = { ...proposeOptions(table), ...options };
  const { items, warnings, formats } = convertTable(table, importOptions, TEST_TODAY);
  return {
    table,
    mapping: importOptions.mapping,
    formats,
    warnings,
    items: items.map((item) => item.fields),
    listValues: (field) => items.map((item) => item.fields[field]),
  };
}
