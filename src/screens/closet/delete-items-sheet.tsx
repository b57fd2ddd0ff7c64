import { useStore } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/app-text';
import type { ButtonProps } from '../../components/controls/button';
import { ItemThumbnailRow } from '../../components/item-thumbnail-row';
import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';
import { deleteItems } from '../../domain/items/delete-items';
import { formatDeletionWarning } from '../../domain/items/format-deletion-warning';
import { isArchived } from '../../domain/items/item';
import { restoreItems } from '../../domain/items/restore-items';
import { formatCount } from '../../domain/text/format-count';
import { useAppActions } from '../../state/use-app-actions';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import type { ItemsSheetProps } from './items-sheet-props';
import { useBulkEdit } from '../shared/use-bulk-edit';

interface DeleteItemsSheetProps extends ItemsSheetProps {
  /** Called after the items are archived instead. The default is `onFinish`. */
  onArchive?: () => void;
}

export function DeleteItemsSheet({
  items: initialItems,
  onFinish,
  onArchive = onFinish,
  onClose,
}: DeleteItemsSheetProps): ReactNode {
  const store = useStore();
  const { commitWithUndo } = useAppActions();
  // Read once, so the content does not change between the deletion and the closing of the sheet.
  const [items] = useState(initialItems);
  const itemIds = items.map(({ id }) => id);
  const [warning] = useState(() => formatDeletionWarning(store.get(wardrobeAtom), itemIds));
  const commitEdit = useBulkEdit(items);

  const singleItem = items.length === 1 ? items[0] : undefined;
  const subject = singleItem?.name ?? formatCount(items.length, 'item');
  const archiveHint = singleItem
    ? 'Archiving hides it and keeps its history.'
    : 'Archiving hides them and keeps their history.';

  async function handleDeletePress(): Promise<void> {
    const result = await commitWithUndo((wardrobe) => deleteItems(wardrobe, itemIds), {
      message: `Deleted ${subject}`,
      undo: restoreItems,
    });
    if (result.status === 'committed') onFinish();
  }

  async function handleArchivePress(): Promise<void> {
    if (await commitEdit({ fieldName: 'availabilityStatus', value: 'archived' })) onArchive();
  }

  const canArchive = !items.every(isArchived);
  const deleteAction: ButtonProps = {
    label: 'Delete',
    variant: 'destructive',
    onPress: handleDeletePress,
  };
  const archiveAction = { label: 'Archive instead', icon: Archive, onPress: handleArchivePress };
  return (
    <ConfirmationSheet
      title={`Delete ${subject}?`}
      message={warning}
      actions={canArchive ? [archiveAction, deleteAction] : [deleteAction]}
      onClose={onClose}
    >
      {!singleItem && <ItemThumbnailRow items={items} />}
      {canArchive && (
        <AppText variant="caption" color="textSecondary">
          {archiveHint}
        </AppText>
      )}
    </ConfirmationSheet>
  );
}
