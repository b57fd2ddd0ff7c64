import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { ItemThumbnailRow } from '../../components/item-thumbnail-row';
import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';
import { deleteImport, restoreImport } from '../../domain/csv/import-transitions';
import type { PastImport } from '../../domain/csv/past-imports';
import { formatDeletionWarning } from '../../domain/items/format-deletion-warning';
import { formatCount } from '../../domain/text/format-count';
import { useAppActions } from '../../state/use-app-actions';
import { wardrobeAtom } from '../../state/wardrobe-atoms';

interface UndoImportSheetProps {
  pastImport: PastImport;
  onClose: () => void;
}

export function UndoImportSheet({ pastImport, onClose }: UndoImportSheetProps): ReactNode {
  const { commitWithUndo } = useAppActions();
  const wardrobe = useAtomValue(wardrobeAtom);
  const { batch, items } = pastImport;
  const itemCountText = formatCount(items.length, 'item');
  const itemIds = items.map((item) => item.id);

  async function handleRemovePress(): Promise<void> {
    const result = await commitWithUndo((current) => deleteImport(current, batch.id), {
      message: `Removed ${itemCountText}`,
      undo: restoreImport,
    });
    if (result.status !== 'failed') onClose();
  }

  return (
    <ConfirmationSheet
      title="Undo this import?"
      message={`${itemCountText} came from ${batch.fileName}. ${formatDeletionWarning(wardrobe, itemIds)} Any photos and changes you've added since go too.`}
      actions={[
        { label: `Remove ${itemCountText}`, variant: 'destructive', onPress: handleRemovePress },
      ]}
      onClose={onClose}
    >
      <ItemThumbnailRow items={items} />
    </ConfirmationSheet>
  );
}
