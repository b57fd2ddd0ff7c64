import type { ColorKey } from '../colors/palette';

/** Each accent color, with the other accent colors that it goes with. Absent colors are neutrals. */
const ACCENT_PARTNERS: Partial<Record<ColorKey, readonly ColorKey[]>> = {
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

/** Neutrals that are too close to contrast and too different to match. */
const NEAR_MISS_PARTNERS: Partial<Record<ColorKey, readonly ColorKey[]>> = {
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
      color in ACCENT_PARTNERS && !(isDenim && (color === 'blue' || color === 'lightBlue')),
  );
}

export function haveColorClash(first: ColorKey | undefined, second: ColorKey | undefined): boolean {
  if (first === undefined || second === undefined || first === second) return false;
  return !ACCENT_PARTNERS[first]?.includes(second);
}

export function isColorNearMiss(first: ColorKey, second: ColorKey): boolean {
  return NEAR_MISS_PARTNERS[first]?.includes(second) ?? false;
}
