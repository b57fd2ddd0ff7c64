import type { Lab65 } from 'culori';

/** A color of a photo, with the share of each region that it covers. */
export interface ColorSample {
  color: Lab65;
  /** The fraction of all opaque pixels. */
  areaShare: number;
  /** Like `areaShare`, with each pixel weighted by its proximity to the center. */
  centerShare: number;
  /** The fraction of the border, transparent pixels included. */
  borderShare: number;
}

/** Folds and shadows change the lightness of a surface more than its hue or chroma. */
const LIGHTNESS_WEIGHT = 0.3;

export function calculateSquaredDistance(first: Lab65, second: Lab65): number {
  const deltaL = (first.l - second.l) * LIGHTNESS_WEIGHT;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}

/** Returns the area-weighted mean color and the total shares. `samples` must not be empty. */
export function mergeSamples(samples: readonly ColorSample[]): ColorSample {
  const total = { l: 0, a: 0, b: 0, areaShare: 0, centerShare: 0, borderShare: 0 };
  for (const { color, areaShare, centerShare, borderShare } of samples) {
    total.l += color.l * areaShare;
    total.a += color.a * areaShare;
    total.b += color.b * areaShare;
    total.areaShare += areaShare;
    total.centerShare += centerShare;
    total.borderShare += borderShare;
  }
  const { l, a, b, ...shares } = total;
  const { areaShare } = shares;
  return {
    color: { mode: 'lab65', l: l / areaShare, a: a / areaShare, b: b / areaShare },
    ...shares,
  };
}
