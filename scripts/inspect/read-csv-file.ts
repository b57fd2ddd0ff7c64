import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { convertTable, proposeOptions } from '../../src/domain/csv/conversion/convert-table';
import { readTable } from '../../src/domain/csv/table/read-table';
import { REFUSALS } from '../../src/domain/csv/table/refusals';
import type { ImportWarning } from '../../src/domain/csv/table/table';
import { toLocalDate } from '../../src/domain/dates/local-date';
import type { ItemFields } from '../../src/domain/items/item';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Converts a file with the default mapping. Exits with code 1 and the user's message when it is refused. */
export function readCsvFile(filePath: string): { items: ItemFields[]; warnings: ImportWarning[] } {
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  if (!statSync(absolutePath, { throwIfNoEntry: false })?.isFile()) {
    exitWithError(`FILE must be an existing file, received ${absolutePath}`);
  }

  const result = readTable(readFileSync(absolutePath));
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
