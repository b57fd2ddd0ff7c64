import type { PackingList, PackingRow } from '../packing/packing-list';
import { filterRecords, mapRecords } from '../wardrobe/records';
import { acceptTransition, type TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { ITEM_NOT_FOUND } from './item-transitions';

/** The deleted items, and every record that referenced them as it was before the deletion. */
export type ItemDeletion = Pick<
  Wardrobe,
  | 'items'
  | 'outfits'
  | 'capsules'
  | 'packingLists'
  | 'wearEntries'
  | 'plannedOutfits'
  | 'excludedItemPairs'
>;

export interface ItemListRecord {
  readonly id: string;
  readonly itemIds: readonly string[];
}

/**
 * Deletes the items and every reference to them. Outfits and capsules stay even when empty, and
 * packing rows keep their label; wear entries and plans left without items are deleted.
 */
export function deleteItems(
  wardrobe: Wardrobe,
  itemIds: readonly string[],
): TransitionResult<ItemDeletion> {
  const deletedIds = new Set(itemIds);
  const deletedItems = wardrobe.items.filter((item) => deletedIds.has(item.id));
  if (deletedItems.length === 0) return ITEM_NOT_FOUND;

  const isAffected = (record: ItemListRecord): boolean =>
    record.itemIds.some((id) => deletedIds.has(id));
  const isRowAffected = (row: PackingRow): boolean =>
    row.itemId !== null && deletedIds.has(row.itemId);
  const hasItems = (record: ItemListRecord): boolean => record.itemIds.length > 0;

  function unlinkRecord<Entry extends ItemListRecord>(record: Entry): Entry {
    if (!isAffected(record)) return record;
    return { ...record, itemIds: record.itemIds.filter((id) => !deletedIds.has(id)) };
  }

  function unlinkPackingList(list: PackingList): PackingList {
    const rows = list.rows.map((row) => (isRowAffected(row) ? { ...row, itemId: null } : row));
    return list.rows.some(isRowAffected) ? { ...list, rows } : list;
  }

  return acceptTransition(
    {
      ...wardrobe,
      items: wardrobe.items.filter((item) => !deletedIds.has(item.id)),
      outfits: mapRecords(wardrobe.outfits, unlinkRecord),
      capsules: mapRecords(wardrobe.capsules, unlinkRecord),
      packingLists: mapRecords(wardrobe.packingLists, unlinkPackingList),
      wearEntries: filterRecords(mapRecords(wardrobe.wearEntries, unlinkRecord), hasItems),
      plannedOutfits: filterRecords(mapRecords(wardrobe.plannedOutfits, unlinkRecord), hasItems),
      excludedItemPairs: filterRecords(wardrobe.excludedItemPairs, (pair) => !isAffected(pair)),
    },
    {
      items: deletedItems,
      outfits: wardrobe.outfits.filter(isAffected),
      capsules: wardrobe.capsules.filter(isAffected),
      packingLists: wardrobe.packingLists.filter((list) => list.rows.some(isRowAffected)),
      wearEntries: wardrobe.wearEntries.filter(isAffected),
      plannedOutfits: wardrobe.plannedOutfits.filter(isAffected),
      excludedItemPairs: wardrobe.excludedItemPairs.filter(isAffected),
    },
  );
}
