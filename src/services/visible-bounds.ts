import type { PixelBuffer } from './photo-store';

/** A lower alpha is resampling noise or the fringe of a soft shadow. */
const MIN_VISIBLE_ALPHA = 8;

export interface PixelBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the smallest rectangle that contains every visible pixel, or null when there is none. */
export function findVisibleBounds({ width, height, data }: PixelBuffer): PixelBounds | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if ((data[(y * width + x) * 4 + 3] ?? 0) < MIN_VISIBLE_ALPHA) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return right < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
