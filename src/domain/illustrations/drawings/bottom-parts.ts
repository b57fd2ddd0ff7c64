import type { Layer } from '../illustration';

// These parts fit short garments whose waist spans x = 58 to 142 at y = 56.

export const SHORT_WAISTBAND: Layer[] = [
  ['inner', 'half', 'M100 42Q78 42 60 44L64 54H100'],
  ['fabric', 'half', 'M100 49Q78 49 60 44L57.5 56Q78 61 100 61'],
  ['fabric', 'pair', 'M73 46L77 46.7L75.5 62L71.5 61.3Z'],
];

export const SHORT_DENIM_DETAILS: Layer[] = [
  ['seam', 'pair', 'M80 60Q77 79 52.5 79'],
  ['denimStitch', 'pair', 'M83 61Q80 82 52 82'],
  ['denimStitch', 'single', 'M110 61V90Q110 99 100 101'],
  ...SHORT_WAISTBAND,
  ['stud', 'single', 'M102 55', 5.4],
];
