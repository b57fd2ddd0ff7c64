import { differenceCiede2000, type Lab65 } from 'culori';

import { sumValues } from '../collections/sum-values';
import { clusterSamples } from './cluster-samples';
import { createColorHistogram, type RgbaImage } from './color-histogram';
import type { ColorSample } from './color-sample';
import { correctLighting } from './correct-lighting';
import { maskBackground } from './mask-background';
import type { ColorKey } from './palette';
import { REFERENCE_SHADES } from './reference-shades';

/** Callers scale the photo so that its longer edge has at most this length. */
export const DETECTION_EDGE_PIXELS = 96;
const DETECTED_COLOR_COUNT = 3;
/** Each increase of the CIEDE2000 difference by this amount divides a key's likelihood by e. */
const SOFTMAX_TEMPERATURE = 2.5;
/** An image whose border has a smaller opaque fraction is a cut-out. */
const MIN_OPAQUE_BORDER_SHARE = 0.9;

const calculateDifference = differenceCiede2000();

/** Returns the probability of each palette key, from the difference to its nearest shade. */
function classifyColor(color: Lab65): { colorKey: ColorKey; probability: number }[] {
  const matches = REFERENCE_SHADES.map(({ colorKey, shades }) => {
    const difference = Math.min(...shades.map((shade) => calculateDifference(color, shade)));
    return { colorKey, likelihood: Math.exp(-difference / SOFTMAX_TEMPERATURE) };
  });
  const totalLikelihood = sumValues(matches.map(({ likelihood }) => likelihood));
  return matches.map(({ colorKey, likelihood }) => ({
    colorKey,
    probability: likelihood / totalLikelihood,
  }));
}

function isCutout(samples: readonly ColorSample[]): boolean {
  return sumValues(samples.map(({ borderShare }) => borderShare)) < MIN_OPAQUE_BORDER_SHARE;
}

/** Returns the three most likely colors of the garment, best first; none for a transparent image. */
export function detectColors(image: RgbaImage): ColorKey[] {
  const samples = createColorHistogram(image);
  // A cut-out has no background to mask, and no scene from which to estimate the lighting.
  const garmentColors = isCutout(samples)
    ? clusterSamples(samples).map(({ color, areaShare }) => ({ color, weight: areaShare }))
    : maskBackground(clusterSamples(correctLighting(samples)));

  const scores = new Map<ColorKey, number>();
  for (const { color, weight } of garmentColors) {
    for (const { colorKey, probability } of classifyColor(color)) {
      scores.set(colorKey, (scores.get(colorKey) ?? 0) + weight * probability);
    }
  }
  return [...scores]
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .slice(0, DETECTED_COLOR_COUNT)
    .map(([colorKey]) => colorKey);
}
