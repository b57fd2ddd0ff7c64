import type { Illustration } from '../illustration';

export const SHOES = {
  sneaker: {
    layers: [
      ['inner', 'single', 'M30 72Q56 76 80 62L78 92H34Z'],
      [
        'fabric',
        'single',
        'M22 124Q18 96 26 72Q32 68 38 76Q54 92 70 76L76 60Q82 56 88 64Q112 92 150 100Q180 106 182 126Z',
      ],
      ['seam', 'single', 'M24 90Q44 94 48 124M146 99Q136 108 138 125M70 78Q96 104 128 108L134 95'],
      ['stitch', 'single', 'M68 84Q94 109 130 113'],
      ['seam', 'single', 'M86 82l8 -10'],
      ['seam', 'single', 'M97 88l8 -10'],
      ['seam', 'single', 'M108 94l8 -10'],
      ['seam', 'single', 'M119 100l8 -10'],
      ['lightSole', 'single', 'M19 122Q100 127 183 122Q187 132 180 140H23Q17 134 19 122Z'],
      ['stitch', 'single', 'M20 129Q100 134 183 129'],
    ],
  },
  chelseaBoot: {
    layers: [
      ['fabric', 'single', 'M44 30h8v16h-8Z'],
      [
        'fabric',
        'single',
        'M42 42Q70 48 98 40Q98 80 110 100Q130 118 160 124Q178 130 177 150H38Q32 126 42 100Q45 70 42 42Z',
      ],
      ['inner', 'single', 'M58 45Q70 46 82 44L80 92Q70 106 60 92Z'],
      ['fold', 'single', 'M112 108Q106 116 106 124'],
      ['darkSole', 'single', 'M36 148H179V157Q130 162 80 155V166H38Z'],
    ],
  },
} satisfies Record<string, Illustration>;
