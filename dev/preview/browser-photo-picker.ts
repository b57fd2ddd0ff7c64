import type { PhotoPicker, PhotoPickResult } from '../../src/services/photo-picker';
import { selectFiles } from './select-files';

async function pickPhotos(maxPhotoCount: number): Promise<PhotoPickResult> {
  const files = await selectFiles('image/*', maxPhotoCount > 1);
  if (files.length === 0) return { status: 'cancelled' };
  const sourceUris = files.slice(0, maxPhotoCount).map((file) => URL.createObjectURL(file));
  return { status: 'picked', sourceUris };
}

/** The camera and the library both open the file dialog. */
export function createBrowserPhotoPicker(isCameraDenied: boolean): PhotoPicker {
  return {
    takePhoto: async () => (isCameraDenied ? { status: 'denied' } : pickPhotos(1)),
    pickLibraryPhotos: pickPhotos,
    getPendingResult: async () => ({ status: 'cancelled' }),
  };
}
