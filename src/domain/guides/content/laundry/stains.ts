import type { GuideContent } from '../../guide';

export const STAINS_GUIDE: GuideContent = {
  title: 'First aid for stains',
  summary: 'What to do about coffee, oil, wine, blood and ink.',
  coverGarment: ['shortSleeveShirt', 'white'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Speed matters more than any product. A spill that would rinse out in the first five minutes may need an overnight soak by tomorrow, and after a trip through the dryer it may never leave.',
    },
    { type: 'heading', text: 'The usual routine' },
    {
      type: 'steps',
      entries: [
        'Lift off solids with the edge of a spoon.',
        'Blot with a white cloth, working from the rim toward the center. Rubbing spreads the mark and roughens the fabric.',
        'Run cold water through from the back, so the stain leaves the way it came in.',
        'Treat it as described below, trying the remedy on an inside seam first.',
        'Wash, air dry and inspect in daylight. Repeat if a shadow remains.',
      ],
    },
    { type: 'heading', text: 'Match the remedy' },
    {
      type: 'definitions',
      entries: [
        [
          'Coffee and tea',
          'Work in liquid detergent, wait ten minutes, and rinse with warm water.',
        ],
        [
          'Oil and grease',
          'Skip the rinse. Cover with cornstarch for 20 minutes, brush off, then massage in a drop of dish soap.',
        ],
        [
          'Wine and berries',
          'Soak in dissolved oxygen bleach for at least an hour. Avoid bar soap, which can set fruit stains.',
        ],
        [
          'Blood',
          'Use cold water only, since heat cooks the protein into the fibers. Follow with an enzyme detergent.',
        ],
        [
          'Ballpoint ink',
          'Lay the spot face down on paper towels and dab rubbing alcohol through it. Alcohol is flammable, so work away from flames and rinse it all out by hand before machine washing.',
        ],
        [
          'Yellow underarms',
          'Apply enzyme detergent, then soak overnight in oxygen bleach. Chlorine makes these marks darker.',
        ],
        ['Mud', 'Let it dry and brush away all you can before wetting it.'],
      ],
    },
    { type: 'heading', text: 'Know when to stop' },
    {
      type: 'paragraph',
      text: 'Enzymes and bleach damage silk and wool, and water can mark leather and suede. For those, blot, leave the rest alone, and tell a professional cleaner exactly what was spilled and when.',
    },
    {
      type: 'tip',
      text: 'Never combine chlorine bleach with vinegar, ammonia, alcohol or any other cleaner. The fumes are toxic, so rinse fully between attempts.',
    },
  ],
};
