import type { ReactNode } from 'react';

import type { ButtonProps } from '../../../components/controls/button';
import { ConfirmationSheet } from '../../../components/overlays/confirmation-sheet';
import {
  regeneratePackingList,
  restorePreviousRows,
  type RegenerationMode,
} from '../../../domain/packing/regenerate-packing-list';
import { useAppActions } from '../../../state/use-app-actions';

interface RegenerateSheetProps {
  packingListId: string;
  title: string;
  /** Called after regenerating and after cancelling. */
  onClose: () => void;
}

export function RegenerateSheet({
  packingListId,
  title,
  onClose,
}: RegenerateSheetProps): ReactNode {
  const { commitWithUndo } = useAppActions();

  async function regenerateRows(mode: RegenerationMode): Promise<void> {
    const result = await commitWithUndo(
      (wardrobe, context) => regeneratePackingList(wardrobe, packingListId, mode, context),
      {
        message: 'List regenerated',
        undo: (wardrobe, previousRows) =>
          restorePreviousRows(wardrobe, packingListId, previousRows),
      },
    );
    if (result.status === 'committed') onClose();
  }

  const actions: ButtonProps[] = [
    { label: 'Regenerate, keep my rows', onPress: () => regenerateRows('keepCustomRows') },
    {
      label: 'Replace everything',
      variant: 'destructive',
      onPress: () => regenerateRows('replaceAllRows'),
    },
  ];
  return (
    <ConfirmationSheet
      title={title}
      message="The suggested rows are replaced to suit this trip's type, dates and climate. You can keep your own rows and checks, or start fresh."
      actions={actions}
      cancelLabel="Leave the list as it is"
      onClose={onClose}
    />
  );
}
