import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../services/photo-picker';
import { getErrorCode } from './error-code';

/** With `quality` 1 the picker copies the file; the photo store does the only compression. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
/** Before Android 10, the camera also needs the storage permission, which it requests at launch. */
const PERMISSION_DENIED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function convertResult(result: ImagePickerResult, maxPhotoCount = Infinity): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  // Android's fallback picker ignores `selectionLimit`.
  const assets = result.assets.slice(0, maxPhotoCount);
  return { status: 'picked', sourceUris: assets.map((asset) => asset.uri) };
}

export const devicePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      return convertResult(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      if (getErrorCode(error) === PERMISSION_DENIED_CODE) return { status: 'denied' };
      throw error;
    }
  },
  // The system library picker needs no permission.
  async pickLibraryPhotos(maxPhotoCount) {
    const result = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxPhotoCount > 1,
      orderedSelection: maxPhotoCount > 1,
      selectionLimit: maxPhotoCount,
    });
    return convertResult(result, maxPhotoCount);
  },
  async getPendingResult() {
    const result = await getPendingResultAsync();
    return result && 'canceled' in result ? convertResult(result) : { status: 'cancelled' };
  },
};
