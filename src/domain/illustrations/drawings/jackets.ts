import type { Illustration, Layer } from '../illustration';

const STRAIGHT_SLEEVES: Layer[] = [
  ['fabric', 'pair', 'M52 37Q40 41 36 57Q26 98 24 118L20 166L40 169Q45 120 62 80Z'],
  ['drape', 'pair', 'M51 70Q43 94 41 114M26 112Q33 118 43 118M25 124Q31 127 38 126'],
];

const GATHERED_SLEEVES: Layer[] = [
  ['trim', 'pair', 'M21 152L39 154L37 168L22 166Z'],
  ['fabric', 'pair', 'M52 37Q37 42 31 62Q18 106 16 140Q16 151 21 155L39 157Q46 152 47 142L62 84Z'],
  [
    'drape',
    'pair',
    'M50 72Q41 96 40 118M21 112Q29 120 40 121M20 138Q26 146 26 154M40 138Q39 148 34 155',
  ],
];

const STAND_COLLAR: Layer[] = [
  ['trim', 'half', 'M100 15Q88 15 81 17L77 33Q86 44 100 45'],
  ['inner', 'half', 'M100 15Q88 15 81 17Q87 27 100 31'],
];

const BOMBER_BODY: Layer[] = [
  ['trim', 'half', 'M100 148H59L61 167Q80 169 100 169'],
  ['fabric', 'half', 'M100 29H80L51 37Q58 60 55 86Q50 120 53 142Q54 151 60 153Q80 156 100 156'],
  ['inner', 'half', 'M100 24Q90 24 83 25V36L100 54'],
  ['trim', 'pair', 'M83 24Q86 42 100 54Q80 49 75 31Z'],
  ['rib', 'pair', 'M62 160.5Q80 162.5 98 162.5M23.5 161L37 162.5', 11],
  ['trim', 'pair', 'M73 108L77 110L68 136L64 134Z'],
  ['drape', 'pair', 'M62 140Q64 148 68 153M80 140Q80 148 82 155M58 88Q64 100 62 118'],
];

/** Continues an outline from the armpit, (55, 90), to the center of the hem. */
const PUFFER_SIDE_PATH = 'Q49 104 54 118Q48 132 54 146Q49 162 56 173Q78 179 100 178';

const PUFFER_DETAILS: Layer[] = [
  [
    'drape',
    'pair',
    'M63 61Q78 66 100 64M55 88Q78 94 100 92M54 116Q78 122 100 120M54 144Q78 150 100 148M56 171Q78 176 100 175',
    5,
  ],
  [
    'sheen',
    'pair',
    'M66 73Q78 77 96 75M60 100Q78 105 96 103M59 128Q78 133 96 131M59 156Q78 161 96 159',
    8,
  ],
  ['seam', 'pair', 'M55 90Q78 96 100 94M54 118Q78 124 100 122M54 146Q78 152 100 150'],
  ['trim', 'half', 'M100 14Q86 14 79 17Q73 26 76 35Q86 45 100 45'],
  ['inner', 'half', 'M100 17Q89 17 83 19Q88 28 100 30'],
  ['zipper', 'single', 'M100 31V177', 1.8],
];

export const JACKETS = {
  denimJacket: {
    layers: [
      ...STRAIGHT_SLEEVES,
      ['fabric', 'half', 'M100 28H80L51 37Q58 60 56 84L59 150H100'],
      ['fabric', 'half', 'M100 149Q78 149 58.5 146L59 158Q78 161 100 161'],
      ['seam', 'pair', 'M55.5 64H95M95 48V161M21 156L41 159M71 82L75 148M83 82L80 148'],
      ['fabric', 'pair', 'M66 70H88V91L77 96L66 91Z'],
      ['fabric', 'pair', 'M65 67H89V75L77 81L65 75Z'],
      [
        'denimStitch',
        'pair',
        'M55 61H94M69.5 96L72.5 146M85 96L82.5 147M60 155.5Q78 158 94 158M21.5 153L41 156M68.5 81V89.5L77 93L85.5 89.5V81M65 114L66 136',
      ],
      ['inner', 'half', 'M100 21Q90 21 83 22V30L100 49'],
      ['panel', 'pair', 'M84 21Q87 37 100 47L81 58Q74 44 74 31Z'],
      ['stud', 'single', 'M100 60v23v23v23v26M77 74.5H123M35 163.5H165'],
    ],
  },
  bikerJacket: {
    layers: [
      ...STRAIGHT_SLEEVES,
      ['fabric', 'half', 'M100 28H80L51 37Q58 60 56 84Q61 120 58 160Q80 165 100 165'],
      ['sheen', 'pair', 'M44 50Q34 80 31 106M66 84Q70 110 67 140'],
      ['inner', 'half', 'M100 21Q90 21 83 22V44L100 76'],
      ['panel', 'single', 'M114 42L139 56L104 92L96 78Z'],
      ['panel', 'single', 'M86 42L59 58L114 102Q100 70 86 42Z'],
      ['panel', 'pair', 'M84 21L74 28L64 47L87 48Q84 34 84 21Z'],
      [
        'zipper',
        'single',
        'M114 102L108 150M68 132L80 114M134 132L123 114M122 90L136 83M30 146L28 166M170 146L172 166',
      ],
      ['trim', 'half', 'M100 154Q80 154 58.5 150L58 160Q80 165 100 165'],
      ['steel', 'single', 'M92 152H105V167H92ZM94.5 154.5V164.5H102.5V154.5Z'],
      ['pearl', 'pair', 'M70 43.5M68 58.5', 2.8],
    ],
  },
  bomberJacket: {
    layers: [
      ...GATHERED_SLEEVES,
      ...BOMBER_BODY,
      ['seam', 'single', 'M154 70L167 67L172 88L159 91Z'],
      ['zipper', 'single', 'M100 54V168M157.5 72L161.5 88', 1.8],
    ],
  },
  fleeceJacket: {
    layers: [
      ...GATHERED_SLEEVES,
      ['fabric', 'half', 'M100 28H80L51 37Q58 60 56 86Q53 130 56 170Q78 175 100 175'],
      ['panel', 'half', 'M100 28H80L51 37Q55 52 56 66H100'],
      ['inner', 'single', 'M112 74H133Q136 74 136 77V99Q136 102 133 102H112Z'],
      ['strap', 'pair', 'M57.5 169.5Q78 174 100 174M72 122L68 150', 3],
      ['drape', 'pair', 'M58 90Q65 108 62 132'],
      ...STAND_COLLAR,
      ['strap', 'pair', 'M100 15Q88 15 81 17Q87 27 99 31V175M22 166L37 168', 2],
      ['zipper', 'single', 'M100 31V175M116 78V98'],
    ],
  },
  utilityJacket: {
    layers: [
      ...STRAIGHT_SLEEVES,
      ['fabric', 'half', 'M100 27H80L51 37Q58 60 56 84L60 116L53 179Q76 184 100 184'],
      ['fabric', 'pair', 'M66 68H88V92Q77 96 66 92ZM62 136H88V166Q74 169 60 165Z'],
      [
        'panel',
        'pair',
        'M65 65H89V73L77 77L65 73ZM61 132H89V141L75 145L60.5 141ZM54 36L73 30L74.5 35L55.5 41Z',
      ],
      ['seam', 'pair', 'M94.5 48V184M59.5 112Q78 115 94 115M59.5 118Q78 121 94 121M21 157L41 160'],
      ['inner', 'half', 'M100 19Q90 19 84 20L83 30L100 48'],
      ['panel', 'pair', 'M84 19Q87 36 100 46L84 56Q76 44 75 29Z'],
      ['cord', 'pair', 'M91 118Q88 124 91 134', 1.2],
      ['button', 'single', 'M100 60v26v26v26v26M77 71.5H123M75 139H125', 4],
    ],
  },
  windbreaker: {
    layers: [
      ...GATHERED_SLEEVES,
      ['fabric', 'half', 'M100 12Q76 12 69 24Q66 32 72 38H100'],
      ['fabric', 'half', 'M100 28H80L51 37Q58 60 55 86Q51 130 54 158L58 168Q78 174 100 174'],
      ['trim', 'half', 'M100 84L56 64L55.5 82L100 103'],
      ['highlight', 'half', 'M100 84L56 64L55.5 82L100 103'],
      ['seam', 'pair', 'M75 120L67 146M56 163Q78 169 100 169'],
      ['drape', 'pair', 'M57 92Q65 108 62 130M64 152L66 165M82 152L83 168'],
      ...STAND_COLLAR,
      ['zipper', 'single', 'M100 31V173'],
      ['cord', 'pair', 'M89 38Q86 50 88 64', 1.2],
    ],
  },
  pufferJacket: {
    layers: [
      ['trim', 'pair', 'M20 158L38 161L36 171L21 169Z'],
      [
        'fabric',
        'pair',
        'M56 37Q36 40 33 62Q23 73 25 87Q17 99 20 112Q13 125 17 137Q12 152 19 162L38 165Q46 156 45 143L62 84Z',
      ],
      [
        'seam',
        'pair',
        'M33 62Q43 70 56 70M25 87Q37 95 53 95M20 112Q33 120 51 119M17 137Q30 145 45 143',
      ],
      ['sheen', 'pair', 'M32 73Q40 79 51 80M25 98Q35 104 48 105M21 123Q31 129 44 130', 6],
      ['fabric', 'half', `M100 28H79Q62 30 55 38Q53 50 57 62Q50 76 55 90${PUFFER_SIDE_PATH}`],
      ['seam', 'pair', 'M57 62Q78 68 100 66'],
      ...PUFFER_DETAILS,
    ],
  },
  pufferVest: {
    layers: [
      ['inner', 'pair', 'M61 37Q55 64 56 89H70V37Z'],
      ['fabric', 'half', `M100 28H79Q66 30 59 36C66 56 65 78 55 90${PUFFER_SIDE_PATH}`],
      ['seam', 'pair', 'M63 63.5Q80 68 100 66'],
      ['stitch', 'pair', 'M62 35C69 56 68 78 59 90'],
      ...PUFFER_DETAILS,
    ],
  },
  varsityJacket: {
    layers: [
      ['trim', 'pair', 'M21 152L39 154L37 168L22 166Z'],
      [
        'contrast',
        'pair',
        'M52 37Q38 42 32 62Q20 106 17 140Q17 151 21 155L39 157Q46 152 47 142L62 84Z',
      ],
      ...BOMBER_BODY,
      ['seam', 'single', 'M100 54V169'],
      [
        'piping',
        'pair',
        'M61 158Q80 160.5 93 160.5M61.5 162.5Q80 165 93 165M79.5 29Q83 44 95 51',
        1.3,
      ],
      [
        'contrast',
        'single',
        'M124 68l3.5 8l8.5 .7l-6.5 5.6l2 8.4l-7.5 -4.5l-7.5 4.5l2 -8.4l-6.5 -5.6l8.5 -.7Z',
      ],
      ['pearl', 'single', 'M103.5 64v24v24v24v26', 3.8],
    ],
  },
  quiltedJacket: {
    layers: [
      ...STRAIGHT_SLEEVES,
      [
        'fold',
        'pair',
        'M38 52L56 72L29 88L48 112L24 126L42 148M52 42L33 70L53 93L26 107L45 130L22 145L40 165',
      ],
      ['fabric', 'half', 'M100 29H80L51 37Q58 60 56 84L54 160Q55 174 72 175H100'],
      [
        'fold',
        'pair',
        'M74 29L100 59M54 46L100 99M56 88L100 139M55 127L96 174M100 59L55.5 109M100 99L54.5 149M100 139L68 174M82 39L56.5 67',
      ],
      ['inner', 'half', 'M100 29Q89 29 81 27Q84 46 100 52'],
      ['strap', 'pair', 'M100 29Q89 29 81 27Q84 46 100 52V175H72Q56 174 55 160', 3],
      ['panel', 'pair', 'M64 132L88 126V154Q88 160 82 160H70Q64 160 64 154Z'],
      ['stud', 'single', 'M100 60v25v25v25v25'],
    ],
  },
  choreJacket: {
    hasVerticalStripes: true,
    layers: [
      ...STRAIGHT_SLEEVES,
      ['fabric', 'half', 'M100 28H80L51 37Q58 60 56 84L54 172Q78 176 100 176'],
      [
        'fabric',
        'single',
        'M62 124H88V152Q88 156 84 156H66Q62 156 62 152ZM112 124H138V152Q138 156 134 156H116Q112 156 112 152ZM114 70H134V89Q134 93 130 93H118Q114 93 114 89Z',
      ],
      ['seam', 'single', 'M95 48V176M21 157L41 160M179 157L159 160'],
      [
        'stitch',
        'single',
        'M62 129H88M112 129H138M114 74.5H134M106 52V171M54.5 167Q100 175 145.5 167',
      ],
      ['drape', 'pair', 'M59 86Q66 102 65 120'],
      ['inner', 'half', 'M100 20Q90 20 84 21L83 30L100 49'],
      ['panel', 'pair', 'M84 20Q87 37 100 47L86 57Q81 59 79 53Q74 42 75 30Z'],
      ['button', 'single', 'M100.5 60v25v25v25v25', 5],
    ],
  },
} satisfies Record<string, Illustration>;
