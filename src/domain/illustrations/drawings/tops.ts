import type { Illustration } from '../illustration';

export const TOPS = {
  tshirt: {
    layers: [
      ['inner', 'single', 'M80 30Q100 36 120 30L118 52H82Z'],
      [
        'fabric',
        'single',
        'M80 30Q100 56 120 30L148 40Q156 44 160 52L180 86L154 100L143 82L146 172Q100 178 54 172L57 82L46 100L20 86L40 52Q44 44 52 40Z',
      ],
      ['seam', 'single', 'M75 32Q100 64 125 32'],
      ['seam', 'pair', 'M50 41Q59 60 57 82'],
      ['stitch', 'pair', 'M23 81L48.5 95'],
      ['stitch', 'single', 'M54 166Q100 172 146 166'],
      ['fold', 'single', 'M66 96Q70 130 66 158'],
      ['fold', 'single', 'M136 110Q132 135 135 156'],
    ],
  },
} satisfies Record<string, Illustration>;
