/** A square of row-major values, from 0 for background to 1 for foreground. */
export interface Mask {
  edgePixels: number;
  values: Float32Array;
}

export function isForeground({ values }: Mask, index: number): boolean {
  return (values[index] ?? 0) >= 0.5;
}

/** Returns the indexes of the adjacent pixels above, below, left and right that exist. */
export function listNeighbors({ edgePixels, values }: Mask, index: number): number[] {
  const x = index % edgePixels;
  const neighbors: number[] = [];
  if (index >= edgePixels) neighbors.push(index - edgePixels);
  if (index + edgePixels < values.length) neighbors.push(index + edgePixels);
  if (x > 0) neighbors.push(index - 1);
  if (x < edgePixels - 1) neighbors.push(index + 1);
  return neighbors;
}

/** True for the pixels on both sides of the foreground's outline. */
export function isOnOutline(mask: Mask, index: number): boolean {
  return listNeighbors(mask, index).some(
    (neighbor) => isForeground(mask, neighbor) !== isForeground(mask, index),
  );
}

/** Returns the pixel indexes of each connected region on one `side` of the outline. */
export function findRegions(mask: Mask, side: 'foreground' | 'background'): number[][] {
  const unvisitedFlags = Array.from(
    mask.values,
    (_value, index) => isForeground(mask, index) === (side === 'foreground'),
  );
  const regions: number[][] = [];
  unvisitedFlags.forEach((isUnvisited, seedIndex) => {
    if (!isUnvisited) return;
    unvisitedFlags[seedIndex] = false;
    const region = [seedIndex];
    // A breadth-first search: the loop also visits the indexes that it appends.
    for (const index of region) {
      for (const neighbor of listNeighbors(mask, index)) {
        if (unvisitedFlags[neighbor]) region.push(neighbor);
        unvisitedFlags[neighbor] = false;
      }
    }
    regions.push(region);
  });
  return regions;
}
