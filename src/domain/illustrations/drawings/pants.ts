import type { Illustration, Layer } from '../illustration';

const WAISTBAND: Layer[] = [
  ['inner', 'half', 'M100 9Q84 9 70 10.5L73 19H100'],
  ['fabric', 'half', 'M100 14.5Q84 14.5 70 10.5L68.5 19.5Q84 23.5 100 23.5'],
  ['seam', 'pair', 'M80 12.5L79 24H82L83 13'],
];

const JEANS_DETAILS: Layer[] = [
  ['seam', 'single', 'M100 23V70'],
  ['seam', 'pair', 'M85 23Q83 38 65.5 38'],
  ['denimStitch', 'pair', 'M87.5 23Q85.5 40.5 65 40.5'],
  ['denimStitch', 'single', 'M108 24V49Q108 56 100 58'],
  ['drape', 'pair', 'M72 56Q84 58 95 64M73 67Q84 67 94 70', 1.8],
  ['sheen', 'pair', 'M79 44Q78 104 83 176', 11],
  ...WAISTBAND,
  ['stud', 'single', 'M101.5 19', 4.2],
];

const TAILORED_DETAILS: Layer[] = [
  ['seam', 'single', 'M100 23V72'],
  ['seam', 'pair', 'M76 22L64.5 48'],
  ['stitch', 'single', 'M107 24V51Q107 57 100 59'],
  ...WAISTBAND,
  ['button', 'single', 'M102 19'],
];

const DRAWSTRING_WAIST: Layer[] = [
  ['trim', 'half', 'M100 12Q84 12 72 10L70.5 22Q84 25 100 25'],
  ['rib', 'pair', 'M73 16.5Q84 18.5 100 18.5', 11],
  ['seam', 'pair', 'M75 29Q72 44 62 53M100 25V76'],
  ['cord', 'pair', 'M97 19Q92 32 94 47'],
];

export const PANTS = {
  jeans: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 19H69Q61 44 62 72Q64 104 66 128L66 189Q79 192 92 190Q94 130 100 70'],
      ['denimStitch', 'pair', 'M66 185Q79 188 92 186'],
      ['drape', 'pair', 'M95 84Q90 110 90 136M68 170Q78 176 90 174'],
      ...JEANS_DETAILS,
    ],
  },
  skinnyJeans: {
    hasVerticalStripes: true,
    layers: [
      [
        'fabric',
        'half',
        'M100 19H69Q61 42 63 66C65 92 71 110 71 128Q70 152 76 190Q83 192 90 190Q93 152 93 128L100 70',
      ],
      ['denimStitch', 'pair', 'M75.5 186H90'],
      ['drape', 'pair', 'M72 122Q82 127 92 124M73 131Q80 134 88 133M75 174Q82 179 90 177', 1.8],
      ...JEANS_DETAILS,
    ],
  },
  flaredJeans: {
    hasVerticalStripes: true,
    layers: [
      [
        'fabric',
        'half',
        'M100 19H69Q61 42 63 66C65 90 71 106 70 124Q67 156 54 187Q76 194 97 190Q93 152 94 124L100 70',
      ],
      ['denimStitch', 'pair', 'M56 183Q76 190 96.5 186'],
      ['drape', 'pair', 'M78 136Q75 164 69 187M87 146Q87 168 88 188'],
      ...JEANS_DETAILS,
    ],
  },
  trousers: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 19H69Q61 44 61 74L63 188L78 191L94 189L100 72'],
      ['fold', 'pair', 'M85 23Q80 50 79.5 80L78 191M91 24L90 44'],
      ['drape', 'pair', 'M82 44Q80 110 79.5 188M96 78Q92 100 92 124'],
      ...TAILORED_DETAILS,
    ],
  },
  wideLegPants: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 19H69Q62 44 59 76L47 187Q70 194 95 190L100 72'],
      ['fold', 'pair', 'M85 23L81 62M92 24L90 50'],
      ['drape', 'pair', 'M80 58Q72 130 66 190M91 96Q87 146 85 190', 4],
      ...TAILORED_DETAILS,
    ],
  },
  chinos: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 19H69Q60 44 61 72Q64 128 70 183H91Q94 126 100 72'],
      ['trim', 'pair', 'M68.5 180Q80 182 92 180.5L91.5 189Q80 191 69.5 189Z'],
      ['stitch', 'pair', 'M78.5 23L65 53'],
      [
        'drape',
        'pair',
        'M97 71Q86 68 78 60M94 86Q88 110 89 134M68 124Q75 130 84 130M71 168Q80 175 90 173',
      ],
      ...TAILORED_DETAILS,
    ],
  },
  cargoPants: {
    layers: [
      ['fabric', 'half', 'M100 19H69Q60 44 59 74Q58 130 62 189Q78 192 94 190L100 72'],
      ['fabric', 'pair', 'M57 82H79V110Q79 113 76 113H60Q57 113 57 110Z'],
      ['panel', 'pair', 'M56.5 78H80V87L68 90L56.5 87Z'],
      ['fold', 'pair', 'M66 90V113M70 90V113M60 128L72 130M60 138L72 137M96 130L87 131'],
      ['stitch', 'pair', 'M62 185Q78 188 94 186'],
      ['drape', 'pair', 'M95 82Q89 104 90 124M64 166Q76 175 91 172M97 71Q86 68 78 60'],
      ...TAILORED_DETAILS,
      ['button', 'pair', 'M68 84.5'],
    ],
  },
  joggers: {
    layers: [
      ['trim', 'pair', 'M72 174H90L89 191H74Z'],
      [
        'fabric',
        'half',
        'M100 20H71Q59 42 59 72Q61 126 67 168Q68 176 72 178H90Q94 174 94 166Q95 120 100 76',
      ],
      ['rib', 'pair', 'M75 184.5H89', 11],
      ...DRAWSTRING_WAIST,
      [
        'drape',
        'pair',
        'M97 75Q85 71 77 61M94 90Q87 116 89 140M68 158Q76 166 78 177M90 158Q86 168 86 177M84 26Q81 34 81 44',
      ],
    ],
  },
  leggings: {
    layers: [
      [
        'fabric',
        'half',
        'M100 24H74Q65 44 66 64C67 90 74 108 74 126C72 146 77 168 79 190Q85 192 90 190C90 168 94 148 92 126Q97 96 100 68',
      ],
      ['trim', 'half', 'M100 12Q86 12 76 9Q76 18 73 27Q86 31 100 31'],
      ['seam', 'single', 'M100 31V68'],
      ['stitch', 'pair', 'M79 186H90M78 30C68 62 80 100 79 126'],
      ['sheen', 'pair', 'M83 46Q81 80 85 114M83 134Q82 150 85 172', 7],
      ['drape', 'pair', 'M75 123Q83 127 91 124M79 177Q84 180 90 178', 1.6],
    ],
  },
  wideLegJeans: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 19H69Q61 44 60 72L52 188Q74 193 96 190L100 70'],
      ['denimStitch', 'pair', 'M52.5 184Q74 189 96 186'],
      ['drape', 'pair', 'M70 104Q67 148 64 187M91 92Q88 140 88 186', 3.2],
      ...JEANS_DETAILS,
    ],
  },
  drawstringPants: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 20H71Q61 42 60 74L56 188Q74 193 94 190L100 76'],
      ...DRAWSTRING_WAIST,
      ['drape', 'pair', 'M76 62Q70 124 70 188M93 90Q87 134 86 176', 3.4],
      ['stitch', 'pair', 'M56.5 183Q74 188 94 185'],
    ],
  },
  culottes: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 19H69Q60 44 56 76L41 164Q66 174 94 171L100 80'],
      ['fold', 'pair', 'M84 23L78 66M100 70V80'],
      ['drape', 'pair', 'M78 62Q69 120 63 169M90 94Q86 134 83 171', 4.6],
      ['stitch', 'pair', 'M42 159Q66 169 94 166'],
      ...TAILORED_DETAILS,
    ],
  },
} satisfies Record<string, Illustration>;
