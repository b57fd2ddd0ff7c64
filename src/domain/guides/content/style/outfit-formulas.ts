import type { GuideContent } from '../../guide';

export const OUTFIT_FORMULAS_GUIDE: GuideContent = {
  title: 'Find your outfit formulas',
  summary: 'Turn three good outfits into a month of easy mornings.',
  coverGarment: ['utilityJacket', 'olive'],
  blocks: [
    {
      type: 'paragraph',
      text: 'People who always look like themselves are usually repeating a recipe. A formula describes an outfit by the kind of garment, leaving color and fabric open. Once you know that a fine knit, wide pants and flat shoes suit you, every version of those three is likely to work.',
    },
    { type: 'heading', text: 'Discover yours' },
    {
      type: 'steps',
      entries: [
        'Look back over two weeks of logged outfits or recent photos, and choose the three you felt best in.',
        'Describe each one without naming a color. Be exact about shape: "boxy jacket" is more useful than "jacket."',
        'For each part of the description, list everything in your closet that could play the role.',
        'Try on three new versions, changing a single piece each time, and save the ones that succeed.',
      ],
    },
    { type: 'heading', text: 'Some to borrow' },
    {
      type: 'garments',
      caption: 'Plain T-shirt, open overshirt and straight jeans.',
      garments: [
        ['tshirt', 'white'],
        ['overshirt', 'brown'],
        ['jeans', 'navy'],
      ],
    },
    {
      type: 'garments',
      caption: 'Relaxed knit, tailored trousers and clean sneakers.',
      garments: [
        ['sweater', 'green'],
        ['trousers', 'charcoal'],
        ['sneaker', 'white'],
      ],
    },
    {
      type: 'garments',
      caption: 'A one-piece, a short jacket and boots.',
      garments: [
        ['jumpsuit', 'olive'],
        ['denimJacket', 'lightBlue'],
        ['combatBoot', 'black'],
      ],
    },
    { type: 'heading', text: 'Why these work' },
    {
      type: 'paragraph',
      text: 'Each has a third element beyond what is needed to be dressed, or one deliberate mismatch. The overshirt turns a T-shirt and jeans into a decision. Sneakers relax the trousers, and the trousers dress up the sneakers. When it is too hot for a layer, a belt, a cap or a necklace can take over that duty.',
    },
    { type: 'heading', text: 'Keep a short list' },
    {
      type: 'paragraph',
      text: 'Three formulas cover most lives: one for work, one for days off and one for evenings out. Adapt them to the season by changing the material, so that flannel becomes linen and boots become canvas shoes while the outline stays familiar. Revisit the list when your job, your climate or your body changes.',
    },
    {
      type: 'tip',
      text: 'Keep one outfit in reserve for mornings when you oversleep, and make sure that it needs no ironing.',
    },
  ],
};
