import type { ImportWarning } from '../table/table';

/** Returns the messages of each row number, in the order of `warnings`. */
export function groupWarningsByRow(
  warnings: readonly ImportWarning[],
): ReadonlyMap<number | null, readonly string[]> {
  const messagesByRow = new Map<number | null, string[]>();
  for (const { rowNumber, message } of warnings) {
    messagesByRow.set(rowNumber, [...(messagesByRow.get(rowNumber) ?? []), message]);
  }
  return messagesByRow;
}
