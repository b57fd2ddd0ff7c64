import type { Illustration } from '../illustration';

export const JACKETS = {
  blazer: {
    layers: [
      ['fabric', 'pair', 'M50 32Q40 35 37 50L24 162L45 165L60 80Z'],
      ['inner', 'single', 'M82 18Q100 14 118 18L124 170H76Z'],
      [
        'fabric',
        'pair',
        'M82 19L50 32Q57 58 57 82Q60 108 58 122L53 176Q76 182 90 179Q98 172 100 146V106Z',
      ],
      ['fabric', 'pair', 'M83 17L73 25L68 46L77 49L69 57L100 112Q86 62 83 17Z'],
      ['seam', 'pair', 'M62 134L84 136V144L61.5 142Z'],
      ['seam', 'single', 'M124 74L138 72'],
      ['button', 'single', 'M103 120'],
      ['button', 'single', 'M103 139'],
      ['fold', 'pair', 'M44 66L35 148'],
    ],
  },
} satisfies Record<string, Illustration>;
