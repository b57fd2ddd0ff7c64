import { removeRecord, replaceRecord } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { PackingRowFields } from './packing-fields';
import type { PackingRow } from './packing-list';
import { renumberRows, sortRows } from './packing-rows';
import {
  findPackingList,
  PACKING_LIST_NOT_FOUND,
  replacePackingList,
  savePackingList,
  unlinkMissingItem,
} from './save-packing-list';

export const PACKING_ROW_NOT_FOUND = rejectTransition(
  'packingRowNotFound',
  'That row is no longer on the list',
);

export type RowsUpdate = (rows: readonly PackingRow[]) => readonly PackingRow[];

export function updatePackingRows(
  wardrobe: Wardrobe,
  packingListId: string,
  updateRows: RowsUpdate,
  context: TransitionContext,
): TransitionResult {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const rows = updateRows(packingList.rows).map((row) => unlinkMissingItem(wardrobe, row));
  return acceptTransition(savePackingList(wardrobe, { ...packingList, rows }, context));
}

/** Appends a row to the section in `fields`. */
export function addPackingRow(
  wardrobe: Wardrobe,
  packingListId: string,
  fields: PackingRowFields,
  context: TransitionContext,
): TransitionResult {
  const newRow: PackingRow = {
    ...fields,
    id: context.generateId(),
    checked: false,
    order: 0,
    origin: 'user',
    category: null,
  };
  const appendRow: RowsUpdate = (rows) => renumberRows([...sortRows(rows), newRow]);
  return updatePackingRows(wardrobe, packingListId, appendRow, context);
}

/**
 * A generated row becomes a user row when its `label`, `itemId` or `qty` changes. With only a new
 * `qty` it keeps its `category`, so closet items still reduce it.
 */
function applyRowFields(row: PackingRow, fields: PackingRowFields): PackingRow {
  const editedRow = { ...row, ...fields };
  if (row.origin === 'closet') return editedRow;
  if (fields.label !== row.label || fields.itemId !== row.itemId) {
    return { ...editedRow, origin: 'user', category: null };
  }
  return fields.qty === row.qty ? editedRow : { ...editedRow, origin: 'user' };
}

export function editPackingRow(
  wardrobe: Wardrobe,
  packingListId: string,
  rowId: string,
  fields: PackingRowFields,
  context: TransitionContext,
): TransitionResult {
  const row = findPackingList(wardrobe, packingListId)?.rows.find(({ id }) => id === rowId);
  if (!row) return PACKING_ROW_NOT_FOUND;
  const replaceRow: RowsUpdate = (rows) => replaceRecord(rows, applyRowFields(row, fields));
  return updatePackingRows(wardrobe, packingListId, replaceRow, context);
}

export function deletePackingRow(
  wardrobe: Wardrobe,
  packingListId: string,
  rowId: string,
  context: TransitionContext,
): TransitionResult<PackingRow> {
  const packingList = findPackingList(wardrobe, packingListId);
  const deletedRow = packingList?.rows.find(({ id }) => id === rowId);
  if (!packingList || !deletedRow) return PACKING_ROW_NOT_FOUND;
  const rows = packingList.rows.filter((row) => row !== deletedRow);
  return acceptTransition(savePackingList(wardrobe, { ...packingList, rows }, context), deletedRow);
}

/** The inverse of `deletePackingRow`: inserts `row` by its previous `order`. */
export function restorePackingRow(
  wardrobe: Wardrobe,
  packingListId: string,
  row: PackingRow,
): TransitionResult {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const rows = renumberRows(
    sortRows([unlinkMissingItem(wardrobe, row), ...removeRecord(packingList.rows, row.id)]),
  );
  return acceptTransition(replacePackingList(wardrobe, { ...packingList, rows }));
}

/** Unchecks every row, and returns the ids of the rows that were checked. */
export function resetChecks(wardrobe: Wardrobe, packingListId: string): TransitionResult<string[]> {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const checkedRowIds = packingList.rows.filter((row) => row.checked).map((row) => row.id);
  const rows = packingList.rows.map((row) => (row.checked ? { ...row, checked: false } : row));
  return acceptTransition(replacePackingList(wardrobe, { ...packingList, rows }), checkedRowIds);
}

/** The inverse of `resetChecks`. It awards no points. */
export function restoreChecks(
  wardrobe: Wardrobe,
  packingListId: string,
  checkedRowIds: readonly string[],
): TransitionResult {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const rowIds = new Set(checkedRowIds);
  const rows = packingList.rows.map((row) =>
    rowIds.has(row.id) ? { ...row, checked: true } : row,
  );
  return acceptTransition(replacePackingList(wardrobe, { ...packingList, rows }));
}
