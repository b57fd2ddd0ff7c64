import type { PixelBuffer } from '../../src/services/photo-store';

/*
 * A fake image file is a real JPEG or PNG signature, the width and the height as 16-bit integers,
 * and uncompressed RGBA. Tests therefore need no codec and no real timers.
 */
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const WIDTH_OFFSET = 8;
const HEIGHT_OFFSET = 10;
const HEADER_BYTE_COUNT = 12;
const DATA_URI_PREFIX = 'data:application/octet-stream;base64,';

export function hasTransparentPixels({ data }: PixelBuffer): boolean {
  return data.some((value, index) => index % 4 === 3 && value < 255);
}

export function createPixels(
  width: number,
  height: number,
  getRgba: (x: number, y: number) => ArrayLike<number>,
): PixelBuffer {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) data.set(getRgba(x, y), (y * width + x) * 4);
  }
  return { width, height, data };
}

/** Returns 48×64 pixels: a rectangle in `hexColor` on a light or transparent background. */
export function createGarmentPixels(
  hexColor = '#222F4F',
  { isTransparent = false } = {},
): PixelBuffer {
  const garmentRgba = [...Buffer.from(hexColor.slice(1), 'hex'), 255];
  const backgroundRgba = [228, 224, 215, isTransparent ? 0 : 255];
  return createPixels(48, 64, (x, y) =>
    x >= 8 && x < 40 && y >= 8 && y < 56 ? garmentRgba : backgroundRgba,
  );
}

export function encodeFakeImage(pixels: PixelBuffer): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + pixels.data.length);
  const header = new DataView(bytes.buffer);
  bytes.set(hasTransparentPixels(pixels) ? PNG_SIGNATURE : JPEG_SIGNATURE);
  header.setUint16(WIDTH_OFFSET, pixels.width);
  header.setUint16(HEIGHT_OFFSET, pixels.height);
  bytes.set(pixels.data, HEADER_BYTE_COUNT);
  return bytes;
}

export function decodeFakeImage(bytes: Uint8Array): PixelBuffer {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const width = header.getUint16(WIDTH_OFFSET);
  const height = header.getUint16(HEIGHT_OFFSET);
  const data = bytes.slice(HEADER_BYTE_COUNT);
  if (data.length !== width * height * 4) {
    throw new Error(`Cannot decode ${bytes.length} bytes as a ${width}×${height} fake image`);
  }
  return { width, height, data };
}

/** Returns a `sourceUri` that the fake photo store can import. */
export function createFakeImageUri(pixels: PixelBuffer): string {
  return DATA_URI_PREFIX + Buffer.from(encodeFakeImage(pixels)).toString('base64');
}

export function readFakeImageUri(sourceUri: string): PixelBuffer {
  if (!sourceUri.startsWith(DATA_URI_PREFIX)) throw new Error(`Cannot decode ${sourceUri}`);
  const base64 = sourceUri.slice(DATA_URI_PREFIX.length);
  return decodeFakeImage(new Uint8Array(Buffer.from(base64, 'base64')));
}
