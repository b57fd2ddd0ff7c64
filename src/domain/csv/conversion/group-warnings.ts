import { groupValues } from '../../collections/group-values';
import type { ImportWarning } from '../table/table';

/** Returns the messages of each row number, in the order of `warnings`. */
export function groupWarningsByRow(
  warnings: readonly ImportWarning[],
): ReadonlyMap<number | null, readonly string[]> {
  const messagesByRow = new Map<number | null, string[]>();
  for (const [rowNumber, rowWarnings] of groupValues(warnings, (warning) => warning.rowNumber)) {
    messagesByRow.set(
      rowNumber,
      rowWarnings.map(({ message }) => message),
    );
  }
  return messagesByRow;
}
