import { getServices, loadCountAtom, type AppStore } from '../app-store';
import { clearCrashMarker } from './crash-marker';
import {
  activeCutoutItemIdAtom,
  canRunCutoutQueueAtom,
  isCutoutQueueHaltedAtom,
} from './cutout-atoms';
import { runCutoutJobs } from './run-cutout-jobs';

/** Delays the model's startup until after the launch, or the navigation that follows a save. */
const START_DELAY_MILLISECONDS = 1500;

/** Runs the pending jobs after the start delay. Returns the function that ends the run. */
function scheduleRun(store: AppStore): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  const timer = setTimeout(() => {
    signal.addEventListener('abort', () => {
      getServices(store).imageSegmenter.releaseSession();
      store.set(activeCutoutItemIdAtom, null);
      void clearCrashMarker(store);
    });
    runCutoutJobs(store, signal).catch(() => {
      if (!signal.aborted) store.set(isCutoutQueueHaltedAtom, true);
    });
  }, START_DELAY_MILLISECONDS);

  return () => {
    clearTimeout(timer);
    controller.abort();
  };
}

/** Processes items with `cutoutStatus: 'pending'` until the returned function is called. */
export function startCutoutQueue(store: AppStore): () => void {
  let endRun: (() => void) | undefined;

  function restartRun(): void {
    endRun?.();
    const canRun =
      store.get(canRunCutoutQueueAtom) && getServices(store).imageSegmenter.isSupported();
    endRun = canRun ? scheduleRun(store) : undefined;
  }

  restartRun();
  const unsubscribeFunctions = [
    store.sub(canRunCutoutQueueAtom, restartRun),
    // A restore, a revert or an erase replaces the item of the running job.
    store.sub(loadCountAtom, () => {
      store.set(isCutoutQueueHaltedAtom, false);
      restartRun();
    }),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    endRun?.();
  };
}
