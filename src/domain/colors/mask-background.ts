import type { Lab65 } from 'culori';

import { calculateSquaredDistance, type ColorSample } from './color-sample';

/** The Lab distance over which two clusters count as the same surface. */
const SURFACE_SIGMA = 5;
/** A higher exponent suppresses a color more strongly when the border has it too. */
const MASK_EXPONENT = 2;

interface WeightedColor {
  color: Lab65;
  weight: number;
}

/** Compares how much of the center and how much of the border have a color similar to `color`. */
function calculateForegroundProbability(color: Lab65, clusters: readonly ColorSample[]): number {
  let centerDensity = 0;
  let borderDensity = 0;
  for (const cluster of clusters) {
    const similarity = Math.exp(
      (-0.5 * calculateSquaredDistance(color, cluster.color)) / SURFACE_SIGMA ** 2,
    );
    centerDensity += similarity * cluster.centerShare;
    borderDensity += similarity * cluster.borderShare;
  }
  return centerDensity / (centerDensity + borderDensity);
}

/**
 * Weights each cluster by its share of the garment. The mask is soft, so a garment that fills the
 * frame, or that has the color of its background, keeps the largest weight.
 */
export function maskBackground(clusters: readonly ColorSample[]): WeightedColor[] {
  return clusters.map(({ color, centerShare }) => ({
    color,
    weight: centerShare * calculateForegroundProbability(color, clusters) ** MASK_EXPONENT,
  }));
}
