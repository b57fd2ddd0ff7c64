import type { ViewCapture } from '../../src/services/view-capture';
import { createGarmentPixels, encodeFakeImage } from './fake-image';

/** Jest draws no pixels, so every view gives the same fake PNG. */
export const fakeViewCapture: ViewCapture = {
  capturePng: async () => encodeFakeImage(createGarmentPixels('#222F4F', { isTransparent: true })),
};
