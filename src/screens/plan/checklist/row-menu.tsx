import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { ListRowProps } from '../../../components/layout/list-row';
import { ActionSheet } from '../../../components/overlays/action-sheet';
import {
  addDefaultRow,
  deleteDefaultRow,
  findDefaultRow,
} from '../../../domain/packing/default-row-transitions';
import type { PackingRow } from '../../../domain/packing/packing-list';
import { sortRows } from '../../../domain/packing/packing-rows';
import type { Transition } from '../../../domain/wardrobe/transition';
import { useAppActions } from '../../../state/use-app-actions';
import { defaultPackingRowsAtom } from '../../../state/wardrobe-atoms';
import type { RowActions } from './use-row-actions';

interface RowMenuProps {
  row: PackingRow;
  rows: readonly PackingRow[];
  actions: RowActions;
  onClose: () => void;
}

/** Its move actions are the alternative to dragging. */
export function RowMenu({ row, rows, actions, onClose }: RowMenuProps): ReactNode {
  const router = useRouter();
  const { commitTransition, showToast } = useAppActions();
  const defaultRow = findDefaultRow(useAtomValue(defaultPackingRowsAtom), row.label);
  const { section } = row;
  const sectionRows = sortRows(rows).filter((candidate) => candidate.section === section);
  const index = sectionRows.findIndex(({ id }) => id === row.id);

  async function commitWithToast(transition: Transition<unknown>, message: string): Promise<void> {
    const result = await commitTransition(transition);
    if (result.status === 'committed') showToast({ message });
  }

  const defaultRowAction: ListRowProps = defaultRow
    ? {
        label: 'Remove from Always pack',
        icon: PinOff,
        onPress: () =>
          commitWithToast(
            (wardrobe) => deleteDefaultRow(wardrobe, defaultRow.id),
            'Removed from Always pack',
          ),
      }
    : {
        label: 'Always pack this',
        icon: Pin,
        onPress: () =>
          commitWithToast(
            (wardrobe, context) => addDefaultRow(wardrobe, row, context),
            `${row.label} will join every new list`,
          ),
      };

  const itemAction: ListRowProps = {
    label: 'View closet item',
    icon: Shirt,
    onPress: () => router.navigate(`/items/${row.itemId}`),
  };

  return (
    <ActionSheet
      title={row.label}
      onClose={onClose}
      actions={[
        {
          label: 'Edit row',
          icon: Pencil,
          onPress: () => actions.editRow(row),
        },
        ...(row.itemId === null ? [] : [itemAction]),
        {
          label: 'Move up',
          icon: ArrowUp,
          isDisabled: index === 0,
          onPress: () => actions.moveRow(row, { section, index: index - 1 }),
        },
        {
          label: 'Move down',
          icon: ArrowDown,
          isDisabled: index === sectionRows.length - 1,
          onPress: () => actions.moveRow(row, { section, index: index + 1 }),
        },
        defaultRowAction,
        {
          label: 'Delete row',
          icon: Trash,
          isDestructive: true,
          onPress: () => actions.deleteRow(row),
        },
      ]}
    />
  );
}
