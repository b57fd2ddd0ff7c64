import type { Clipboard } from '../../src/services/clipboard';
import type { PixelBuffer } from '../../src/services/photo-store';
import { createFakeImageUri } from './fake-image';

export interface FakeClipboard extends Clipboard {
  setImage: (pixels: PixelBuffer) => void;
}

export function createFakeClipboard(): FakeClipboard {
  let imageUri: string | null = null;
  return {
    readImageUri: async () => imageUri,
    setImage(pixels) {
      imageUri = createFakeImageUri(pixels);
    },
  };
}
