import type { Column } from '../table/table';

/**
 * Returns the columns of a summary or of drop-down choices beside the items. They follow an empty
 * column and begin by repeating one of the items' headers.
 */
export function findSideTableColumns(columns: readonly Column[]): readonly Column[] {
  const headers = columns.map(({ header }) => header.toLowerCase());
  const startPosition = columns.findIndex(
    ({ header, index }, position) =>
      header !== '' &&
      columns[position - 1]?.index !== index - 1 &&
      headers.indexOf(header.toLowerCase()) < position,
  );
  return startPosition === -1 ? [] : columns.slice(startPosition);
}
