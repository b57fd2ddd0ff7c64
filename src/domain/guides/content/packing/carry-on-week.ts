import type { GuideContent } from '../../guide';

export const CARRY_ON_WEEK_GUIDE: GuideContent = {
  title: 'A week in a carry-on',
  summary: 'Count down from five and leave the big suitcase at home.',
  coverGarment: ['suitcase', 'teal'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Overpacking comes from planning a separate outfit for every day and then adding spares. Pack a tiny capsule instead, in which everything goes with everything, and seven days will fit in a bag of about 40 liters.',
    },
    { type: 'heading', text: 'Five, four, three, two, one' },
    {
      type: 'checklist',
      entries: [
        'Five tops, including one that is dressy enough for dinner',
        'Four small extras, such as a scarf, a belt, a hat and sunglasses',
        'Three bottoms, or two and a dress',
        'Two pairs of shoes, both broken in',
        'One jacket, with a sweater if evenings will be cool',
      ],
    },
    {
      type: 'garments',
      caption: "Part of a week's bag, built around navy and tan.",
      garments: [
        ['tshirt', 'white'],
        ['longSleeveTee', 'cream', 'striped', 'navy'],
        ['shirt', 'lightBlue'],
        ['jeans', 'navy'],
        ['chinos', 'tan'],
        ['utilityJacket', 'olive'],
        ['sneaker', 'white'],
        ['loafer', 'brown'],
        ['suitcase', 'teal'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Those numbers include what you travel in, which should be the bulkiest shoes, the heaviest pants and the jacket. Five tops and three bottoms give 15 combinations, about twice what the week requires. Add sleepwear, plus underwear and socks for each day.',
    },
    { type: 'heading', text: 'Edit on the bed' },
    {
      type: 'paragraph',
      text: "Lay it all out before anything goes into the bag. Remove any bottom or layer that you can't picture wearing twice, and whatever is there for an event that isn't on the itinerary. Try to leave a fifth of the space empty, since clothes never pack as neatly on the way home.",
    },
    { type: 'heading', text: 'Check the rules' },
    {
      type: 'paragraph',
      text: 'Many US airlines allow 22 by 14 by 9 inches (56 by 36 by 23 cm), wheels included. Elsewhere the limit may be smaller, and some carriers cap the weight at 15 pounds (7 kg). Most airports still restrict liquids to containers of 3.4 ounces (100 ml). Confirm both with your airline, and keep power banks with you if the bag gets checked at the gate.',
    },
    {
      type: 'tip',
      text: 'For two or three weeks away, take exactly the same clothes and do laundry every sixth day.',
    },
  ],
};
