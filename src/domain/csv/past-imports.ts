import { groupValues } from '../collections/group-values';
import type { Item } from '../items/item';
import { compareCodeUnits } from '../text/compare-text';
import type { ImportBatch } from './import-batch';

export interface PastImport {
  batch: ImportBatch;
  /** The items of `batch` that are still in the wardrobe; never empty. */
  items: readonly Item[];
}

/** Returns the imports that can still be undone, newest first. */
export function listPastImports(
  batches: readonly ImportBatch[],
  items: readonly Item[],
): PastImport[] {
  const itemsByBatchId = groupValues(items, (item) => item.importBatchId);
  return batches
    .map((batch) => ({ batch, items: itemsByBatchId.get(batch.id) ?? [] }))
    .filter((pastImport) => pastImport.items.length > 0)
    .sort((first, second) => compareCodeUnits(second.batch.createdAt, first.batch.createdAt));
}
