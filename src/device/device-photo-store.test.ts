import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import sharp from 'sharp';

import {
  fillDiskDuringWrites,
  listFileNames,
  resetFileSystem,
  writeFile,
} from '../../tests/support/expo-mocks/file-system';
import {
  manipulatorState,
  retainedObjects,
} from '../../tests/support/expo-mocks/image-manipulator';
import { createDevicePhotoStore } from './device-photo-store';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../tests/support/expo-mocks/image-manipulator'),
);
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const photoStore = createDevicePhotoStore();

beforeEach(() => {
  resetFileSystem();
  manipulatorState.isDiskFull = false;
});
afterEach(() => jest.restoreAllMocks());

function createImage({ width = 40, height = 20, background = '#222F4F' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** The Android picker can name a file `.jpeg` whatever its format. */
function writePickedFile(content) {
  return writeFile(Paths.cache, 'ImagePicker/picked.jpeg', content).uri;
}

async function importImage(image) {
  return photoStore.importPhoto(writePickedFile(new Uint8Array(await image.toBuffer())));
}

async function readMetadata(fileName) {
  return sharp(Buffer.from(await photoStore.readBytes(fileName))).metadata();
}

describe('importPhoto', () => {
  it('stores a large photo upright and within 1024 pixels', async () => {
    const image = createImage({ width: 2048, height: 1024 }).withMetadata({ orientation: 6 });
    const fileName = await importImage(image.jpeg());
    expect(await readMetadata(fileName)).toMatchObject({ width: 512, height: 1024 });
  });

  it('removes the location from a photo that needs no resizing', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });
    expect(await readMetadata(await importImage(image.jpeg()))).not.toHaveProperty('exif');
  });

  it.each([
    ['#222F4F80', 'png', /\.png$/],
    ['#222F4FFF', 'jpeg', /\.jpg$/],
  ])('stores a PNG filled with %s as %s', async (background, format, fileNamePattern) => {
    const fileName = await importImage(createImage({ background }).png());
    expect(fileName).toMatch(fileNamePattern);
    expect(await readMetadata(fileName)).toMatchObject({ format });
  });

  it('trims transparent margins', async () => {
    const image = createImage().extend({
      top: 4,
      bottom: 8,
      left: 16,
      right: 8,
      background: '#0000',
    });
    const fileName = await importImage(image.png());
    expect(await readMetadata(fileName)).toMatchObject({ format: 'png', width: 40, height: 20 });
  });

  it('rejects a fully transparent image', async () => {
    const image = createImage({ background: '#0000' }).png();
    await expect(importImage(image)).rejects.toThrow('no visible pixel');
  });

  it('accepts a data URI', async () => {
    const base64 = (await createImage().png().toBuffer()).toString('base64');
    const fileName = await photoStore.importPhoto(`data:image/png;base64,${base64}`);
    expect(await photoStore.listFileNames()).toEqual([fileName]);
  });

  it("deletes the picker's copy and its own temporary files", async () => {
    await importImage(createImage().jpeg());
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('releases every native object', async () => {
    await importImage(createImage().jpeg());
    expect(retainedObjects.size).toBe(0);
  });

  describe('after rejecting a file that is not an image', () => {
    beforeEach(async () => {
      await expect(photoStore.importPhoto(writePickedFile('text'))).rejects.toThrow('unsupported');
    });

    it('leaves no file', () => {
      expect([...listFileNames(Paths.document), ...listFileNames(Paths.cache)]).toEqual([]);
    });

    it('releases every native object', () => {
      expect(retainedObjects.size).toBe(0);
    });
  });
});

it('decodes base64 into a file', async () => {
  await photoStore.writeBase64('a.png', 'AQID');
  expect([...(await photoStore.readBytes('a.png'))]).toEqual([1, 2, 3]);
});

it('writes a rotated photo to a new file', async () => {
  const fileName = await importImage(createImage().jpeg());
  const rotatedFileName = await photoStore.rotatePhoto(fileName);
  expect(await readMetadata(rotatedFileName)).toMatchObject({ width: 20, height: 40 });
  expect(await readMetadata(fileName)).toMatchObject({ width: 40, height: 20 });
});

it('reads scaled, unpremultiplied RGBA pixels', async () => {
  const fileName = await importImage(createImage({ background: '#FF000080' }).png());
  const { width, height, data } = await photoStore.readPixels(fileName, 2);
  expect([width, height, [...data]]).toEqual([2, 1, [255, 0, 0, 128, 255, 0, 0, 128]]);
});

it('resolves a fileName to the URI of its file', async () => {
  await photoStore.writeBytes('a.jpg', Uint8Array.of(1, 2));
  expect([...(await new File(photoStore.getPhotoUri('a.jpg')).bytes())]).toEqual([1, 2]);
});

it('leaves no file when writeBytes fails midway', async () => {
  fillDiskDuringWrites();
  await expect(photoStore.writeBytes('a.jpg', Uint8Array.of(1, 2))).rejects.toThrow('No space');
  expect([...listFileNames(Paths.document), ...listFileNames(Paths.cache)]).toEqual([]);
});

it('keeps a stored photo when writeBytes receives its name', async () => {
  await photoStore.writeBytes('a.jpg', Uint8Array.of(1));
  await expect(photoStore.writeBytes('a.jpg', Uint8Array.of(2))).rejects.toThrow('exists');
  expect([...(await photoStore.readBytes('a.jpg'))]).toEqual([1]);
});

it.each([
  ['JPEG', '#222F4F'],
  ['PNG', '#222F4F80'],
])('stores no truncated %s when the disk fills up during encoding', async (_format, background) => {
  const fileName = await importImage(createImage({ background }).png());
  manipulatorState.isDiskFull = true;
  await expect(photoStore.rotatePhoto(fileName)).rejects.toThrow(
    Platform.select({ ios: 'No space', android: 'truncated' }),
  );
  expect([...listFileNames(Paths.document), ...listFileNames(Paths.cache)]).toEqual([fileName]);
});

it('lists no file before the photo directory exists', async () => {
  expect(await photoStore.listFileNames()).toEqual([]);
});

it('deletes a photo idempotently', async () => {
  await photoStore.writeBytes('a.jpg', Uint8Array.of(1));
  await photoStore.writeBytes('b.jpg', Uint8Array.of(2));
  await photoStore.deletePhoto('a.jpg');
  await photoStore.deletePhoto('a.jpg');
  expect(await photoStore.listFileNames()).toEqual(['b.jpg']);
});

describe('clearCaches', () => {
  it("deletes temporary images but not the app's bundled assets", async () => {
    writePickedFile('photo');
    writeFile(Paths.cache, 'ImageManipulator/copy.jpg', 'photo');
    writeFile(Paths.cache, 'ExponentAsset-1.ttf', 'font');
    await photoStore.clearCaches();
    expect(listFileNames(Paths.cache)).toEqual(['ExponentAsset-1.ttf']);
  });

  it("clears expo-image's caches", async () => {
    await photoStore.clearCaches();
    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});
