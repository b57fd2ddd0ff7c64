import { clampNumber } from '../numbers/clamp-number';
import { selectRecords } from '../wardrobe/records';
import type { TransitionContext } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { reduceGenericRows } from './add-items';
import {
  calculateDailyQuantity,
  createGeneratedRow,
  generatePackingRows,
  type PackingDates,
} from './generate-rows';
import type { PackingList, PackingRow } from './packing-list';
import { getLabelKey, getLinkedItemIds, renumberRows, sortRows } from './packing-rows';
import { DAILY_ROW_LABELS } from './packing-templates';

/** A change to the generated row with `label`. A quantity of 0 means that the row is absent. */
export interface QuantityChange {
  label: string;
  previousQty: number;
  qty: number;
}

function getGeneratedQuantity(rows: readonly PackingRow[], label: string): number {
  return rows.find((row) => row.origin === 'generated' && row.label === label)?.qty ?? 0;
}

/**
 * Returns the changes that adjust the generated daily rows of `packingList` to `dates`. A quantity
 * moves toward the one that regeneration gives, by at most the change in the daily quantity.
 */
export function listQuantityChanges(
  wardrobe: Wardrobe,
  packingList: PackingList,
  dates: PackingDates,
  context: TransitionContext,
): QuantityChange[] {
  const { rows } = packingList;
  const dailyChange = calculateDailyQuantity(dates) - calculateDailyQuantity(packingList);
  const generatedRows = generatePackingRows(
    { ...packingList, ...dates },
    wardrobe.defaultPackingRows,
    context,
  );
  const closetItemIds = getLinkedItemIds(rows.filter((row) => row.origin === 'closet'));
  const targetRows = reduceGenericRows(generatedRows, selectRecords(wardrobe.items, closetItemIds));
  const labelKeys = new Set(rows.filter((row) => row.origin !== 'closet').map(getLabelKey));

  /** False for a row that the user edited, or deleted although no closet item replaces it. */
  function isAdjustable(label: string): boolean {
    if (labelKeys.has(getLabelKey({ label }))) return getGeneratedQuantity(rows, label) > 0;
    return getGeneratedQuantity(targetRows, label) < getGeneratedQuantity(generatedRows, label);
  }

  function calculateChange(label: string): QuantityChange {
    const previousQty = getGeneratedQuantity(rows, label);
    const qty = clampNumber(
      getGeneratedQuantity(targetRows, label),
      previousQty + Math.min(dailyChange, 0),
      previousQty + Math.max(dailyChange, 0),
    );
    return { label, previousQty, qty };
  }

  return DAILY_ROW_LABELS.filter(isAdjustable)
    .map(calculateChange)
    .filter(({ previousQty, qty }) => qty !== previousQty);
}

/** Unchecks a row that grows, and removes a row whose quantity becomes 0. */
export function applyQuantityChanges(
  rows: readonly PackingRow[],
  changes: readonly QuantityChange[],
  context: TransitionContext,
): PackingRow[] {
  const changedRows = sortRows(rows).map((row) => {
    const change = changes.find(({ label }) => label === row.label);
    if (!change || row.origin !== 'generated') return row;
    return { ...row, qty: change.qty, checked: row.checked && change.qty <= row.qty };
  });
  const addedRows = changes
    .filter(({ label }) => getGeneratedQuantity(rows, label) === 0)
    .map(({ label, qty }) => createGeneratedRow({ label, qty, section: 'clothes' }, context));
  return renumberRows([...changedRows, ...addedRows].filter((row) => row.qty > 0));
}
