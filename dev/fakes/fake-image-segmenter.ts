import type { ImageSegmenter, SegmentationResult } from '../../src/services/image-segmenter';
import { createGarmentPixels, encodeFakeImage } from './fake-image';

/** A request stays pending until the test calls `finishRequest` or the session is released. */
export interface FakeImageSegmenter extends ImageSegmenter {
  /** The `photoUri` of each request so far. */
  requestedUris: string[];
  /** The default `result` is a confident cut-out. */
  finishRequest: (result?: SegmentationResult) => void;
  hasSession: () => boolean;
  setSupported: (isSupported: boolean) => void;
}

export function createSegmentedResult({ isConfident = true } = {}): SegmentationResult {
  const bytes = encodeFakeImage(createGarmentPixels(undefined, { isTransparent: true }));
  return { status: 'segmented', pngBase64: Buffer.from(bytes).toString('base64'), isConfident };
}

export function createFakeImageSegmenter(): FakeImageSegmenter {
  const requestedUris: string[] = [];
  let resolveRequest: ((result: SegmentationResult) => void) | null = null;
  let isDeviceSupported = true;

  return {
    isSupported: () => isDeviceSupported,
    segmentImage(photoUri) {
      requestedUris.push(photoUri);
      return new Promise((resolve) => {
        resolveRequest = resolve;
      });
    },
    releaseSession() {
      resolveRequest?.({ status: 'sessionFailed', cause: 'released' });
      resolveRequest = null;
    },
    Host: () => null,
    requestedUris,
    finishRequest: (result = createSegmentedResult()) => resolveRequest?.(result),
    hasSession: () => resolveRequest !== null,
    setSupported(isSupported) {
      isDeviceSupported = isSupported;
    },
  };
}
