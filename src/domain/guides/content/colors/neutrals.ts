import type { GuideContent } from '../../guide';

export const NEUTRALS_GUIDE: GuideContent = {
  title: 'Know your neutrals',
  summary: 'Find the quiet colors that hold your closet together.',
  coverGarment: ['woolCoat', 'tan'],
  blocks: [
    {
      type: 'paragraph',
      text: "A neutral is a color so low in intensity, or so familiar, that it doesn't compete with its neighbors. Black, white and gray are the strict examples. In clothing, navy, brown, beige, olive and blue denim do the same job.",
    },
    { type: 'heading', text: 'Two families' },
    {
      type: 'swatches',
      caption: 'Cool neutrals look crisp and lean toward blue.',
      colors: ['black', 'charcoal', 'navy', 'gray', 'white'],
    },
    {
      type: 'swatches',
      caption: 'Warm neutrals look soft and lean toward yellow.',
      colors: ['brown', 'olive', 'tan', 'beige', 'cream'],
    },
    {
      type: 'paragraph',
      text: 'Colors from one family rarely disagree. Crossing between them works too, provided the difference looks deliberate: navy with tan, charcoal with cream, olive with white. Trouble comes from near misses, like a cream shirt that seems merely yellowed beside bright white pants.',
    },
    { type: 'heading', text: 'Find your base' },
    {
      type: 'steps',
      entries: [
        'Lay your coats, pants, skirts and shoes on the bed in daylight. These are the pieces you repeat most.',
        'Sort them into piles by color. The largest dark pile is your base.',
        'Hold a white top and a cream one against that pile, then next to your face. The one you prefer is your light neutral.',
        'Choose a middle tone, such as gray, tan or faded denim, to connect the two.',
      ],
    },
    {
      type: 'paragraph',
      text: 'With one dark, one middle and one light, you can get dressed half asleep. Any brighter color you own then only has to agree with those three.',
    },
    { type: 'heading', text: 'Two old rules to ignore' },
    {
      type: 'paragraph',
      text: 'Black and navy are fine together if the navy is visibly blue or the textures differ, as with a navy wool sweater over black jeans. Black and brown are easiest when the brown is light or reddish. Think of a camel coat over black, or chestnut boots under it.',
    },
    {
      type: 'tip',
      text: 'Warm light bulbs make navy look black. To tell them apart, hold the garment against something you know is black, beside a window.',
    },
  ],
};
