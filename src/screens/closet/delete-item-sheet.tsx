import { useStore } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';

import type { ButtonProps } from '../../components/controls/button';
import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';
import { deleteItems } from '../../domain/items/delete-items';
import { formatDeletionWarning } from '../../domain/items/format-deletion-warning';
import { isArchived, type Item } from '../../domain/items/item';
import { restoreItems } from '../../domain/items/restore-items';
import { useAppActions } from '../../state/use-app-actions';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import { useItemActions } from './use-item-actions';

interface DeleteItemSheetProps {
  item: Item;
  /** Called after the item is deleted or archived. */
  onRemove: () => void;
  onClose: () => void;
}

export function DeleteItemSheet({ item, onRemove, onClose }: DeleteItemSheetProps): ReactNode {
  const { commitWithUndo } = useAppActions();
  const { setAvailability } = useItemActions(item);
  const store = useStore();
  // Read once, so the text does not change between the deletion and the closing of the sheet.
  const [warning] = useState(() => formatDeletionWarning(store.get(wardrobeAtom), [item.id]));

  async function handleDeletePress(): Promise<void> {
    const result = await commitWithUndo((wardrobe) => deleteItems(wardrobe, [item.id]), {
      message: `Deleted ${item.name}`,
      undo: restoreItems,
    });
    if (result.status === 'committed') onRemove();
  }

  async function handleArchivePress(): Promise<void> {
    const result = await setAvailability('archived');
    if (result.status === 'committed') onRemove();
  }

  const deleteAction: ButtonProps = {
    label: 'Delete',
    variant: 'destructive',
    onPress: handleDeletePress,
  };
  const archiveAction = { label: 'Archive instead', icon: Archive, onPress: handleArchivePress };
  return (
    <ConfirmationSheet
      title={`Delete ${item.name}?`}
      message={
        isArchived(item) ? warning : `${warning}\n\nArchiving hides it and keeps its history.`
      }
      actions={isArchived(item) ? [deleteAction] : [archiveAction, deleteAction]}
      onClose={onClose}
    />
  );
}
