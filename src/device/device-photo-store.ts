import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { SaveFormat } from 'expo-image-manipulator';
import { v4 as generateUuid } from 'uuid';

import { MAX_PHOTO_EDGE_PIXELS, type PhotoStore } from '../services/photo-store';
import { deleteIfExists, ensureDirectory } from './directories';
import { appendFileBytes } from './file-bytes';
import {
  findVisibleFractions,
  isImageTransparent,
  readImagePixels,
  renderImage,
  type ImageEdits,
} from './image-processing';

const PARTIAL_FILE_DIRECTORY_NAME = 'partial-photos';
/** Only these are cleared: the cache directory also holds the app's own bundled assets. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', PARTIAL_FILE_DIRECTORY_NAME];

/** Each file is completed in the cache directory and then moved, so no photo is ever partial. */
export function createDevicePhotoStore(): PhotoStore {
  const photoDirectory = new Directory(Paths.document, 'photos');
  const photoUriPrefix = photoDirectory.uri.replace(/\/?$/, '/');

  // A list calls this for each cell, and `new File` would allocate a native object each time.
  function getPhotoUri(fileName: string): string {
    return photoUriPrefix + fileName;
  }

  function moveToPhotoDirectory(file: File, fileName: string): Promise<void> {
    return file.move(new File(ensureDirectory(photoDirectory), fileName));
  }

  async function writeFile(
    fileName: string,
    writeContent: (file: File) => Promise<void>,
  ): Promise<void> {
    const partialFile = new File(Paths.cache, PARTIAL_FILE_DIRECTORY_NAME, generateUuid());
    try {
      partialFile.create({ intermediates: true });
      await writeContent(partialFile);
      await moveToPhotoDirectory(partialFile, fileName);
    } catch (error) {
      deleteIfExists(partialFile);
      throw error;
    }
  }

  async function writePhoto(
    sourceUri: string,
    { isTransparent, ...edits }: ImageEdits & { isTransparent: boolean },
  ): Promise<string> {
    const fileName = `${generateUuid()}.${isTransparent ? 'png' : 'jpg'}`;
    const renderedFile = await renderImage(sourceUri, {
      maxEdgePixels: MAX_PHOTO_EDGE_PIXELS,
      format: isTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
      ...edits,
    });
    await moveToPhotoDirectory(renderedFile, fileName);
    return fileName;
  }

  return {
    async importPhoto(sourceUri) {
      try {
        const isTransparent = await isImageTransparent(sourceUri);
        const cropFractions = isTransparent ? await findVisibleFractions(sourceUri) : undefined;
        return await writePhoto(sourceUri, { isTransparent, cropFractions });
      } finally {
        // The picker's copy still has its location data. A `data:` URI has no file.
        if (sourceUri.startsWith('file:')) deleteIfExists(new File(sourceUri));
      }
    },
    rotatePhoto: (fileName) =>
      writePhoto(getPhotoUri(fileName), {
        isTransparent: fileName.endsWith('.png'),
        rotationDegrees: 90,
      }),
    getPhotoUri,
    readPixels: (fileName, maxEdgePixels) => readImagePixels(getPhotoUri(fileName), maxEdgePixels),
    readBytes: (fileName) => new File(photoDirectory, fileName).bytes(),
    writeBytes: (fileName, bytes) => writeFile(fileName, (file) => appendFileBytes(file, bytes)),
    writeBase64: (fileName, base64) =>
      writeFile(fileName, (file) => file.write(base64, { encoding: 'base64' })),
    listFileNames: async () =>
      photoDirectory.exists ? photoDirectory.list().map((file) => file.name) : [],
    deletePhoto: async (fileName) => deleteIfExists(new File(photoDirectory, fileName)),
    async clearCaches() {
      for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
