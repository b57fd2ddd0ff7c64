import { formatHex, interpolate, oklab } from 'culori';

import { PALETTE, type ColorKey } from '../colors/palette';

interface Material {
  color: string;
  outlineColor: string;
  /** Areas are filled with the fabric's gradient or pattern instead of `color`. */
  usesFabricPaint?: boolean;
}

/** Colors of a vertical gradient, from top to bottom. */
type GradientColors = readonly [top: string, middle: string, bottom: string];

const WHITE = '#ffffff';
const NEAR_BLACK = '#0d0a0c';
const NEUTRAL_COLOR = '#ddd6c8';
const COPPER_THREAD_COLOR = '#c9a067';
const DENIM_COLOR_KEYS: readonly ColorKey[] = ['lightBlue', 'blue', 'navy'];

/** OKLab lightness below which a darker outline is invisible on the dark theme. */
const DARK_FABRIC_LIGHTNESS = 0.45;
/** OKLab lightness above which a cream pattern is invisible. */
const LIGHT_FABRIC_LIGHTNESS = 0.82;

const FIXED_MATERIALS = {
  brass: { color: '#d2ad62', outlineColor: '#8d713f' },
  steel: { color: '#cfd1d6', outlineColor: '#7d7f86' },
  leather: { color: '#5f4530', outlineColor: '#3d2c1f' },
  lens: { color: '#3f4548', outlineColor: '#23272a' },
  glass: { color: '#e6eef0', outlineColor: '#9fb0b5' },
  cork: { color: '#e0c79c', outlineColor: '#a58a5c' },
  ivory: { color: '#f7f3ea', outlineColor: '#aaa59b' },
  rubber: { color: '#2b2420', outlineColor: '#6a615a' },
  light: { color: WHITE, outlineColor: WHITE },
} satisfies Record<string, Material>;

export type MaterialName =
  | keyof typeof FIXED_MATERIALS
  | 'fabric'
  | 'trim'
  | 'panel'
  | 'contrast'
  | 'inner'
  | 'shadow'
  | 'thread'
  | 'denimThread'
  | 'button';

export interface PatternColors {
  background: string;
  motif: string;
  accent: string;
}

export interface ColorScheme {
  materials: Record<MaterialName, Material>;
  fabricGradient: GradientColors;
  patternColors: PatternColors;
}

function mixColors(from: string, to: string, ratio: number): string {
  return formatHex(interpolate([from, to])(ratio));
}

function getLightness(color: string): number {
  const oklabColor = oklab(color);
  if (!oklabColor) throw new TypeError(`color must be a hex color, received ${color}`);
  return oklabColor.l;
}

function isDark(color: string): boolean {
  return getLightness(color) < DARK_FABRIC_LIGHTNESS;
}

function createMaterial(color: string): Material {
  const outlineColor = isDark(color)
    ? mixColors(color, WHITE, 0.42)
    : mixColors(color, NEAR_BLACK, 0.33);
  return { color, outlineColor };
}

function deriveContrastColor(color: string): string {
  return getLightness(color) > LIGHT_FABRIC_LIGHTNESS
    ? mixColors(color, PALETTE.navy.hex, 0.82)
    : mixColors(color, FIXED_MATERIALS.ivory.color, 0.92);
}

function createColorScheme(colorKeys: readonly ColorKey[], isSolid: boolean): ColorScheme {
  const [mainColor = NEUTRAL_COLOR, secondColor, thirdColor] = colorKeys.map(
    (key) => PALETTE[key].hex,
  );
  const baseMaterial = createMaterial(mainColor);
  const fabric = { ...baseMaterial, usesFabricPaint: true };
  const panel = isSolid && secondColor ? createMaterial(secondColor) : fabric;
  const contrastColor = secondColor ?? deriveContrastColor(mainColor);
  const isDenim = DENIM_COLOR_KEYS.some((key) => key === colorKeys[0]);
  return {
    materials: {
      ...FIXED_MATERIALS,
      fabric,
      panel,
      trim: isSolid ? panel : baseMaterial,
      contrast: createMaterial(contrastColor),
      inner: {
        ...baseMaterial,
        color: mixColors(mainColor, NEAR_BLACK, isDark(mainColor) ? 0.42 : 0.25),
      },
      shadow: {
        ...baseMaterial,
        color: isDark(mainColor) ? '#000000' : mixColors(mainColor, NEAR_BLACK, 0.6),
      },
      thread: { ...baseMaterial, color: fabric.outlineColor },
      denimThread: isDenim ? { ...baseMaterial, outlineColor: COPPER_THREAD_COLOR } : baseMaterial,
      button: { ...baseMaterial, color: mixColors(mainColor, fabric.outlineColor, 0.7) },
    },
    fabricGradient: [
      mixColors(mainColor, WHITE, 0.06),
      mainColor,
      mixColors(mainColor, NEAR_BLACK, 0.07),
    ],
    patternColors: {
      background: mainColor,
      motif: contrastColor,
      accent: thirdColor ?? mixColors(mainColor, contrastColor, 0.5),
    },
  };
}

const colorSchemeCache = new Map<string, ColorScheme>();

/** Derives every color of an illustration from the first three of `colorKeys`. */
export function getColorScheme(colorKeys: readonly ColorKey[], isSolid: boolean): ColorScheme {
  const cacheKey = `${colorKeys.slice(0, 3).join()}:${isSolid}`;
  const colorScheme = colorSchemeCache.get(cacheKey) ?? createColorScheme(colorKeys, isSolid);
  colorSchemeCache.set(cacheKey, colorScheme);
  return colorScheme;
}
