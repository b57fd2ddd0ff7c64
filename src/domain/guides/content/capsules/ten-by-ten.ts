import type { GuideContent } from '../../guide';

export const TEN_BY_TEN_GUIDE: GuideContent = {
  title: 'Ten items for ten days',
  summary: 'A short experiment that shows what you really like wearing.',
  coverGarment: ['denimJacket', 'blue'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Committing to a capsule for a whole season can feel drastic. Ten days is long enough to get past your usual combinations and short enough for the weather forecast to be some use. The challenge is simple: choose ten items and make a different outfit from them each morning.',
    },
    { type: 'heading', text: 'Pick the ten' },
    {
      type: 'paragraph',
      text: 'Check your calendar first, then take four tops, two bottoms, two layers and two pairs of shoes. Socks, belts, bags, jewelry and a winter coat are free. Make nine of the choices dependable, and use the last for something you like but seldom put on.',
    },
    {
      type: 'garments',
      caption: 'Six of a possible ten, with the orange overshirt as the wild card.',
      garments: [
        ['tshirt', 'gray'],
        ['overshirt', 'orange'],
        ['denimJacket', 'blue'],
        ['wideLegPants', 'cream'],
        ['jeans', 'black'],
        ['chelseaBoot', 'brown'],
      ],
    },
    { type: 'heading', text: 'How it tends to go' },
    {
      type: 'definitions',
      entries: [
        ['Days 1 to 3', 'You wear the obvious outfits and enjoy how fast mornings are.'],
        [
          'Days 4 to 6',
          'Boredom arrives, along with the need for one load of laundry. Wash the tops in the evening so they dry overnight.',
        ],
        [
          'Days 7 to 10',
          'With the easy answers used up, you start inventing. Most discoveries happen here.',
        ],
      ],
    },
    { type: 'heading', text: 'When you run out of ideas' },
    {
      type: 'checklist',
      entries: [
        'Wear a buttoned shirt open, as a light jacket',
        'Reverse the order of two layers',
        'Tuck in what you normally leave loose',
        'Put the dressier shoes with the most relaxed outfit',
        'Dress in a single color, or as near to it as you can',
      ],
    },
    { type: 'heading', text: 'Keep what you learned' },
    {
      type: 'paragraph',
      text: 'Each evening, log the outfit and ask whether you tugged at anything or forgot about your clothes entirely. Forgetting is the best result. On the last day, pick your three favorites and name what they share, perhaps a high waist, a soft collar or a dark base. That description is worth more than any list of essentials, because it came from you.',
    },
    {
      type: 'tip',
      text: 'Allow yourself one substitution. A heat wave or a blister teaches you nothing about style.',
    },
  ],
};
