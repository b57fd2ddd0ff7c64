import type { GuideContent } from '../../guide';

export const UNWORN_CLOTHES_GUIDE: GuideContent = {
  title: 'Rescue what you never wear',
  summary: 'Work out why a piece is stuck, then give it one fair chance.',
  coverGarment: ['shortSleeveShirt', 'teal', 'floral', 'cream'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Nearly every closet has a few things that survive each cleanout and still never get worn. You like them, or you would have let them go. Something small is in the way, and it helps to find out exactly what.',
    },
    { type: 'heading', text: 'Name the obstacle' },
    {
      type: 'paragraph',
      text: 'Put the garment on and finish this sentence aloud: "I would wear this today, but..." The answer generally belongs to one of four kinds.',
    },
    {
      type: 'definitions',
      entries: [
        [
          'It has no partner',
          'Try it with the plainest things you own, or drop it into a favorite outfit in place of the similar piece.',
        ],
        [
          'It feels too good',
          'Pair it with denim or sneakers and wear it to lunch. Clothes age in the closet too.',
        ],
        ['It needs a repair', 'Put it by the door or next to the sewing kit, and set a date.'],
        [
          'It belongs to another life',
          'An old job or a different size is no reason for guilt. Keep one as a memento if you wish, away from your daily clothes.',
        ],
      ],
    },
    {
      type: 'garments',
      caption: 'A loud shirt settles down among plain companions.',
      garments: [
        ['shortSleeveShirt', 'teal', 'floral', 'cream'],
        ['chinos', 'cream'],
        ['slipOn', 'navy'],
      ],
    },
    { type: 'heading', text: 'The one-week trial' },
    {
      type: 'steps',
      entries: [
        'Pick a single neglected item. The Insights tab lists yours under "Waiting to be worn."',
        "Build two complete outfits around it on an evening when you aren't rushed.",
        'Hang it at the front, and wear it for a whole ordinary day within the week.',
        'That night, ask whether you would be glad to put it on again.',
      ],
    },
    { type: 'heading', text: 'If the answer is no' },
    {
      type: 'paragraph',
      text: 'You have learned something about your taste, and the piece can go to someone who will use it. Wash it, then offer it to a friend, a swap or a charity. Anything stained or torn beyond mending belongs in textile recycling. What it once cost is spent whether it stays or goes.',
    },
    {
      type: 'tip',
      text: 'Archive an item when it leaves your home, and its wear history stays in the app.',
    },
  ],
};
