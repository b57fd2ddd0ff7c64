import type { GuideContent } from '../../guide';

export const LEATHER_SHOES_GUIDE: GuideContent = {
  title: 'Look after leather shoes',
  summary: 'Fifteen minutes a month adds years to a pair.',
  coverGarment: ['oxford', 'brown'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Leather stays supple as long as it holds a little oil and not too much water. Most cracked shoes got that way through being soaked, dried too fast and never fed. The most useful habit takes no effort at all: rest each pair for 24 hours between wears.',
    },
    { type: 'heading', text: 'The monthly routine for smooth leather' },
    {
      type: 'steps',
      entries: [
        'Remove the laces and fill the shoes with shoe trees or crumpled paper.',
        'Brush off grit, especially in the creases and where the upper meets the sole.',
        'Wipe with a barely damp cloth and wait until the surface is dry.',
        'Rub a pea-sized dab of cream or conditioner into each section. Test on the heel first, since pale leather may darken.',
        'Leave for ten minutes, then brush briskly until the shine comes up.',
      ],
    },
    { type: 'heading', text: 'Suede is different' },
    {
      type: 'paragraph',
      text: 'Cream and wax flatten its nap permanently. Let mud dry completely, brush it away, and work on shiny patches with a clean white pencil eraser. Brushing once more, against the nap and then with it, will lift the fibers again.',
    },
    {
      type: 'garments',
      caption: 'Cream for smooth leather, a dry brush for suede, mild soap for sneakers.',
      garments: [
        ['chelseaBoot', 'black'],
        ['desertBoot', 'tan'],
        ['sneaker', 'white'],
      ],
    },
    { type: 'heading', text: 'After bad weather' },
    {
      type: 'definitions',
      entries: [
        [
          'Rain',
          'Stuff with plain paper, change it after an hour, and dry at room temperature. Lay leather-soled pairs on their sides.',
        ],
        [
          'Road salt',
          'Wipe the white marks that same day with one part white vinegar to two parts water. Follow with clean water, and condition once dry.',
        ],
      ],
    },
    { type: 'heading', text: 'Know when to see a cobbler' },
    {
      type: 'paragraph',
      text: 'Turn your shoes over now and then. A heel needs attention before its rubber layer wears through to the block above. If the center of the sole feels spongy under your thumb, it is close to a hole, and repairing it now protects the insole.',
    },
    {
      type: 'tip',
      text: 'Untie the laces and use a shoehorn. A crushed heel is one of the hardest things to put right.',
    },
  ],
};
