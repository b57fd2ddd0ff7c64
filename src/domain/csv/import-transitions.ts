import { deleteItems, type ItemDeletion } from '../items/delete-items';
import type { ItemFields } from '../items/item';
import { createItems } from '../items/item-transitions';
import { restoreItems } from '../items/restore-items';
import { appendRecord, indexRecords, removeRecord } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type AcceptedTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { ImportBatch, ImportSource } from './import-batch';

interface ImportDeletion {
  batch: ImportBatch;
  itemDeletion: ItemDeletion;
}

const IMPORT_NOT_FOUND = rejectTransition(
  'importNotFound',
  'Those items are no longer in your closet',
);

/** Adds one item for each element of `fieldSets`. Unlike `addItems`, it awards no points. */
export function importItems(
  wardrobe: Wardrobe,
  source: ImportSource,
  fieldSets: readonly ItemFields[],
  context: TransitionContext,
): AcceptedTransition<ImportBatch> {
  const batch = {
    ...source,
    id: context.generateId(),
    itemCount: fieldSets.length,
    createdAt: context.now,
  };
  const newItems = createItems(
    fieldSets.map((fields) => ({ ...fields, importBatchId: batch.id })),
    context,
  );
  return acceptTransition(
    {
      ...wardrobe,
      items: [...wardrobe.items, ...newItems],
      importBatches: [...wardrobe.importBatches, batch],
    },
    batch,
  );
}

/** The inverse of `importItems`: deletes the batch, its items and every reference to them. */
export function deleteImport(
  wardrobe: Wardrobe,
  batchId: string,
): TransitionResult<ImportDeletion> {
  const batch = indexRecords(wardrobe.importBatches).get(batchId);
  const itemIds = wardrobe.items
    .filter((item) => item.importBatchId === batchId)
    .map((item) => item.id);
  const result = deleteItems(wardrobe, itemIds);
  if (!batch || result.status === 'rejected') return IMPORT_NOT_FOUND;
  return acceptTransition(
    { ...result.wardrobe, importBatches: removeRecord(wardrobe.importBatches, batchId) },
    { batch, itemDeletion: result.value },
  );
}

/** The inverse of `deleteImport`. */
export function restoreImport(
  wardrobe: Wardrobe,
  { batch, itemDeletion }: ImportDeletion,
): TransitionResult {
  const importBatches = appendRecord(wardrobe.importBatches, batch);
  return restoreItems({ ...wardrobe, importBatches }, itemDeletion);
}
