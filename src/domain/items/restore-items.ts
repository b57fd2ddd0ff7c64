import { MAX_OUTFIT_ITEM_COUNT } from '../outfits/outfit';
import type { PackingList } from '../packing/packing-list';
import {
  indexRecords,
  mapRecords,
  resolveReference,
  type IdentifiedRecord,
} from '../wardrobe/records';
import { acceptTransition, type AcceptedTransition } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { ItemDeletion, ItemListRecord } from './delete-items';

/** Appends the `candidates` whose id is not in `records`. */
function appendMissingRecords<Entry extends IdentifiedRecord>(
  records: readonly Entry[],
  candidates: readonly Entry[],
): readonly Entry[] {
  const missingRecords = candidates.filter(({ id }) => !indexRecords(records).has(id));
  return missingRecords.length === 0 ? records : [...records, ...missingRecords];
}

/** Inserts each of `restoredIds` at its previous index, up to `maxItemCount` ids in a record. */
function relinkRecords<Entry extends ItemListRecord>(
  records: readonly Entry[],
  previousRecords: readonly Entry[],
  restoredIds: ReadonlySet<string>,
  maxItemCount = Infinity,
): readonly Entry[] {
  const previousRecordsById = indexRecords(previousRecords);
  return mapRecords(records, (record) => {
    const previousRecord = previousRecordsById.get(record.id);
    if (!previousRecord) return record;
    const linkedIds = new Set(record.itemIds);
    const itemIds = [...record.itemIds];
    previousRecord.itemIds.forEach((id, index) => {
      if (restoredIds.has(id) && !linkedIds.has(id) && itemIds.length < maxItemCount) {
        itemIds.splice(index, 0, id);
      }
    });
    return { ...record, itemIds };
  });
}

function relinkPackingLists(
  lists: readonly PackingList[],
  previousLists: readonly PackingList[],
  restoredIds: ReadonlySet<string>,
): readonly PackingList[] {
  return mapRecords(lists, (list) => {
    const previousRows = indexRecords(previousLists).get(list.id)?.rows;
    if (!previousRows) return list;
    const rows = list.rows.map((row) => {
      const itemId = indexRecords(previousRows).get(row.id)?.itemId;
      return row.itemId === null && itemId && restoredIds.has(itemId) ? { ...row, itemId } : row;
    });
    return { ...list, rows };
  });
}

/**
 * The inverse of `deleteItems`. Changes made since the deletion are kept: a record that was deleted
 * in the meantime stays deleted, and a reference to it becomes null.
 */
export function restoreItems(
  wardrobe: Wardrobe,
  deletion: ItemDeletion,
): AcceptedTransition<undefined> {
  const restoredIds = new Set(deletion.items.map((item) => item.id));
  const wasLeftEmpty = (record: ItemListRecord): boolean =>
    record.itemIds.every((id) => restoredIds.has(id));

  const items = appendMissingRecords(
    wardrobe.items,
    deletion.items.map((item) => ({
      ...item,
      importBatchId: resolveReference(wardrobe.importBatches, item.importBatchId),
    })),
  );
  const deletedEntries = deletion.wearEntries.filter(wasLeftEmpty).map((entry) => ({
    ...entry,
    outfitId: resolveReference(wardrobe.outfits, entry.outfitId),
  }));
  const deletedPlans = deletion.plannedOutfits.filter(wasLeftEmpty).map((plan) => ({
    ...plan,
    outfitId: resolveReference(wardrobe.outfits, plan.outfitId),
    packingListId: resolveReference(wardrobe.packingLists, plan.packingListId),
  }));
  const deletedPairs = deletion.excludedItemPairs.filter((pair) =>
    pair.itemIds.every((id) => indexRecords(items).has(id)),
  );

  return acceptTransition({
    ...wardrobe,
    items,
    outfits: relinkRecords(wardrobe.outfits, deletion.outfits, restoredIds, MAX_OUTFIT_ITEM_COUNT),
    capsules: relinkRecords(wardrobe.capsules, deletion.capsules, restoredIds),
    packingLists: relinkPackingLists(wardrobe.packingLists, deletion.packingLists, restoredIds),
    wearEntries: appendMissingRecords(
      relinkRecords(wardrobe.wearEntries, deletion.wearEntries, restoredIds),
      deletedEntries,
    ),
    plannedOutfits: appendMissingRecords(
      relinkRecords(wardrobe.plannedOutfits, deletion.plannedOutfits, restoredIds),
      deletedPlans,
    ),
    excludedItemPairs: appendMissingRecords(wardrobe.excludedItemPairs, deletedPairs),
  });
}
