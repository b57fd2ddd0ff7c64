import type { Column } from '../table/table';

/**
 * Returns the columns of a summary or of drop-down choices beside the items. They follow an empty
 * column and begin by repeating one of the items' headers.
 */
export function findSideTableColumns(columns: readonly Column[]): readonly Column[] {
  const headers = columns.map(({ header }) => header.toLowerCase());
  const startIndex = columns.findIndex(
    ({ header, index }, mappingIndex) =>
      header !== '' &&
      columns[mappingIndex - 1]?.index !== index - 1 &&
      headers.indexOf(header.toLowerCase()) < mappingIndex,
  );
  return startIndex === -1 ? [] : columns.slice(startIndex);
}
