import { convertRgbToLab65 } from 'culori';

import type { ColorSample } from './color-sample';

/** Row-major RGBA with 8 bits for each channel. */
export interface RgbaImage {
  width: number;
  height: number;
  data: ArrayLike<number>;
}

const MIN_OPAQUE_ALPHA = 200;
/** Leaves 16 levels for each channel. */
const QUANTIZATION_SHIFT = 4;
/** The thickness of the border, as a fraction of the image's width and height. */
const BORDER_FRACTION = 0.06;
/** The standard deviation of the center weight, as a fraction of the image's width and height. */
const CENTER_SIGMA = 0.2;

/** Sums over the pixels of one histogram bin. */
interface Bin {
  red: number;
  green: number;
  blue: number;
  pixelCount: number;
  centerWeight: number;
  borderPixelCount: number;
}

function createBin(): Bin {
  return { red: 0, green: 0, blue: 0, pixelCount: 0, centerWeight: 0, borderPixelCount: 0 };
}

function describeAxis(length: number): { centerWeight: number; isBorder: boolean }[] {
  return Array.from({ length }, (_, index) => {
    const centerDistance = Math.abs((index + 0.5) / length - 0.5);
    return {
      centerWeight: Math.exp(-0.5 * (centerDistance / CENTER_SIGMA) ** 2),
      isBorder: centerDistance > 0.5 - BORDER_FRACTION,
    };
  });
}

/** Returns one sample for each occupied RGB bin. Transparent pixels are in no bin. */
export function createColorHistogram({ width, height, data }: RgbaImage): ColorSample[] {
  const bins = new Map<number, Bin>();
  const total = createBin();
  const columns = describeAxis(width);
  let offset = -4;

  for (const row of describeAxis(height)) {
    for (const column of columns) {
      offset += 4;
      const isBorder = row.isBorder || column.isBorder;
      if (isBorder) total.borderPixelCount += 1;
      if ((data[offset + 3] ?? 0) < MIN_OPAQUE_ALPHA) continue;

      const red = data[offset] ?? 0;
      const green = data[offset + 1] ?? 0;
      const blue = data[offset + 2] ?? 0;
      const binKey =
        ((red >> QUANTIZATION_SHIFT) << 16) |
        ((green >> QUANTIZATION_SHIFT) << 8) |
        (blue >> QUANTIZATION_SHIFT);
      const bin = bins.get(binKey) ?? createBin();
      if (bin.pixelCount === 0) bins.set(binKey, bin);

      const centerWeight = row.centerWeight * column.centerWeight;
      bin.red += red;
      bin.green += green;
      bin.blue += blue;
      bin.pixelCount += 1;
      bin.centerWeight += centerWeight;
      if (isBorder) bin.borderPixelCount += 1;
      total.pixelCount += 1;
      total.centerWeight += centerWeight;
    }
  }
  return [...bins.values()].map((bin) => convertBinToSample(bin, total));
}

function convertBinToSample(bin: Bin, total: Bin): ColorSample {
  const scale = 1 / (255 * bin.pixelCount);
  return {
    color: convertRgbToLab65({ r: bin.red * scale, g: bin.green * scale, b: bin.blue * scale }),
    areaShare: bin.pixelCount / total.pixelCount,
    centerShare: bin.centerWeight / total.centerWeight,
    borderShare: bin.borderPixelCount / Math.max(1, total.borderPixelCount),
  };
}
