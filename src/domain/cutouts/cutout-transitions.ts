import type { Item } from '../items/item';
import { indexRecords, mapRecords, replaceRecord, selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type AcceptedTransition,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { canRemoveBackground, isCutoutPending } from './cutout-status';

export interface CutoutJob {
  itemId: string;
  photoFileName: string;
}

interface Cutout {
  fileName: string;
  isConfident: boolean;
}

function mapItems(
  wardrobe: Wardrobe,
  updateItem: (item: Item) => Item,
): AcceptedTransition<undefined> {
  return acceptTransition({ ...wardrobe, items: mapRecords(wardrobe.items, updateItem) });
}

/** Selects the most recently saved pending item, so a new photo precedes a long batch. */
export function findNextCutoutJob(items: readonly Item[]): CutoutJob | null {
  let nextItem: Item | undefined;
  for (const item of items.filter(isCutoutPending)) {
    if (!nextItem || item.updatedAt > nextItem.updatedAt) nextItem = item;
  }
  return nextItem?.photoFileName
    ? { itemId: nextItem.id, photoFileName: nextItem.photoFileName }
    : null;
}

/**
 * Queues the photos of `itemIds`. A declined cut-out is applied instead, because it can be a pasted
 * one, which the model cannot reproduce.
 */
export function queueCutouts(wardrobe: Wardrobe, itemIds: readonly string[]): TransitionResult {
  const targetItems = new Set(selectRecords(wardrobe.items, itemIds).filter(canRemoveBackground));
  if (targetItems.size === 0) {
    return rejectTransition('noBackgroundToRemove', 'No backgrounds left to remove');
  }
  return mapItems(wardrobe, (item) =>
    targetItems.has(item)
      ? { ...item, cutoutStatus: item.cutoutFileName === null ? 'pending' : 'applied' }
      : item,
  );
}

/** Returns every failed item to the queue, including those whose failures halted it. */
export function retryFailedCutouts(wardrobe: Wardrobe): TransitionResult {
  return mapItems(wardrobe, (item) =>
    item.cutoutStatus === 'failed' ? { ...item, cutoutStatus: 'pending' } : item,
  );
}

/** Removes `itemId` from the queue; without `itemId`, every item. */
export function cancelCutouts(wardrobe: Wardrobe, itemId?: string): TransitionResult {
  return mapItems(wardrobe, (item) =>
    isCutoutPending(item) && (itemId === undefined || item.id === itemId)
      ? { ...item, cutoutStatus: 'none' }
      : item,
  );
}

/** Turning the setting off also empties the queue. */
export function setAutomaticRemoval(wardrobe: Wardrobe, isEnabled: boolean): TransitionResult {
  const settings = { ...wardrobe.settings, removeBackgroundsAutomatically: isEnabled };
  const updatedWardrobe = { ...wardrobe, settings };
  return isEnabled ? acceptTransition(updatedWardrobe) : cancelCutouts(updatedWardrobe);
}

function getFinishedStatus(cutout: Cutout | null): Item['cutoutStatus'] {
  if (cutout === null) return 'failed';
  return cutout.isConfident ? 'applied' : 'needsReview';
}

/**
 * Stores the result of `job`; a null `cutout` is a failure. Changes nothing and returns false when
 * the item was deleted, its photo was replaced or the job was cancelled.
 */
export function finishCutoutJob(
  wardrobe: Wardrobe,
  job: CutoutJob,
  cutout: Cutout | null,
): AcceptedTransition<boolean> {
  const item = indexRecords(wardrobe.items).get(job.itemId);
  if (item?.photoFileName !== job.photoFileName || !isCutoutPending(item)) {
    return acceptTransition(wardrobe, false);
  }
  const items = replaceRecord(wardrobe.items, {
    ...item,
    cutoutFileName: cutout?.fileName ?? null,
    cutoutStatus: getFinishedStatus(cutout),
  });
  return acceptTransition({ ...wardrobe, items }, true);
}

/** Displays the item's cut-out or its original. Both files are kept. */
export function setCutoutApplied(
  wardrobe: Wardrobe,
  itemId: string,
  isApplied: boolean,
): TransitionResult {
  return mapItems(wardrobe, (item) =>
    item.id === itemId && item.cutoutFileName !== null
      ? { ...item, cutoutStatus: isApplied ? 'applied' : 'declined' }
      : item,
  );
}
