import type { Item } from '../../domain/items/item';
import type { AvailabilityStatus } from '../../domain/items/item-attributes';
import { setItemAvailability, toggleItemFavorite } from '../../domain/items/item-transitions';
import type { CommitResult } from '../../state/commit-transition';
import { useAppActions } from '../../state/use-app-actions';

const AVAILABILITY_MESSAGES: Record<AvailabilityStatus, string> = {
  available: 'Back in your closet',
  laundry: 'Moved to the laundry',
  storage: 'Moved to storage',
  archived: 'Moved to the archive',
};

interface ItemActions {
  toggleFavorite: () => Promise<CommitResult>;
  setAvailability: (status: AvailabilityStatus) => Promise<CommitResult>;
}

export function useItemActions(item: Item): ItemActions {
  const { commitTransition, commitWithUndo, playHaptic } = useAppActions();

  function toggleFavorite(): Promise<CommitResult> {
    playHaptic('selection');
    return commitTransition((wardrobe, context) => toggleItemFavorite(wardrobe, item.id, context));
  }

  function setAvailability(status: AvailabilityStatus): Promise<CommitResult> {
    return commitWithUndo(
      (wardrobe, context) => setItemAvailability(wardrobe, item.id, status, context),
      {
        message: AVAILABILITY_MESSAGES[status],
        undo: (wardrobe, _value, context) =>
          setItemAvailability(wardrobe, item.id, item.availabilityStatus, context),
      },
    );
  }

  return { toggleFavorite, setAvailability };
}
