import type { GuideContent } from '../../guide';

export const HANG_OR_FOLD_GUIDE: GuideContent = {
  title: 'Hang it or fold it?',
  summary: 'Let the fabric decide where each garment lives.',
  coverGarment: ['vNeckSweater', 'green'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Gravity works on clothes all day. It pulls wrinkles out of woven cloth, which is stable, and drags knitted cloth out of shape, because a knit is made of loops. So give the fabric a gentle tug. If it stretches, fold it, and if it holds firm, hang it.',
    },
    { type: 'heading', text: 'On a hanger' },
    {
      type: 'garments',
      caption: 'Woven and tailored pieces keep their shape on hangers.',
      garments: [
        ['shirt', 'lightBlue'],
        ['blazer', 'brown'],
        ['pleatedSkirt', 'olive'],
      ],
    },
    {
      type: 'definitions',
      entries: [
        [
          'Jackets and coats',
          "Use your broadest hangers, ideally with ends near two inches (5 cm) thick. Empty the pockets so they don't sag.",
        ],
        [
          'Shirts and blouses',
          'A slim hanger is fine. Fasten the top button to hold up the collar.',
        ],
        [
          'Trousers',
          'Match the creases and drape them over a bar, or clip them upside down by the hems.',
        ],
        [
          'Skirts',
          'Clip at the waistband, with a scrap of card under the clips on delicate cloth or leather.',
        ],
      ],
    },
    {
      type: 'paragraph',
      text: 'A hanger should end just at the shoulder seam. Any wider and it pokes bumps into the sleeve, any narrower and the shoulder collapses.',
    },
    { type: 'heading', text: 'On the shelf' },
    {
      type: 'garments',
      caption: 'Knits and sturdy casual clothes are happiest folded.',
      garments: [
        ['cableKnit', 'cream'],
        ['sweatshirt', 'gray'],
        ['jeans', 'blue'],
      ],
    },
    {
      type: 'paragraph',
      text: "Sweaters, T-shirts, leggings and sweatshirts all belong here. So do two kinds of dress that look as if they should hang: heavily beaded ones, which tear at the shoulders, and bias-cut ones, which grow longer and uneven. Jeans and chinos don't mind either way, so put them wherever you have more room.",
    },
    {
      type: 'paragraph',
      text: 'Limit stacks to five or six pieces, heaviest at the bottom, with the folded edges facing you. Taller piles topple, and whatever is underneath gets forgotten.',
    },
    { type: 'heading', text: 'No shelves to spare?' },
    {
      type: 'paragraph',
      text: 'Fold a sweater in half lengthwise and lay a hanger on it with the hook in the armpit. Wrap the body over one arm of the hanger and the sleeves over the other. It will hang without any weight on its shoulders.',
    },
    {
      type: 'tip',
      text: 'Those ribbon loops inside a dress are meant to go over the hook and take the strain off thin straps.',
    },
  ],
};
