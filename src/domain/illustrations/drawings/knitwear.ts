import type { Illustration, Layer } from '../illustration';
import { CREW_NECK, V_NECK } from './top-parts';

const RIBBED_SLEEVES: Layer[] = [
  ['trim', 'pair', 'M22 151L39 153L37 171L22 169Z'],
  ['rib', 'pair', 'M24 161.5L37 163', 14],
  ['fabric', 'pair', 'M52 38Q38 44 33 64Q22 108 18 140Q17 150 22 154L39 156Q45 152 46 142L62 84Z'],
  ['drape', 'pair', 'M51 72Q42 98 40 122M22 138Q27 146 27 153M39 136Q38 146 34 154'],
];

const RIBBED_HEM: Layer[] = [
  ['trim', 'half', 'M100 157H58L60 175Q80 177 100 177'],
  ['rib', 'pair', 'M61.5 167.5Q80 169.5 100 169.5', 14],
];

const SWEATER_BASE: Layer[] = [
  ...RIBBED_SLEEVES,
  ...RIBBED_HEM,
  ['fabric', 'half', 'M100 31Q88 31 80 27L51 38.5Q58 62 57 88L54 149Q54 158 59 161Q80 164 100 164'],
  [
    'drape',
    'single',
    'M59 90Q66 110 64 134M141 92Q134 114 137 140M60 150Q72 157 88 157M140 149Q132 156 120 157',
  ],
];

const HOOD: Layer[] = [
  ['shade', 'half', 'M100 40H68Q76 60 100 63'],
  ['fabric', 'half', 'M100 10C84 10 73 15 69 27Q65 36 69 42Q80 55 100 58'],
  ['inner', 'half', 'M100 19Q84 19 79 28Q83 45 100 55'],
  ['seam', 'single', 'M100 19V58'],
  ['stitch', 'pair', 'M100 15.5Q81 15.5 75 28Q79 45 96 56'],
  ['cord', 'pair', 'M91 53Q88 70 90 88'],
];

/** Returns a vertical cable of `twistCount` twists whose top center is (`x`, `y`). */
function createCablePath(x: number, y: number, twistCount: number): string {
  return `M${x + 4} ${y}${'c5 9 -13 9 -8 19m8 -8'.repeat(twistCount)}`;
}

const CABLES_PATH =
  createCablePath(100, 52, 9) + createCablePath(75, 52, 9) + createCablePath(125, 52, 9);

export const KNITWEAR = {
  sweater: { layers: [...SWEATER_BASE, ...CREW_NECK] },
  vNeckSweater: { layers: [...SWEATER_BASE, ...V_NECK] },
  cableKnit: {
    layers: [
      ...SWEATER_BASE,
      ['drape', 'single', CABLES_PATH, 2],
      ['seam', 'single', CABLES_PATH],
      ['fold', 'pair', 'M85 46V163M90 48V163M65 34V161M44 52Q32 100 27 140M49 58Q38 100 33 142'],
      ['rib', 'pair', 'M87.5 48V163M46.5 55Q35 100 30 141', 4],
      ...CREW_NECK,
    ],
  },
  turtleneck: {
    layers: [
      ...SWEATER_BASE,
      ['shade', 'half', 'M100 30H80Q82 45 100 45'],
      ['trim', 'half', 'M100 11Q88 11 82 13Q81 25 77 33Q86 41 100 41'],
      ['rib', 'pair', 'M81.5 25.5Q90 29 100 29.5', 19],
      ['inner', 'half', 'M100 10Q88 10 82 13Q88 18 100 18'],
    ],
  },
  quarterZip: {
    layers: [
      ...SWEATER_BASE,
      ['inner', 'half', 'M100 15Q91 15 84 16L83 32L100 56'],
      ['trim', 'pair', 'M84 16Q85 25 91 29L99 50Q84 45 78 29Z'],
      ['stitch', 'pair', 'M95.5 50V88H100'],
      ['zipper', 'single', 'M91 29L100 54L109 29M100 54V85'],
      ['steel', 'half', 'M100 53H98.5L97.5 64H100'],
    ],
  },
  cardigan: {
    layers: [
      ...SWEATER_BASE,
      ['trim', 'half', 'M100 28Q89 28 82 25.5L75 29Q80 64 95.5 92V177H100'],
      ['inner', 'half', 'M100 34Q90 34 83.5 32Q88 62 100 85'],
      ['fabric', 'pair', 'M65 124H86V145Q86 148 83 148H68Q65 148 65 145Z'],
      ['rib', 'pair', 'M66.5 127H85M79.5 30Q84 62 97.5 88', 5.5],
      ['button', 'single', 'M100 96v18v18v18v18', 5],
    ],
  },
  longCardigan: {
    layers: [
      ['trim', 'pair', 'M39 120L53 122L51 137L38 135Z'],
      [
        'fabric',
        'pair',
        'M65 22Q54 26 50 42Q40 86 36 114Q36 121 39 123L53 125Q57 122 58 114L72 62Z',
      ],
      ['inner', 'half', 'M100 13Q92 13 86 11L82 183H100'],
      ['fabric', 'pair', 'M86 12L64 22Q70 44 68 66Q63 124 61 186L91 190Q94 90 86 12Z'],
      ['trim', 'pair', 'M87 10L80 14Q87 64 86 110L85 189.5L93 190Q97 80 87 10Z'],
      ['fabric', 'pair', 'M67 120L82 121V143Q73 145 66 142Z'],
      ['rib', 'pair', 'M63 181L85 183.5M40 129.5L52 131'],
      ['seam', 'pair', 'M61.5 175.5L85 178M67 125L82 126M88.5 19Q94 20.5 100 20.5'],
      ['drape', 'pair', 'M72 68Q76 90 73 114M63 50Q55 76 53 100M74 148Q75 162 73 174'],
    ],
  },
  sweaterVest: {
    layers: [
      ...RIBBED_HEM,
      [
        'fabric',
        'half',
        'M100 31Q88 31 80 27L59 35C64 58 64 78 55 90L54 149Q54 158 59 161Q80 164 100 164',
      ],
      ['trim', 'pair', 'M58 35.5C63 58 62 76 54 87L55 96C69 82 69 58 64 33Z'],
      ['rib', 'pair', 'M61.3 36C66 58 65.5 79 55.5 90.5', 5],
      ['drape', 'single', 'M59 100Q66 118 64 138M141 100Q134 120 137 142M60 150Q72 157 88 157'],
      ...V_NECK,
    ],
  },
  sweatshirt: {
    layers: [
      ...RIBBED_HEM,
      ['trim', 'pair', 'M22 151L39 153L37 170L22 168Z'],
      [
        'panel',
        'pair',
        'M80 27L56 36Q39 42 33 64Q22 108 18 140Q17 150 22 154L39 156Q45 152 46 142L60 88L88 44Z',
      ],
      ['fabric', 'half', 'M100 36L82 40Q70 66 57 84L54 149Q54 158 59 161Q80 164 100 164'],
      ['stitch', 'pair', 'M79.5 38Q68 63 55.5 81'],
      ['seam', 'pair', 'M91 48L100 61'],
      [
        'drape',
        'pair',
        'M51 74Q42 98 40 122M59 90Q66 110 64 134M60 150Q70 157 84 157M22 138Q27 146 27 153',
      ],
      ...CREW_NECK,
      ['rib', 'pair', 'M24 161.5L37 163', 12],
    ],
  },
  hoodie: {
    layers: [
      ...SWEATER_BASE,
      ['fabric', 'half', 'M100 118H78Q77 134 67 141L70 156H100'],
      ['stitch', 'pair', 'M100 120.5H81Q79 136 70 143'],
      ...HOOD,
    ],
  },
  zipHoodie: {
    layers: [
      ...SWEATER_BASE,
      ['fabric', 'pair', 'M96 120H80Q78 135 67 142L69 157H96Z'],
      ['stitch', 'pair', 'M83 121Q81 137 69 145M96 60V118'],
      ['zipper', 'single', 'M100 58V176', 2],
      ...HOOD,
      ['steel', 'half', 'M100 62H98.5L97.5 73H100'],
    ],
  },
} satisfies Record<string, Illustration>;
