import type { Illustration, Layer } from '../illustration';
import { SHIRT_COLLAR, SHORT_SLEEVES } from './top-parts';

const CUFFED_SLEEVES: Layer[] = [
  ['fabric', 'pair', 'M53 38Q42 42 38 57Q26 106 20 146L22 154L39 157L43 150L62 80Z'],
  ['panel', 'pair', 'M21.5 152L40 155.5L37.5 170L19 166.5Z'],
  ['drape', 'pair', 'M52 70Q44 94 41 116M29 132Q27 142 28 152M37 136Q34 144 34 153'],
  ['button', 'pair', 'M34 162', 2.6],
];

const SHIRT_BODY: Layer[] = [
  ['fabric', 'half', 'M100 27H80L52 38Q59 60 58 82Q60 124 55 168C68 170 74 183 100 183'],
  ['drape', 'single', 'M60 86Q71 108 69 138M140 100Q131 126 135 162M79 144Q80 160 77 174'],
  ['seam', 'pair', 'M95.5 46V183'],
];

const BISHOP_SLEEVES: Layer[] = [
  [
    'fabric',
    'pair',
    'M59 36Q45 35 41 52C35 82 20 116 18 138Q18 149 25 153L38 155Q47 150 49 136L66 76Z',
  ],
  ['trim', 'pair', 'M24.5 151L39 153.5L37.5 163L23 160.5Z'],
  ['drape', 'pair', 'M31 112Q24 134 28 150M42 110Q40 136 35 152M53 40Q47 50 47 64'],
];

export const SHIRTS = {
  shirt: {
    hasVerticalStripes: true,
    layers: [
      ...CUFFED_SLEEVES,
      ...SHIRT_BODY,
      ['seam', 'single', 'M113 70H133V89L123 93L113 89Z'],
      ['stitch', 'single', 'M113 74.5H133'],
      ['stitch', 'pair', 'M54 45L78 38'],
      ...SHIRT_COLLAR,
      ['pearl', 'single', 'M100 58v22v22v22v22v22', 3.2],
    ],
  },
  shortSleeveShirt: {
    hasVerticalStripes: true,
    layers: [
      ...SHORT_SLEEVES,
      ['fabric', 'half', 'M100 27H80L52 38Q59 60 57 82L55 174Q78 177 100 177'],
      ['drape', 'single', 'M59 86Q69 108 68 140M141 104Q132 132 135 166'],
      ['inner', 'half', 'M100 21Q91 21 84 23L86 42L100 68'],
      ['seam', 'single', 'M100 66L95.5 72V177M114 78H134V98Q124 102 114 98ZM87 30Q100 27 113 30'],
      ['panel', 'pair', 'M85 22Q87 44 100 66L78 54L83 47L71 46Q73 32 85 22Z'],
      ['stitch', 'pair', 'M55 169Q78 172 100 172M83 47L89 44'],
      ['pearl', 'single', 'M100 78v26v26v26', 3.6],
    ],
  },
  overshirt: {
    hasVerticalStripes: true,
    layers: [
      ...CUFFED_SLEEVES,
      ...SHIRT_BODY,
      ['seam', 'pair', 'M56 53Q68 54 76 60Q84 55 95 55'],
      ['fabric', 'pair', 'M66 74H88V97L77 101L66 97Z'],
      ['panel', 'pair', 'M65 71H89V79L77 84L65 79Z'],
      [
        'denimStitch',
        'pair',
        'M55.5 50.5Q68 51.5 76 57M56 164.5C69 167 75 179 95 179.5M68.5 84V95L77 98L85.5 95V84',
      ],
      ...SHIRT_COLLAR,
      ['button', 'single', 'M100 60v22v22v22v22v22M77 78H123'],
    ],
  },
  blouse: {
    hasVerticalStripes: true,
    layers: [
      ...BISHOP_SLEEVES,
      ['fabric', 'half', 'M100 28H84L58 36Q65 58 61 82Q65 122 56 166Q74 178 100 178'],
      ['drape', 'pair', 'M76 38Q73 60 76 84M72 112Q74 144 69 170M88 132Q89 156 87 176'],
      ['trim', 'half', 'M100 21Q91 21 86 19L83 30Q90 39 100 39'],
      ['inner', 'half', 'M100 21Q91 21 86 19Q88 31 100 31'],
      [
        'panel',
        'single',
        'M99 39Q88 62 85 88L95 83Q98 60 100 44Q103 70 107 92L116 96Q112 62 101 39Z',
      ],
      ['panel', 'pair', 'M99 38Q84 29 78 37Q75 47 82 52Q92 50 99 41Z'],
      ['drape', 'pair', 'M97 40Q89 40 83 44'],
      ['panel', 'half', 'M100 35Q96 35 96 37V43Q96 45 100 45'],
    ],
  },
  wrapTop: {
    layers: [
      ...BISHOP_SLEEVES,
      ['fabric', 'half', 'M100 126H69Q58 144 53 164Q64 172 76 168Q88 175 100 171'],
      ['inner', 'half', 'M100 31Q88 31 81 27L80 60L100 92'],
      ['fabric', 'single', 'M119 27L142 36Q135 58 139 82L131 128H74Q110 84 119 27Z'],
      ['fabric', 'single', 'M81 27L58 36Q65 58 61 82L69 128H131V122Q92 86 81 27Z'],
      [
        'drape',
        'single',
        'M72 66Q86 104 118 122M68 98Q82 116 102 123M80 136Q75 152 76 168M100 136V170',
      ],
      ['trim', 'half', 'M100 125Q82 125 68 123V132Q82 134 100 134'],
      [
        'trim',
        'single',
        'M125 129Q117 148 118 168L125 164Q124 146 126 133Q131 150 137 162L142 156Q135 142 127 128Z',
      ],
      [
        'trim',
        'single',
        'M126 128Q112 114 108 123Q108 134 126 129Q142 134 143 123Q139 115 126 128Z',
      ],
    ],
  },
  tunic: {
    layers: [
      ['fabric', 'pair', 'M65 26Q56 29 52 42L32 108Q42 116 55 116L72 64Z'],
      ['trim', 'pair', 'M34 101Q44 109 57.5 109L55 116Q42 116 32 108Z'],
      ['fabric', 'half', 'M100 20Q90 20 84 17L64 26Q70 46 68 66Q65 120 52 176Q74 185 100 185'],
      ['trim', 'half', 'M100 177Q74 177 54 168L52 176Q74 185 100 185'],
      ['trim', 'half', 'M100 20Q90 20 84 17L78 19.5Q80 36 91 41V68L100 75'],
      ['inner', 'half', 'M100 23Q91 23 85 20.5Q87 33 96 36L100 62'],
      ['stitch', 'pair', 'M81.5 20Q83 34 93.5 39V67L100 72'],
      ['drape', 'pair', 'M76 84Q75 128 68 168M90 110Q90 144 87 174M63 52Q56 76 50 100'],
    ],
  },
  kurta: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'pair', 'M69 23Q60 26 57 39L41 120L57 123L75 60Z'],
      ['inner', 'half', 'M100 126H70L64 187H100'],
      ['fabric', 'half', 'M100 16H87L68 23Q74 42 72 60L69 128L70 190Q85 192 100 192'],
      ['trim', 'half', 'M100 24H96V72L100 76'],
      ['inner', 'half', 'M100 9Q93 9 89 8V18L100 25'],
      ['trim', 'pair', 'M89 8Q91 18 98 19L100 27Q89 26 86 17Z'],
      ['trim', 'pair', 'M42.3 113L59 116L57 123L41 120Z'],
      ['seam', 'single', 'M109 48H122'],
      ['stitch', 'pair', 'M69 128H72L73 186Q86 188 100 188'],
      [
        'drape',
        'single',
        'M75 68Q82 96 80 130M124 84Q118 130 121 178M88 134Q89 160 87 182M66 50Q60 76 55 98M134 50Q140 76 145 98',
      ],
      ['stud', 'single', 'M100 34v11v11v11', 2.6],
    ],
  },
} satisfies Record<string, Illustration>;
