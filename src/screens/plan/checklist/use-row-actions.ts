import { useRouter } from 'expo-router';

import type { PackingRow } from '../../../domain/packing/packing-list';
import { moveRow, setRowChecked, type RowPosition } from '../../../domain/packing/packing-rows';
import {
  deletePackingRow,
  restorePackingRow,
  type RowsUpdate,
} from '../../../domain/packing/row-transitions';
import { useAppActions } from '../../../state/use-app-actions';

export interface RowActions {
  toggleRow: (row: PackingRow) => void;
  moveRow: (row: PackingRow, position: RowPosition) => void;
  editRow: (row: PackingRow) => void;
  deleteRow: (row: PackingRow) => Promise<void>;
}

export function useRowActions(
  packingListId: string,
  updateRows: (update: RowsUpdate) => void,
): RowActions {
  const router = useRouter();
  const { commitWithUndo, playHaptic } = useAppActions();

  async function deleteRow({ id, label }: PackingRow): Promise<void> {
    await commitWithUndo(
      (wardrobe, context) => deletePackingRow(wardrobe, packingListId, id, context),
      {
        message: `Deleted ${label}`,
        undo: (wardrobe, deletedRow) => restorePackingRow(wardrobe, packingListId, deletedRow),
      },
    );
  }

  return {
    toggleRow: ({ id, checked }) => {
      playHaptic('selection');
      updateRows((rows) => setRowChecked(rows, id, !checked));
    },
    moveRow: ({ id }, position) => updateRows((rows) => moveRow(rows, id, position)),
    editRow: ({ id }) => router.navigate(`/packing/${packingListId}/row?rowId=${id}`),
    deleteRow,
  };
}
