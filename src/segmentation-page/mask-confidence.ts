import { findRegions, isOnOutline, listNeighbors, type Mask } from './mask';

// docs/cutouts.md describes how these limits were selected.
const MAX_UNCERTAINTY = 0.035;
const MIN_IMAGE_COVERAGE = 0.04;
const MIN_BOUNDS_COVERAGE = 0.45;

const UNCERTAIN_RANGE = { start: 0.1, end: 0.9 };

/** Excludes the two pixels on each side of the outline, which are uncertain in every mask. */
function countUncertainPixels(rawMask: Mask, mask: Mask): number {
  return rawMask.values.filter(
    (value, index) =>
      value > UNCERTAIN_RANGE.start &&
      value < UNCERTAIN_RANGE.end &&
      !listNeighbors(mask, index).some((neighbor) => isOnOutline(mask, neighbor)),
  ).length;
}

function calculateExtent(coordinates: readonly number[]): number {
  const distinctCoordinates = new Set(coordinates);
  return Math.max(...distinctCoordinates) - Math.min(...distinctCoordinates) + 1;
}

/**
 * True when the cut-out can be applied without a review: the foreground is neither tiny nor
 * scattered, and the model was decisive. `mask` is the result of `cleanMask(rawMask)`.
 */
export function isConfidentMask(rawMask: Mask, mask: Mask): boolean {
  const indexes = findRegions(mask, 'foreground').flat();
  const area = indexes.length;
  if (area < mask.values.length * MIN_IMAGE_COVERAGE) return false;

  const width = calculateExtent(indexes.map((index) => index % mask.edgePixels));
  const height = calculateExtent(indexes.map((index) => Math.floor(index / mask.edgePixels)));
  if (area < width * height * MIN_BOUNDS_COVERAGE) return false;

  return countUncertainPixels(rawMask, mask) <= area * MAX_UNCERTAINTY;
}
