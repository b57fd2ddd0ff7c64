import type { TransitionContext, TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { Item } from './item';
import { updateItems } from './item-transitions';

/** Every change of an item's photo goes through here. It discards the previous photo's cut-out. */
export function setItemPhoto(
  wardrobe: Wardrobe,
  itemId: string,
  photoFileName: string | null,
  context: TransitionContext,
): TransitionResult {
  return updateItems(
    wardrobe,
    [itemId],
    () => ({ photoFileName, cutoutFileName: null, cutoutStatus: 'none' }),
    context,
  );
}

/** The inverse of `setItemPhoto`: brings back the photo and cut-out of `previousItem`. */
export function restoreItemPhoto(
  wardrobe: Wardrobe,
  previousItem: Item,
  context: TransitionContext,
): TransitionResult {
  const { id, photoFileName, cutoutFileName, cutoutStatus } = previousItem;
  return updateItems(
    wardrobe,
    [id],
    () => ({ photoFileName, cutoutFileName, cutoutStatus }),
    context,
  );
}
