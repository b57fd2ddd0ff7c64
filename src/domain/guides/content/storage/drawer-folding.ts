import type { GuideContent } from '../../guide';

export const DRAWER_FOLDING_GUIDE: GuideContent = {
  title: 'Drawers that stay tidy',
  summary: 'Stand clothes upright and see everything at once.',
  coverGarment: ['henley', 'orange'],
  blocks: [
    {
      type: 'paragraph',
      text: 'In a stacked drawer you see only the top layer, so that is what you wear, wash and put back on top. Standing clothes on edge, like files in a cabinet, shows every piece and lets you take one without disturbing the others.',
    },
    { type: 'heading', text: 'The basic fold' },
    {
      type: 'steps',
      entries: [
        'Lay a T-shirt face down and sweep out the wrinkles.',
        'Bring one side to the middle, and turn its sleeve back so that it lies within the edge.',
        'Do the same on the other side to make a long rectangle.',
        'Fold the collar end down, stopping an inch short of the hem.',
        'Fold that in thirds, and stand it up with the smooth edge on top.',
      ],
    },
    {
      type: 'paragraph',
      text: 'A good packet stays upright on its own. If it slumps, make one more fold. For a shallow drawer use quarters, so that nothing catches when it slides shut.',
    },
    { type: 'heading', text: 'Other shapes' },
    {
      type: 'definitions',
      entries: [
        [
          'Jeans and leggings',
          'Place one leg on the other, tuck in the point of the seat, fold the hems to the waist, and then fold in thirds.',
        ],
        [
          'Hoodies',
          'Make the rectangle first, and flatten the hood down onto it before the final folds.',
        ],
        [
          'Socks',
          'Lay the pair together and fold in half or thirds. Balling one cuff over the other tires the elastic.',
        ],
        ['Slippery fabrics', 'Roll them and corral the rolls in a small box.'],
      ],
    },
    { type: 'heading', text: 'Arrange the drawer' },
    {
      type: 'garments',
      caption: 'Running from light to dark makes one shirt easy to find.',
      garments: [
        ['tshirt', 'white'],
        ['tshirt', 'lightBlue'],
        ['tshirt', 'navy'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Run the rows from front to back, using shoeboxes as dividers. Fill the space to about nine tenths: looser than that and the rows fall over, tighter and everything creases. Give the drawer at waist height to what you use daily, and leave bulky sweaters lying flat in the lowest one.',
    },
    {
      type: 'tip',
      text: 'Fold printed T-shirts with the design facing out, so you can tell five black ones apart.',
    },
  ],
};
