import { readFileSync } from 'node:fs';

import { convertTable, proposeOptions } from '../../src/domain/csv/conversion/convert-table';
import { readTable } from '../../src/domain/csv/table/read-table';
import { REFUSALS } from '../../src/domain/csv/table/refusals';
import type { ImportWarning } from '../../src/domain/csv/table/table';
import { toLocalDate } from '../../src/domain/dates/local-date';
import type { ItemFields } from '../../src/domain/items/item';
import { exitWithError, resolveFilePath } from '../command-line';

/** Converts a file with the default mapping. Exits with code 1 and the user's message when it is refused. */
export function readCsvFile(filePath: string): { items: ItemFields[]; warnings: ImportWarning[] } {
  const result = readTable(readFileSync(resolveFilePath(filePath)));
  if (result.status === 'refused') {
    const { title, message } = REFUSALS[result.cause];
    exitWithError(`${title}. ${message}`);
  }

  const { items, warnings } = convertTable(
    result.table,
    proposeOptions(result.table),
    toLocalDate(new Date()),
  );
  return { items: items.map((item) => item.fields), warnings };
}
