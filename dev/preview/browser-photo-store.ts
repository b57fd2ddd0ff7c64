import { del, entries, set, type UseStore } from 'idb-keyval';

import { MAX_PHOTO_EDGE_PIXELS, type PhotoStore } from '../../src/services/photo-store';
import type { IdGenerator } from '../../src/services/system';
import { findVisibleBounds } from '../../src/services/visible-bounds';
import { hasTransparentPixels } from '../fakes/fake-image';

/** Fails to load without a network request. */
const MISSING_PHOTO_URI = 'data:image/jpeg;base64,';

type CanvasContext = OffscreenCanvasRenderingContext2D;

function createCanvasContext(width: number, height: number): CanvasContext {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width}×${height} canvas`);
  return context;
}

/** Decodes `image` with its EXIF orientation applied, and never upscales it. */
async function drawImage(image: Blob, maxEdgePixels: number): Promise<CanvasContext> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = createCanvasContext(width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

function getPixels(context: CanvasContext): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

function trimTransparentMargins(context: CanvasContext): CanvasContext {
  const bounds = findVisibleBounds(getPixels(context));
  if (!bounds) throw new Error('Every pixel of context.canvas is transparent');
  const trimmedContext = createCanvasContext(bounds.width, bounds.height);
  trimmedContext.drawImage(context.canvas, -bounds.x, -bounds.y);
  return trimmedContext;
}

interface BrowserPhotoStoreOptions {
  idGenerator: IdGenerator;
  /** Null keeps the photos in memory only. */
  indexedDbStore: UseStore | null;
  isWriteFailing: boolean;
}

export async function createBrowserPhotoStore({
  idGenerator,
  indexedDbStore,
  isWriteFailing,
}: BrowserPhotoStoreOptions): Promise<PhotoStore> {
  const files = new Map(indexedDbStore ? await entries<string, Blob>(indexedDbStore) : []);
  const objectUrls = new WeakMap<Blob, string>();

  function readFile(fileName: string): Blob {
    const file = files.get(fileName);
    if (!file) throw new Error(`Photo file ${fileName} does not exist`);
    return file;
  }

  async function writeFile(fileName: string, file: Blob): Promise<void> {
    if (isWriteFailing) throw new Error(`No space left on device to write ${fileName}`);
    if (files.has(fileName)) throw new Error(`Photo file ${fileName} already exists`);
    if (indexedDbStore) await set(fileName, file, indexedDbStore);
    files.set(fileName, file);
  }

  async function writeCanvas(context: CanvasContext): Promise<string> {
    const isTransparent = hasTransparentPixels(getPixels(context));
    const fileName = `${idGenerator.generateId()}.${isTransparent ? 'png' : 'jpg'}`;
    const type = isTransparent ? 'image/png' : 'image/jpeg';
    const { canvas } = isTransparent ? trimTransparentMargins(context) : context;
    await writeFile(fileName, await canvas.convertToBlob({ type, quality: 0.85 }));
    return fileName;
  }

  return {
    async importPhoto(sourceUri) {
      const source = await (await fetch(sourceUri)).blob();
      URL.revokeObjectURL(sourceUri);
      return writeCanvas(await drawImage(source, MAX_PHOTO_EDGE_PIXELS));
    },
    async rotatePhoto(fileName) {
      const { canvas } = await drawImage(readFile(fileName), MAX_PHOTO_EDGE_PIXELS);
      const context = createCanvasContext(canvas.height, canvas.width);
      context.rotate(Math.PI / 2);
      context.drawImage(canvas, 0, -canvas.height);
      return writeCanvas(context);
    },
    getPhotoUri(fileName) {
      const file = files.get(fileName);
      if (!file) return MISSING_PHOTO_URI;
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(file);
      objectUrls.set(file, objectUrl);
      return objectUrl;
    },
    async readPixels(fileName, maxEdgePixels) {
      const { width, height, data } = getPixels(await drawImage(readFile(fileName), maxEdgePixels));
      return { width, height, data };
    },
    readBytes: async (fileName) => new Uint8Array(await readFile(fileName).arrayBuffer()),
    writeBytes: (fileName, bytes) => writeFile(fileName, new Blob([bytes.slice()])),
    writeBase64: async (fileName, base64) =>
      writeFile(fileName, await (await fetch(`data:image/png;base64,${base64}`)).blob()),
    listFileNames: async () => [...files.keys()],
    async deletePhoto(fileName) {
      if (indexedDbStore) await del(fileName, indexedDbStore);
      files.delete(fileName);
    },
    async clearCaches() {},
  };
}
