import {
  findNextCutoutJob,
  finishCutoutJob,
  setAutomaticRemoval,
  type CutoutJob,
} from '../../domain/cutouts/cutout-transitions';
import type { SegmentationResult } from '../../services/image-segmenter';
import { getServices, type AppStore } from '../app-store';
import { commitBackgroundTransition } from '../commit-transition';
import { itemsAtom } from '../wardrobe-atoms';
import { setCrashMarker } from './crash-marker';
import { activeCutoutItemIdAtom, hasCutoutCrashNoticeAtom } from './cutout-atoms';

const MAX_CRASH_COUNT = 2;
const MAX_SESSION_FAILURE_COUNT = 3;

/** Deletes the cut-out's file again unless the item references it. Rejects when a write fails. */
async function saveResult(
  store: AppStore,
  job: CutoutJob,
  result: SegmentationResult,
): Promise<void> {
  if (result.status !== 'segmented') {
    await commitBackgroundTransition(store, (wardrobe) => finishCutoutJob(wardrobe, job, null));
    return;
  }

  const { photoStore, idGenerator } = getServices(store);
  const cutout = { fileName: `${idGenerator.generateId()}.png`, isConfident: result.isConfident };
  await photoStore.writeBase64(cutout.fileName, result.pngBase64);
  let isReferenced = false;
  try {
    const commit = await commitBackgroundTransition(store, (wardrobe) =>
      finishCutoutJob(wardrobe, job, cutout),
    );
    isReferenced = commit.status === 'committed' && commit.value;
  } finally {
    if (!isReferenced) await photoStore.deletePhoto(cutout.fileName);
  }
}

/**
 * Processes pending items one at a time, until none is left or `signal` aborts. An aborted job
 * stays pending. Rejects on a failure that the next job would repeat.
 */
export async function runCutoutJobs(store: AppStore, signal: AbortSignal): Promise<void> {
  if ((await setCrashMarker(store)) >= MAX_CRASH_COUNT) {
    await commitBackgroundTransition(store, (wardrobe) => setAutomaticRemoval(wardrobe, false));
    store.set(hasCutoutCrashNoticeAtom, true);
    return;
  }

  const { imageSegmenter, photoStore } = getServices(store);
  let sessionFailureCount = 0;
  while (sessionFailureCount < MAX_SESSION_FAILURE_COUNT) {
    const job = findNextCutoutJob(store.get(itemsAtom));
    if (job === null || signal.aborted) return;
    store.set(activeCutoutItemIdAtom, job.itemId);
    const result = await imageSegmenter.segmentImage(photoStore.getPhotoUri(job.photoFileName));
    if (signal.aborted) return;
    await saveResult(store, job, result);
    sessionFailureCount = result.status === 'sessionFailed' ? sessionFailureCount + 1 : 0;
  }
  throw new Error(`${sessionFailureCount} consecutive segmentation sessions failed`);
}
