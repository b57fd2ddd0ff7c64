import type { GuideContent } from '../../guide';

export const WORK_CAPSULE_GUIDE: GuideContent = {
  title: 'A capsule for work',
  summary: 'Twelve pieces that carry you from Monday to Friday.',
  coverGarment: ['blazer', 'navy'],
  blocks: [
    {
      type: 'paragraph',
      text: 'Work is the easiest part of life to build a capsule for. The dress code is known, the temperature indoors hardly changes, and the decision comes at the hour when you least want to make one.',
    },
    { type: 'heading', text: 'The twelve' },
    {
      type: 'checklist',
      entries: [
        'Five tops, so that one weekend wash covers the week',
        'Three bottoms in dark or middle tones, which hide a day of sitting',
        'One structured layer, such as a blazer or a chore jacket',
        'One fine knit for overcooled rooms',
        'Two pairs of shoes you can commute in',
      ],
    },
    {
      type: 'garments',
      caption: 'Navy, gray and brown keep an office set interchangeable.',
      garments: [
        ['shirt', 'white'],
        ['polo', 'green'],
        ['vNeckSweater', 'burgundy'],
        ['trousers', 'gray'],
        ['blazer', 'navy'],
        ['loafer', 'brown'],
      ],
    },
    {
      type: 'paragraph',
      text: 'Aim the set at an ordinary Tuesday. The structured layer will lift any combination for the occasional interview or presentation, so there is no need to dress for those every day.',
    },
    { type: 'heading', text: 'A week, worked out' },
    {
      type: 'definitions',
      entries: [
        ['Monday', 'White shirt, gray trousers, blazer and loafers.'],
        ['Tuesday', 'Green polo, navy chinos and boots.'],
        ['Wednesday', 'Blue shirt, the knit, dark jeans or a skirt, and loafers.'],
        ['Thursday', "Striped top, Monday's trousers and boots."],
        ['Friday', "Plain T-shirt, Tuesday's chinos, blazer and loafers."],
      ],
    },
    {
      type: 'paragraph',
      text: 'Notice that no bottom or shoe appears on consecutive days. Wool drops its creases after a day on the hanger, and leather needs about as long to dry. The following week, keep the bottoms in the same order and start the tops one day later, which gives five new combinations.',
    },
    { type: 'heading', text: 'If your job is physical' },
    {
      type: 'paragraph',
      text: 'Swap the blazer for an overshirt, raise the bottoms to four or five, and favor whatever you own in cotton twill or canvas that takes a warm machine wash. Safety rules for footwear and loose clothing come before everything here.',
    },
    {
      type: 'tip',
      text: 'Leave the structured layer on a proper hanger at work, where it is ready for the meeting nobody warned you about.',
    },
  ],
};
