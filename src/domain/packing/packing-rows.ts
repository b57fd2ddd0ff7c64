import { normalizeSearchText } from '../text/search-text';
import { mapRecords } from '../wardrobe/records';
import { PACKING_SECTIONS, type PackingRow, type PackingSection } from './packing-list';

interface RowGroup {
  section: PackingSection;
  rows: PackingRow[];
}

export interface RowPosition {
  section: PackingSection;
  /** Index among the rows of `section`. */
  index: number;
}

/** Two rows with equal keys are duplicates. */
export function getLabelKey({ label }: { label: string }): string {
  return normalizeSearchText(label);
}

export function sortRows(rows: readonly PackingRow[]): PackingRow[] {
  return [...rows].sort((first, second) => first.order - second.order);
}

/** Sets each `order` to the row's index. A row whose `order` is correct keeps its reference. */
export function renumberRows(rows: readonly PackingRow[]): PackingRow[] {
  return rows.map((row, order) => (row.order === order ? row : { ...row, order }));
}

/** Returns the non-empty sections in display order, each with its rows sorted by `order`. */
export function groupRows(rows: readonly PackingRow[]): RowGroup[] {
  const sortedRows = sortRows(rows);
  return PACKING_SECTIONS.map((section) => ({
    section,
    rows: sortedRows.filter((row) => row.section === section),
  })).filter((group) => group.rows.length > 0);
}

export function countCheckedRows(rows: readonly PackingRow[]): number {
  return rows.filter((row) => row.checked).length;
}

export function calculatePackingProgress(rows: readonly PackingRow[]): number {
  return rows.length === 0 ? 0 : countCheckedRows(rows) / rows.length;
}

export function isFullyChecked(rows: readonly PackingRow[]): boolean {
  return calculatePackingProgress(rows) === 1;
}

export function getLinkedItemIds(rows: readonly PackingRow[]): string[] {
  return [...new Set(rows.map((row) => row.itemId).filter((itemId) => itemId !== null))];
}

export function setRowChecked(
  rows: readonly PackingRow[],
  rowId: string,
  checked: boolean,
): readonly PackingRow[] {
  return mapRecords(rows, (row) =>
    row.id === rowId && row.checked !== checked ? { ...row, checked } : row,
  );
}

export function moveRow(
  rows: readonly PackingRow[],
  rowId: string,
  { section, index }: RowPosition,
): readonly PackingRow[] {
  const movedRow = rows.find((row) => row.id === rowId);
  if (!movedRow) return rows;
  const otherRows = sortRows(rows).filter((row) => row !== movedRow);
  const nextRow = otherRows.filter((row) => row.section === section)[index];
  const insertionIndex = nextRow ? otherRows.indexOf(nextRow) : otherRows.length;
  otherRows.splice(insertionIndex, 0, { ...movedRow, section });
  return renumberRows(otherRows);
}
