import type { GuideContent } from '../../guide';

export const CHECKING_FIT_GUIDE: GuideContent = {
  title: 'How to tell if it fits',
  summary: 'A five-minute check from shoulders to hem.',
  coverGarment: ['shirt', 'white'],
  blocks: [
    {
      type: 'paragraph',
      text: 'The size on a label says very little, since every maker cuts to different measurements. Fabric is more honest. Where a garment is too small it pulls into tight horizontal or X-shaped lines, and where it is too large it falls in loose vertical folds.',
    },
    { type: 'heading', text: 'Work from the top down' },
    {
      type: 'definitions',
      entries: [
        [
          'Shoulders',
          'On a tailored piece, the seam ends where your shoulder bone does. A dropped seam should sit low enough to look intended.',
        ],
        ['Collar', 'Buttoned up, it admits two fingers without pressing on your throat.'],
        ['Chest', 'The front lies closed between the buttons, with no gaping when you breathe in.'],
        [
          'Sleeves',
          'Shirt cuffs reach the wrist bone, and a jacket sleeve stops about half an inch (1 cm) above them.',
        ],
        ['Waist and hips', 'The waistband stays up without a belt. Pockets and pleats lie flat.'],
        [
          'Hem',
          "Straight pants just touch the shoe. Wide ones clear the floor by about a finger's width.",
        ],
      ],
    },
    { type: 'heading', text: 'Then move' },
    {
      type: 'checklist',
      entries: [
        'Sit for a full minute and notice whether anything digs in',
        'Cross your arms as if hugging someone',
        'Reach for a high shelf',
        'Climb a stair or crouch to tie a lace',
      ],
    },
    { type: 'heading', text: 'What can be altered' },
    {
      type: 'paragraph',
      text: 'Making clothes smaller is much easier than making them larger. Shortening a hem, tapering a leg and taking in a waist by up to two inches (5 cm) are routine jobs. Letting out depends on the spare cloth inside the seam, so turn the garment over and look. Jacket shoulders and the rise of pants involve rebuilding and are rarely worth the trouble.',
    },
    {
      type: 'paragraph',
      text: "When a piece suits one part of you and not another, judge it by your widest point, since the rest can be brought in. It is the garment's job to fit you.",
    },
    {
      type: 'tip',
      text: 'Pin a hem while wearing the shoes that go with it, and only after the garment has been washed at least once.',
    },
  ],
};
