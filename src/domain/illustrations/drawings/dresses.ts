import type { Illustration } from '../illustration';

export const DRESSES = {
  midiDress: {
    layers: [
      ['inner', 'single', 'M82 12Q100 22 118 12L116 46H84Z'],
      [
        'fabric',
        'single',
        'M78 78H122Q140 125 154 182Q140 192 126 188Q112 195 100 190Q88 195 74 188Q60 192 46 182Q60 125 78 78Z',
      ],
      [
        'fabric',
        'single',
        'M83 10L100 44L117 10L127 13Q125 34 131 46L122 78H78L69 46Q75 34 73 13Z',
      ],
      ['fabric', 'single', 'M77.5 75H122.5L123.5 82H76.5Z'],
      ['fold', 'pair', 'M88 84Q78 140 74 186'],
      ['fold', 'single', 'M100 84V188'],
      ['fold', 'pair', 'M86 54L88 74'],
    ],
  },
} satisfies Record<string, Illustration>;
