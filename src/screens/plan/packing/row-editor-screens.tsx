import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { addDefaultRow, editDefaultRow } from '../../../domain/packing/default-row-transitions';
import { addPackingRow, editPackingRow } from '../../../domain/packing/row-transitions';
import { defaultPackingRowsAtom, packingListsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { PackingRowForm } from './packing-row-form';

/** Edits the row in the search parameter `rowId`, or adds a row when that is absent. */
export function PackingRowEditorScreen(): ReactNode {
  const { rowId } = useLocalSearchParams<{ rowId?: string }>();
  const packingList = useRouteRecord(packingListsAtom);
  if (!packingList) return <NotFoundScreen subject="Trip" />;
  const row = packingList.rows.find(({ id }) => id === rowId);
  if (rowId !== undefined && !row) return <NotFoundScreen subject="Row" />;

  return (
    <PackingRowForm
      key={rowId}
      row={row}
      hasItemField
      createTransition={(fields) => (wardrobe, context) =>
        row
          ? editPackingRow(wardrobe, packingList.id, row.id, fields, context)
          : addPackingRow(wardrobe, packingList.id, fields, context)
      }
    />
  );
}

/** Edits the default row in the search parameter `rowId`, or adds one when that is absent. */
export function DefaultRowEditorScreen(): ReactNode {
  const { rowId } = useLocalSearchParams<{ rowId?: string }>();
  const row = useAtomValue(defaultPackingRowsAtom).find(({ id }) => id === rowId);
  if (rowId !== undefined && !row) return <NotFoundScreen subject="Row" />;

  return (
    <PackingRowForm
      key={rowId}
      row={row && { ...row, itemId: null }}
      hasItemField={false}
      createTransition={(fields) => (wardrobe, context) =>
        row ? editDefaultRow(wardrobe, row.id, fields) : addDefaultRow(wardrobe, fields, context)
      }
    />
  );
}
