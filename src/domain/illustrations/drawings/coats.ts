import type { Illustration, Layer } from '../illustration';

const LONG_COAT_SLEEVES: Layer[] = [
  ['fabric', 'pair', 'M64 23Q54 26 51 41Q43 78 41 96L37 134L54 137Q57 98 71 62Z'],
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
      ['fabric', 'pair', 'M52 34Q41 37 37 53Q28 96 26 116L23 164L44 167Q47 120 62 80Z'],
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
      ['fabric', 'half', 'M100 7C82 7 72 20 71 38Q80 54 100 57'],
      [
        'corkSole',
        'half',
        'M100 14q-4 -2 -7 1q-5 -2 -8 2q-5 0 -7 4q-5 2 -4 7q-3 4 0 8q-1 5 3 7q1 5 6 6q3 5 8 4q4 4 9 2',
      ],
      ['inner', 'half', 'M100 23C90 23 83 26 83 32Q88 44 100 51'],
      [
        'drape',
        'pair',
        'M93 15Q93 19 95 21M85 17Q86 21 89 23M78 21Q79 25 83 27M74 28Q77 31 81 31M74 36Q78 38 82 36M77 43Q82 43 85 40M83 49Q87 48 89 45M91 53Q94 52 95 50',
        1,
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
      ['piping', 'pair', 'M22.5 106L100 158', 4],
      ['piping', 'pair', 'M25 98L100 148.5', 1.4],
      ['drape', 'pair', 'M62 52Q52 90 46 134M78 62Q74 108 76 154', 4.4],
      ['trim', 'half', 'M100 20Q87 20 81 22L77 40Q86 52 100 52'],
      ['inner', 'half', 'M100 20Q87 20 81 22Q88 30 100 30'],
      ['rib', 'pair', 'M81.5 34.5Q89 41 100 41', 17],
    ],
  },
  furCoat: {
    layers: [
      [
        'fabric',
        'pair',
        'M60 28q-11 1 -13 11q-7 5 -6 14q-6 7 -4 15q-6 7 -3 15q-5 8 -2 15q-5 8 -2 15q-4 8 -1 14q-1 9 7 10q6 5 12 2q8 1 9 -7L70 66Z',
      ],
      [
        'fabric',
        'half',
        'M100 20H84L60 28q-1 10 3 17q-3 10 0 18q-4 9 -2 18q-4 9 -2 18q-4 9 -2 18q-4 9 -2 18q-4 9 -1 18q-4 9 -1 17q-1 10 8 11q6 6 14 3q6 5 13 2q7 3 12 -1',
      ],
      ['seam', 'single', 'M100 76q3 10 0 18q3 10 0 18q3 10 0 18q3 10 0 18q3 10 0 18q2 10 0 19'],
      ['inner', 'half', 'M100 13Q92 13 86 14V44L100 72'],
      [
        'panel',
        'pair',
        'M88 12q-8 -2 -12 5q-8 2 -8 10q-5 6 -1 13q-1 8 6 12q1 8 9 10q2 8 9 9q3 7 9 8V66Q88 42 88 12Z',
      ],
      [
        'drape',
        'pair',
        'M70 74q-2 6 1 11M84 88q-2 6 1 11M68 102q-3 6 0 11M90 112q-2 6 1 11M77 122q-2 6 1 11M63 138q-2 6 1 11M88 144q-2 6 1 11M73 156q-2 6 1 11M90 168q-2 5 1 10M52 50q-4 5 -2 11M46 76q-4 5 -2 11M47 98q-4 5 -2 11M38 116q-3 5 -1 11M78 26q-2 6 1 11M80 44q0 6 5 10',
        2.2,
      ],
    ],
  },
  cape: {
    layers: [
      ['inner', 'half', 'M100 100H70V166H100'],
      [
        'fabric',
        'pair',
        'M100 34L82 29Q62 34 54 46C40 72 28 118 18 156Q34 168 54 168Q72 177 94 174Q100 130 100 92Z',
      ],
      ['drape', 'pair', 'M56 58Q42 110 36 164M66 70Q57 120 54 168M84 116Q82 146 80 173', 4],
      ['trim', 'pair', 'M71 96L75 96.5L71 132L67 131.5Z'],
      ['inner', 'half', 'M100 20Q91 20 85 21V32L100 44'],
      ['panel', 'pair', 'M85 20Q87 35 100 42Q94 54 83 53Q73 44 77 30Z'],
      ['chain', 'single', 'M92 62H108M92 76H108M92 90H108', 0.8],
      ['stud', 'pair', 'M91 62v14v14', 4.6],
    ],
  },
} satisfies Record<string, Illustration>;
