import type { GuideContent } from '../../guide';

export const MOUNTAIN_PACKING_GUIDE: GuideContent = {
  title: 'Pack for the mountains',
  summary: 'Be ready for three seasons in a single day.',
  coverGarment: ['hikingBoot', 'brown'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Air cools by about 3.5°F for every 1,000 feet you climb (6.5°C per 1,000 meters). A pleasant 70°F (21°C) in the valley becomes 56°F (13°C) on a ridge 4,000 feet higher, before you count the wind. Pack for the summit forecast, whatever the town is promised.',
    },
    { type: 'heading', text: 'On your body' },
    {
      type: 'paragraph',
      text: 'Start in a wool or synthetic T-shirt, quick-drying pants and wool socks. Leave jeans and cotton hoodies at the cabin, because once wet they stay wet and draw heat from you. Footwear should have several long walks behind it, in the same socks you will use on the trail.',
    },
    { type: 'heading', text: 'In your daypack, even under a blue sky' },
    {
      type: 'checklist',
      entries: [
        'A waterproof jacket with a hood',
        'A fleece, and a padded jacket for rest stops',
        'A warm hat and light gloves',
        'Dry socks in a sealed bag',
        'Sunglasses and sunscreen, since ultraviolet light strengthens with altitude',
        'Water, food, a map, a headlamp and a first aid kit with blister dressings',
      ],
    },
    {
      type: 'garments',
      caption: 'One set of layers lasts the whole trip.',
      garments: [
        ['longSleeveTee', 'teal'],
        ['fleeceJacket', 'gray'],
        ['windbreaker', 'red'],
        ['cargoPants', 'olive'],
        ['hikingBoot', 'brown'],
        ['backpack', 'yellow'],
      ],
    },
    { type: 'heading', text: 'Keep one set dry' },
    {
      type: 'paragraph',
      text: 'For three or four days, two hiking tops and three pairs of socks are plenty. What matters is a separate outfit for evenings and sleep that never goes out in the rain. Change into it as soon as you stop for the night. On a mild morning, put the trail clothes back on even if they are a little damp. In real cold, wet layers risk hypothermia, so dry them first or head down.',
    },
    { type: 'heading', text: 'Load the pack' },
    {
      type: 'paragraph',
      text: "Line it with a strong trash bag. Put the things you won't need until evening at the bottom, heavy items close to the middle of your back, and rain gear at the very top. Tell someone your route and when to expect you.",
    },
    {
      type: 'tip',
      text: 'Put on the warm layer the moment you pause. Holding on to heat is much easier than getting it back.',
    },
  ],
};
