import type { GuideContent } from '../../guide';

export const COLOR_WHEEL_GUIDE: GuideContent = {
  title: 'The color wheel, simplified',
  summary: 'Neighbors, opposites and how to wear them without shouting.',
  coverGarment: ['sweater', 'orange'],
  blocks: [
    {
      type: 'paragraph',
      text: "Picture a rainbow bent into a ring: red, orange, yellow, green, blue, purple and back to red. The distance between two colors on this painter's wheel predicts how they behave in an outfit. Close together is calm, and far apart is lively.",
    },
    { type: 'heading', text: 'Neighbors blend' },
    {
      type: 'paragraph',
      text: 'Adjacent colors share an ingredient, so the eye slides easily from one to the next. A green sweater over a light blue shirt works for this reason, and so does burgundy with rust. Make one of them clearly darker to keep the edges from blurring.',
    },
    {
      type: 'swatches',
      caption: 'Blue runs through all four of these neighbors.',
      colors: ['green', 'teal', 'blue', 'lightBlue'],
    },
    { type: 'heading', text: 'Opposites sharpen' },
    {
      type: 'paragraph',
      text: 'Blue faces orange, red faces green, and yellow faces purple. Each makes its partner look stronger, which is why sports teams love them. For daily wear, keep the pairing and turn down the volume by choosing darker, paler or dustier versions.',
    },
    {
      type: 'definitions',
      entries: [
        ['Blue and orange', 'Navy with tan or rust. Jeans with brown boots is the everyday case.'],
        ['Red and green', 'Burgundy with olive, or pale pink with forest green.'],
        ['Yellow and purple', 'Mustard with plum, or cream with lavender.'],
      ],
    },
    {
      type: 'swatches',
      caption: 'Two pairs of opposites, both muted.',
      colors: ['navy', 'tan', 'burgundy', 'olive'],
    },
    { type: 'heading', text: 'Rescue a clash' },
    {
      type: 'steps',
      entries: [
        'Change the amounts. Two strong colors fight in equal halves, so reduce one to a scarf, a cap or socks.',
        'Put a neutral between them, such as a white shirt or a wide dark belt.',
        'Compare their intensity. A neon next to a dusty shade makes the dusty one look dirty, so pair clear with clear and soft with soft.',
      ],
    },
    {
      type: 'tip',
      text: 'Brown is really dark orange, olive is dark yellow-green, and pink is light red. Trace any puzzling shade back to its parent and you can place it on the wheel.',
    },
  ],
};
