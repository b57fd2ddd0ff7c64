import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';

import { isTransparentFile, type ItemPhotoFields } from '../../../domain/items/displayed-photo';
import { useServices } from '../../../services/services';
import {
  PHOTO_FAILURE_TOAST,
  runWithCameraDraft,
  type CameraDraft,
} from '../../../state/camera-draft';
import { showToast, type ToastContent } from '../../../state/toasts';
import { CameraDeniedSheet } from './camera-denied-sheet';
import { PasteHelpSheet, type PasteFailure } from './paste-help-sheet';

export type PhotoSource = 'camera' | 'library';

const LAUNCH_FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: "Couldn't open the camera",
  library: "Couldn't open your photo library",
};
const ROTATION_FAILURE_TOAST: ToastContent = {
  message: "Couldn't rotate that photo",
  tone: 'error',
};

/** No function rejects: each explains its own failure to the user and returns an empty result. */
export interface PhotoPickerControls {
  /** Returns temporary URIs for `PhotoStore.importPhoto`. The camera returns at most one. */
  pickSourceUris: (source: PhotoSource, maxPhotoCount: number) => Promise<string[]>;
  /** Picks and stores one photo, and returns its `fileName`. */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  /** Stores the clipboard's image if it is transparent, and returns its `fileName`. */
  pasteCutout: () => Promise<string | null>;
  /** Stores copies of the photo and its cut-out, rotated 90° clockwise. */
  rotatePhotos: (fields: ItemPhotoFields) => Promise<ItemPhotoFields | null>;
  isWritingPhoto: boolean;
  /** Render it anywhere in the screen. */
  permissionSheet: ReactNode;
  /** Render it in a screen that calls `pasteCutout`. */
  pasteHelpSheet: ReactNode;
}

/** `getDraft` describes what to reopen if the app is destroyed during a pick. */
export function usePhotoPicker(getDraft?: () => CameraDraft): PhotoPickerControls {
  const store = useStore();
  const { clipboard, photoPicker, photoStore } = useServices();
  const [isWritingPhoto, setIsWritingPhoto] = useState(false);
  const [isDenied, setIsDenied] = useState(false);
  const [pasteFailure, setPasteFailure] = useState<PasteFailure | null>(null);

  async function pickSourceUris(source: PhotoSource, maxPhotoCount: number): Promise<string[]> {
    const result = await runWithCameraDraft(store, getDraft?.() ?? null, () =>
      source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickLibraryPhotos(maxPhotoCount),
    ).catch(() => null);
    if (!result) showToast(store, { message: LAUNCH_FAILURE_MESSAGES[source], tone: 'error' });
    setIsDenied(result?.status === 'denied');
    return result?.status === 'picked' ? result.sourceUris : [];
  }

  async function trackWrite<Result>(
    write: Promise<Result>,
    failureToast: ToastContent,
  ): Promise<Result | null> {
    setIsWritingPhoto(true);
    const result = await write.catch(() => null);
    setIsWritingPhoto(false);
    if (result === null) showToast(store, failureToast);
    return result;
  }

  async function writeRotatedPhotos(fields: ItemPhotoFields): Promise<ItemPhotoFields> {
    const { photoFileName, cutoutFileName, cutoutStatus } = fields;
    return {
      photoFileName: photoFileName && (await photoStore.rotatePhoto(photoFileName)),
      cutoutFileName: cutoutFileName && (await photoStore.rotatePhoto(cutoutFileName)),
      cutoutStatus,
    };
  }

  async function pickPhoto(source: PhotoSource): Promise<string | null> {
    const [sourceUri] = await pickSourceUris(source, 1);
    if (sourceUri === undefined) return null;
    return trackWrite(photoStore.importPhoto(sourceUri), PHOTO_FAILURE_TOAST);
  }

  async function pasteCutout(): Promise<string | null> {
    const sourceUri = await clipboard.readImageUri().catch(() => null);
    if (sourceUri === null) {
      setPasteFailure('noImage');
      return null;
    }
    const fileName = await trackWrite(photoStore.importPhoto(sourceUri), PHOTO_FAILURE_TOAST);
    if (fileName === null || isTransparentFile(fileName)) return fileName;
    setPasteFailure('opaqueImage');
    return null;
  }

  return {
    pickSourceUris,
    pickPhoto,
    pasteCutout,
    rotatePhotos: (fields) => trackWrite(writeRotatedPhotos(fields), ROTATION_FAILURE_TOAST),
    isWritingPhoto,
    permissionSheet: isDenied && <CameraDeniedSheet onClose={() => setIsDenied(false)} />,
    pasteHelpSheet: pasteFailure && (
      <PasteHelpSheet failure={pasteFailure} onClose={() => setPasteFailure(null)} />
    ),
  };
}
