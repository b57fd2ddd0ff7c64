import type { GuideContent } from '../../guide';

export const DENIM_CARE_GUIDE: GuideContent = {
  title: 'Make jeans last',
  summary: 'Hold on to the color, the shape and the seat.',
  coverGarment: ['jeans', 'blue'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Indigo coats the outside of cotton yarn and leaves the core white. Every rub removes a little, which is how jeans develop their pale creases, and also why careless washing leaves them streaked.',
    },
    { type: 'heading', text: 'Wash them, just not often' },
    {
      type: 'paragraph',
      text: "About every ten wears is reasonable, or sooner if they smell or sag. Never washing is a mistake, since trapped grit and body oil weaken the fibers until they split along the folds. The freezer trick doesn't clean anything either: bacteria simply wake up again as the cloth warms.",
    },
    {
      type: 'steps',
      entries: [
        'Empty the pockets, close the zipper and turn the legs inside out.',
        'Wash with other dark things at 85°F (30°C) or cooler, using a liquid detergent without bleach.',
        'Choose a slow spin, because hard creases in the drum become permanent white lines.',
        'Take them out promptly, tug the seams straight, and hang them by the waistband in the shade.',
      ],
    },
    {
      type: 'garments',
      caption: 'The same cloth when new, after a year and after many.',
      garments: [
        ['jeans', 'navy'],
        ['jeans', 'blue'],
        ['jeans', 'lightBlue'],
      ],
    },
    { type: 'heading', text: 'Know which kind you have' },
    {
      type: 'definitions',
      entries: [
        ['All cotton', 'Tightens in the wash and relaxes after an hour of wear.'],
        [
          'Stretch',
          'Contains a few percent of spandex, which dryer heat breaks down. Ripples at the hips mean that it has failed.',
        ],
        [
          'Raw',
          'Has never been washed, so it bleeds heavily and may shrink. Launder it alone, and beware of pale sofas and bags.',
        ],
        ['Black', 'Shows fading soonest. Sponge off small marks to delay a full wash.'],
      ],
    },
    { type: 'heading', text: 'Catch wear early' },
    {
      type: 'paragraph',
      text: 'Every few months, hold the inner thighs and the seat up to a lamp. If pinpoints of light come through, the cloth is thinning. Darning or a soft patch on the inside is nearly invisible at this stage, and far simpler than closing a hole.',
    },
    {
      type: 'tip',
      text: 'Pull jeans up by the waistband. Belt loops are held by a few stitches and tear out the fabric behind them.',
    },
  ],
};
