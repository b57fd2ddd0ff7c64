import type { Illustration, Layer } from '../illustration';

const SUIT_BASE: Layer[] = [
  ['fabric', 'half', 'M100 84H77Q76 136 80 192L88 194L97 192L100 108'],
  ['drape', 'pair', 'M87 100Q87 146 88 193', 1.6],
  ['fabric', 'pair', 'M73 17Q67 18 65 28Q59 60 57 96L68 98L78 46Z'],
  ['lightSole', 'half', 'M100 6Q95 6 91 7L88 40L100 62'],
  ['fabric', 'pair', 'M91 9L72 17Q76 32 76 44Q78 58 77 68L73 101Q85 105 93 103Q99 98 100 82V58Z'],
  ['seam', 'pair', 'M78 79L90 80V84L77.5 83Z'],
  ['drape', 'pair', 'M72 36Q67 54 66 70', 1.8],
];

export const TAILORING = {
  suit: {
    hasVerticalStripes: true,
    layers: [
      ...SUIT_BASE,
      ['inner', 'half', 'M100 15H97.5L98.5 21L96 46L100 59'],
      ['lightSole', 'pair', 'M92 7Q94 12 100 15L95.5 20Z'],
      ['panel', 'pair', 'M92 7L86.5 11L83 24L88 26L83 30Q90 48 100 62Q93 34 92 7Z'],
      ['seam', 'single', 'M113 40L121 39'],
      ['button', 'single', 'M102 66v11', 3],
    ],
  },
  tuxedo: {
    hasVerticalStripes: true,
    layers: [
      ...SUIT_BASE,
      ['inner', 'pair', 'M92 7C78 18 82 46 100 66V58Q88 34 92 7Z'],
      ['trim', 'pair', 'M100 15L93.5 12V21L100 18Z'],
      ['lightSole', 'single', 'M115 39L118.5 34L122 38Z'],
      ['button', 'single', 'M100 27v8v8v27', 2.2],
    ],
  },
  blazer: {
    hasVerticalStripes: true,
    layers: [
      ['fabric', 'pair', 'M51 32Q41 34 38 50Q29 96 28 116L25 165L44 167Q47 120 62 80Z'],
      ['inner', 'half', 'M100 17Q90 17 83 18L76 170H100'],
      ['seam', 'single', 'M85 26Q100 23 115 26M100 25V108'],
      [
        'fabric',
        'pair',
        'M82 20L50 32Q57 58 57 82Q61 106 59 122L54 176Q74 182 88 179Q98 172 100 146V106Z',
      ],
      ['shade', 'pair', 'M69 57Q80 92 100 116V108Z'],
      ['panel', 'pair', 'M84 17L75 24L69 45L78 48L69 56Q82 88 100 111Q87 62 84 17Z'],
      ['fabric', 'pair', 'M62 134L85 136V142Q85 144 83 144L61.5 142Z'],
      ['seam', 'single', 'M124 74L139 72V76L122 78M78 48L87 44M122 48L113 44'],
      ['fold', 'pair', 'M73 92Q76 114 74 134'],
      ['drape', 'pair', 'M51 66Q44 92 43 116M60 90Q66 108 63 128'],
      ['button', 'single', 'M103 119v19', 4.8],
      ['button', 'pair', 'M30 150v4.5v4.5', 2.4],
    ],
  },
  waistcoat: {
    hasVerticalStripes: true,
    layers: [
      ['inner', 'half', 'M100 24Q90 24 82 21L66 29Q66 64 58 84L62 158H100'],
      ['seam', 'single', 'M84 29Q100 34 116 29M100 32V90'],
      [
        'fabric',
        'pair',
        'M82 21L64 28C68 54 67 76 55 87Q61 124 56 160L88 180L100 160V92Q85 60 82 21Z',
      ],
      ['trim', 'pair', 'M65 130L86 133V138L64.5 135Z'],
      ['fold', 'pair', 'M76 96V131M76 137V172'],
      ['seam', 'single', 'M115 91L133 88V92L115 95Z'],
      ['drape', 'pair', 'M60 92Q67 108 65 126'],
      ['button', 'single', 'M102.5 98v14v14v14v14', 4.4],
    ],
  },
} satisfies Record<string, Illustration>;
