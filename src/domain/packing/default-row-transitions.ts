import { removeRecord, replaceRecord } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { DefaultPackingRow } from './packing-list';
import { getLabelKey } from './packing-rows';
import { PACKING_ROW_NOT_FOUND } from './row-transitions';

export type DefaultRowFields = Omit<DefaultPackingRow, 'id'>;

const DUPLICATE_LABEL = rejectTransition('duplicateDefaultRow', "That's already in Always pack");

export function findDefaultRow(
  defaultRows: readonly DefaultPackingRow[],
  label: string,
): DefaultPackingRow | undefined {
  const labelKey = getLabelKey({ label });
  return defaultRows.find((row) => getLabelKey(row) === labelKey);
}

/** Also the inverse of `deleteDefaultRow`. */
export function insertDefaultRow(wardrobe: Wardrobe, row: DefaultPackingRow): TransitionResult {
  if (findDefaultRow(wardrobe.defaultPackingRows, row.label)) return DUPLICATE_LABEL;
  const defaultPackingRows = [...wardrobe.defaultPackingRows, row];
  return acceptTransition({ ...wardrobe, defaultPackingRows });
}

export function addDefaultRow(
  wardrobe: Wardrobe,
  { label, qty, section }: DefaultRowFields,
  context: TransitionContext,
): TransitionResult {
  return insertDefaultRow(wardrobe, { id: context.generateId(), label, qty, section });
}

export function editDefaultRow(
  wardrobe: Wardrobe,
  rowId: string,
  { label, qty, section }: DefaultRowFields,
): TransitionResult {
  const rows = wardrobe.defaultPackingRows;
  if (!rows.some(({ id }) => id === rowId)) return PACKING_ROW_NOT_FOUND;
  if (findDefaultRow(removeRecord(rows, rowId), label)) return DUPLICATE_LABEL;
  const defaultPackingRows = replaceRecord(rows, { id: rowId, label, qty, section });
  return acceptTransition({ ...wardrobe, defaultPackingRows });
}

export function deleteDefaultRow(
  wardrobe: Wardrobe,
  rowId: string,
): TransitionResult<DefaultPackingRow> {
  const row = wardrobe.defaultPackingRows.find(({ id }) => id === rowId);
  if (!row) return PACKING_ROW_NOT_FOUND;
  const defaultPackingRows = removeRecord(wardrobe.defaultPackingRows, rowId);
  return acceptTransition({ ...wardrobe, defaultPackingRows }, row);
}
