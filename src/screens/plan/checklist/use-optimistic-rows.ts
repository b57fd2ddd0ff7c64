import { startTransition, useOptimistic } from 'react';

import type { PackingList, PackingRow } from '../../../domain/packing/packing-list';
import { updatePackingRows, type RowsUpdate } from '../../../domain/packing/row-transitions';
import { useAppActions } from '../../../state/use-app-actions';

function applyUpdate(rows: readonly PackingRow[], update: RowsUpdate): readonly PackingRow[] {
  return update(rows);
}

/**
 * Returns the rows with every pending update applied, so the screen never waits for the database.
 * A failed write reverts its update. An update must be idempotent: React reapplies it to the
 * committed rows until the last pending write settles.
 */
export function useOptimisticRows({
  id,
  rows,
}: PackingList): [rows: readonly PackingRow[], updateRows: (update: RowsUpdate) => void] {
  const { commitTransition } = useAppActions();
  const [optimisticRows, addOptimisticUpdate] = useOptimistic(rows, applyUpdate);

  function updateRows(update: RowsUpdate): void {
    startTransition(async () => {
      addOptimisticUpdate(update);
      await commitTransition((wardrobe, context) =>
        updatePackingRows(wardrobe, id, update, context),
      );
    });
  }

  return [optimisticRows, updateRows];
}
