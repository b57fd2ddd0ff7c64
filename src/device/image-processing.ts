import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PixelBuffer } from '../services/photo-store';

const JPEG_QUALITY = 0.85;
const TRANSPARENCY_SAMPLE_EDGE_PIXELS = 64;
/** Resampling can lower the alpha of an opaque pixel by a rounding error. */
const MIN_OPAQUE_ALPHA = 250;

interface RenderOptions {
  maxEdgePixels: number;
  format: SaveFormat;
  rotationDegrees?: number;
}

/** Writes an upright copy without metadata to the cache directory. It never upscales. */
export async function renderImage(
  sourceUri: string,
  { maxEdgePixels, format, rotationDegrees }: RenderOptions,
): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
  });
  let image: ImageRef | undefined;
  try {
    if (rotationDegrees) context.rotate(rotationDegrees);
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return new File(uri);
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
