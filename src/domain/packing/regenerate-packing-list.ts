import type { Item } from '../items/item';
import { selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { reduceGenericRows } from './add-items';
import { generatePackingRows } from './generate-rows';
import type { PackingRow } from './packing-list';
import { getLabelKey, getLinkedItemIds, renumberRows, sortRows } from './packing-rows';
import {
  findPackingList,
  PACKING_LIST_NOT_FOUND,
  replacePackingList,
  savePackingList,
  unlinkMissingItem,
} from './save-packing-list';

export type RegenerationMode = 'keepCustomRows' | 'replaceAllRows';

/** True for a row that the user typed, edited or added from the closet. */
function isCustomRow(row: PackingRow): boolean {
  return row.origin !== 'generated';
}

function mergeRows(
  previousRows: readonly PackingRow[],
  generatedRows: readonly PackingRow[],
  items: readonly Item[],
): PackingRow[] {
  const customRows = sortRows(previousRows).filter(isCustomRow);
  const closetRows = customRows.filter((row) => row.origin === 'closet');
  const userLabelKeys = new Set(customRows.filter((row) => row.origin === 'user').map(getLabelKey));
  const checkedQuantities = new Map(
    previousRows
      .filter((row) => row.checked && !isCustomRow(row))
      .map((row) => [row.label, row.qty]),
  );
  const newRows = reduceGenericRows(
    generatedRows,
    selectRecords(items, getLinkedItemIds(closetRows)),
  )
    .filter((row) => !userLabelKeys.has(getLabelKey(row)))
    // A row stays checked unless its quantity grew.
    .map((row) => ({ ...row, checked: row.qty <= (checkedQuantities.get(row.label) ?? 0) }));
  return renumberRows([...customRows, ...newRows]);
}

/** Returns the previous rows. */
export function regeneratePackingList(
  wardrobe: Wardrobe,
  packingListId: string,
  mode: RegenerationMode,
  context: TransitionContext,
): TransitionResult<PackingRow[]> {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const generatedRows = generatePackingRows(packingList, wardrobe.defaultPackingRows, context);
  const rows =
    mode === 'keepCustomRows'
      ? mergeRows(packingList.rows, generatedRows, wardrobe.items)
      : generatedRows;
  return acceptTransition(
    savePackingList(wardrobe, { ...packingList, rows }, context),
    packingList.rows,
  );
}

/** The inverse of `regeneratePackingList`. Custom rows that were added in between are kept. */
export function restorePreviousRows(
  wardrobe: Wardrobe,
  packingListId: string,
  previousRows: readonly PackingRow[],
): TransitionResult {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const previousRowIds = new Set(previousRows.map((row) => row.id));
  const addedRows = packingList.rows.filter(
    (row) => isCustomRow(row) && !previousRowIds.has(row.id),
  );
  const rows = renumberRows([...sortRows(previousRows), ...addedRows]).map((row) =>
    unlinkMissingItem(wardrobe, row),
  );
  return acceptTransition(replacePackingList(wardrobe, { ...packingList, rows }));
}
