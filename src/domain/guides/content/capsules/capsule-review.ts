import type { GuideContent } from '../../guide';

export const CAPSULE_REVIEW_GUIDE: GuideContent = {
  title: 'Review a capsule',
  summary: 'Let three months of wear tell you what to change.',
  coverGarment: ['cardigan', 'olive'],
  blocks: [
    {
      type: 'paragraph',
      text: 'The first version of a capsule is a guess. By the end of a season you have evidence, and half an hour spent reading it will make the next version noticeably better.',
    },
    { type: 'heading', text: 'Work out a fair share' },
    {
      type: 'paragraph',
      text: 'Compare each piece with others in its own category. Over 90 days, nine tops would average ten wears each, while five bottoms would average 18. Eight wears is therefore respectable for a shirt and a warning sign for a pair of pants. Flag anything below half of its fair share, and anything above double.',
    },
    {
      type: 'garments',
      caption: 'Jeans worn 40 times, chinos 19 times and linen pants twice.',
      garments: [
        ['jeans', 'navy'],
        ['chinos', 'tan'],
        ['drawstringPants', 'white'],
      ],
    },
    { type: 'heading', text: 'Ask why it stayed on the hanger' },
    {
      type: 'definitions',
      entries: [
        ['Wrong weather', 'Nothing is the matter with it. Move it to the season where it belongs.'],
        [
          'Hard to pair',
          "Give it ten minutes in front of a mirror. If three outfits don't appear, it leaves the capsule.",
        ],
        [
          'Too much upkeep',
          'It sat waiting for an iron or a hand wash. Limit such pieces to two or three.',
        ],
        [
          'Uncomfortable',
          'Decide whether a hem or a moved button would solve it. Scratchy fabric will stay scratchy.',
        ],
      ],
    },
    { type: 'heading', text: 'Learn from the overworked' },
    {
      type: 'paragraph',
      text: 'A garment worn twice its share shows what you rely on, and it will also wear out early. Look through the rest of your closet for its nearest relative in cut and color, and bring that in to share the load.',
    },
    { type: 'heading', text: 'Set up the next one' },
    {
      type: 'steps',
      entries: [
        'Carry over every piece that earned its share and suits the coming weather.',
        'Mend, clean or reheel those pieces before the new season starts.',
        'Fill the open slots from storage, trying each candidate against the ones that stayed.',
        'Shrink the target if you never felt short of options.',
      ],
    },
    {
      type: 'tip',
      text: 'Judge a raincoat or an interview jacket by whether it was there when needed, however low its count.',
    },
  ],
};
