import { toggleItemFavorite } from '../../domain/items/item-transitions';
import type { CommitResult } from '../../state/commit-transition';
import { useAppActions } from '../../state/use-app-actions';

/** Returns a function that inverts `favorite` of the item `itemId`. */
export function useFavoriteToggle(itemId: string): () => Promise<CommitResult> {
  const { commitTransition, playHaptic } = useAppActions();
  return () => {
    playHaptic('selection');
    return commitTransition((wardrobe, context) => toggleItemFavorite(wardrobe, itemId, context));
  };
}
