import { atom } from 'jotai';
import * as v from 'valibot';

import { COLOR_KEYS } from '../domain/colors/palette';
import { photoFileNameSchema, type Item } from '../domain/items/item';
import type { DatabaseConnection } from '../services/database';
import { readDeviceStateRow } from '../storage/device-state';
import { getServices, type AppStore } from './app-store';
import { detectPhotoColors } from './detect-photo-colors';
import { readDeviceState, writeDeviceState } from './device-state';
import { createTaskQueue } from './task-queue';

const batchPhotoSchema = v.object({
  fileName: photoFileNameSchema,
  detectedColors: v.array(v.picklist(COLOR_KEYS)),
});

/** A stored photo that is not yet assigned to an item. */
export type BatchPhoto = v.InferOutput<typeof batchPhotoSchema>;

const PHOTOS_FIELD = { key: 'batchPhotos', schema: v.array(batchPhotoSchema) };
/** Present while the camera or the library is open for the batch. */
const PICK_MARKER_FIELD = { key: 'batchPickMarker', schema: v.literal(true) };

/** The photos that await review, in order. They survive a restart. */
export const batchPhotosAtom = atom<readonly BatchPhoto[]>([]);
/** The picked photos that are not yet stored. */
export const queuedSourceUrisAtom = atom<readonly string[]>([]);
export const failedPhotoCountAtom = atom(0);
const enqueueImportTask = createTaskQueue();

/** Reads the stored batch and cancels queued imports. Call it only inside a queued database task. */
export async function reloadPhotoBatch(
  store: AppStore,
  connection: DatabaseConnection,
  items: readonly Item[],
): Promise<void> {
  store.set(queuedSourceUrisAtom, []);
  store.set(failedPhotoCountAtom, 0);
  const photos = (await readDeviceStateRow(connection, PHOTOS_FIELD)) ?? [];
  // The app can exit between the commit that assigns a photo and the write that removes it here.
  const assignedFileNames = new Set(items.map((item) => item.photoFileName));
  store.set(
    batchPhotosAtom,
    photos.filter(({ fileName }) => !assignedFileNames.has(fileName)),
  );
}

/** After a failed write the photos remain reviewable until the app exits. */
async function setBatchPhotos(store: AppStore, photos: BatchPhoto[]): Promise<void> {
  store.set(batchPhotosAtom, photos);
  await writeDeviceState(store, PHOTOS_FIELD, photos).catch(() => undefined);
}

/** Keeps the file, so that the removal can be undone. The next launch deletes it if unreferenced. */
export function removeBatchPhoto(store: AppStore, { fileName }: BatchPhoto): Promise<void> {
  const photos = store.get(batchPhotosAtom).filter((photo) => photo.fileName !== fileName);
  return setBatchPhotos(store, photos);
}

export function prependBatchPhoto(store: AppStore, photo: BatchPhoto): Promise<void> {
  return setBatchPhotos(store, [photo, ...store.get(batchPhotosAtom)]);
}

/** Removes every unreviewed photo and cancels queued imports. */
export function discardPhotoBatch(store: AppStore): Promise<void> {
  store.set(queuedSourceUrisAtom, []);
  return setBatchPhotos(store, []);
}

async function importQueuedPhoto(store: AppStore, sourceUri: string): Promise<void> {
  const { photoStore } = getServices(store);
  const isCancelled = (): boolean => store.get(queuedSourceUrisAtom)[0] !== sourceUri;
  if (isCancelled()) return;

  const fileName = await photoStore.importPhoto(sourceUri).catch(() => null);
  const detectedColors = fileName === null ? [] : await detectPhotoColors(store, fileName);
  if (isCancelled()) {
    if (fileName !== null) await photoStore.deletePhoto(fileName).catch(() => undefined);
    return;
  }

  store.set(queuedSourceUrisAtom, (sourceUris) => sourceUris.slice(1));
  if (fileName === null) store.set(failedPhotoCountAtom, (count) => count + 1);
  else await setBatchPhotos(store, [...store.get(batchPhotosAtom), { fileName, detectedColors }]);
}

/** Stores one photo at a time and appends it to the batch. A failure is counted, never thrown. */
export function importBatchPhotos(store: AppStore, sourceUris: readonly string[]): Promise<void> {
  store.set(queuedSourceUrisAtom, (queuedUris) => [...queuedUris, ...sourceUris]);
  return enqueueImportTask(store, async () => {
    for (const sourceUri of sourceUris) await importQueuedPhoto(store, sourceUri);
  });
}

/** Stores a marker while `pickSourceUris` runs, because Android can destroy the activity meanwhile. */
export async function runBatchPick(
  store: AppStore,
  pickSourceUris: () => Promise<string[]>,
): Promise<string[]> {
  await writeDeviceState(store, PICK_MARKER_FIELD, true).catch(() => undefined);
  try {
    return await pickSourceUris();
  } finally {
    await writeDeviceState(store, PICK_MARKER_FIELD, null).catch(() => undefined);
  }
}

/** Starts to import the result of an interrupted `runBatchPick`. Returns false when there was none. */
export async function recoverBatchPick(store: AppStore): Promise<boolean> {
  const wasInterrupted = await readDeviceState(store, PICK_MARKER_FIELD).catch(() => null);
  if (!wasInterrupted) return false;

  const sourceUris = await runBatchPick(store, async () => {
    const result = await getServices(store)
      .photoPicker.getPendingResult()
      .catch(() => null);
    return result?.status === 'picked' ? result.sourceUris : [];
  });
  void importBatchPhotos(store, sourceUris);
  return true;
}
