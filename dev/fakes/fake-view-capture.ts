import type { ViewCapture } from '../../src/services/view-capture';
import { createGarmentPixels, encodeFakeImage } from './fake-image';

/** Jest has no rasterizer, so `capturePng` returns the same fake PNG for every view. */
export const fakeViewCapture: ViewCapture = {
  capturePng: async () => encodeFakeImage(createGarmentPixels('#222F4F', { isTransparent: true })),
};
