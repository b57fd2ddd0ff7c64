import type { GuideContent } from '../../guide';

export const TONAL_DRESSING_GUIDE: GuideContent = {
  title: 'One color, head to toe',
  summary: 'Make tonal outfits look rich with depth and texture.',
  coverGarment: ['cableKnit', 'cream'],
  blocks: [
    {
      type: 'paragraph',
      text: "Tonal dressing means wearing several shades of a single color. It looks considered, yet it removes the hardest decision, because nothing has to match exactly. In fact the outfit improves when the pieces don't.",
    },
    { type: 'heading', text: 'Spread the shades' },
    {
      type: 'paragraph',
      text: 'Begin with whichever color you own most of. For many people that is blue, thanks to denim. Gather all of it, arrange it from palest to darkest, and take one garment from each end and one from the middle.',
    },
    {
      type: 'swatches',
      caption: 'Oxford shirt, jeans and a wool coat.',
      colors: ['lightBlue', 'blue', 'navy'],
    },
    {
      type: 'swatches',
      caption: 'Chunky knit, chinos, suede jacket and boots.',
      colors: ['cream', 'beige', 'tan', 'brown'],
    },
    {
      type: 'paragraph',
      text: 'Keep the undertone steady as you go. A greenish blue sits awkwardly against a purplish one, and a pink beige can make a yellow beige seem stained. Laying the clothes side by side near a window reveals this in seconds.',
    },
    { type: 'heading', text: 'Let texture do the work' },
    {
      type: 'paragraph',
      text: 'With color out of the conversation, surfaces become noticeable. Smooth cloth reflects light and fuzzy cloth absorbs it, so even two identical shades separate when the materials differ.',
    },
    {
      type: 'checklist',
      entries: [
        'Cable knit against crisp poplin',
        'Corduroy against fine merino',
        'Satin or polished leather against brushed flannel',
        'Slubby linen against plain jersey',
      ],
    },
    {
      type: 'garments',
      caption: 'Three textures in one warm family.',
      garments: [
        ['cableKnit', 'cream'],
        ['trousers', 'beige'],
        ['desertBoot', 'brown'],
      ],
    },
    { type: 'heading', text: 'The special case of black' },
    {
      type: 'paragraph',
      text: 'Black dyes fade toward brown, green or blue, and sunlight exposes the difference. Two black cottons of different ages usually look like a failed match. Separate them with leather or wool, or let the faded one play the part of charcoal beside something truly dark.',
    },
    {
      type: 'paragraph',
      text: 'Shoes can continue the color for one long line, or stop it with brown or white. Either is right.',
    },
    {
      type: 'tip',
      text: 'Photograph the outfit in black and white. If it turns into one flat gray shape, exchange a piece for something lighter.',
    },
  ],
};
