import type { GuideContent } from '../../guide';

export const BETWEEN_SEASONS_GUIDE: GuideContent = {
  title: 'Dress between seasons',
  summary: 'For days that start at 45°F and end up at 70°F.',
  coverGarment: ['quiltedJacket', 'green'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Spring and autumn can deliver two seasons between breakfast and lunch. A morning of 45°F (7°C) may become an afternoon of 70°F (21°C), and no single garment is comfortable in both. The answer is an outfit that comes apart gracefully.',
    },
    { type: 'heading', text: 'Build it backward' },
    {
      type: 'steps',
      entries: [
        'Read the hourly forecast for the times you will actually be outside.',
        'Dress for the warmest of them, in something that looks complete by itself.',
        'Add a layer that opens down the front, so you can let heat out by degrees.',
        'Cover the coldest hour with a light windproof jacket and a scarf.',
        'Take a bag with enough room for whatever comes off.',
      ],
    },
    {
      type: 'garments',
      caption: 'Noon, midmorning and the early train.',
      garments: [
        ['longSleeveTee', 'white', 'striped', 'navy'],
        ['cardigan', 'navy'],
        ['trench', 'beige'],
      ],
    },
    { type: 'heading', text: 'Stretch summer into autumn' },
    {
      type: 'paragraph',
      text: 'Light clothes can serve six more weeks with something warm beneath or beside them. Put a thin turtleneck under a sleeveless dress or a cotton shirt. Wear a camp shirt open over long sleeves. White jeans look right in cold months once they are joined by a heavy sweater and brown boots.',
    },
    { type: 'heading', text: 'Ease winter into spring' },
    {
      type: 'paragraph',
      text: 'Here the problem is reversed: you are tired of dark wool, but the air is still sharp. Keep the warmth and change the color, bringing forward your cream, pale gray and light blue knits. Trade the long coat for a vest or short jacket, and boots for loafers with good socks.',
    },
    {
      type: 'swatches',
      caption: 'Shades that look at home in either season.',
      colors: ['cream', 'lightBlue', 'olive', 'tan', 'navy'],
    },
    { type: 'heading', text: 'Plan for showers' },
    {
      type: 'paragraph',
      text: 'Changeable months are often wet ones. Leave suede and floor-skimming hems at home when rain is likely. If drops have stopped beading on your raincoat, wash it and, where the label allows, tumble it on low for 20 minutes to revive the water-repellent finish.',
    },
    {
      type: 'tip',
      text: 'Ankles, wrists and neck work like vents. Baring or covering them is often enough to save carrying another layer.',
    },
  ],
};
