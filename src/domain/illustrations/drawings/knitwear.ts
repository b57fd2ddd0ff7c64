import type { Illustration } from '../illustration';

export const KNITWEAR = {
  sweater: {
    layers: [
      ['inner', 'single', 'M82 26Q100 30 118 26L116 46H84Z'],
      ['fabric', 'pair', 'M52 38Q38 44 33 64L18 140Q18 150 22 153L39 155Q45 150 46 142L60 86Z'],
      ['fabric', 'pair', 'M22 152L39 154L37 170L22 168Z'],
      ['fabric', 'single', 'M58 158H142L141 174H59Z'],
      [
        'fabric',
        'single',
        'M82 26Q100 48 118 26L148 38Q142 62 143 88L146 150Q146 159 141 161H59Q54 159 54 150L57 88Q58 62 52 38Z',
      ],
      ['seam', 'single', 'M75 29Q100 60 125 29'],
      [
        'fold',
        'single',
        'M63 162V173M67 162V173M71 162V173M75 162V173M79 162V173M83 162V173M87 162V173M91 162V173M95 162V173M99 162V173M103 162V173M107 162V173M111 162V173M115 162V173M119 162V173M123 162V173M127 162V173M131 162V173M135 162V173',
      ],
      ['fold', 'pair', 'M26 156V168M30 156V168M34 156V168'],
      ['fold', 'pair', 'M40 78Q32 110 29 140'],
    ],
  },
} satisfies Record<string, Illustration>;
