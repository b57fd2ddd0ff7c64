import type { GuideContent } from '../../guide';

export const PROPORTIONS_GUIDE: GuideContent = {
  title: 'Play with proportion',
  summary: 'Small changes of length and volume that transform an outfit.',
  coverGarment: ['wideLegPants', 'tan'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Sometimes the colors are right, everything fits, and the outfit still looks dull. The cause is usually proportion: where the horizontal lines fall, and how much room each piece takes up. Both can be changed in seconds.',
    },
    { type: 'heading', text: 'Think in thirds' },
    {
      type: 'paragraph',
      text: 'A long untucked top cuts the body into two equal halves, which tends to look boxy. An uneven split has more energy. Tuck that top into high-rise pants and you get one third above and two thirds below. A tunic or knee-length coat over narrow pants gives the same ratio upside down.',
    },
    {
      type: 'garments',
      caption: 'A short jacket over a long leg, with a solid shoe to anchor it.',
      garments: [
        ['bomberJacket', 'olive'],
        ['wideLegPants', 'cream'],
        ['loafer', 'black'],
      ],
    },
    { type: 'heading', text: 'Balance the volume' },
    {
      type: 'paragraph',
      text: 'Pairing one roomy piece with one closer piece is the dependable route: a big sweater with straight jeans, or a neat T-shirt with a full skirt or pleated trousers. Loose on loose also works when something shows where you are inside it, such as a belt, a bare wrist or an open neck.',
    },
    { type: 'heading', text: 'Four quick adjustments' },
    {
      type: 'definitions',
      entries: [
        [
          'Full tuck',
          'Tuck all the way around, then lift both arms to release an even inch of slack.',
        ],
        [
          'Front tuck',
          "Push in a hand's width of hem behind the button and let the sides fall. Thin fabrics do this best.",
        ],
        [
          'Sleeve roll',
          'Fold the cuff up to the elbow in one go, then roll the bottom edge over it, leaving the tip showing.',
        ],
        ['Pant cuff', 'Two turns of about an inch (2.5 cm) remove bunching and show off the shoe.'],
      ],
    },
    {
      type: 'paragraph',
      text: 'None of this is about correcting your body. These are ways to steer the eye, and you decide where it goes. Shoes that match your pants lengthen the line, while a contrasting belt stops it and marks the waist.',
    },
    {
      type: 'tip',
      text: "Take before and after photos with the phone upright at waist height. Shooting down from eye level shortens everyone's legs.",
    },
  ],
};
