import type { Item } from '../../domain/items/item';
import { toggleItemFavorite } from '../../domain/items/item-transitions';
import type { CommitResult } from '../../state/commit-transition';
import { useAppActions } from '../../state/use-app-actions';

interface ItemActions {
  toggleFavorite: () => Promise<CommitResult>;
}

export function useItemActions(item: Item): ItemActions {
  const { commitTransition, playHaptic } = useAppActions();

  function toggleFavorite(): Promise<CommitResult> {
    playHaptic('selection');
    return commitTransition((wardrobe, context) => toggleItemFavorite(wardrobe, item.id, context));
  }

  return { toggleFavorite };
}
