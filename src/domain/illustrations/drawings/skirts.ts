import type { Illustration, Layer } from '../illustration';
import { SHORT_DENIM_DETAILS } from './bottom-parts';

const WAISTBAND: Layer[] = [
  ['inner', 'half', 'M100 23Q84 23 72 25L75 33H100'],
  ['trim', 'half', 'M100 29Q84 29 72 25L70.5 35Q84 39 100 39'],
];

export const SKIRTS = {
  miniSkirt: {
    layers: [
      ['inner', 'half', 'M100 50Q80 50 64 52L56 144H100'],
      ['fabric', 'single', 'M62 62Q50 92 44 143Q100 157 156 143Q150 92 138 62Z'],
      ['trim', 'half', 'M100 57Q80 57 64 52L61.5 63Q80 68 100 68'],
      ['fold', 'pair', 'M81 67L78 92'],
      ['stitch', 'single', 'M45 138Q100 152 155 138'],
      ['drape', 'single', 'M67 92Q62 118 62 144M136 92Q141 116 141 142', 3.4],
    ],
  },
  denimSkirt: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'half', 'M100 56H58Q47 90 43 156Q70 164 100 164'],
      ['drape', 'pair', 'M61 92Q58 124 57 154M82 116Q81 138 80 158', 3],
      ['denimStitch', 'single', 'M43.5 151Q100 166 156.5 151M103 102V158'],
      ['seam', 'single', 'M100 60V164'],
      ...SHORT_DENIM_DETAILS,
    ],
  },
  pencilSkirt: {
    hasVerticalStripes: true,
    layers: [
      ['inner', 'half', 'M100 120H70V174H100'],
      [
        'fabric',
        'single',
        'M71 34C58 58 59 84 61 104L68 176Q90 180 113 178.5L117 138L120 178L132 176L139 104C141 84 142 58 129 34Z',
      ],
      ['fold', 'pair', 'M85 38Q79 66 80 96L83 138V178'],
      ['drape', 'single', 'M64 78Q68 120 74 160M136 78Q134 104 129 128'],
      ...WAISTBAND,
    ],
  },
  pleatedSkirt: {
    layers: [
      [
        'fabric',
        'half',
        'M100 35H71Q58 80 39 165L51 170L53 168.5L66 174L68 172L82 177L84 175L100 178',
      ],
      ['shade', 'pair', 'M75 37L51 170L56 170ZM82 38L66 174L71.5 173ZM90 39L82 177L88 176Z'],
      [
        'fold',
        'pair',
        'M75 37L51 170M82 38L66 174M90 39L82 177M78.5 38L60 171M86 39L76 174M95 39L93 176',
      ],
      ['fold', 'single', 'M100 39V178'],
      ...WAISTBAND,
    ],
  },
  aLineSkirt: {
    layers: [
      ['inner', 'half', 'M100 140H50L44 164Q70 174 100 172'],
      [
        'fabric',
        'half',
        'M100 35H71C58 68 46 116 33 159Q42 169 56 166Q66 177 82 172Q90 178 100 178',
      ],
      ['drape', 'pair', 'M76 56Q63 116 56 166M89 70Q84 126 82 172', 5],
      ['fold', 'pair', 'M63 120L56 166M84 132L82 172'],
      ['sheen', 'pair', 'M82 64Q73 120 69 168'],
      ...WAISTBAND,
    ],
  },
  maxiSkirt: {
    layers: [
      ['fabric', 'half', 'M100 126H60Q50 154 45 184Q54 191 65 188Q74 194 85 190Q92 194 100 193'],
      ['fabric', 'half', 'M100 68H70Q62 96 58 128Q78 135 100 135'],
      ['fabric', 'half', 'M100 17H79Q71 40 68 71Q84 76 100 76'],
      ['trim', 'half', 'M100 10Q88 10 79 8L78 18Q88 20 100 20'],
      ['rib', 'pair', 'M80 13.5Q88 15 100 15', 8],
      [
        'drape',
        'pair',
        'M85 21Q80 42 79 62M95 22Q93 38 93 52M76 75Q71 98 70 120M91 77Q88 96 88 114M70 133Q65 160 65 188M87 136Q84 164 85 190M62 132Q58 146 57 158',
      ],
    ],
  },
  wrapSkirt: {
    layers: [
      ['inner', 'half', 'M100 120H60L56 170H100'],
      ['fabric', 'single', 'M80 35H129Q143 76 151 168Q132 178 112 173Q92 150 84 110Z'],
      ['shade', 'single', 'M124 38Q128 116 100 156L94 146Z'],
      ['fabric', 'single', 'M71 35Q57 76 49 168Q64 177 80 175C108 150 122 96 123 35Z'],
      ['drape', 'single', 'M116 44Q88 74 68 150M118 58Q106 110 86 156M133 84Q138 130 136 170', 3.6],
      ...WAISTBAND,
      [
        'trim',
        'single',
        'M124 34Q120 60 124 88L130 82Q126 58 126 40Q133 60 143 74L146 66Q134 52 127 33Z',
      ],
      ['trim', 'single', 'M125 33Q110 22 107 31Q109 41 125 34Q141 39 143 29Q138 20 125 33Z'],
    ],
  },
  slipSkirt: {
    layers: [
      ['inner', 'half', 'M100 16Q84 16 75 18L78 26H100'],
      [
        'fabric',
        'half',
        'M100 22Q84 22 75 18C62 44 65 72 65 96Q63 140 52 178Q62 186 76 183Q88 189 100 187',
      ],
      ['trim', 'half', 'M100 22Q84 22 75 18L73.3 22Q84 26 100 26'],
      ['drape', 'single', 'M82 84Q81 138 76 183M114 70Q116 132 124 183M100 120Q101 156 99 186', 4],
      ['sheen', 'single', 'M80 36Q72 110 66 180M104 56Q108 124 111 184', 7],
    ],
  },
} satisfies Record<string, Illustration>;
