import type { Illustration } from '../illustration';

export const COATS = {
  trench: {
    layers: [
      ['fabric', 'pair', 'M62 24Q52 27 49 42L36 134L54 137L68 66Z'],
      ['seam', 'pair', 'M38 120L56 123M37 126L55 129'],
      [
        'fabric',
        'single',
        'M86 13H114L138 24Q133 48 133 66L130 96L146 188Q100 196 54 188L70 96L67 66Q67 48 62 24Z',
      ],
      ['inner', 'single', 'M87 10Q100 7 113 10L100 48Z'],
      ['seam', 'single', 'M100 52L116 70L116 192'],
      ['fabric', 'pair', 'M87 9L77 17L73 32L83 33L74 42L100 62V46Q90 30 87 9Z'],
      ['fabric', 'single', 'M69 92H131V101H69Z'],
      ['fabric', 'single', 'M103 99L112 132L105 134L98 100Z'],
      ['leather', 'single', 'M94 90H106V103H94Z'],
      ['button', 'single', 'M88 72'],
      ['button', 'single', 'M111 72'],
      ['button', 'single', 'M88 84'],
      ['button', 'single', 'M111 84'],
      ['button', 'single', 'M88 116'],
      ['button', 'single', 'M111 116'],
      ['seam', 'pair', 'M76 114L71 136'],
      ['fold', 'single', 'M84 140L80 186'],
      ['fold', 'single', 'M126 140L131 184'],
    ],
  },
} satisfies Record<string, Illustration>;
