import type { GuideContent } from '../../guide';

export const PACKING_AWAY_GUIDE: GuideContent = {
  title: 'Put clothes away for months',
  summary: 'Clean, dry, cool and dark is the whole secret.',
  coverGarment: ['pufferJacket', 'red'],
  blocks: [
    {
      type: 'paragraph',
      text: 'A shirt can go into a box looking spotless and come out with yellow patches. The culprits are traces of sweat, perfume and clear drinks, which oxidize slowly, the way a cut apple browns. Anything that has been worn even once needs cleaning before a long rest.',
    },
    { type: 'heading', text: 'Prepare each piece' },
    {
      type: 'checklist',
      entries: [
        'Wash without starch or softener, since residues attract insects and can discolor',
        'Wait an extra day after it feels dry, as seams and waistbands hold moisture',
        "Take off the dry cleaner's plastic, which traps humidity",
        'Remove pins, belts and brooches that could rust or leave dents',
        "Close zippers so their teeth can't snag a neighbor",
      ],
    },
    { type: 'heading', text: 'Match the container to the clothes' },
    {
      type: 'definitions',
      entries: [
        [
          'Cottons and knits',
          'Fold into a lidded plastic bin, heavy things lowest, and stop before you have to press down.',
        ],
        [
          'Tailoring and leather',
          'Hang on wide hangers in a cloth cover, closed all the way around if there is wool inside.',
        ],
        [
          'Down',
          'Leave it loose in a large cotton sack. Months in a vacuum bag can flatten the loft that keeps you warm.',
        ],
        [
          'Swimwear',
          'Rinse out all chlorine and salt, and lay it flat with any molded cups uncrushed.',
        ],
      ],
    },
    {
      type: 'paragraph',
      text: 'Cardboard is a last resort. It soaks up damp, shelters silverfish, and can stain pale fabric that rests against it.',
    },
    {
      type: 'garments',
      caption: 'Fold the knit, hang the coat and give the down some room.',
      garments: [
        ['turtleneck', 'gray'],
        ['peacoat', 'navy'],
        ['pufferJacket', 'olive'],
      ],
    },
    { type: 'heading', text: 'Choose the spot' },
    {
      type: 'paragraph',
      text: 'Clothes like the conditions that people do: a steady temperature below about 75°F (24°C), and humidity near 50 percent. Mildew becomes a risk above 60 percent. Attics get hot enough to ruin elastic, and basements and garages tend to be damp, so under a bed or on a high closet shelf is usually best.',
    },
    {
      type: 'paragraph',
      text: 'Halfway through the season, lift each lid and sniff. Mustiness caught early washes out.',
    },
    {
      type: 'tip',
      text: 'Pack the in-between pieces last. They will be on top when the weather first turns.',
    },
  ],
};
