import { CATEGORY_LABELS } from '../../items/category';
import { indexRecords, selectRecords } from '../../wardrobe/records';
import type { Wardrobe } from '../../wardrobe/wardrobe';
import { getWearStatistics } from '../../wear/wear-statistics';
import { formatCsv } from './format-csv';

export const WEAR_LOG_HEADERS = ['Date', 'Item', 'Category', 'Brand', 'Outfit'];

/** Returns one row for each item of each wear entry, oldest first. */
export function formatWearLogCsv({ items, outfits, wearEntries }: Wardrobe): string {
  const { loggedDates, entriesByDate } = getWearStatistics(wearEntries);
  const outfitsById = indexRecords(outfits);
  const rows = loggedDates
    .flatMap((date) => entriesByDate.get(date) ?? [])
    .flatMap(({ date, itemIds, outfitId }) => {
      const outfit = outfitId === null ? undefined : outfitsById.get(outfitId);
      return selectRecords(items, itemIds).map((item) => [
        date,
        item.name,
        CATEGORY_LABELS[item.category],
        item.brand,
        outfit?.name ?? null,
      ]);
    });
  return formatCsv(WEAR_LOG_HEADERS, rows);
}
