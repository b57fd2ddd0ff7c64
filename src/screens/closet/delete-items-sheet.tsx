import { useStore } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';

import type { ButtonProps } from '../../components/controls/button';
import { ItemThumbnailRow } from '../../components/item-thumbnail-row';
import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { useHasLargeText } from '../../components/use-has-large-text';
import { deleteItems } from '../../domain/items/delete-items';
import { isArchived } from '../../domain/items/item';
import { listDependentGroups } from '../../domain/items/dependent-groups';
import { restoreItems } from '../../domain/items/restore-items';
import { formatCount } from '../../domain/text/format-count';
import { useAppActions } from '../../state/use-app-actions';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import { useBulkEdit } from '../shared/use-bulk-edit';
import { DependentGroupList } from './dependent-group-list';
import type { ItemsSheetProps } from './items-sheet-props';

/** A longer name in the title would push the details off a small screen. */
const MAX_SUBJECT_LENGTH = 30;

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
  const hasCompactHeight = useHasCompactHeight();
  const { commitWithUndo } = useAppActions();
  // Read once, so the content does not change between the deletion and the closing of the sheet.
  const [items] = useState(initialItems);
  const itemIds = items.map(({ id }) => id);
  const [dependentGroups] = useState(() => listDependentGroups(store.get(wardrobeAtom), itemIds));
  const commitEdit = useBulkEdit(items);
  const hasLargeText = useHasLargeText();

  const singleItem = items.length === 1 ? items[0] : undefined;
  const showsName = singleItem !== undefined && singleItem.name.length <= MAX_SUBJECT_LENGTH;
  const subject = showsName ? singleItem.name : formatCount(items.length, 'item');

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

  const pronoun = singleItem ? 'it' : 'them';
  const warning =
    dependentGroups.length > 0
      ? `Deleting removes ${pronoun} from:`
      : `Deleting removes ${pronoun} for good.`;
  const canArchive = !items.every(isArchived);
  const deleteAction: ButtonProps = {
    label: 'Delete',
    variant: 'destructive',
    onPress: handleDeletePress,
  };
  const archiveAction: ButtonProps = {
    label: 'Archive instead',
    icon: Archive,
    variant: 'secondary',
    onPress: handleArchivePress,
  };
  return (
    <ConfirmationSheet
      title={singleItem && !showsName ? 'Delete this item?' : `Delete ${subject}?`}
      message={canArchive ? `Archiving only hides ${pronoun}.\n${warning}` : warning}
      actions={canArchive ? [deleteAction, archiveAction] : [deleteAction]}
      hasFixedButtons={!hasLargeText}
      onClose={onClose}
    >
      {dependentGroups.length > 0 && <DependentGroupList dependentGroups={dependentGroups} />}
      {!singleItem && !hasCompactHeight && <ItemThumbnailRow items={items} />}
    </ConfirmationSheet>
  );
}
