import type { GuideContent } from '../../guide';

export const WASH_TEMPERATURES_GUIDE: GuideContent = {
  title: 'Sort it, then set the dial',
  summary: 'Which loads need heat, and which are better off cold.',
  coverGarment: ['tshirt', 'red'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Most of the energy a washing machine uses goes into heating water, and heat is also what fades and shrinks clothes. Modern detergents clean everyday dirt well without it. Make cool your usual setting and save the higher ones for loads with a reason.',
    },
    { type: 'heading', text: 'Choose a temperature' },
    {
      type: 'definitions',
      entries: [
        [
          'Cold, up to 85°F (30°C)',
          'Darks, brights, denim, sportswear, delicates and anything lightly worn.',
        ],
        [
          'Warm, 105°F (40°C)',
          'Underwear, socks, pale cottons, and clothes with oily marks or heavy sweat.',
        ],
        [
          'Hot, 140°F (60°C)',
          'Towels, sheets, cloth diapers and the laundry of someone who is ill, where the label permits.',
        ],
      ],
    },
    {
      type: 'paragraph',
      text: 'In winter, tap water can fall below 60°F (15°C), at which point powder dissolves poorly. Use the cool setting instead of tap cold during those months.',
    },
    { type: 'heading', text: 'Make three piles' },
    {
      type: 'paragraph',
      text: 'Separate whites, darks and the colors in between. If there is enough, divide again by weight, because zippers and heavy denim grind holes in thin jersey, and towels shed lint on everything. Strong reds and indigo should stay away from paler things for their first three or four washes.',
    },
    {
      type: 'garments',
      caption: 'Whites, colors and darks each get their own load.',
      garments: [
        ['tshirt', 'white'],
        ['polo', 'yellow'],
        ['hoodie', 'charcoal'],
      ],
    },
    { type: 'heading', text: 'Before you press start' },
    {
      type: 'checklist',
      entries: [
        'Pockets are empty and sleeves unrolled',
        'Zippers and hooks are closed, and shirt buttons are open',
        'Prints and dark garments are inside out',
        'Anything with straps or lace is in a mesh bag',
        'Your hand fits upright between the clothes and the top of the drum',
      ],
    },
    { type: 'heading', text: 'Go easy on detergent' },
    {
      type: 'paragraph',
      text: 'Around two tablespoons (30 ml) of concentrated liquid handles an average load in a high-efficiency machine, with a little more for hard water or real mud. Any excess stays in the fabric, where it feels stiff and traps odor. Leave out softener for towels and sportswear, as its coating stops them from absorbing moisture.',
    },
    {
      type: 'tip',
      text: 'Run the washer empty on its hottest cycle once a month. Leave its door ajar between loads, unless a small child or a pet could climb in.',
    },
  ],
};
