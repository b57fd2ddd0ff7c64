import type { GuideContent } from '../../guide';

export const MIXING_PATTERNS_GUIDE: GuideContent = {
  title: 'Mixing patterns',
  summary: 'Stripes, checks and florals get along when scale and color agree.',
  coverGarment: ['overshirt', 'green', 'checked', 'navy'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Two patterns clash when they ask for the same kind of attention. Give them different sizes and one color in common, and they begin to look as though they were made for each other.',
    },
    { type: 'heading', text: 'Three decisions' },
    {
      type: 'steps',
      entries: [
        'Choose the lead. This is the larger or more colorful pattern, and the one you most want seen.',
        'Find a second whose repeat is half the size or smaller. A wide plaid takes a pinstripe, and a big floral takes a tiny dot.',
        'Confirm that they share a color, then use that color, or a neutral, for every plain piece in the outfit.',
      ],
    },
    {
      type: 'garments',
      caption: 'Navy links a stripe, a check and plain pants.',
      garments: [
        ['longSleeveTee', 'white', 'striped', 'navy'],
        ['overshirt', 'green', 'checked', 'navy'],
        ['chinos', 'navy'],
      ],
    },
    {
      type: 'swatches',
      caption: 'The whole outfit uses only these colors.',
      colors: ['navy', 'green', 'white'],
    },
    { type: 'heading', text: 'Pairs that seldom fail' },
    {
      type: 'definitions',
      entries: [
        [
          'Stripe and floral',
          'Straight lines steady the curves. A two-color sailor stripe behaves almost like a solid.',
        ],
        ['Check and dot', 'Try a windowpane jacket with a finely dotted tie, blouse or scarf.'],
        ['Stripe and stripe', 'Keep the colors alike and make one stripe at least twice as wide.'],
        [
          'Tweed and anything',
          'Herringbone and other small weaves melt into texture from a few steps away.',
        ],
      ],
    },
    { type: 'heading', text: 'Check from a distance' },
    {
      type: 'paragraph',
      text: 'Stand about ten feet (three meters) from the mirror, which is how others see you. One pattern should still be distinct while the other softens. If both vibrate, put something solid between them, or cover most of one with a sweater so that only its collar and cuffs show.',
    },
    {
      type: 'paragraph',
      text: 'Backgrounds matter more than people expect. Prints on a white ground suit each other, as do prints on cream, but one of each can look accidental.',
    },
    {
      type: 'tip',
      text: 'Start at the ankles. Patterned socks under checked pants let you test a combination that hardly anyone else will notice.',
    },
  ],
};
