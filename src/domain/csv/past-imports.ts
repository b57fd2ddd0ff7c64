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
  const importsByBatchId = new Map(
    batches.map((batch) => [batch.id, { batch, items: [] as Item[] }]),
  );
  for (const item of items) {
    if (item.importBatchId !== null) importsByBatchId.get(item.importBatchId)?.items.push(item);
  }
  return [...importsByBatchId.values()]
    .filter((pastImport) => pastImport.items.length > 0)
    .sort((first, second) => compareCodeUnits(second.batch.createdAt, first.batch.createdAt));
}
