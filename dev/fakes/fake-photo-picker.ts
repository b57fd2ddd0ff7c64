import type { PhotoPicker, PhotoPickResult } from '../../src/services/photo-picker';
import type { PixelBuffer } from '../../src/services/photo-store';
import type { PermissionStatus } from '../../src/services/reminder-scheduler';
import { createFakeImageUri } from './fake-image';

export interface FakePhotoPicker extends PhotoPicker {
  /** Queues the photos of one pick. A pick with an empty queue is `cancelled`. */
  queuePhotos: (photos: PixelBuffer[]) => void;
  queueResult: (result: PhotoPickResult) => void;
  /** Sets the photos that the next `getPendingResult` returns. */
  setPendingPhotos: (photos: PixelBuffer[]) => void;
  setCameraPermission: (status: PermissionStatus) => void;
}

const CANCELLED_RESULT: PhotoPickResult = { status: 'cancelled' };

function createPickedResult(photos: PixelBuffer[]): PhotoPickResult {
  return { status: 'picked', sourceUris: photos.map(createFakeImageUri) };
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const queuedResults: PhotoPickResult[] = [];
  let pendingResult = CANCELLED_RESULT;
  let cameraPermission: PermissionStatus = 'granted';

  async function pickPhotos(maxPhotoCount: number): Promise<PhotoPickResult> {
    const result = queuedResults.shift() ?? CANCELLED_RESULT;
    if (result.status !== 'picked') return result;
    return { status: 'picked', sourceUris: result.sourceUris.slice(0, maxPhotoCount) };
  }

  return {
    takePhoto: async () => (cameraPermission === 'denied' ? { status: 'denied' } : pickPhotos(1)),
    pickLibraryPhotos: pickPhotos,
    async getPendingResult() {
      const result = pendingResult;
      pendingResult = CANCELLED_RESULT;
      return result;
    },
    queuePhotos(photos) {
      queuedResults.push(createPickedResult(photos));
    },
    queueResult(result) {
      queuedResults.push(result);
    },
    setPendingPhotos(photos) {
      pendingResult = createPickedResult(photos);
    },
    setCameraPermission(status) {
      cameraPermission = status;
    },
  };
}
