import type { GuideContent } from '../../guide';

export const IRONING_GUIDE: GuideContent = {
  title: 'Ironing and steaming',
  summary: 'The right heat for each fabric, and a shirt in five minutes.',
  coverGarment: ['shirt', 'lightBlue', 'striped', 'white'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Heat and moisture loosen the bonds that hold a wrinkle, and the cloth sets in its new shape as it cools. Slightly damp fabric therefore needs half the effort, and anything you put on while still warm will crease again at once.',
    },
    { type: 'heading', text: 'Read the dots on the iron symbol' },
    {
      type: 'definitions',
      entries: [
        [
          'One dot',
          'About 230°F (110°C), for nylon, acrylic and fabrics with spandex. Skip the steam.',
        ],
        [
          'Two dots',
          'About 300°F (150°C), for wool, most polyester and sturdier silk. Work on the reverse side.',
        ],
        ['Three dots', 'About 390°F (200°C), for cotton and linen, with plenty of moisture.'],
      ],
    },
    {
      type: 'paragraph',
      text: 'For a blend, follow the most delicate fiber. Go through the pile from coolest to hottest, because an iron warms up much faster than it cools down.',
    },
    { type: 'heading', text: 'A shirt, in order' },
    {
      type: 'steps',
      entries: [
        'Collar: underside first, moving from the points to the middle.',
        'Cuffs: unbuttoned and flat, inside and then outside.',
        'Sleeves: line up the seam and smooth both layers by hand before pressing.',
        'Yoke: hook each shoulder over the narrow end of the board.',
        'Body: one front, the back, then the other front, steering around the buttons.',
        'Hang it with the top button closed for ten minutes.',
      ],
    },
    { type: 'heading', text: 'When steam is better' },
    {
      type: 'paragraph',
      text: "Steam relaxes fabric without flattening it, so it suits jackets, knits, velvet and anything gathered, though it can loosen pressed pleats. Hang the garment, hold the hem taut and move slowly downward, keeping your fingers out of the jet. Never steam clothes while wearing them, and don't steam leather or waxed cotton at all.",
    },
    {
      type: 'paragraph',
      text: 'Dark wool turns shiny under a bare iron. Lay a clean cotton dish towel on top, then press and lift instead of sliding.',
    },
    {
      type: 'tip',
      text: 'Look for marks before you start. Ironing over a stain, or over a shirt that has been worn, can make the discoloration permanent.',
    },
  ],
};
