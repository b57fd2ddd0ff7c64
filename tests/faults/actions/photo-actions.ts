import { createSegmentedResult } from '../../../dev/fakes/fake-image-segmenter';
import { assignPhoto, revertPhotoAssignment } from '../../../src/domain/intake/photo-review';
import { TEMPLATES } from '../../../src/domain/templates/templates';
import { clearCrashMarker } from '../../../src/state/cutouts/crash-marker';
import { runCutoutJobs } from '../../../src/state/cutouts/run-cutout-jobs';
import {
  batchPhotosAtom,
  discardPhotoBatch,
  failedPhotoCountAtom,
  importBatchPhotos,
  prependBatchPhoto,
  removeBatchPhoto,
} from '../../../src/state/photo-batch';
import { ITEM_ACTIONS } from './item-actions';

const SEGMENTATION_RESULTS = [
  createSegmentedResult(),
  createSegmentedResult({ isConfident: false }),
  { status: 'imageFailed', cause: 'noForeground' },
];

export const PHOTO_ACTIONS = {
  async importBatchPhotos({ store }, input) {
    store.set(failedPhotoCountAtom, 0);
    await importBatchPhotos(store, input.pickList(5, input.pickImageUri));
    return { status: store.get(failedPhotoCountAtom) > 0 ? 'incomplete' : 'completed' };
  },
  async assignBatchPhoto(app, input) {
    const [photo] = app.store.get(batchPhotosAtom);
    if (!photo) return { status: 'unavailable' };
    const garmentPhoto = { fileName: photo.fileName, colorKey: photo.detectedColors[0] ?? null };
    const target = input.pickValue([
      { template: input.pickValue(TEMPLATES) },
      { itemId: input.pickId('items') },
    ]);
    const result = await app.commit(assignPhoto, [garmentPhoto, target], revertPhotoAssignment);
    if (result.status === 'committed') await removeBatchPhoto(app.store, photo);
    return result;
  },
  async skipBatchPhoto({ store, model }) {
    const [photo] = store.get(batchPhotosAtom);
    if (!photo) return { status: 'unavailable' };
    await removeBatchPhoto(store, photo);
    model.pendingUndos.push({ runUndo: () => prependBatchPhoto(store, photo) });
    return { status: 'completed' };
  },
  async discardPhotoBatch({ store }) {
    await discardPhotoBatch(store);
    return { status: 'completed' };
  },

  /** Empties the cut-out queue. The user changes items while the first job runs. */
  async runCutoutJobs(app, input) {
    const runItemAction = input.pickValue(Object.values(ITEM_ACTIONS));
    let itemActionResult;
    app.services.imageSegmenter.segmentImage = async () => {
      itemActionResult ??= await runItemAction(app, input);
      return input.pickValue(SEGMENTATION_RESULTS);
    };
    try {
      await runCutoutJobs(app.store, new AbortController().signal);
      return { status: itemActionResult?.status === 'failed' ? 'incomplete' : 'completed' };
    } catch (error) {
      return { status: 'incomplete', error };
    } finally {
      await clearCrashMarker(app.store);
    }
  },
};
