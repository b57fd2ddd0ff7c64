import type { Lab65 } from 'culori';

import { clampNumber } from '../numbers/clamp-number';
import { mergeSamples, type ColorSample } from './color-sample';

/** The brightest fraction of the photo, from which the exposure is estimated. */
const HIGHLIGHT_SHARE = 0.15;
const TARGET_HIGHLIGHT_LIGHTNESS = 92;
const MAX_EXPOSURE_GAIN = 1.35;
/** The gain fades out toward `start`, because a camera already overexposes a dark garment. */
const GAIN_LIGHTNESS_RANGE = { start: 15, end: 55 };
/** Both corrections are partial: a dim or warm photo can also show a dark or warm scene. */
const EXPOSURE_STRENGTH = 0.8;
const CAST_STRENGTH = 0.5;
/** A light sample with at most this chroma is assumed to be a white or gray surface. */
const MAX_NEUTRAL_CHROMA = 16;
const MIN_NEUTRAL_LIGHTNESS = 50;
/** The brightest neutral fraction of the photo, from which the color cast is estimated. */
const NEUTRAL_SHARE = 0.15;
/** A change of exposure scales `l + LIGHTNESS_OFFSET`, `a` and `b` by the same factor. */
const LIGHTNESS_OFFSET = 16;

/** The shift of `a` and `b` for each unit of `l + LIGHTNESS_OFFSET`. */
type ColorCast = Pick<Lab65, 'a' | 'b'>;

/** Merges the brightest samples that cover `areaShare`. Returns undefined when there are none. */
function mergeBrightestSamples(
  samples: readonly ColorSample[],
  areaShare: number,
): ColorSample | undefined {
  const brightestSamples: ColorSample[] = [];
  let remainingShare = areaShare;
  for (const sample of [...samples].sort((first, second) => second.color.l - first.color.l)) {
    if (remainingShare <= 0) break;
    brightestSamples.push({ ...sample, areaShare: Math.min(sample.areaShare, remainingShare) });
    remainingShare -= sample.areaShare;
  }
  return brightestSamples.length > 0 ? mergeSamples(brightestSamples) : undefined;
}

function estimateExposureGain(samples: readonly ColorSample[]): number {
  const highlights = mergeBrightestSamples(samples, HIGHLIGHT_SHARE);
  if (!highlights) return 1;
  const fullGain =
    (TARGET_HIGHLIGHT_LIGHTNESS + LIGHTNESS_OFFSET) / (highlights.color.l + LIGHTNESS_OFFSET);
  return Math.min(MAX_EXPOSURE_GAIN, fullGain ** EXPOSURE_STRENGTH);
}

function isNeutral({ color }: ColorSample): boolean {
  return color.l >= MIN_NEUTRAL_LIGHTNESS && Math.hypot(color.a, color.b) <= MAX_NEUTRAL_CHROMA;
}

function estimateColorCast(samples: readonly ColorSample[]): ColorCast {
  const neutrals = mergeBrightestSamples(samples.filter(isNeutral), NEUTRAL_SHARE);
  if (!neutrals) return { a: 0, b: 0 };
  const confidence = neutrals.areaShare / NEUTRAL_SHARE;
  const scale = (CAST_STRENGTH * confidence) / (neutrals.color.l + LIGHTNESS_OFFSET);
  return { a: neutrals.color.a * scale, b: neutrals.color.b * scale };
}

/** Subtracts `cast` only until `color` is neutral, so a beige floor cannot turn gray into blue. */
function removeColorCast(color: Lab65, cast: ColorCast): Lab65 {
  const squaredLength = cast.a ** 2 + cast.b ** 2;
  const dotProduct = color.a * cast.a + color.b * cast.b;
  if (dotProduct <= 0) return color;
  const scale = Math.min(color.l + LIGHTNESS_OFFSET, dotProduct / squaredLength);
  return { ...color, a: color.a - scale * cast.a, b: color.b - scale * cast.b };
}

function applyExposureGain({ mode, l, a, b }: Lab65, highlightGain: number): Lab65 {
  const { start, end } = GAIN_LIGHTNESS_RANGE;
  const gain = highlightGain ** clampNumber((l - start) / (end - start), 0, 1);
  return { mode, l: (l + LIGHTNESS_OFFSET) * gain - LIGHTNESS_OFFSET, a: a * gain, b: b * gain };
}

/** Moves the colors toward what a normal exposure under white light would show. */
export function correctLighting(samples: readonly ColorSample[]): ColorSample[] {
  const highlightGain = estimateExposureGain(samples);
  const cast = estimateColorCast(samples);
  return samples.map((sample) => ({
    ...sample,
    color: applyExposureGain(removeColorCast(sample.color, cast), highlightGain),
  }));
}
