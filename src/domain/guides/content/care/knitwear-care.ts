import type { GuideContent } from '../../guide';

export const KNITWEAR_CARE_GUIDE: GuideContent = {
  title: 'Keep knitwear like new',
  summary: 'Wash, dry and de-pill wool and cashmere safely.',
  coverGarment: ['turtleneck', 'burgundy'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Wool fibers are covered in microscopic scales. Heat, moisture and rubbing together make those scales lock, and the sweater shrinks into felt for good. Careful washing is mostly a matter of keeping the water cool and the garment still.',
    },
    {
      type: 'paragraph',
      text: 'Worn over a T-shirt, a sweater can go five to ten wears between washes. A night over the back of a chair clears most smells.',
    },
    { type: 'heading', text: 'Wash by hand' },
    {
      type: 'steps',
      entries: [
        'Check that the label allows washing, then measure the chest and length, so you know what shape to restore.',
        'Fill a basin with water no warmer than 85°F (30°C) and mix in a teaspoon of wool detergent. Regular formulas often contain enzymes that digest protein, which is what wool is made of.',
        'Turn the sweater inside out, press it under, and leave it for ten minutes.',
        'Rinse twice at the same temperature, lifting the whole bundle from below.',
        'Roll it in a towel and lean on the roll. Never wring it.',
        'Lay it on a dry towel, pat it back to your measurements, and allow a day or two away from radiators.',
      ],
    },
    { type: 'heading', text: 'Deal with pills' },
    {
      type: 'paragraph',
      text: 'Those little balls form where short fibers work loose and tangle, typically under the arms and beneath a bag strap. They appear on fine cashmere as well as on ordinary wool, and they lessen after the first few removals. Spread the dry garment on a table and stroke it lightly in one direction with a sweater comb or fabric shaver. Plucking by hand draws out fresh fibers and starts the next crop.',
    },
    { type: 'heading', text: 'Fix a snag' },
    {
      type: 'paragraph',
      text: "Don't cut a pulled loop, because the knit will unravel into a hole. Stretch the fabric gently around it to take back some yarn, then poke what remains through to the inside with a blunt needle.",
    },
    {
      type: 'tip',
      text: 'Baggy wool cuffs often recover if you dampen them, squeeze the ribs together and let them dry flat.',
    },
  ],
};
