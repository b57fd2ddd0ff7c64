import type { GuideContent } from '../../guide';

export const BEACH_PACKING_GUIDE: GuideContent = {
  title: 'Pack for the beach',
  summary: 'Light clothes that handle sun, salt and dinner afterward.',
  coverGarment: ['strawBag', 'beige'],
  blocks: [
    {
      type: 'paragraph',
      text: 'At the coast you will spend most of the day in swimwear and a cover-up, and evening clothes get worn for only three hours at a time. That is why half of a typical beach suitcase comes home clean.',
    },
    { type: 'heading', text: 'Enough for five days' },
    {
      type: 'checklist',
      entries: [
        'Two swimsuits, so one can dry while you wear the other',
        'One long-sleeved shirt in linen or light cotton',
        'Three T-shirts or tanks, and one top for evenings',
        'Two pairs of shorts or skirts',
        'Loose pants or a long dress for restaurants and mosquitoes',
        'Waterproof sandals, and one pair of shoes for walking',
        'A brimmed hat, sunglasses and a thin sweater for the sea breeze',
      ],
    },
    {
      type: 'garments',
      caption: 'The white shirt is a cover-up at noon and dinner wear at eight.',
      garments: [
        ['shirt', 'white'],
        ['tankTop', 'teal'],
        ['shorts', 'beige'],
        ['drawstringPants', 'navy'],
        ['flipFlop', 'orange'],
        ['espadrille', 'cream'],
      ],
    },
    { type: 'heading', text: 'Do the sunscreen math' },
    {
      type: 'paragraph',
      text: 'An adult needs about one ounce (30 ml) to cover the body, reapplied every two hours and after swimming. At that rate a travel-size bottle lasts a single long beach day. Put a full-size one in a checked bag, and reduce the area you have to cover by swimming in a rash guard. Use SPF 30 or higher, labeled broad spectrum.',
    },
    { type: 'heading', text: 'Each evening' },
    {
      type: 'steps',
      entries: [
        'Rinse swimwear in cool fresh water, because salt, chlorine and lotion all degrade its stretch.',
        'Press it in a towel without twisting.',
        'Dry it in the shade, away from hot metal railings.',
        'Let sandy things dry before shaking them, when the grains fall off easily.',
      ],
    },
    {
      type: 'paragraph',
      text: 'Pack one swimsuit in your carry-on, as rooms are often not ready until midafternoon. Bring a watertight bag too, for the swim you will want on the last morning.',
    },
    {
      type: 'tip',
      text: 'To pack a straw hat, fill the crown with socks, lay it brim down in the case, and build up soft clothes around it.',
    },
  ],
};
