import type { Layer } from '../illustration';

// These parts fit together: the neck meets the shoulder at (80, 27), and the shoulder ends at (52, 38).

export const CREW_NECK: Layer[] = [
  ['trim', 'half', 'M100 29Q89 29 81 26L76 28.5Q80 49 100 49'],
  ['inner', 'half', 'M100 33.5Q90 33.5 82.5 31Q86 44 100 44'],
  ['rib', 'pair', 'M79 28.5Q83 46.5 100 46.5', 4],
];

export const V_NECK: Layer[] = [
  ['trim', 'half', 'M100 29Q89 29 81 26L76 28.5Q83 53 100 71'],
  ['inner', 'half', 'M100 33.5Q90 33.5 83 31.5Q89 50 100 63'],
  ['rib', 'pair', 'M79 29Q86 51 99 66', 4],
];

export const SHIRT_COLLAR: Layer[] = [
  ['inner', 'half', 'M100 19Q91 19 85 20.5L83 28L100 46'],
  ['seam', 'single', 'M88 28Q100 25.5 112 28'],
  ['shade', 'pair', 'M100 45L87 60L77 35Z'],
  ['panel', 'pair', 'M85 20Q87 35 100 44Q92 49 86 56Q78 44 77 30Z'],
];

export const SHORT_SLEEVES: Layer[] = [
  ['fabric', 'pair', 'M53 38Q44 41 39 50L19 85Q31 95 46 99L62 76Z'],
  ['stitch', 'pair', 'M21.5 81Q33 90.5 48.5 95'],
  ['drape', 'pair', 'M53 64Q49 78 41 89'],
];

export const TEE_BODY: Layer[] = [
  ['fabric', 'half', 'M100 31Q88 31 80 27L52 38Q59 60 57 82Q59 128 54 172Q76 177 100 177'],
  ['stitch', 'pair', 'M54.5 167Q76 172 100 172'],
  [
    'drape',
    'single',
    'M59 84Q69 102 69 130M141 86Q133 98 131 116M135 122Q131 146 135 168M76 138Q76 156 73 170',
  ],
];

export const SLIM_SLEEVES: Layer[] = [
  ['fabric', 'pair', 'M53 38Q42 42 38 58Q30 92 27 114L21 167L37 169Q45 120 62 78Z'],
  ['seam', 'pair', 'M22 159L38.5 161.5'],
  ['drape', 'pair', 'M52 70Q45 92 41 112M27 146Q32 151 39 151'],
];
