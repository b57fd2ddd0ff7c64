import type { WearEntry } from './wear-entry';

export type RecordContents = Pick<WearEntry, 'itemIds' | 'outfitId'>;

/**
 * Returns what represents the `records` of one day: the first record with the most items, or all
 * of their items when each was logged separately.
 */
export function summarizeDay(records: readonly WearEntry[]): RecordContents | undefined {
  const maxItemCount = Math.max(...records.map((record) => record.itemIds.length));
  if (maxItemCount === 1 && records.length > 1) {
    return { itemIds: [...new Set(records.flatMap((record) => record.itemIds))], outfitId: null };
  }
  return records.find((record) => record.itemIds.length === maxItemCount);
}
