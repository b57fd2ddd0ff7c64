import { findHeaderField } from '../mapping/headers';
import { isCategoryOrGarmentName } from '../values/categories';

export interface MergedHeaders {
  headers: readonly string[];
  /** The index in `headers` of each added header. */
  columnIndexes: readonly number[];
}

/** True for "Cost" in place of "Price", and for any header in place of "Item" or "Tops". */
function isRenamedHeader(header: string, replacedHeader: string): boolean {
  const replacedField = findHeaderField(replacedHeader);
  if (replacedField === 'name' || isCategoryOrGarmentName(replacedHeader)) return true;
  return replacedField !== null && replacedField === findHeaderField(header);
}

/** Matches the headers of another table in the same sheet to `currentHeaders`, and appends the new ones. */
export function mergeHeaders(
  currentHeaders: readonly string[],
  addedHeaders: readonly string[],
): MergedHeaders {
  const headers = [...currentHeaders];
  const unmatchedHeaders: (string | null)[] = headers.map((header) => header.toLowerCase());
  const lowercaseAddedHeaders = new Set(addedHeaders.map((header) => header.toLowerCase()));

  function findColumnIndex(header: string, addedIndex: number): number {
    const matchingIndex = unmatchedHeaders.indexOf(header.toLowerCase());
    if (matchingIndex !== -1) return matchingIndex;
    const replacedHeader = unmatchedHeaders[addedIndex];
    if (!replacedHeader || lowercaseAddedHeaders.has(replacedHeader)) return headers.length;
    return isRenamedHeader(header, replacedHeader) ? addedIndex : headers.length;
  }

  const columnIndexes: number[] = [];
  for (const [addedIndex, header] of addedHeaders.entries()) {
    const columnIndex = findColumnIndex(header, addedIndex);
    headers[columnIndex] ??= header;
    unmatchedHeaders[columnIndex] = null;
    columnIndexes.push(columnIndex);
  }
  return { headers, columnIndexes };
}

/** Moves the `cells` of an added table to their merged columns. Cells without a header go last. */
export function alignCells(
  cells: readonly string[],
  { headers, columnIndexes }: MergedHeaders,
): string[] {
  const alignedCells = headers.map(() => '');
  cells.forEach((cell, index) => {
    alignedCells[columnIndexes[index] ?? alignedCells.length] = cell;
  });
  return alignedCells;
}
