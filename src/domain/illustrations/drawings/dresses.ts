import type { Illustration, Layer } from '../illustration';

const FLARED_SKIRT: Layer[] = [
  ['fabric', 'half', 'M100 72H80C66 100 56 144 47 181Q57 190 70 186Q78 194 90 190Q95 192 100 192'],
  ['drape', 'pair', 'M85 82Q74 136 70 186M95 96Q91 146 90 190', 4],
  ['sheen', 'pair', 'M89 90Q82 140 80 186', 4],
];

const SHORT_SLEEVES: Layer[] = [
  ['fabric', 'pair', 'M72 18Q65 20 61 28L50 50Q57 57 68 58L79 42Z'],
  ['stitch', 'pair', 'M51.5 47Q59 54 70 55'],
];

const WAIST_TIE: Layer[] = [
  ['trim', 'half', 'M100 71Q88 71 79.5 69.5L78.5 76.5Q88 78 100 78'],
  [
    'trim',
    'single',
    'M113 74Q107 94 109 116L114 112Q112 94 114 80Q118 96 125 108L128 102Q120 90 115 73Z',
  ],
  ['trim', 'single', 'M114 73Q102 63 100 71Q101 79 114 74Q127 79 129 70Q125 63 114 73Z'],
];

const ROUND_NECK: Layer[] = [
  ['trim', 'half', 'M100 13Q92 13 87 11L83.5 12.5Q86 28 100 28'],
  ['inner', 'half', 'M100 16Q93 16 87.5 14Q90 24.5 100 24.5'],
];

export const DRESSES = {
  midiDress: {
    layers: [
      ['inner', 'half', 'M100 17Q90 17 84 11L84 48H100'],
      ...FLARED_SKIRT,
      ['fabric', 'half', 'M100 43Q89 29 84 10L74 13Q77 33 71 44Q75 58 80 72H100'],
      ['trim', 'half', 'M100 71Q88 71 79.5 69.5L78.5 77Q88 78.5 100 78.5'],
      ['fold', 'pair', 'M76 34Q87 46 88 70'],
    ],
  },
  miniDress: {
    layers: [
      ['inner', 'half', 'M100 33Q88 33 80 28V60H100'],
      ['fabric', 'pair', 'M72 29C56 24 45 42 47 58Q54 67 67 66L76 50Z'],
      ['trim', 'pair', 'M47 57Q55 64 68 63L67 68Q54 69 46.5 62Z'],
      ['fabric', 'half', 'M100 94H77Q58 124 45 162Q54 171 66 168Q76 176 88 172Q94 175 100 175'],
      ['fabric', 'half', 'M100 55Q90 55 82 53L80 27L70 29Q73 48 68 62Q72 80 77 96Q88 99 100 99'],
      ['fold', 'pair', 'M82 53Q81 76 87 98'],
      [
        'drape',
        'pair',
        'M81 102Q70 136 66 168M93 104Q89 140 88 172M66 33Q56 44 55 60M68 42Q63 52 63 62',
        3.4,
      ],
    ],
  },
  maxiDress: {
    layers: [
      ['inner', 'half', 'M100 13Q92 13 88 8V38H100'],
      ['fabric', 'half', 'M100 150H66Q59 168 56 188Q64 194 73 191Q81 196 90 193Q95 195 100 195'],
      ['fabric', 'half', 'M100 102H74Q67 126 64 152Q82 158 100 158'],
      ['fabric', 'half', 'M100 54H84Q75 78 72 104Q86 109 100 109'],
      ['fabric', 'half', 'M100 34Q91 23 88 6L81 8Q83 24 78 33L83 55H100'],
      ['trim', 'half', 'M100 53H82.5V59H100'],
      [
        'drape',
        'pair',
        'M88 61Q83 80 82 98M96 61V86M81 109Q76 128 76 146M93 110Q91 126 91 140M76 158Q72 174 73 191M91 159Q89 176 90 193M86 34Q87 44 90 52',
        2.2,
      ],
    ],
  },
  shirtDress: {
    hasVerticalStripes: true,
    layers: [
      ...SHORT_SLEEVES,
      ['fabric', 'half', 'M100 12H87L71 18Q76 34 74 48L80 73C70 98 64 144 59 184Q78 192 100 192'],
      ['drape', 'pair', 'M85 82Q76 134 75 186M82 54Q84 62 87 69', 3.2],
      ['inner', 'half', 'M100 6Q94 6 90 7L88 13L100 27'],
      ['seam', 'pair', 'M97 27V192M80 39H92V50L86 52L80 50Z'],
      ['panel', 'pair', 'M90 6.5Q91 18 100 25L90 34Q84 25 84 13Z'],
      ['pearl', 'single', 'M100 35v14v14v26v18v18v18v18', 2.6],
      ...WAIST_TIE,
    ],
  },
  wrapDress: {
    layers: [
      ['fabric', 'pair', 'M73 16Q63 19 58 30L47 52Q52 58 58 56Q63 62 70 58L79 40Z'],
      ['inner', 'half', 'M100 14Q91 14 86 10L82 74L66 184H100'],
      [
        'fabric',
        'single',
        'M114 10L128 16Q123 32 127 46L120 73C134 102 142 144 148 181Q130 192 110 187Q88 150 84 72Q108 46 114 10Z',
      ],
      [
        'fabric',
        'single',
        'M86 10L72 16Q77 32 73 46L80 73C66 102 58 144 52 181Q66 190 82 188C106 162 117 116 117 70Q92 48 86 10Z',
      ],
      [
        'drape',
        'single',
        'M108 82Q84 118 70 182M112 92Q104 136 88 170M126 112Q132 150 130 184M80 40Q90 60 106 68M67 30Q60 44 58 56M133 30Q140 44 142 56',
        3.2,
      ],
      ...WAIST_TIE,
    ],
  },
  slipDress: {
    layers: [
      ['strap', 'pair', 'M84 36L85 8L89 46', 1.1],
      ['inner', 'half', 'M100 45Q88 45 80 42V58H100'],
      [
        'fabric',
        'half',
        'M100 53Q90 46 84 33Q81 45 75 52C76 66 81 74 80 86C72 110 72 146 65 186Q74 192 85 189Q92 193 100 192',
      ],
      ['fold', 'pair', 'M77 63Q90 66 100 54'],
      ['drape', 'single', 'M88 118Q85 156 85 189M116 108Q116 150 121 188M81 88Q98 94 114 108', 3.2],
      ['sheen', 'single', 'M92 70Q84 110 77 180M106 106Q104 150 108 188'],
    ],
  },
  sheathDress: {
    hasVerticalStripes: true,
    layers: [
      ['inner', 'half', 'M100 15Q90 15 84 11V32H100'],
      [
        'fabric',
        'half',
        'M100 27Q87 27 84 11L72 14Q76 34 70 47C72 60 78 68 78 78C77 90 68 100 68 120L74 187Q87 190 100 190',
      ],
      ['fold', 'pair', 'M74 36C88 46 87 62 87 78Q81 110 85 189'],
      ['drape', 'pair', 'M73 108Q74 140 79 172'],
      ['trim', 'half', 'M100 76H78L77.5 81H100'],
      ['brass', 'half', 'M100 75H96V82H100'],
    ],
  },
  sweaterDress: {
    layers: [
      ['trim', 'pair', 'M44 116L56 118L54 132L43 130Z'],
      ['fabric', 'pair', 'M70 26Q60 30 56 44Q46 84 42 112L44 119L56 121L60 114L76 62Z'],
      ['trim', 'half', 'M100 174H71L72 189Q86 191 100 191'],
      ['fabric', 'half', 'M100 19H87L69 26Q75 46 73 62Q78 80 76 94Q67 126 70 176Q85 179 100 179'],
      ['trim', 'half', 'M100 8Q92 8 88 9L86 25Q92 30 100 30'],
      ['inner', 'half', 'M100 7Q92 7 88 9Q92 13 100 13'],
      ['rib', 'pair', 'M73 183Q86 185 100 185M45 125L55 126.5M88.5 20Q94 22.5 100 22.5', 11],
      [
        'drape',
        'single',
        'M77 88Q90 96 108 95M123 98Q114 104 100 105M78 118Q77 146 80 170M67 52Q59 76 56 98M133 52Q141 76 144 98',
      ],
    ],
  },
  sundress: {
    hasVerticalStripes: true,
    layers: [
      ['strap', 'pair', 'M83 44V16Q72 7 73 15Q76 19 83 16Q92 6 92 14Q90 18 83 16L77 26', 1.6],
      ['fabric', 'half', 'M100 156H54Q46 168 43 180Q51 188 61 185Q70 192 81 188Q90 193 100 191'],
      ['fabric', 'half', 'M100 74H79C64 96 57 130 51 159Q74 169 100 169'],
      ['fabric', 'half', 'M100 47Q92 38 83 39Q76 41 74 49L79 76Q90 78 100 78'],
      ['fold', 'pair', 'M76 58Q90 63 100 54M100 47V169'],
      [
        'drape',
        'pair',
        'M82 80Q70 116 67 158M92 81Q86 116 85 150M64 166L61 185M83 170L81 188M56 164L51 178M73 169L71 181M92 171V183',
        3,
      ],
      ['pearl', 'single', 'M100 58v12v18v18v18v18v18'],
    ],
  },
  tshirtDress: {
    layers: [
      ...SHORT_SLEEVES,
      ['fabric', 'half', 'M100 14Q92 14 86 12L71 18Q76 34 74 48Q73 112 62 180Q80 187 100 187'],
      ['stitch', 'pair', 'M63 176Q80 183 100 183'],
      ['seam', 'single', 'M107 40H119V51L113 54L107 51Z'],
      ['drape', 'single', 'M76 54Q84 84 80 122M123 66Q118 120 125 176M88 122Q88 154 84 180', 3],
      ...ROUND_NECK,
    ],
  },
  gown: {
    layers: [
      ['inner', 'half', 'M100 15Q90 15 83 13V28H100'],
      [
        'fabric',
        'half',
        'M100 52H85C62 76 48 136 31 182Q42 191 56 187Q68 196 83 191Q91 195 100 195',
      ],
      ['drape', 'pair', 'M87 60Q66 116 56 187M95 62Q85 126 83 191', 5.5],
      ['sheen', 'pair', 'M90 66Q75 124 69 188M80 70Q58 120 45 182'],
      ['fabric', 'half', 'M100 22Q94 10 85 11Q78 14 79 25L85 54H100'],
      ['drape', 'single', 'M118 20Q104 34 85 40M117 32Q104 43 87 48M82 20Q88 27 97 29', 1.8],
      ['trim', 'half', 'M100 52L84.5 50.5L84 57L100 59'],
      ['pearl', 'single', 'M92 54.5L96 55L100 55.5L104 55L108 54.5', 2.6],
    ],
  },
} satisfies Record<string, Illustration>;
