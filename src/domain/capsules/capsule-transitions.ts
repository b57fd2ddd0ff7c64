import { ITEM_NOT_FOUND } from '../items/item-transitions';
import { ACTION_POINTS, awardPoints } from '../rewards/points';
import { filterExistingItemIds } from '../wardrobe/existing-item-ids';
import { appendRecord, indexRecords, removeRecord, replaceRecord } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { Capsule } from './capsule';
import { isCapsuleFull } from './capsule-balance';
import type { CapsuleFields } from './capsule-fields';

const CAPSULE_NOT_FOUND = rejectTransition('capsuleNotFound', 'That capsule no longer exists');

function replaceCapsule(wardrobe: Wardrobe, capsule: Capsule): Wardrobe {
  return { ...wardrobe, capsules: replaceRecord(wardrobe.capsules, capsule) };
}

/** Stores `capsule`. The first time that it is full, sets `completedAt` and awards the points. */
function saveCapsule(wardrobe: Wardrobe, capsule: Capsule, context: TransitionContext): Wardrobe {
  if (capsule.completedAt !== null || !isCapsuleFull(capsule)) {
    return replaceCapsule(wardrobe, capsule);
  }
  return awardPoints(
    replaceCapsule(wardrobe, { ...capsule, completedAt: context.now }),
    ACTION_POINTS.finishCapsule,
  );
}

/** Returns the id of the new capsule. Unknown and repeated `itemIds` are skipped. */
export function createCapsule(
  wardrobe: Wardrobe,
  { itemIds = [], ...fields }: CapsuleFields & { itemIds?: readonly string[] },
  context: TransitionContext,
): TransitionResult<Capsule['id']> {
  const capsule: Capsule = {
    ...fields,
    id: context.generateId(),
    itemIds: filterExistingItemIds(wardrobe, itemIds),
    completedAt: null,
    createdAt: context.now,
  };
  const capsules = [...wardrobe.capsules, capsule];
  return acceptTransition(saveCapsule({ ...wardrobe, capsules }, capsule, context), capsule.id);
}

/** Merges `changes` into a capsule. Unknown and repeated `itemIds` are skipped. */
export function updateCapsule(
  wardrobe: Wardrobe,
  capsuleId: string,
  changes: CapsuleFields | { itemIds: readonly string[] },
  context: TransitionContext,
): TransitionResult {
  const capsule = indexRecords(wardrobe.capsules).get(capsuleId);
  if (!capsule) return CAPSULE_NOT_FOUND;
  const updatedCapsule = { ...capsule, ...changes };
  const itemIds = filterExistingItemIds(wardrobe, updatedCapsule.itemIds);
  return acceptTransition(saveCapsule(wardrobe, { ...updatedCapsule, itemIds }, context));
}

/** Returns the number of items added. Rejects when that would be 0. */
export function addItemsToCapsule(
  wardrobe: Wardrobe,
  capsuleId: string,
  addedItemIds: readonly string[],
  context: TransitionContext,
): TransitionResult<number> {
  const capsule = indexRecords(wardrobe.capsules).get(capsuleId);
  if (!capsule) return CAPSULE_NOT_FOUND;
  const existingItemIds = filterExistingItemIds(wardrobe, addedItemIds);
  if (existingItemIds.length === 0) return ITEM_NOT_FOUND;

  const itemIds = [...new Set([...capsule.itemIds, ...existingItemIds])];
  const addedCount = itemIds.length - capsule.itemIds.length;
  if (addedCount === 0) return rejectTransition('alreadyInCapsule', 'Already in this capsule');
  return acceptTransition(saveCapsule(wardrobe, { ...capsule, itemIds }, context), addedCount);
}

export function removeCapsuleItem(
  wardrobe: Wardrobe,
  capsuleId: string,
  itemId: string,
): TransitionResult {
  const capsule = indexRecords(wardrobe.capsules).get(capsuleId);
  if (!capsule) return CAPSULE_NOT_FOUND;
  const itemIds = capsule.itemIds.filter((id) => id !== itemId);
  return acceptTransition(replaceCapsule(wardrobe, { ...capsule, itemIds }));
}

/** The inverse of `removeCapsuleItem`. It awards no points. */
export function restoreCapsuleItem(
  wardrobe: Wardrobe,
  capsuleId: string,
  itemId: string,
): TransitionResult {
  const capsule = indexRecords(wardrobe.capsules).get(capsuleId);
  if (!capsule) return CAPSULE_NOT_FOUND;
  const itemIds = filterExistingItemIds(wardrobe, [...capsule.itemIds, itemId]);
  return acceptTransition(replaceCapsule(wardrobe, { ...capsule, itemIds }));
}

export function deleteCapsule(wardrobe: Wardrobe, capsuleId: string): TransitionResult<Capsule> {
  const capsule = indexRecords(wardrobe.capsules).get(capsuleId);
  if (!capsule) return CAPSULE_NOT_FOUND;
  const capsules = removeRecord(wardrobe.capsules, capsuleId);
  return acceptTransition({ ...wardrobe, capsules }, capsule);
}

/** The inverse of `deleteCapsule`. Items that were deleted in between are skipped. */
export function restoreCapsule(wardrobe: Wardrobe, capsule: Capsule): TransitionResult {
  const itemIds = filterExistingItemIds(wardrobe, capsule.itemIds);
  const capsules = appendRecord(wardrobe.capsules, { ...capsule, itemIds });
  return acceptTransition({ ...wardrobe, capsules });
}
