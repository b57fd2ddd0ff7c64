import { findRegions, isForeground, isOnOutline, listNeighbors, type Mask } from './mask';

/** Fractions of the largest foreground region. Both shoes of a pair must remain. */
const MIN_REGION_FRACTION = 0.15;
const MIN_HOLE_FRACTION = 0.002;

/** Removes small foreground regions and fills small holes. */
function removeSmallRegions(mask: Mask): Mask {
  const values = mask.values.slice();
  const regions = findRegions(mask, 'foreground');
  const largestArea = regions.reduce((area, region) => Math.max(area, region.length), 0);
  for (const region of regions) {
    if (region.length >= largestArea * MIN_REGION_FRACTION) continue;
    for (const index of region) values[index] = 0;
  }
  for (const hole of findRegions({ ...mask, values }, 'background')) {
    if (hole.length >= largestArea * MIN_HOLE_FRACTION) continue;
    for (const index of hole) values[index] = 1;
  }
  return { ...mask, values };
}

/** Rounds each value to 0 or 1, except on the outline, where a value is a subpixel position. */
function removeTranslucency(mask: Mask): Mask {
  const values = mask.values.map((value, index) =>
    isOnOutline(mask, index) ? value : Number(isForeground(mask, index)),
  );
  return { ...mask, values };
}

function blurMask(mask: Mask): Mask {
  const values = mask.values.map((value, index) => {
    const neighbors = listNeighbors(mask, index);
    const sum = neighbors.reduce((total, neighbor) => total + (mask.values[neighbor] ?? 0), value);
    return sum / (neighbors.length + 1);
  });
  return { ...mask, values };
}

/** Turns the model's probabilities into an opaque garment with a smooth outline. */
export function cleanMask(rawMask: Mask): Mask {
  return blurMask(removeTranslucency(removeSmallRegions(rawMask)));
}
