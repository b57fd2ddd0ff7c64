import type { Illustration } from '../illustration';

export const SKIRTS = {
  pleatedSkirt: {
    layers: [
      ['fabric', 'single', 'M73 38H127Q140 80 160 164Q100 182 40 164Q60 80 73 38Z'],
      ['fabric', 'single', 'M74 27H126L127.5 39H72.5Z'],
      ['fold', 'single', 'M77.5 40L49 166'],
      ['fold', 'single', 'M82 40L59.2 168.16'],
      ['fold', 'single', 'M86.5 40L69.4 169.84'],
      ['fold', 'single', 'M91 40L79.6 171.04'],
      ['fold', 'single', 'M95.5 40L89.8 171.76'],
      ['fold', 'single', 'M100 40L100 172'],
      ['fold', 'single', 'M104.5 40L110.2 171.76'],
      ['fold', 'single', 'M109 40L120.4 171.04'],
      ['fold', 'single', 'M113.5 40L130.6 169.84'],
      ['fold', 'single', 'M118 40L140.8 168.16'],
      ['fold', 'single', 'M122.5 40L151 166'],
    ],
  },
} satisfies Record<string, Illustration>;
