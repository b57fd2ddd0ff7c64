import type { Item } from '../items/item';
import { clampNumber } from '../numbers/clamp-number';
import { selectRecords } from '../wardrobe/records';
import type { TransitionContext } from '../wardrobe/transition';
import { reduceGenericRows } from './add-items';
import { calculateDailyQuantity, createGeneratedRow, type PackingDates } from './generate-rows';
import { MAX_PACKING_ROW_QUANTITY, type PackingList, type PackingRow } from './packing-list';
import { getLinkedItemIds, sortRows } from './packing-rows';
import { DAILY_ROW_LABELS } from './packing-templates';

/**
 * Returns the sorted rows of `packingList` with each generated daily row adjusted to `dates`. A row
 * that grows is unchecked. A row that falls below 1 is removed only when linked items replace it,
 * and a row that they had replaced returns for the added days.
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
  const requiredRows = reduceGenericRows(
    DAILY_ROW_LABELS.map((label) =>
      createGeneratedRow({ label, qty: dailyQuantity, section: 'clothes' }, context),
    ),
    selectRecords(items, getLinkedItemIds(rows)),
  );

  function rescaleRow(row: PackingRow): PackingRow {
    if (row.origin !== 'generated' || !DAILY_ROW_LABELS.includes(row.label)) return row;
    const minQuantity = requiredRows.some(({ label }) => label === row.label) ? 1 : 0;
    const qty = clampNumber(row.qty + quantityChange, minQuantity, MAX_PACKING_ROW_QUANTITY);
    return { ...row, qty, checked: row.checked && qty <= row.qty };
  }

  const restoredRows = requiredRows
    .filter(({ label }) => rows.every((row) => row.label !== label))
    // A missing row that no linked item reduces was deleted by the user.
    .filter((row) => row.qty < dailyQuantity)
    .map((row) => ({ ...row, qty: Math.min(row.qty, quantityChange) }));
  return [...rows.map(rescaleRow), ...restoredRows].filter((row) => row.qty > 0);
}
