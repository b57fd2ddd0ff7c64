import type { GuideContent } from '../../guide';

export const THREE_COLORS_GUIDE: GuideContent = {
  title: 'Three colors are enough',
  summary: 'Use 60, 30 and 10 to balance any outfit.',
  coverGarment: ['choreJacket', 'navy'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Decorators divide a room into a main color, a supporting color and an accent, in shares of about 60, 30 and 10 percent. The same split works on a person. Unequal amounts tell the eye where to rest and what to notice, while three equal blocks can look like a flag.',
    },
    { type: 'heading', text: 'Assign the parts' },
    {
      type: 'definitions',
      entries: [
        [
          'Main, 60',
          'The largest area: a suit, a dress, a long coat, or pants and a jacket of similar color.',
        ],
        [
          'Support, 30',
          'Usually the shirt or sweater. It should be plainly lighter or darker than the main color.',
        ],
        [
          'Accent, 10',
          'Shoes, a bag, a tie, a hat or a scarf. This is the place for the boldest thing you own.',
        ],
      ],
    },
    { type: 'heading', text: 'Three to try' },
    {
      type: 'swatches',
      caption: 'Navy jacket and pants, cream knit, red scarf.',
      colors: ['navy', 'cream', 'red'],
    },
    {
      type: 'swatches',
      caption: 'Olive coat, black sweater and jeans, yellow hat.',
      colors: ['olive', 'black', 'yellow'],
    },
    {
      type: 'swatches',
      caption: 'Gray suit, light blue shirt, burgundy shoes.',
      colors: ['gray', 'lightBlue', 'burgundy'],
    },
    { type: 'heading', text: 'How to count' },
    {
      type: 'paragraph',
      text: "Be generous. Several shades of blue count as one color, and white soles, buttons and a watch don't count at all. A small print reads as whichever color you see from across the room. If you reach five and the mirror looks busy, change the piece whose color appears nowhere else.",
    },
    {
      type: 'paragraph',
      text: 'Remember that the shares shift when your coat comes off. Check the indoor version as well, since that is the one most people will see.',
    },
    { type: 'heading', text: 'Place the accent on purpose' },
    {
      type: 'paragraph',
      text: 'Attention goes to the brightest spot first. Near the collar, it draws people to your face, which helps on a video call. At the feet, it makes them take in the whole outfit. Repeating the accent once ties things together, but a third matching piece starts to resemble a uniform.',
    },
    {
      type: 'tip',
      text: 'Stuck for a trio? Borrow it from a patterned scarf or plaid shirt, where a designer has already done the balancing.',
    },
  ],
};
