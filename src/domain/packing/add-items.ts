import type { Category } from '../items/category';
import type { Item } from '../items/item';
import { ITEM_NOT_FOUND } from '../items/item-transitions';
import { selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { findMatchingRow } from './garment-rows';
import type { PackingRow, PackingSection } from './packing-list';
import { getLinkedItemIds, renumberRows, sortRows } from './packing-rows';
import { findPackingList, PACKING_LIST_NOT_FOUND, savePackingList } from './save-packing-list';

export function getCategorySection(category: Category): PackingSection {
  if (category === 'shoes') return 'shoes';
  return category === 'bags' ? 'gear' : 'clothes';
}

function createLinkedRow(item: Item, context: TransitionContext): PackingRow {
  return {
    id: context.generateId(),
    label: item.name,
    qty: 1,
    checked: false,
    itemId: item.id,
    order: 0,
    section: getCategorySection(item.category),
    origin: 'closet',
    category: item.category,
  };
}

/** Subtracts 1 from the generic row that matches each of `items`, and removes rows at 0. */
export function reduceGenericRows(
  rows: readonly PackingRow[],
  items: readonly Item[],
): PackingRow[] {
  const genericRows = rows.filter((row) => row.origin !== 'closet' && row.category !== null);
  const reducedQuantities = new Map<PackingRow, number>();
  const getQuantity = (row: PackingRow): number => reducedQuantities.get(row) ?? row.qty;
  const isRemaining = (row: PackingRow): boolean => getQuantity(row) > 0;

  for (const item of items) {
    const row = findMatchingRow(genericRows.filter(isRemaining), item);
    if (row) reducedQuantities.set(row, getQuantity(row) - 1);
  }
  return rows
    .filter(isRemaining)
    .map((row) => (reducedQuantities.has(row) ? { ...row, qty: getQuantity(row) } : row));
}

/** Adds one linked row for each of `items`, at the top of its section, and reduces the generic rows. */
export function addLinkedRows(
  rows: readonly PackingRow[],
  items: readonly Item[],
  context: TransitionContext,
): PackingRow[] {
  return renumberRows([
    ...items.map((item) => createLinkedRow(item, context)),
    ...reduceGenericRows(sortRows(rows), items),
  ]);
}

/** Adds the items that the list lacks, and returns their count. Rejects when that would be 0. */
export function addItemsToPackingList(
  wardrobe: Wardrobe,
  packingListId: string,
  itemIds: readonly string[],
  context: TransitionContext,
): TransitionResult<number> {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const items = selectRecords(wardrobe.items, [...new Set(itemIds)]);
  if (items.length === 0) return ITEM_NOT_FOUND;

  const linkedItemIds = new Set(getLinkedItemIds(packingList.rows));
  const newItems = items.filter((item) => !linkedItemIds.has(item.id));
  if (newItems.length === 0)
    return rejectTransition('alreadyInPackingList', 'Already on this list');

  const rows = addLinkedRows(packingList.rows, newItems, context);
  return acceptTransition(
    savePackingList(wardrobe, { ...packingList, rows }, context),
    newItems.length,
  );
}
