import type { Illustration } from '../illustration';

export const BAGS = {
  tote: {
    layers: [
      ['strap', 'single', 'M76 80V58Q76 22 100 22Q124 22 124 58V80'],
      ['fabric', 'single', 'M38 72H162L152 170Q151 178 143 178H57Q49 178 48 170Z'],
      ['stitch', 'single', 'M39 79H161'],
      ['fabric', 'pair', 'M72 70H80V98L76 102L72 98Z'],
      ['fold', 'pair', 'M54 84L62 172'],
    ],
  },
} satisfies Record<string, Illustration>;
