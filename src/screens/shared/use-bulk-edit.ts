import { applyBulkEdit, applyItemChanges, type BulkEdit } from '../../domain/items/bulk-edit';
import type { Item } from '../../domain/items/item';
import type { AvailabilityStatus } from '../../domain/items/item-attributes';
import { useAppActions } from '../../state/use-app-actions';

const AVAILABILITY_MESSAGES: Record<AvailabilityStatus, string> = {
  available: 'Back in your closet',
  laundry: 'Moved to the laundry',
  storage: 'Moved to storage',
  archived: 'Moved to the archive',
};

function formatEditMessage(edit: BulkEdit): string {
  switch (edit.fieldName) {
    case 'availabilityStatus':
      return AVAILABILITY_MESSAGES[edit.value];
    case 'favorite':
      return edit.value ? 'Added to favorites' : 'Removed from favorites';
    case 'seasons':
      return 'Seasons saved';
    case 'tags':
      return 'Tags saved';
  }
}

/** Returns a function that commits an edit of `items`, with Undo, and resolves to true on success. */
export function useBulkEdit(items: readonly Item[]): (edit: BulkEdit) => Promise<boolean> {
  const { commitWithUndo } = useAppActions();
  return async (edit) => {
    const itemIds = items.map(({ id }) => id);
    const { status } = await commitWithUndo(
      (wardrobe, context) => applyBulkEdit(wardrobe, itemIds, edit, context),
      { message: formatEditMessage(edit), undo: applyItemChanges },
    );
    return status === 'committed';
  };
}
