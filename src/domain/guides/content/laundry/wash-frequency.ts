import type { GuideContent } from '../../guide';

export const WASH_FREQUENCY_GUIDE: GuideContent = {
  title: 'How often to wash what',
  summary: 'Fewer washes mean brighter color and less work.',
  coverGarment: ['hoodie', 'gray'],
  blocks: [
    {
      type: 'paragraph',
      text: "The lint in a dryer filter used to be your clothes. Each cycle wears away some fiber and some dye, so washing a garment that isn't dirty only shortens its life. The useful question is how close it sits to your skin and how much you sweated in it.",
    },
    { type: 'heading', text: 'A starting point' },
    {
      type: 'definitions',
      entries: [
        ['Every wear', 'Underwear, socks, tights, swimwear and workout gear.'],
        ['1 to 2 wears', 'T-shirts, tank tops, shirts and close-fitting dresses.'],
        ['2 to 4 wears', 'Pajamas, bras, chinos, skirts and shorts.'],
        ['5 to 10 wears', 'Jeans, wool trousers, and sweaters or hoodies worn over another layer.'],
        ['Once or twice a season', 'Coats, blazers, suits, scarves and gloves.'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Hot weather, smoke, cooking and crowded commutes all lower these numbers. After caring for someone sick or spraying the garden, wash what you wore right away, in a load of its own. Pollen season calls for more washing too, if you have allergies. Fiber counts as well: polyester clings to body oils and smells quickly, whereas wool stays fresh for days.',
    },
    { type: 'heading', text: 'The evening check' },
    {
      type: 'steps',
      entries: [
        'Look at the collar, cuffs and front under a good light.',
        'Smell the underarms. If you hesitate, it goes in the basket.',
        'Sponge any small spot with cool water and a trace of soap.',
        'Hang the garment in moving air overnight before it returns to the closet.',
      ],
    },
    {
      type: 'garments',
      caption: 'One day, several days and most of a winter.',
      garments: [
        ['tshirt', 'olive'],
        ['chinos', 'beige'],
        ['woolCoat', 'charcoal'],
      ],
    },
    { type: 'heading', text: 'Give the in-between clothes a home' },
    {
      type: 'paragraph',
      text: "Worn-once things tend to pile up on a chair, where they crease until they need washing anyway. Set aside three hooks or a hand's width of the closet rod for them, and dress from there first. When the space is full, something has to be worn or laundered.",
    },
    {
      type: 'tip',
      text: 'A thin undershirt takes the sweat and deodorant, which can double the time that the layer above it stays clean.',
    },
  ],
};
