import type { GuideContent } from '../../guide';

export const ROLL_OR_FOLD_GUIDE: GuideContent = {
  title: 'Roll, fold or bundle',
  summary: 'Fill a suitcase so that clothes arrive ready to wear.',
  coverGarment: ['duffelBag', 'olive'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Creases form where fabric is bent sharply and then pressed, or where it slides around in a half-empty bag. No single technique prevents both for every garment, so experienced packers use three.',
    },
    { type: 'heading', text: 'Roll the soft things' },
    {
      type: 'garments',
      caption: 'Knitted and casual pieces roll without complaint.',
      garments: [
        ['tshirt', 'orange'],
        ['joggers', 'gray'],
        ['denimShorts', 'blue'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Fold in the sleeves, smooth the cloth, and roll firmly from the hem. Any wrinkle you roll in will be there on arrival. Thick sweaters are the exception, as they take less room lying flat.',
    },
    { type: 'heading', text: 'Fold the crisp things' },
    {
      type: 'garments',
      caption: 'Collars and creases do better with a few wide folds.',
      garments: [
        ['shirt', 'white'],
        ['trousers', 'navy'],
        ['pencilSkirt', 'charcoal'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Button shirts and fold them as large as the case allows. A sheet of tissue or a thin plastic bag between the layers lets them slip instead of gripping, which prevents most sharp lines.',
    },
    { type: 'heading', text: 'Bundle for a single destination' },
    {
      type: 'paragraph',
      text: 'Stack your garments flat with the most easily creased at the bottom, sleeves and legs hanging outward. Set a pouch of socks in the center and wrap each piece around it in turn. The curves leave almost no marks, but you have to undo the whole bundle to reach anything.',
    },
    { type: 'heading', text: 'Load in this order' },
    {
      type: 'steps',
      entries: [
        'Put shoes at the wheel end, bagged and filled with socks, so the case stands without tipping.',
        'Level the channels between the handle rails with rolled clothes.',
        'Lay folded pieces or the bundle across that base.',
        'Run belts around the inside wall, and plug the corners with underwear.',
        'Finish with toiletries in a sealed bag and whatever you need on the first night.',
        'Fasten the straps just tightly enough to stop things from shifting.',
      ],
    },
    {
      type: 'tip',
      text: 'Unpack as soon as you arrive. Flick a little water on any creases, smooth them by hand, and most will hang out by morning.',
    },
  ],
};
