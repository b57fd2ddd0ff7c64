import svgpath from 'svgpath';

import type { Pattern } from '../items/item-attributes';
import type { PatternColors } from './materials';
import { createCirclesPath } from './path-geometry';

/** A square that repeats seamlessly. `size` is in view box units. */
export interface PatternTile {
  size: number;
  motifs: readonly { path: string; color: keyof PatternColors; opacity?: number }[];
}

type Placement = readonly [x: number, y: number, degrees: number, scale: number];

function repeatPath(path: string, placements: readonly Placement[]): string {
  return placements
    .map(([x, y, degrees, scale]) =>
      svgpath(path).scale(scale).rotate(degrees).translate(x, y).round(2).toString(),
    )
    .join('');
}

const PETAL_PATH = 'M0 -1.2C-4.2 -3.6 -2.2 -6.4 0 -6.2C2.2 -6.4 4.2 -3.6 0 -1.2Z';
const FLOWER_PATH = repeatPath(
  PETAL_PATH,
  [0, 72, 144, 216, 288].map((degrees) => [0, 0, degrees, 1]),
);
const LEAF_PATH = 'M0 0Q3 -3 7 0Q3 3 0 0Z';
const ROSETTE_PATH =
  'M-1 -4.4Q-5.4 -4 -4.8 .6Q-4.4 3.2 -2.6 2.4Q-3 -1.6 -.4 -2.4Q.6 -3.8 -1 -4.4ZM2 -3.8Q5.4 -2.6 4.8 1Q4 4.8 0 4.6Q-1.4 3.4 .4 2.6Q3.4 1.4 1.6 -2Z';
const ROSETTE_CENTER_PATH = 'M-3.4 0Q-3 -3.6 1 -3Q4 -2 3.4 1Q2 4 -1 3.2Q-3.4 2.6 -3.4 0Z';
const SPOT_PATH = 'M-1.8 0Q-1.4 -1.6 .6 -1.2Q2.4 -.4 1.4 1Q-1 1.8 -1.8 0Z';
const ROSETTE_PLACEMENTS: Placement[] = [
  [6, 6, 0, 1],
  [21, 9, 110, 0.85],
  [12, 19, 230, 0.9],
  [27, 23, 50, 0.95],
  [4, 28, 160, 0.7],
  [17, 29, 300, 0.6],
];

const VERTICAL_STRIPE_TILE: PatternTile = {
  size: 5,
  motifs: [{ path: 'M1.9 0h1.2v5h-1.2Z', color: 'motif', opacity: 0.8 }],
};

const PATTERN_TILES: Record<Exclude<Pattern, 'solid'>, PatternTile> = {
  striped: { size: 9, motifs: [{ path: 'M0 3h9v3H0Z', color: 'motif' }] },
  checked: {
    size: 20,
    motifs: [
      { path: 'M6 0h8v20H6Z', color: 'motif', opacity: 0.36 },
      { path: 'M0 6h20v8H0Z', color: 'motif', opacity: 0.36 },
      { path: 'M1 0h.8v20H1ZM0 1v.8h20V1Z', color: 'accent', opacity: 0.9 },
    ],
  },
  dotted: { size: 12, motifs: [{ path: createCirclesPath('M3 3L9 9', 3.4), color: 'motif' }] },
  floral: {
    size: 36,
    motifs: [
      {
        path: repeatPath(LEAF_PATH, [
          [13, 7, -30, 1],
          [7, 14, 115, 0.9],
          [22, 28, 150, 1],
          [29, 21, -55, 0.9],
          [29, 30, 50, 0.8],
          [15, 19, -20, 0.6],
        ]),
        color: 'accent',
      },
      {
        path: repeatPath(FLOWER_PATH, [
          [9, 9, 10, 1],
          [26, 26, 40, 0.88],
          [28, 8, 0, 0.5],
          [8, 28, 25, 0.55],
        ]),
        color: 'motif',
      },
      { path: createCirclesPath('M9 9L26 26L23 15L18 34.5', 2), color: 'accent' },
    ],
  },
  print: {
    size: 33,
    motifs: [
      { path: repeatPath(ROSETTE_CENTER_PATH, ROSETTE_PLACEMENTS), color: 'accent' },
      { path: repeatPath(ROSETTE_PATH, ROSETTE_PLACEMENTS), color: 'motif' },
      {
        path: repeatPath(SPOT_PATH, [
          [29, 3, 20, 1],
          [30, 13, 100, 0.9],
          [2.5, 17, 60, 1],
          [15, 2.5, 140, 0.8],
          [20.5, 17.5, 0, 0.7],
        ]),
        color: 'motif',
      },
    ],
  },
};

/** Returns null when `pattern` is `solid`. */
export function getPatternTile(pattern: Pattern, hasVerticalStripes = false): PatternTile | null {
  if (pattern === 'solid') return null;
  return pattern === 'striped' && hasVerticalStripes
    ? VERTICAL_STRIPE_TILE
    : PATTERN_TILES[pattern];
}
