import type { Item } from '../items/item';
import { selectRecords } from '../wardrobe/records';
import type { TransitionContext } from '../wardrobe/transition';
import { reduceGenericRows } from './add-items';
import { calculateDailyQuantity, createGeneratedRow, type PackingDates } from './generate-rows';
import { MAX_PACKING_ROW_QUANTITY, type PackingList, type PackingRow } from './packing-list';
import { getLinkedItemIds, sortRows } from './packing-rows';
import { DAILY_ROW_LABELS } from './packing-templates';

/**
 * Returns the sorted rows of `packingList` with each generated daily row adjusted to `dates`. A row
 * that falls below 1 is removed, and one that linked items had replaced returns for the added days.
 */
export function rescaleDailyRows(
  packingList: PackingList,
  dates: PackingDates,
  items: readonly Item[],
  context: TransitionContext,
): PackingRow[] {
  const rows = sortRows(packingList.rows);
  const dailyQuantity = calculateDailyQuantity(dates);
  const quantityChange = dailyQuantity - calculateDailyQuantity(packingList);
  const rescaledRows = rows.map((row) =>
    row.origin === 'generated' && DAILY_ROW_LABELS.includes(row.label)
      ? { ...row, qty: Math.min(row.qty + quantityChange, MAX_PACKING_ROW_QUANTITY) }
      : row,
  );

  const missingRows = DAILY_ROW_LABELS.filter((label) =>
    rows.every((row) => row.label !== label),
  ).map((label) => createGeneratedRow({ label, qty: dailyQuantity, section: 'clothes' }, context));
  const restoredRows = reduceGenericRows(missingRows, selectRecords(items, getLinkedItemIds(rows)))
    // A missing row that no linked item reduces was deleted by the user.
    .filter((row) => row.qty < dailyQuantity)
    .map((row) => ({ ...row, qty: Math.min(row.qty, quantityChange) }));
  return [...rescaledRows, ...restoredRows].filter((row) => row.qty > 0);
}
