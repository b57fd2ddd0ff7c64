import type { GuideContent } from '../../guide';

export const BUSINESS_PACKING_GUIDE: GuideContent = {
  title: 'Three days on business',
  summary: 'One suit, one small bag and no hotel iron.',
  coverGarment: ['briefcase', 'brown'],
  blocks: [
    {
      type: 'paragraph',
      text: 'A short work trip has little slack in it. You may go from the airport straight into a meeting and from there to dinner, so each piece has to cover more than one setting and recover overnight.',
    },
    { type: 'heading', text: 'What to take' },
    {
      type: 'checklist',
      entries: [
        'One navy or charcoal suit, or a jacket with matching skirt or dress',
        'One contrasting pair of trousers or dark jeans',
        'Three shirts or blouses, and a fine sweater',
        'One pair of dress shoes that you can walk a mile in',
        'Underwear and socks for each day, with one spare set',
      ],
    },
    {
      type: 'garments',
      caption: 'The jacket works with its own trousers and with the second pair.',
      garments: [
        ['blazer', 'navy'],
        ['trousers', 'navy'],
        ['chinos', 'beige'],
        ['shirt', 'white'],
        ['vNeckSweater', 'gray'],
        ['oxford', 'brown'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Travel in the jacket and the contrasting trousers. Wear the full suit on the day that matters most, and go home in the sweater. To choose between two garments, squeeze a handful of each for ten seconds: wool and blends spring back, while linen and plain cotton stay crumpled.',
    },
    { type: 'heading', text: 'If the jacket has to be packed' },
    {
      type: 'steps',
      entries: [
        'Hold it facing you, with your hands inside the shoulders.',
        'Turn one shoulder inside out, leaving its sleeve hanging within.',
        'Nest the other shoulder into it, so the lining faces outward and the lapels line up.',
        'Fold it once over a rolled T-shirt, and place it on top of everything else.',
      ],
    },
    { type: 'heading', text: 'At the hotel' },
    {
      type: 'paragraph',
      text: "Hang tomorrow's clothes before you open your laptop. Wool relaxes after 15 minutes in a steamy bathroom, provided it then has the night to dry. If you do resort to the room's iron, run it over a towel first in case it spits rust.",
    },
    {
      type: 'paragraph',
      text: "Keep the meeting outfit in the cabin with you, even when you check a bag. Delayed luggage usually turns up the next day, which is too late for a nine o'clock start.",
    },
    { type: 'tip', text: 'Coil a belt inside a shirt collar to keep it from being flattened.' },
  ],
};
