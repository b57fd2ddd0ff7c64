import type { Illustration, Layer } from '../illustration';

const LONG_COAT_SLEEVES: Layer[] = [
  ['fabric', 'pair', 'M64 23Q54 26 51 41Q43 78 41 96L37 134L54 137Q56 114 60 96L71 62Z'],
  ['drape', 'pair', 'M63 50Q56 74 54 96'],
];

const HOODED_COAT_BASE: Layer[] = [
  ['fabric', 'pair', 'M60 42Q49 46 45 60Q35 100 30 150L49 154L68 84Z'],
  ['seam', 'pair', 'M31 142L51 146'],
  ['fabric', 'half', 'M100 34H82L59 42Q65 62 63 82Q61 134 53 184Q76 191 100 191'],
  ['drape', 'pair', 'M58 70Q50 94 47 118M66 86Q70 100 68 114'],
  ['panel', 'half', 'M100 50H95V191H100'],
];

export const COATS = {
  trench: {
    hasVerticalStripes: true,
    layers: [
      ...LONG_COAT_SLEEVES,
      ['fabric', 'half', 'M100 14H86L63 23Q68 46 68 66L72 94Q60 138 54 187Q76 193 100 193'],
      ['inner', 'half', 'M100 8Q92 8 87 10L90 32L100 50'],
      ['seam', 'single', 'M100 56L116 68V192M66.5 54Q76 60 90 58'],
      [
        'drape',
        'single',
        'M84 104Q78 146 77 189M123 106Q129 146 130 188M96 140Q95 166 96 190M74 70Q76 82 80 90M126 70Q124 82 120 90',
        3.2,
      ],
      ['panel', 'pair', 'M87 9L78 16L73 31L83 32L74 41L100 63V47Q90 30 87 9Z'],
      [
        'trim',
        'pair',
        'M38 120L56.5 123L55.7 129L37.3 126ZM64 22L77 17.5L77.5 21.5L65.5 26ZM74 114L77.5 115L72 137L68.5 136Z',
      ],
      ['button', 'pair', 'M89 70v13v31v15', 4],
      ['trim', 'single', 'M103 98Q112 114 112 136L105 133Q105 114 98 99Z'],
      ['trim', 'half', 'M100 92Q84 92 71 90.5L70.5 99Q84 100.5 100 100.5'],
      ['leather', 'single', 'M93 90H107V102.5H93ZM96 93V99.5H104V93Z'],
    ],
  },
  woolCoat: {
    hasVerticalStripes: true,
    layers: [
      ...LONG_COAT_SLEEVES,
      ['fabric', 'half', 'M100 14H86L63 23Q68 46 67 66Q63 128 62 189Q80 193 100 193'],
      ['inner', 'half', 'M100 9Q92 9 87 10L88 44L100 80'],
      ['shade', 'pair', 'M74 43Q84 72 100 88V80Z'],
      ['seam', 'single', 'M100 82L95 90V193M89 17Q100 15 111 17'],
      ['panel', 'pair', 'M88 9L79 15L73 34L82 36L74 43Q85 67 100 83V76Q90 44 88 9Z'],
      ['fabric', 'pair', 'M68 118L87 119V127L67.5 126Z'],
      [
        'drape',
        'single',
        'M70 70Q75 92 72 114M130 70Q125 92 128 114M78 134Q78 162 75 188M120 134Q121 162 125 188',
      ],
      ['button', 'single', 'M101 94v20v20', 4.8],
    ],
  },
  peacoat: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'pair', 'M52 34Q41 37 37 53Q28 96 26 116L23 164L44 167Q46 138 50 118L62 80Z'],
      ['fabric', 'half', 'M100 24H80L51 34Q58 58 57 82Q58 130 52 178Q76 184 100 184'],
      ['inner', 'half', 'M100 15Q90 15 83 17L86 38L100 60'],
      ['seam', 'single', 'M100 72L121 88V183M24 152L45 155M176 152L155 155'],
      ['panel', 'pair', 'M88 40L66 53L100 80V58Z'],
      ['panel', 'pair', 'M84 15Q74 20 70 27L63 45L89 43Q84 30 84 15Z'],
      ['trim', 'pair', 'M68 118L72.5 119L68 148L63.5 147Z'],
      ['drape', 'pair', 'M51 68Q44 92 42 116M60 86Q66 100 64 114'],
      ['button', 'pair', 'M86 92v24v24', 6.4],
    ],
  },
  parka: {
    layers: [
      ...HOODED_COAT_BASE,
      ['fabric', 'pair', 'M65 138H88V166Q75 169 62 165Z'],
      ['panel', 'pair', 'M64 134H89V144H63Z'],
      ['seam', 'pair', 'M61.5 116Q78 119 95 119M61 121Q78 124 95 124M82 76L79 100H82L85 76Z'],
      [
        'lightSole',
        'half',
        'M100 6q-5 -3 -9 1q-6 -2 -9 4q-7 0 -7 7q-6 3 -4 9q-4 5 0 10q-1 7 5 9q2 6 9 6q4 5 9 3q3 3 6 2',
      ],
      ['inner', 'half', 'M100 17C88 17 82 24 83 33Q87 46 100 51'],
      [
        'drape',
        'pair',
        'M92 9L94 15M83 13L87 19M76 21L82 25M73 32L80 32M77 43L83 40M87 50L90 46',
        1.4,
      ],
      ['cord', 'pair', 'M92 122Q89 128 91 137', 1.2],
      ['stud', 'single', 'M100 68v22v22v30v26M76 139.5H124', 3.2],
    ],
  },
  raincoat: {
    layers: [
      ...HOODED_COAT_BASE,
      ['panel', 'pair', 'M65 132L87 135L86 144L63.5 141Z'],
      ['stitch', 'pair', 'M65 143L63 164L84 167L85.5 145M54 179Q76 186 95 186'],
      ['seam', 'pair', 'M63.5 78Q80 83 95 82'],
      ['sheen', 'pair', 'M78 88Q77 108 74 128M50 58Q41 92 37 130'],
      ['fabric', 'half', 'M100 6C84 6 76 20 75 36Q80 52 100 57'],
      ['inner', 'half', 'M100 16C89 16 84 26 84 36Q89 47 100 52'],
      ['cord', 'pair', 'M89 50Q86 62 88 74', 1.3],
      ['pearl', 'single', 'M100 66v26v26v26v26', 3.8],
    ],
  },
  poncho: {
    layers: [
      ['strap', 'pair', `M17 116${'v11m6.8 -6.5'.repeat(12)}v11`, 1.4],
      ['fabric', 'half', 'M100 32H82Q62 38 52 50Q30 82 14 116L100 174'],
      ['piping', 'pair', 'M21 105L100 158', 4],
      ['piping', 'pair', 'M24 97.5L100 148.5', 1.4],
      ['drape', 'pair', 'M62 52Q52 90 46 134M78 62Q74 108 76 154', 4.4],
      ['trim', 'half', 'M100 20Q87 20 81 22L77 40Q86 52 100 52'],
      ['inner', 'half', 'M100 20Q87 20 81 22Q88 30 100 30'],
      ['rib', 'pair', 'M81.5 34.5Q89 41 100 41', 17],
    ],
  },
} satisfies Record<string, Illustration>;
