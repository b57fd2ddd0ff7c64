import { ACTION_POINTS, awardPoints } from '../rewards/points';
import { mapRecords } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type AcceptedTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { Item, ItemFields } from './item';

export const ITEM_NOT_FOUND = rejectTransition(
  'itemNotFound',
  'That item is no longer in your closet',
);

/** Sorts break a `createdAt` tie by id, so ascending ids preserve the order of `fieldSets`. */
export function createItems(fieldSets: readonly ItemFields[], context: TransitionContext): Item[] {
  const ids = fieldSets.map(() => context.generateId()).sort();
  return fieldSets.map((fields, index) => ({
    ...fields,
    id: ids[index] as string,
    createdAt: context.now,
    updatedAt: context.now,
  }));
}

/** Adds one item for each element of `fieldSets`, awards their points, and returns the new items. */
export function addItems(
  wardrobe: Wardrobe,
  fieldSets: readonly ItemFields[],
  context: TransitionContext,
): AcceptedTransition<Item[]> {
  const newItems = createItems(fieldSets, context);
  const items = [...wardrobe.items, ...newItems];
  return acceptTransition(
    awardPoints({ ...wardrobe, items }, ACTION_POINTS.addItem * newItems.length),
    newItems,
  );
}

/** Merges the result of `getChanges` into each item in `itemIds`. Rejects when none exists. */
export function updateItems(
  wardrobe: Wardrobe,
  itemIds: readonly string[],
  getChanges: (item: Item) => Partial<ItemFields>,
  context: TransitionContext,
): TransitionResult {
  const targetIds = new Set(itemIds);
  const items = mapRecords(wardrobe.items, (item) =>
    targetIds.has(item.id) ? { ...item, ...getChanges(item), updatedAt: context.now } : item,
  );
  return items === wardrobe.items ? ITEM_NOT_FOUND : acceptTransition({ ...wardrobe, items });
}

export function toggleItemFavorite(
  wardrobe: Wardrobe,
  itemId: string,
  context: TransitionContext,
): TransitionResult {
  return updateItems(wardrobe, [itemId], (item) => ({ favorite: !item.favorite }), context);
}
