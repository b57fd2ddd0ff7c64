import type { GuideContent } from '../../guide';

export const HOT_WEATHER_GUIDE: GuideContent = {
  title: 'Stay cool in the heat',
  summary: 'Weave and cut matter more than bare skin.',
  coverGarment: ['drawstringPants', 'beige'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Your body sheds heat by evaporating sweat, and that requires air moving over the skin. Good summer clothes stay out of the way. A loose, long-sleeved linen shirt can feel cooler than a tight tank top, and it keeps the sun off too.',
    },
    { type: 'heading', text: 'Audit your fabrics' },
    {
      type: 'paragraph',
      text: 'Hold a garment up to the window, then try blowing through it. If light and breath pass easily, so will a breeze.',
    },
    {
      type: 'definitions',
      entries: [
        [
          'Linen',
          'Absorbs well, dries fast and stands away from the body. Wrinkles are part of the deal.',
        ],
        [
          'Light cotton',
          'Voile, seersucker and chambray breathe far better than heavy jersey or denim.',
        ],
        [
          'Viscose and lyocell',
          'Cool to the touch and fluid, though they can cling when it is humid.',
        ],
        ['Tropical wool', 'An open weave that stays sharp when you must wear a suit.'],
        [
          'Polyester',
          'Good as athletic mesh and stifling as a tight weave. Check the linings of dresses and jackets.',
        ],
      ],
    },
    {
      type: 'garments',
      caption: 'Open necks, wide legs and pale colors let heat escape.',
      garments: [
        ['shortSleeveShirt', 'lightBlue'],
        ['drawstringPants', 'cream'],
        ['sandal', 'tan'],
      ],
    },
    { type: 'heading', text: 'Think about color' },
    {
      type: 'paragraph',
      text: 'White and pastels reflect more sunshine, though in the shade color makes little difference. Sweat shows most on heather gray and middle blues, and least on white, black, navy and busy prints.',
    },
    {
      type: 'paragraph',
      text: 'There is one trade-off. Thin pale cloth lets through more ultraviolet light, and a white T-shirt may offer a protection factor of only about 7, or less when wet. For hours outdoors, wear a denser weave, sunscreen, and a hat with a three-inch (7.5 cm) brim.',
    },
    { type: 'heading', text: 'Small comforts' },
    {
      type: 'checklist',
      entries: [
        'Leave shirts untucked so that air can rise through them',
        'Carry a bag in your hand instead of on your back',
        'Wear your roomiest shoes, because feet swell by afternoon',
        'Keep a light layer for fierce air conditioning',
      ],
    },
    {
      type: 'tip',
      text: 'Let sunscreen dry for 15 minutes before dressing, and white collars will pick up fewer orange stains.',
    },
  ],
};
