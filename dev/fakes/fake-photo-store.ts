import {
  MAX_PHOTO_EDGE_PIXELS,
  type PhotoStore,
  type PixelBuffer,
} from '../../src/services/photo-store';
import type { IdGenerator } from '../../src/services/system';
import {
  createGarmentPixels,
  createPixels,
  decodeFakeImage,
  encodeFakeImage,
  hasTransparentPixels,
  readFakeImageUri,
} from './fake-image';

export interface FakePhotoStore extends PhotoStore {
  addPhoto: (fileName: string, pixels?: PixelBuffer) => void;
  /** While `isFailing` is true, every operation that writes a file rejects. */
  setWriteFailure: (isFailing: boolean) => void;
}

function getRgba({ width, data }: PixelBuffer, x: number, y: number): ArrayLike<number> {
  const offset = (y * width + x) * 4;
  return data.subarray(offset, offset + 4);
}

function scalePixels(pixels: PixelBuffer, maxEdgePixels: number): PixelBuffer {
  const scale = maxEdgePixels / Math.max(pixels.width, pixels.height);
  if (scale >= 1) return pixels;
  return createPixels(Math.round(pixels.width * scale), Math.round(pixels.height * scale), (x, y) =>
    getRgba(pixels, Math.floor(x / scale), Math.floor(y / scale)),
  );
}

function rotatePixels(pixels: PixelBuffer): PixelBuffer {
  return createPixels(pixels.height, pixels.width, (x, y) =>
    getRgba(pixels, y, pixels.height - 1 - x),
  );
}

export function createFakePhotoStore(idGenerator: IdGenerator): FakePhotoStore {
  const files = new Map<string, Uint8Array>();
  let isWriteFailing = false;

  async function readBytes(fileName: string): Promise<Uint8Array> {
    const bytes = files.get(fileName);
    if (!bytes) throw new Error(`Photo file ${fileName} does not exist`);
    return bytes.slice();
  }

  async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    if (isWriteFailing) throw new Error(`No space left on device to write ${fileName}`);
    if (files.has(fileName)) throw new Error(`Photo file ${fileName} already exists`);
    files.set(fileName, new Uint8Array(bytes));
  }

  async function writePixels(pixels: PixelBuffer): Promise<string> {
    const fileName = `${idGenerator.generateId()}.${hasTransparentPixels(pixels) ? 'png' : 'jpg'}`;
    await writeBytes(fileName, encodeFakeImage(pixels));
    return fileName;
  }

  return {
    importPhoto: async (sourceUri) =>
      writePixels(scalePixels(readFakeImageUri(sourceUri), MAX_PHOTO_EDGE_PIXELS)),
    rotatePhoto: async (fileName) =>
      writePixels(rotatePixels(decodeFakeImage(await readBytes(fileName)))),
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    readPixels: async (fileName, maxEdgePixels) =>
      scalePixels(decodeFakeImage(await readBytes(fileName)), maxEdgePixels),
    readBytes,
    writeBytes,
    writeBase64: (fileName, base64) => writeBytes(fileName, Buffer.from(base64, 'base64')),
    listFileNames: async () => [...files.keys()],
    async deletePhoto(fileName) {
      files.delete(fileName);
    },
    async clearCaches() {},
    addPhoto(fileName, pixels) {
      const isTransparent = fileName.endsWith('.png');
      files.set(
        fileName,
        encodeFakeImage(pixels ?? createGarmentPixels(undefined, { isTransparent })),
      );
    },
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
