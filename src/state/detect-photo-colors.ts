import { detectColors, DETECTION_EDGE_PIXELS } from '../domain/colors/detect-colors';
import type { ColorKey } from '../domain/colors/palette';
import { getServices, type AppStore } from './app-store';

/** Returns the three best colors of a stored photo, or none when its pixels cannot be read. */
export function detectPhotoColors(store: AppStore, fileName: string): Promise<ColorKey[]> {
  const { photoStore } = getServices(store);
  return photoStore
    .readPixels(fileName, DETECTION_EDGE_PIXELS)
    .then(detectColors)
    .catch(() => []);
}
