import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';

import { isTransparentFile } from '../../../domain/items/displayed-photo';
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
  /** Returns the `fileName` of a copy rotated 90° clockwise. */
  rotatePhoto: (fileName: string) => Promise<string | null>;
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

  async function trackWrite(
    write: Promise<string>,
    failureToast: ToastContent,
  ): Promise<string | null> {
    setIsWritingPhoto(true);
    const fileName = await write.catch(() => null);
    setIsWritingPhoto(false);
    if (fileName === null) showToast(store, failureToast);
    return fileName;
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
    rotatePhoto: (fileName) => trackWrite(photoStore.rotatePhoto(fileName), ROTATION_FAILURE_TOAST),
    isWritingPhoto,
    permissionSheet: isDenied && <CameraDeniedSheet onClose={() => setIsDenied(false)} />,
    pasteHelpSheet: pasteFailure && (
      <PasteHelpSheet failure={pasteFailure} onClose={() => setPasteFailure(null)} />
    ),
  };
}
