import type { GuideContent } from '../../guide';

export const MOTHS_GUIDE: GuideContent = {
  title: 'Keep moths out',
  summary: 'Spot them early, treat everything, and stop them from returning.',
  coverGarment: ['sweaterVest', 'tan'],
  blocks: [
    {
      type: 'paragraph',
      text: 'The moths that circle your lamp are innocent. Clothes moths are pale gold, about a quarter of an inch (6 mm) long, and avoid light. Their larvae do the eating, and they want animal fibers: wool, cashmere, silk, fur and feathers, preferably seasoned with sweat or food.',
    },
    { type: 'heading', text: 'Signs to look for' },
    {
      type: 'checklist',
      entries: [
        'Small irregular holes, often under collars or inside folds',
        'Patches of silky webbing, or tubes the size of a rice grain',
        'Gritty specks in the same color as the fabric',
        'Bald spots on a wool rug beneath furniture',
      ],
    },
    { type: 'heading', text: 'If you find them' },
    {
      type: 'steps',
      entries: [
        "Empty the whole closet, sealing the clothes in bags so that eggs aren't scattered through the house.",
        'Freeze delicate things in their bags at 0°F (-18°C) for at least a week, and two if they are bulky. Let them reach room temperature before opening.',
        'Wash sturdy fabrics at 120°F (50°C) or hotter for half an hour. Have tailoring dry cleaned, which kills every stage.',
        'Vacuum shelves, cracks, baseboards and carpet edges, then empty the vacuum outdoors.',
        'Inspect monthly for a year, because a few survivors can start over.',
      ],
    },
    { type: 'heading', text: 'What really prevents them' },
    {
      type: 'paragraph',
      text: 'Cleanliness and a physical barrier do most of the work. Put woolens away washed, in zippered bags or bins with tight lids. Clothes in regular use are seldom attacked, so shake out the ones at the back every month or so, and freeze secondhand knits before they join the rest.',
    },
    {
      type: 'paragraph',
      text: "Cedar and lavender may discourage adults from settling, but they won't end an infestation, and their scent fades. Mothballs are a pesticide. They work only inside airtight containers and are hazardous to children and pets, so follow the package exactly if you use them.",
    },
    {
      type: 'tip',
      text: 'Tiny holes at the front hem of cotton T-shirts are almost always caused by a jeans button rubbing against a countertop.',
    },
  ],
};
