import type { GuideContent } from '../../guide';

export const SMALL_CLOSETS_GUIDE: GuideContent = {
  title: 'More room in a small closet',
  summary: 'Rearrange the space you have so that everything is in reach.',
  coverGarment: ['pufferVest', 'yellow'],
  blocks: [
    {
      type: 'paragraph',
      text: 'A cramped closet usually has plenty of empty space in the wrong places: under the shirts, above the shelf and behind the door. Reclaiming it takes a tape measure and about two hours.',
    },
    { type: 'heading', text: 'Hang by length' },
    {
      type: 'paragraph',
      text: 'Move all the long garments to one end. Under the short ones you will uncover a clear space, about two feet (60 cm) high below a standard rod, that can take a shoe rack or a nightstand from another room.',
    },
    {
      type: 'definitions',
      entries: [
        ['Shirts and jackets', 'Need about 40 inches (100 cm) of height.'],
        ['Pants over a bar', 'Need about 30 inches (75 cm).'],
        ['Coats and dresses', 'Need 50 to 65 inches (125 to 165 cm).'],
      ],
    },
    {
      type: 'garments',
      caption: 'Long to short leaves one usable space underneath.',
      garments: [
        ['woolCoat', 'navy'],
        ['shirtDress', 'olive'],
        ['shirt', 'white'],
      ],
    },
    { type: 'heading', text: 'Give the best spots to daily clothes' },
    {
      type: 'paragraph',
      text: "Everything between your hips and your eyes is prime territory, and should hold only what you wear each week. Shoes and heavy boxes go low. Luggage, formal wear and the other season's things go up high, in labeled containers light enough to lift down safely.",
    },
    { type: 'heading', text: 'Find the hidden inches' },
    {
      type: 'checklist',
      entries: [
        'Remove empty hangers and keep them by the laundry basket',
        'Move thick knits and hoodies off the rod, where each takes the room of three shirts',
        'Set shoes heel to toe, which narrows every pair',
        'Hang belts, scarves and canvas totes on the inside of the door',
        'Fill suitcases with ski wear or spare bedding',
      ],
    },
    { type: 'heading', text: 'Respect the limit' },
    {
      type: 'paragraph',
      text: 'Allow roughly an inch (2.5 cm) of rod for a shirt, two for a jacket and three or four for a coat. A four-foot rod therefore holds about 30 shirts, five jackets and two coats. Beyond that, clothes crush each other and air stops circulating. You should be able to slide the hangers aside with one hand.',
    },
    {
      type: 'tip',
      text: 'Keep a fixed number of hangers. When none is free, it is time to choose something to pass on.',
    },
  ],
};
