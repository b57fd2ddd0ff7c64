import { atom } from 'jotai';

import { isCutoutPending, needsCutoutReview } from '../../domain/cutouts/cutout-status';
import type { AppStore } from '../app-store';
import { itemsAtom } from '../wardrobe-atoms';

export const pendingCutoutCountAtom = atom((get) => get(itemsAtom).filter(isCutoutPending).length);

export const cutoutReviewItemsAtom = atom((get) => get(itemsAtom).filter(needsCutoutReview));

/** The id of the item whose photo the model is processing. */
export const activeCutoutItemIdAtom = atom<string | null>(null);

/** True after a failure that would repeat, until the user retries or the app restarts. */
export const isCutoutQueueHaltedAtom = atom(false);

/** True from the moment that crashes turned automatic removal off until the notice is dismissed. */
export const hasCutoutCrashNoticeAtom = atom(false);

const pauseCountAtom = atom(0);

export const canRunCutoutQueueAtom = atom(
  (get) =>
    get(pendingCutoutCountAtom) > 0 && get(pauseCountAtom) === 0 && !get(isCutoutQueueHaltedAtom),
);

/** Releases the model's memory. Returns the function that resumes the queue; call it once. */
export function pauseCutoutQueue(store: AppStore): () => void {
  store.set(pauseCountAtom, (pauseCount) => pauseCount + 1);
  return () => store.set(pauseCountAtom, (pauseCount) => pauseCount - 1);
}
