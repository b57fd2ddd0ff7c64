import type { GuideContent } from '../../guide';

export const SEASONAL_SWAP_GUIDE: GuideContent = {
  title: 'The twice-a-year swap',
  summary: 'Change your closet over in a single afternoon.',
  coverGarment: ['raincoat', 'yellow'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Rotating your clothes halves what you look through each morning. It also makes you handle every piece twice a year, which is the most painless way to notice what needs mending and what you have stopped wanting.',
    },
    { type: 'heading', text: 'Go by the thermometer' },
    {
      type: 'paragraph',
      text: 'The calendar is a poor guide. Bring out summer things once daytime highs have stayed above 65°F (18°C) for a couple of weeks, and winter things when they settle below 55°F (13°C). In the tropics, make the change between the wet and dry seasons instead.',
    },
    { type: 'heading', text: 'Out first, then in' },
    {
      type: 'steps',
      entries: [
        'Catch up on laundry the day before, so that nothing misses the move.',
        'Take out everything that belongs to the season now ending.',
        'Sort it into four piles: store, clean, repair and pass on. Be honest about whatever went unworn through the very weather it was made for.',
        'Vacuum the empty space and wipe the shelves, letting them dry fully.',
        'Unpack the incoming clothes and air them for a few hours.',
        'Try on the pants, the shoes and anything fitted before giving them a place.',
      ],
    },
    { type: 'heading', text: 'Leave a bridge' },
    {
      type: 'paragraph',
      text: 'Roughly a third of most wardrobes works all year and never needs to move. Jeans, T-shirts, cotton shirts and a light jacket stay put. Hold back one warm sweater in spring and one airy outfit in autumn as well, because the old season nearly always returns for a last weekend.',
    },
    {
      type: 'garments',
      caption: 'These stay in the closet all year.',
      garments: [
        ['tshirt', 'white'],
        ['denimJacket', 'blue'],
        ['chinos', 'olive'],
      ],
    },
    { type: 'heading', text: 'Enjoy the reunion' },
    {
      type: 'paragraph',
      text: 'Six months apart makes familiar clothes interesting again. Use that moment: put together three outfits that pair a returning piece with something you have been wearing lately, and plan them for the coming week.',
    },
    {
      type: 'tip',
      text: 'Set packed items to "In storage" in the app, and write which box they are in under notes.',
    },
  ],
};
