import { createRectanglePath } from '../../../components/svg-paths';

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 140;

/** The dark values show the same scene at dusk. */
export const SCENE_COLORS = {
  warmSky: { light: '#F4E7D3', dark: '#453C37' },
  coolSky: { light: '#DEE8EC', dark: '#2C3842' },
  roseSky: { light: '#F1DFD8', dark: '#42353B' },
  nightSky: { light: '#3C4C6B', dark: '#232C40' },
  cloud: { light: '#FBFAF7', dark: '#FFFFFF1F' },
  sun: { light: '#EDC271', dark: '#D9AC5E' },
  sand: { light: '#E5CFA6', dark: '#9C8A6B' },
  sandShade: { light: '#D6BA8A', dark: '#867557' },
  sea: { light: '#8FBDBA', dark: '#3F6C70' },
  deepSea: { light: '#5E9C9D', dark: '#2E575D' },
  mist: { light: '#BFCFD9', dark: '#3E4E5C' },
  slate: { light: '#8CA2B8', dark: '#5A7087' },
  deepSlate: { light: '#69819D', dark: '#455970' },
  navy: { light: '#2C3A5A', dark: '#1C2539' },
  meadow: { light: '#C2CCA3', dark: '#566349' },
  moss: { light: '#93AB85', dark: '#425641' },
  pine: { light: '#3F6B55', dark: '#284436' },
  deepPine: { light: '#2B5142', dark: '#1D3329' },
  white: { light: '#FDFCF8', dark: '#DDD8CC' },
  whiteShade: { light: '#E3E0D8', dark: '#B5B2AB' },
  blush: { light: '#E2B8AA', dark: '#8F6E68' },
  clay: { light: '#C4674B', dark: '#B05E46' },
  deepClay: { light: '#98452F', dark: '#803E2D' },
  leather: { light: '#B07B4A', dark: '#A17045' },
  bark: { light: '#6B452C', dark: '#4F3524' },
} as const;

type SceneColor = keyof typeof SCENE_COLORS;

/** An SVG path that is filled, or stroked when `strokeWidth` is present. */
export type SceneShape = readonly [color: SceneColor, path: string, strokeWidth?: number];

export function createCloudPath(left: number, bottom: number): string {
  return `M${left} ${bottom}a5 5 0 0 1 2-10a10 10 0 0 1 19-3a7 7 0 0 1 11 4a4.5 4.5 0 0 1 1 9Z`;
}

export function createBirdPath(x: number, y: number): string {
  return `M${x} ${y}q3-3 5 1q2-4 5-1`;
}

export function createPinePath(centerX: number, bottom: number, height: number): string {
  const unit = height / 10;
  // prettier-ignore
  const offsets = [[1.7, 3.4], [-0.8, 0], [1.6, 2.8], [-0.9, 0], [1.6, 2.8], [-2.8, 0], [0, 1]] as const;
  const rightEdge = offsets.map(([x, y]) => `l${x * unit} ${y * unit}`);
  const leftEdge = offsets.map(([x, y]) => `l${x * unit} ${-y * unit}`).reverse();
  return `M${centerX} ${bottom - height}${rightEdge.join('')}h${-0.8 * unit}${leftEdge.join('')}Z`;
}

/** A grid of 5 by 7 rectangles whose top left corner is at `x`, `y`. */
export function createWindowsPath(
  x: number,
  y: number,
  columnCount: number,
  rowCount: number,
): string {
  return Array.from({ length: columnCount * rowCount }, (_value, index) =>
    createRectanglePath(
      x + (index % columnCount) * 10,
      y + Math.floor(index / columnCount) * 13,
      5,
      7,
    ),
  ).join('');
}
