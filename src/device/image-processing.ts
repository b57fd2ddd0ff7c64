import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { PixelBuffer } from '../services/photo-store';
import { findVisibleBounds } from '../services/visible-bounds';
import { readFileBytes } from './file-bytes';

const JPEG_QUALITY = 0.85;
const TRANSPARENCY_SAMPLE_EDGE_PIXELS = 64;
const BOUNDS_SAMPLE_EDGE_PIXELS = 256;
/** Resampling can lower the alpha of an opaque pixel by a rounding error. */
const MIN_OPAQUE_ALPHA = 250;
/** The end-of-image marker. */
const JPEG_TRAILER = [0xff, 0xd9];
/** The checksum of the IEND chunk. */
const PNG_TRAILER = [0xae, 0x42, 0x60, 0x82];

/** The edges of a rectangle, as fractions of an image's width and height. */
type EdgeFractions = Record<'left' | 'top' | 'right' | 'bottom', number>;

export interface ImageEdits {
  cropFractions?: EdgeFractions;
  rotationDegrees?: number;
}

interface RenderOptions extends ImageEdits {
  maxEdgePixels: number;
  format: SaveFormat;
}

async function cropImage(
  context: ImageManipulatorContext,
  { left, top, right, bottom }: EdgeFractions,
): Promise<void> {
  // Only a rendered image reports the size that orientation and scaling produce.
  const uncroppedImage = await context.renderAsync();
  const { width, height } = uncroppedImage;
  uncroppedImage.release();
  const originX = Math.floor(left * width);
  const originY = Math.floor(top * height);
  context.crop({
    originX,
    originY,
    width: Math.ceil(right * width) - originX,
    height: Math.ceil(bottom * height) - originY,
  });
}

/** Deletes `file` and throws when it lacks the trailer of `format`. */
async function assertImageComplete(file: File, format: SaveFormat): Promise<void> {
  const expectedTrailer = format === SaveFormat.PNG ? PNG_TRAILER : JPEG_TRAILER;
  const offset = Math.max(0, file.size - expectedTrailer.length);
  const trailer = await readFileBytes(file, offset, expectedTrailer.length);
  if (expectedTrailer.every((byte, index) => trailer[index] === byte)) return;
  file.delete();
  throw new Error(`The ${format} file ${file.uri} is truncated`);
}

/** Writes an upright copy without metadata to the cache directory. It never upscales. */
export async function renderImage(
  sourceUri: string,
  { maxEdgePixels, format, cropFractions, rotationDegrees }: RenderOptions,
): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
  });
  let image: ImageRef | undefined;
  try {
    if (cropFractions) await cropImage(context, cropFractions);
    if (rotationDegrees) context.rotate(rotationDegrees);
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    const file = new File(uri);
    // On Android, `saveAsync` ignores the encoder's result, so it also resolves on a full disk.
    if (Platform.OS === 'android') await assertImageComplete(file, format);
    return file;
  } finally {
    image?.release();
    context.release();
  }
}

function decodePixels(bytes: Uint8Array): PixelBuffer {
  const encodedData = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(encodedData);
  try {
    if (!image) throw new Error(`Cannot decode ${bytes.length} bytes as an image`);
    const size = { width: image.width(), height: image.height() };
    const data = image.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!data) throw new Error(`Cannot read the pixels of a ${size.width}×${size.height} image`);
    return { ...size, data: data as Uint8Array };
  } finally {
    image?.dispose();
    encodedData.dispose();
  }
}

/** Scales the image natively, so the JavaScript thread decodes only the small copy. */
export async function readImagePixels(uri: string, maxEdgePixels: number): Promise<PixelBuffer> {
  const scaledFile = await renderImage(uri, { maxEdgePixels, format: SaveFormat.PNG });
  try {
    return decodePixels(await scaledFile.bytes());
  } finally {
    scaledFile.delete();
  }
}

/** Reads the pixels: the picker's file extension does not identify the format on Android. */
export async function isImageTransparent(uri: string): Promise<boolean> {
  const { data } = await readImagePixels(uri, TRANSPARENCY_SAMPLE_EDGE_PIXELS);
  return data.some((value, index) => index % 4 === 3 && value < MIN_OPAQUE_ALPHA);
}

/** Returns the rectangle inside the image's transparent margins. Rejects when it is empty. */
export async function findVisibleFractions(uri: string): Promise<EdgeFractions> {
  const pixels = await readImagePixels(uri, BOUNDS_SAMPLE_EDGE_PIXELS);
  const bounds = findVisibleBounds(pixels);
  if (!bounds) {
    throw new Error(`A ${pixels.width}×${pixels.height} sample of uri has no visible pixel`);
  }
  return {
    left: bounds.x / pixels.width,
    top: bounds.y / pixels.height,
    right: (bounds.x + bounds.width) / pixels.width,
    bottom: (bounds.y + bounds.height) / pixels.height,
  };
}
