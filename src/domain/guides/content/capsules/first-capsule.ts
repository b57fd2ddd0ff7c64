import type { GuideContent } from '../../guide';

export const FIRST_CAPSULE_GUIDE: GuideContent = {
  title: 'Your first capsule',
  summary: 'Choose 24 pieces from what you already own, in one afternoon.',
  coverGarment: ['trench', 'beige'],
  blocks: [
    {
      type: 'paragraph',
      text: 'A capsule is a small set of clothes that work together, worn for one stretch of the year. You almost certainly own one already. It is the group of things you reach for first, mixed in with everything you push aside to get to them.',
    },
    { type: 'heading', text: 'Start with your week' },
    {
      type: 'paragraph',
      text: 'Write down what a normal seven days asks of you. Four days at a desk, one at home and two outdoors call for different clothes than five shifts in a uniform. Give each activity roughly the share of the capsule that it has of your time.',
    },
    {
      type: 'steps',
      entries: [
        'Pull out everything you wore in the past two weeks, including what is in the laundry basket.',
        'Pick five bottoms that fit comfortably today. They set the colors and shapes for the rest.',
        'Add nine tops. Each one has to go with at least three of those bottoms.',
        'Add four layers, such as sweaters, cardigans or a blazer, and two coats or jackets.',
        'Finish with four pairs of shoes, one of which can cope with rain.',
      ],
    },
    {
      type: 'garments',
      caption: 'One corner of a capsule, where every top suits both bottoms.',
      garments: [
        ['tshirt', 'white'],
        ['shirt', 'lightBlue'],
        ['sweater', 'navy'],
        ['jeans', 'blue'],
        ['chinos', 'beige'],
        ['sneaker', 'white'],
      ],
    },
    { type: 'heading', text: 'What stays outside the count' },
    {
      type: 'paragraph',
      text: "Underwear, sleepwear, gym clothes and anything kept for weddings don't need a slot. If you live in dresses or jumpsuits, let each replace one top and one bottom. The total is only a starting point: people who do laundry twice a week can manage with 18 pieces, and a changeable climate may need 35.",
    },
    { type: 'heading', text: 'Try it for a month' },
    {
      type: 'paragraph',
      text: "Move the remaining clothes to the far end of the closet, and give nothing away yet. Whenever you miss a piece, bring it back and send out one you haven't touched. After four weeks of these trades, what is left reflects how you really dress.",
    },
    {
      type: 'tip',
      text: 'Create a capsule in the Plan tab with a target of 24, and it will show which categories are crowded.',
    },
  ],
};
