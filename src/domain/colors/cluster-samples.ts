import type { Lab65 } from 'culori';

import { calculateSquaredDistance, mergeSamples, type ColorSample } from './color-sample';

const MAX_CLUSTER_COUNT = 10;
const ITERATION_COUNT = 4;

/** Deterministic k-means++: each centroid is the sample with the largest area times squared distance. */
function selectInitialCentroids(samples: readonly ColorSample[]): Lab65[] {
  const centroids: Lab65[] = [];
  const candidates = samples.map((sample) => ({
    sample,
    squaredDistance: Number.MAX_SAFE_INTEGER,
  }));
  while (centroids.length < Math.min(MAX_CLUSTER_COUNT, samples.length)) {
    const { color } = candidates.reduce((best, candidate) =>
      candidate.sample.areaShare * candidate.squaredDistance >
      best.sample.areaShare * best.squaredDistance
        ? candidate
        : best,
    ).sample;
    centroids.push(color);
    for (const candidate of candidates) {
      const squaredDistance = calculateSquaredDistance(candidate.sample.color, color);
      if (squaredDistance < candidate.squaredDistance) candidate.squaredDistance = squaredDistance;
    }
  }
  return centroids;
}

function groupByNearestCentroid(
  samples: readonly ColorSample[],
  centroids: readonly Lab65[],
): ColorSample[][] {
  const groups = centroids.map((centroid) => ({ centroid, members: [] as ColorSample[] }));
  for (const sample of samples) {
    let nearestMembers: ColorSample[] | undefined;
    let minSquaredDistance = Infinity;
    for (const { centroid, members } of groups) {
      const squaredDistance = calculateSquaredDistance(sample.color, centroid);
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestMembers = members;
      }
    }
    nearestMembers?.push(sample);
  }
  return groups.map(({ members }) => members).filter((members) => members.length > 0);
}

/** Reduces `samples` to at most MAX_CLUSTER_COUNT by k-means in Lab. */
export function clusterSamples(samples: readonly ColorSample[]): ColorSample[] {
  let centroids = selectInitialCentroids(samples);
  let clusters: ColorSample[] = [];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    clusters = groupByNearestCentroid(samples, centroids).map(mergeSamples);
    centroids = clusters.map(({ color }) => color);
  }
  return clusters;
}
