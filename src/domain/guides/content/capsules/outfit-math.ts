import type { GuideContent } from '../../guide';

export const OUTFIT_MATH_GUIDE: GuideContent = {
  title: 'Nine pieces, 36 outfits',
  summary: 'Why a few compatible clothes go further than a full closet.',
  coverGarment: ['sweater', 'cream', 'striped', 'navy'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Clothes that go together multiply. Four tops and three bottoms make 12 pairs. Wear each pair alone, under a jacket or under a cardigan, and those nine garments give you 36 outfits before you have even chosen shoes.',
    },
    {
      type: 'garments',
      caption: 'Four tops, three bottoms and two layers.',
      garments: [
        ['tshirt', 'white'],
        ['shirt', 'lightBlue'],
        ['longSleeveTee', 'cream', 'striped', 'navy'],
        ['turtleneck', 'black'],
        ['jeans', 'blue'],
        ['trousers', 'charcoal'],
        ['chinos', 'olive'],
        ['blazer', 'navy'],
        ['cardigan', 'tan'],
      ],
    },
    { type: 'heading', text: 'Where the outfits go missing' },
    {
      type: 'paragraph',
      text: 'The math only holds when every piece suits every other. Suppose one of the four tops works with a single pair of pants. You lose two of the 12 pairs, and with them six of the 36 outfits. A large closet can feel empty for exactly this reason: it is full of things that have one partner each.',
    },
    { type: 'heading', text: 'Test your own nine' },
    {
      type: 'steps',
      entries: [
        'Draw a grid with your tops down the side and your bottoms across the top.',
        'Try on each of the 12 pairs. Mark a square only if you would leave the house in it.',
        'Look for a row or column with fewer than two marks, and swap that garment for another from your closet.',
        'Put both layers over each top, checking that the sleeves slide in and the collars lie flat.',
      ],
    },
    { type: 'heading', text: 'Which tenth piece helps most' },
    {
      type: 'definitions',
      entries: [
        ['A fifth top', 'Five tops, three bottoms and three ways to layer make 45 outfits.'],
        ['A fourth bottom', 'Four by four by three makes 48.'],
        ['A third layer', 'Four by three by four also makes 48.'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Growing the smallest group always adds the most combinations. Real life pulls the other way, because tops need washing sooner and are what other people remember. That is why most working capsules settle at about two tops for each bottom.',
    },
    {
      type: 'tip',
      text: 'Nobody loves all 36. Save the best ten as outfits and you have two working weeks without a repeat.',
    },
  ],
};
