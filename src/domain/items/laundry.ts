import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { Category } from './category';
import { isAvailable, type Item } from './item';
import { updateItems } from './item-transitions';

const RARELY_WASHED_CATEGORIES: readonly Category[] = ['outerwear', 'shoes', 'bags', 'accessories'];

/** True for an available item of a category that is usually washed after a wear. */
export function isLaundryCandidate(item: Item): boolean {
  return isAvailable(item) && !RARELY_WASHED_CATEGORIES.includes(item.category);
}

export function isInLaundry(item: Item): boolean {
  return item.availabilityStatus === 'laundry';
}

/** Makes every item in the laundry available, and returns the ids of those items. */
export function finishLaundry(
  wardrobe: Wardrobe,
  context: TransitionContext,
): TransitionResult<string[]> {
  const itemIds = wardrobe.items.filter(isInLaundry).map((item) => item.id);
  const result = updateItems(
    wardrobe,
    itemIds,
    () => ({ availabilityStatus: 'available' }),
    context,
  );
  return result.status === 'accepted'
    ? acceptTransition(result.wardrobe, itemIds)
    : rejectTransition('laundryEmpty', 'Nothing is in the laundry');
}

/** The inverse of `finishLaundry`. An item whose status has changed since keeps that status. */
export function revertFinishLaundry(
  wardrobe: Wardrobe,
  itemIds: readonly string[],
  context: TransitionContext,
): TransitionResult {
  return updateItems(
    wardrobe,
    itemIds,
    (item) => (isAvailable(item) ? { availabilityStatus: 'laundry' } : {}),
    context,
  );
}
