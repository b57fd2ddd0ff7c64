import type { GuideContent } from '../../guide';

export const COLD_LAYERS_GUIDE: GuideContent = {
  title: 'Layer for real cold',
  summary: 'Three layers, three jobs, and no shivering at the bus stop.',
  coverGarment: ['parka', 'olive'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Clothing makes no heat of its own. It holds still air around a warm body, and it fails when wind blows that air away or moisture replaces it. Each layer in a winter outfit answers one part of the problem.',
    },
    { type: 'heading', text: 'The three jobs' },
    {
      type: 'definitions',
      entries: [
        [
          'Base: stay dry',
          'A snug top and leggings in merino, silk or polyester move sweat off your skin. Cotton stays wet and chills you.',
        ],
        ['Middle: trap air', 'Wool, fleece or light down, loose enough to keep its thickness.'],
        [
          'Outer: stop weather',
          'A tightly woven or waterproof coat that closes at the neck and wrists.',
        ],
      ],
    },
    {
      type: 'garments',
      caption: 'Base, middle and outer, each a little roomier than the last.',
      garments: [
        ['longSleeveTee', 'charcoal'],
        ['fleeceJacket', 'cream'],
        ['parka', 'navy'],
      ],
    },
    { type: 'heading', text: 'A rough scale for walking around town' },
    {
      type: 'definitions',
      entries: [
        ['50°F (10°C)', 'A shirt, a light sweater and a jacket.'],
        ['32°F (0°C)', 'A thick sweater, a wool or padded coat, a scarf and gloves.'],
        [
          '14°F (-10°C)',
          'A full base layer, a sweater, a long insulated coat, a hat, mittens and lined boots.',
        ],
      ],
    },
    {
      type: 'paragraph',
      text: 'Use the "feels like" figure in the forecast, because wind makes a large difference. Add a layer for standing still, and remove one for cycling or shoveling. Feeling slightly cool as you step outside is about right, since ten minutes of walking will warm you up.',
    },
    { type: 'heading', text: 'Close the gaps' },
    {
      type: 'paragraph',
      text: 'Three layers above the waist and one below is the usual mistake, and tights or long underwear fix it without visible bulk. Cover your ears and neck, and tuck in your base layer. Make sure you can wiggle your toes: a second pair of socks in a tight boot restricts circulation and leaves feet colder.',
    },
    {
      type: 'paragraph',
      text: 'Skin that turns numb, hard or waxy may be frostbitten. Get indoors, warm it gently without rubbing or direct heat, and call for medical help.',
    },
    {
      type: 'tip',
      text: 'A thin padded vest hides under a wool overcoat and slips into a bag when you reach a heated room.',
    },
  ],
};
