import type { GuideContent } from '../../guide';

export const ACCESSORY_STORAGE_GUIDE: GuideContent = {
  title: 'Shoes, bags and small things',
  summary: 'Help accessories hold their shape between outings.',
  coverGarment: ['handbag', 'tan'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Accessories spend most of their lives waiting, and that is when much of the harm is done. Leather remembers whatever position it was left in. It also needs some air, so cloth covers are better than plastic, and an old cotton pillowcase does the job perfectly.',
    },
    { type: 'heading', text: 'Shoes and boots' },
    {
      type: 'paragraph',
      text: 'Let a pair air overnight before shutting it away. Keep those in weekly use on an open shelf and box the others, with paper in the toes. Tall boots crack at the ankle if they flop over, so stand a rolled magazine in each leg.',
    },
    {
      type: 'paragraph',
      text: 'Foam soles made of polyurethane can crumble after years in a box, even when unworn. Flex any long-stored hiking boots or dress shoes well before the day you need them.',
    },
    { type: 'heading', text: 'Bags' },
    {
      type: 'steps',
      entries: [
        'Empty every pocket, since pens and hand gel leak.',
        'Fill the body loosely with a clean T-shirt or plain tissue. Newspaper leaves ink.',
        'Unclip the strap and tuck it inside, along with any chain that might dent the surface.',
        'Stand the bag on a shelf, clear of its neighbors. Hanging stretches the handles, and patent leather absorbs dye from whatever it touches.',
      ],
    },
    {
      type: 'garments',
      caption: 'Stuffed and upright is the rule for all three.',
      garments: [
        ['kneeBoot', 'brown'],
        ['handbag', 'burgundy'],
        ['briefcase', 'black'],
      ],
    },
    { type: 'heading', text: 'Everything else' },
    {
      type: 'definitions',
      entries: [
        ['Belts', 'Hang by the buckle, or coil loosely in a drawer.'],
        ['Ties and silk scarves', 'Undo every knot, then roll or drape them away from sunlight.'],
        ['Brimmed hats', 'Rest them upside down on the crown so the brim keeps its curve.'],
        [
          'Silver',
          'Seal each piece in a small airtight bag to slow tarnish, and keep rubber bands away.',
        ],
        [
          'Pearls',
          'Wipe after wearing, and lay them flat in a soft pouch apart from harder jewelry.',
        ],
      ],
    },
    {
      type: 'tip',
      text: "Thread a fine chain through a drinking straw and close the clasp. It can't tangle.",
    },
  ],
};
