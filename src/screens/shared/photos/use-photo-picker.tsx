import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services/services';
import {
  PHOTO_FAILURE_TOAST,
  runWithCameraDraft,
  type CameraDraft,
} from '../../../state/camera-draft';
import { showToast, type ToastContent } from '../../../state/toasts';
import { CameraDeniedSheet } from './camera-denied-sheet';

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
  /** Returns the `fileName` of a copy rotated 90° clockwise. */
  rotatePhoto: (fileName: string) => Promise<string | null>;
  isWritingPhoto: boolean;
  /** Render it anywhere in the screen. */
  permissionSheet: ReactNode;
}

/** `getDraft` describes what to reopen if the app is destroyed during a pick. */
export function usePhotoPicker(getDraft?: () => CameraDraft): PhotoPickerControls {
  const store = useStore();
  const { photoPicker, photoStore } = useServices();
  const [isWritingPhoto, setIsWritingPhoto] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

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

  return {
    pickSourceUris,
    pickPhoto,
    rotatePhoto: (fileName) => trackWrite(photoStore.rotatePhoto(fileName), ROTATION_FAILURE_TOAST),
    isWritingPhoto,
    permissionSheet: isDenied && <CameraDeniedSheet onClose={() => setIsDenied(false)} />,
  };
}
