import { findVisibleBounds, type PixelBounds } from '../services/visible-bounds';
import { createCanvasContext, releaseCanvases } from './canvas';
import type { Mask } from './mask';

/** On each side, as a fraction of the garment's longer edge. More would open gaps in flat lays. */
const PADDING_FRACTION = 0.01;
/** Mask values in this range form the antialiased edge. It starts above 0.5 to drop the halo. */
const EDGE_RANGE = { start: 0.55, end: 0.9 };

/** Returns RGBA pixels whose alpha channel is `mask`, stretched to `width` × `height`. */
function resizeMask(mask: Mask, width: number, height: number): ImageData {
  const maskPixels = new ImageData(mask.edgePixels, mask.edgePixels);
  mask.values.forEach((value, index) => {
    maskPixels.data[index * 4 + 3] = value * 255;
  });
  const source = createCanvasContext(mask.edgePixels, mask.edgePixels);
  source.putImageData(maskPixels, 0, 0);
  const target = createCanvasContext(width, height);
  target.drawImage(source.canvas, 0, 0, width, height);
  const resizedPixels = target.getImageData(0, 0, width, height);
  releaseCanvases(source, target);
  return resizedPixels;
}

function applyMask(image: HTMLImageElement, mask: Mask): ImageData {
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0);
  const pixels = context.getImageData(0, 0, width, height);
  releaseCanvases(context);

  const maskData = resizeMask(mask, width, height).data;
  for (let offset = 3; offset < maskData.length; offset += 4) {
    const value = (maskData[offset] ?? 0) / 255;
    // The array clamps the result to 0–255.
    pixels.data[offset] = (255 * (value - EDGE_RANGE.start)) / (EDGE_RANGE.end - EDGE_RANGE.start);
  }
  return pixels;
}

function encodePng(pixels: ImageData, { x, y, width, height }: PixelBounds): string {
  const padding = Math.ceil(Math.max(width, height) * PADDING_FRACTION);
  const context = createCanvasContext(width + 2 * padding, height + 2 * padding);
  context.putImageData(pixels, padding - x, padding - y);
  const dataUri = context.canvas.toDataURL('image/png');
  releaseCanvases(context);
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

/** Returns the base64 of a trimmed, padded PNG, or null when `mask` leaves no visible pixel. */
export function renderCutout(image: HTMLImageElement, mask: Mask): string | null {
  const pixels = applyMask(image, mask);
  const bounds = findVisibleBounds(pixels);
  return bounds && encodePng(pixels, bounds);
}
