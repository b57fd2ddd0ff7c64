import type { GuideContent } from '../../guide';

export const CARE_LABELS_GUIDE: GuideContent = {
  title: 'Read any care label',
  summary: 'Five shapes and three marks explain nearly every symbol.',
  coverGarment: ['blouse', 'pink'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Care symbols look like a secret code, but there are only five basic shapes, and they normally appear in the same order. Learn those and you can work out a label from almost any country.',
    },
    { type: 'careSymbols', caption: 'The five shapes, from left to right as on a label.' },
    { type: 'heading', text: 'What each shape tells you' },
    {
      type: 'definitions',
      entries: [
        [
          'Tub',
          'Washing. A number is the highest temperature in Celsius, and a hand means wash by hand.',
        ],
        [
          'Triangle',
          'Bleaching. Empty allows any kind, while two diagonal stripes allow oxygen bleach only.',
        ],
        [
          'Square',
          'Drying. A circle inside stands for the tumble dryer, and a horizontal line inside means dry flat.',
        ],
        ['Iron', 'Pressing. Crossed-out lines beneath it forbid steam.'],
        [
          'Circle',
          'Professional cleaning. P and F tell the cleaner which solvent to use, and W means wet cleaning.',
        ],
      ],
    },
    { type: 'heading', text: 'The marks that modify them' },
    {
      type: 'paragraph',
      text: "Dots stand for heat, so more dots permit a hotter iron or dryer. In an American tub symbol, one dot is 85°F (30°C), two are 105°F (40°C) and three are 120°F (50°C). Bars under a shape ask for gentleness: one for a mild or permanent press cycle, two for delicate. A cross through anything means don't.",
    },
    { type: 'heading', text: 'How strictly to obey' },
    {
      type: 'paragraph',
      text: 'A label gives the harshest treatment the garment should survive. Cooler and gentler is always allowed, and clothes last longer for it.',
    },
    {
      type: 'paragraph',
      text: 'Take "dry clean only" seriously for anything tailored, lined, pleated or beaded, since the inner layers shrink at different rates. Be wary with viscose too, which loses much of its strength when wet. A plain, unlined wool knit will often tolerate a cool hand wash, at your own risk. Dab a hidden seam with a wet white cloth first, and stop if color comes away.',
    },
    {
      type: 'tip',
      text: "Before cutting out a scratchy label, copy its instructions into the item's notes.",
    },
  ],
};
