import { atom } from 'jotai';
import * as v from 'valibot';

import { BLANK_ITEM_FIELDS } from '../domain/items/item';
import { itemFormValuesSchema, type ItemFormValues } from '../domain/items/item-form';
import { replacePhoto } from '../domain/items/item-photo';
import { idSchema } from '../domain/wardrobe/field-schemas';
import { getServices, type AppStore } from './app-store';
import { pauseCutoutQueue } from './cutouts/cutout-atoms';
import { readDeviceState, writeDeviceState } from './device-state';
import { showToast, type ToastContent } from './toasts';
import { itemsByIdAtom } from './wardrobe-atoms';

const cameraDraftSchema = v.object({
  /** The item that receives the photo; null for a new item. */
  itemId: v.nullable(idSchema),
  /** The unsaved content of the item editor; null when no editor is open. */
  formValues: v.nullable(itemFormValuesSchema),
});

export type CameraDraft = v.InferOutput<typeof cameraDraftSchema>;

const CAMERA_DRAFT_FIELD = { key: 'cameraDraft', schema: cameraDraftSchema };

export const PHOTO_FAILURE_TOAST: ToastContent = {
  message: "Couldn't add that photo. Try another one, or free up some space.",
  tone: 'error',
};

/** The values that the item editor starts from when its route has the `recovered` parameter. */
export const recoveredFormValuesAtom = atom<Partial<ItemFormValues>>({});

/**
 * Stores `draft` while `pickPhotos` runs, because Android can destroy the activity behind the
 * camera or the library. A failed draft write does not block the pick. The cut-out queue is
 * paused meanwhile, which frees the model's memory for the camera.
 */
export async function runWithCameraDraft<Result>(
  store: AppStore,
  draft: CameraDraft | null,
  pickPhotos: () => Promise<Result>,
): Promise<Result> {
  const resumeCutoutQueue = pauseCutoutQueue(store);
  await writeDeviceState(store, CAMERA_DRAFT_FIELD, draft).catch(() => undefined);
  try {
    return await pickPhotos();
  } finally {
    resumeCutoutQueue();
    await writeDeviceState(store, CAMERA_DRAFT_FIELD, null).catch(() => undefined);
  }
}

async function importPendingPhoto(store: AppStore): Promise<string | null> {
  const { photoPicker, photoStore } = getServices(store);
  try {
    const result = await photoPicker.getPendingResult();
    const [sourceUri] = result.status === 'picked' ? result.sourceUris : [];
    return sourceUri === undefined ? null : await photoStore.importPhoto(sourceUri);
  } catch {
    showToast(store, PHOTO_FAILURE_TOAST);
    return null;
  }
}

/**
 * Moves the draft and the photo of an interrupted pick to `recoveredFormValuesAtom`, and returns
 * the item to edit. Returns null when there is nothing to recover.
 */
export async function recoverCameraDraft(
  store: AppStore,
): Promise<Pick<CameraDraft, 'itemId'> | null> {
  const draft = await readDeviceState(store, CAMERA_DRAFT_FIELD).catch(() => null);
  const photoFileName = await importPendingPhoto(store);
  if (draft) await writeDeviceState(store, CAMERA_DRAFT_FIELD, null).catch(() => undefined);
  if (!draft?.formValues && photoFileName === null) return null;

  const itemId = draft?.itemId ?? null;
  const savedItem = itemId === null ? undefined : store.get(itemsByIdAtom).get(itemId);
  const previousFields = draft?.formValues ?? savedItem ?? BLANK_ITEM_FIELDS;
  store.set(recoveredFormValuesAtom, {
    ...draft?.formValues,
    ...(photoFileName === null ? {} : replacePhoto(previousFields, photoFileName)),
  });
  return { itemId };
}
