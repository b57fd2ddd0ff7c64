import type { GuideContent } from '../../guide';

export const DRESS_CODES_GUIDE: GuideContent = {
  title: 'Dress codes, decoded',
  summary: 'What the invitation means, using clothes you have.',
  coverGarment: ['suit', 'charcoal'],
  blocks: [
    {
      type: 'paragraph',
      text: "A dress code is the host's attempt to save you from guessing. The names are vague, but they form a ladder, and each rung differs from the last by only a piece or two.",
    },
    { type: 'heading', text: 'From relaxed to formal' },
    {
      type: 'definitions',
      entries: [
        ['Casual', 'Anything clean and in good repair, including jeans, T-shirts and sneakers.'],
        [
          'Smart casual',
          'Dark jeans, chinos or a simple skirt or dress, with one polished element like a collar, a blazer or leather shoes.',
        ],
        [
          'Business casual',
          "Trousers or a knee-length skirt with a shirt, blouse or fine knit. A tie isn't expected.",
        ],
        [
          'Business formal',
          'A matching dark suit, or a tailored dress and jacket, with closed shoes.',
        ],
        ['Cocktail', 'A dark suit, a dressy jumpsuit, or a dress between knee and calf length.'],
        [
          'Black tie',
          'A tuxedo, a long gown or evening separates. Formal national or religious dress is equally correct.',
        ],
      ],
    },
    {
      type: 'garments',
      caption: 'A blazer and loafers lift dark jeans to smart casual.',
      garments: [
        ['blazer', 'charcoal'],
        ['jeans', 'navy'],
        ['loafer', 'burgundy'],
      ],
    },
    { type: 'heading', text: 'What makes a piece formal' },
    {
      type: 'paragraph',
      text: 'Darker, smoother, plainer and more structured all mean dressier. A black merino sweater outranks a chunky oatmeal one, and polished leather outranks suede. To climb one rung, change your shoes first and then add a jacket. To step down, undo a button and roll your sleeves.',
    },
    { type: 'heading', text: 'When nothing is stated' },
    {
      type: 'checklist',
      entries: [
        'Look up the venue, since lawns and sand decide your footwear',
        'Go darker for anything that begins after six',
        'Bring a layer that covers the shoulders for a place of worship',
        'Ask about colors for weddings and funerals, where white, red and black carry different meanings across cultures',
      ],
    },
    {
      type: 'paragraph',
      text: 'For an event that comes once in several years, borrowing from a friend is perfectly normal. Try the whole outfit on a week ahead.',
    },
    {
      type: 'tip',
      text: 'If you are torn between two levels, arrive in the dressier one. A jacket or tie can come off at the door.',
    },
  ],
};
