import type { GuideContent } from '../../guide';

export const DRYING_GUIDE: GuideContent = {
  title: 'Dry without damage',
  summary: 'Avoid shrinking, stretching and that musty smell.',
  coverGarment: ['longSleeveTee', 'teal'],
  blocks: [
    {
      type: 'paragraph',
      text: 'More clothes are spoiled by drying than by washing. The last few minutes in a hot dryer, when the water has gone and the fabric itself heats up, are especially hard on elastic and prints. Air is slower and far kinder.',
    },
    { type: 'heading', text: 'Three ways to dry' },
    {
      type: 'definitions',
      entries: [
        [
          'Tumble',
          'Towels, sheets, cotton socks and sturdy basics. Use low or medium heat, and clear the lint filter every time. Anything that has been soaked with cooking oil, fuel or solvent can catch fire in a dryer, even after washing, so hang it outdoors.',
        ],
        ['Hang', 'Shirts, pants, woven dresses, sportswear, swimwear and anything printed.'],
        ['Lay flat', 'Sweaters, loose knits and lace, which stretch under their own wet weight.'],
      ],
    },
    { type: 'heading', text: 'Hang it well' },
    {
      type: 'steps',
      entries: [
        'Unload within half an hour of the cycle ending.',
        'Give each piece two sharp shakes, and smooth its collar and seams with your hands.',
        'Put shirts on rounded hangers, and fold T-shirts over the line at the underarms.',
        'Leave at least an inch (2.5 cm) between garments, with the thickest on the outside of the rack.',
      ],
    },
    {
      type: 'paragraph',
      text: 'Outdoors, sunshine brightens whites and fades everything else, so turn colors inside out or keep them in the shade.',
    },
    { type: 'heading', text: 'Drying indoors' },
    {
      type: 'paragraph',
      text: 'A spun load still holds roughly two quarts (two liters) of water, and all of it ends up in the room. Open a window or run an exhaust fan, and close the door to the rest of the home. Moving air helps more than warmth does: an ordinary fan aimed at the rack can cut hours from the wait.',
    },
    {
      type: 'paragraph',
      text: 'Aim to have everything dry within a day, before bacteria produce that sour smell. If it has already appeared, only rewashing will remove it. An extra spin gives heavy cottons a head start next time.',
    },
    {
      type: 'tip',
      text: 'Down jackets are the exception that does best in a machine. If the label agrees, tumble on low with two clean tennis balls until no clumps remain, which may take three hours.',
    },
  ],
};
