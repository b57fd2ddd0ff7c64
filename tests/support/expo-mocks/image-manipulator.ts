import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { v4 as generateUuid } from 'uuid';

import { writeFile } from './file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** The contexts and images on which `release` has not been called. */
export const retainedObjects = new Set();

/** While `isDiskFull` is true, `saveAsync` rejects on iOS and writes a truncated file on Android. */
export const manipulatorState = { isDiskFull: false };

function createSharedObject(methods) {
  const sharedObject = { ...methods, release: () => retainedObjects.delete(sharedObject) };
  retainedObjects.add(sharedObject);
  return sharedObject;
}

async function readSource(uri) {
  if (uri.startsWith('data:')) return Buffer.from(uri.split(',')[1], 'base64');
  return Buffer.from(await new File(uri).bytes());
}

async function createImage(pngBytes) {
  const { width, height } = await sharp(pngBytes).metadata();
  return createSharedObject({
    width,
    height,
    async saveAsync({ format }) {
      const { isDiskFull } = manipulatorState;
      if (isDiskFull && Platform.OS === 'ios') throw new Error('No space left on device');
      const encodedBytes = await sharp(pngBytes).toFormat(format).toBuffer();
      const bytes = new Uint8Array(isDiskFull ? encodedBytes.subarray(0, -10) : encodedBytes);
      return { uri: writeFile(Paths.cache, `ImageManipulator/${generateUuid()}`, bytes).uri };
    },
  });
}

/** As on a phone: applies the orientation, drops metadata, and turns transparency black in a JPEG. */
export const ImageManipulator = {
  manipulate(uri, { maxWidth, maxHeight }) {
    let rotationDegrees = 0;
    let cropRegion;
    return createSharedObject({
      crop({ originX, originY, width, height }) {
        cropRegion = { left: originX, top: originY, width, height };
      },
      rotate(degrees) {
        rotationDegrees += degrees;
      },
      async renderAsync() {
        const pngBytes = await sharp(await readSource(uri))
          .autoOrient()
          .rotate(rotationDegrees)
          .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
          .png()
          .toBuffer();
        return createImage(
          cropRegion ? await sharp(pngBytes).extract(cropRegion).toBuffer() : pngBytes,
        );
      },
    });
  },
};
