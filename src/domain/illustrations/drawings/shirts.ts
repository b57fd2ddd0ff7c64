import type { Illustration } from '../illustration';

export const SHIRTS = {
  shirt: {
    layers: [
      ['fabric', 'pair', 'M54 34Q42 38 38 54L20 150L40 154L60 80Z'],
      ['fabric', 'pair', 'M20.5 148L40 152L37.5 167L18 163Z'],
      [
        'fabric',
        'single',
        'M82 22H118L146 34Q141 58 142 80L145 168Q128 182 100 182Q72 182 55 168L58 80Q59 58 54 34Z',
      ],
      ['inner', 'single', 'M84 17Q100 13 116 17L118 24L100 44L82 24Z'],
      ['seam', 'single', 'M96 44V182M104 44V182'],
      ['fabric', 'pair', 'M84 17L100 42L86 55L75 27Z'],
      ['seam', 'single', 'M113 68H133V88L123 93L113 88Z'],
      ['button', 'single', 'M100 58'],
      ['button', 'single', 'M100 80'],
      ['button', 'single', 'M100 102'],
      ['button', 'single', 'M100 124'],
      ['button', 'single', 'M100 146'],
      ['button', 'single', 'M100 168'],
      ['fold', 'single', 'M68 100Q72 135 68 164'],
      ['fold', 'pair', 'M43 72L31 138'],
    ],
  },
} satisfies Record<string, Illustration>;
