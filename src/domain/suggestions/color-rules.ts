import type { ColorKey } from '../colors/palette';

/** The compatible accent colors of each accent color. Absent colors are neutrals. */
const COMPATIBLE_ACCENT_COLORS: Partial<Record<ColorKey, readonly ColorKey[]>> = {
  burgundy: ['lightBlue', 'olive', 'pink', 'blue'],
  red: ['lightBlue', 'blue'],
  pink: ['lightBlue', 'olive', 'burgundy', 'blue', 'purple'],
  orange: ['lightBlue', 'olive', 'blue'],
  yellow: ['lightBlue', 'olive', 'blue'],
  olive: ['lightBlue', 'burgundy', 'pink', 'orange', 'yellow', 'blue'],
  green: ['lightBlue'],
  teal: ['lightBlue'],
  lightBlue: ['burgundy', 'red', 'pink', 'orange', 'yellow', 'olive', 'green', 'teal', 'blue'],
  blue: ['lightBlue', 'burgundy', 'red', 'pink', 'orange', 'yellow', 'olive'],
  purple: ['pink'],
};

/** Neutrals that differ, but with too little contrast to be combined. */
const LOW_CONTRAST_COLORS: Partial<Record<ColorKey, readonly ColorKey[]>> = {
  black: ['navy', 'brown'],
  navy: ['black', 'charcoal'],
  brown: ['black', 'charcoal'],
  charcoal: ['navy', 'brown'],
  gold: ['silver'],
  silver: ['gold'],
};

/** Returns the first of `colors` that is not a neutral. Blue denim counts as a neutral. */
export function findAccentColor(
  colors: readonly ColorKey[],
  isDenim: boolean,
): ColorKey | undefined {
  return colors.find(
    (color) =>
      color in COMPATIBLE_ACCENT_COLORS &&
      !(isDenim && (color === 'blue' || color === 'lightBlue')),
  );
}

export function haveColorConflict(
  first: ColorKey | undefined,
  second: ColorKey | undefined,
): boolean {
  if (first === undefined || second === undefined || first === second) return false;
  return !COMPATIBLE_ACCENT_COLORS[first]?.includes(second);
}

export function isLowContrastPair(first: ColorKey, second: ColorKey): boolean {
  return LOW_CONTRAST_COLORS[first]?.includes(second) ?? false;
}
