import type { GuideContent } from '../../guide';

export const SEWING_BUTTONS_GUIDE: GuideContent = {
  title: 'Sew a button, save a seam',
  summary: 'Three small repairs that need only a needle and thread.',
  coverGarment: ['peacoat', 'navy'],
  blocks: [
    {
      type: 'paragraph',
      text: 'A missing button can keep a good coat out of use for a year, though replacing it takes ten minutes. Before hunting for a match, look at the care label and the inside hem, where makers often attach a spare.',
    },
    { type: 'heading', text: 'A button that stays on' },
    {
      type: 'steps',
      entries: [
        'Cut 24 inches (60 cm) of thread, pass it through the needle, and knot the two ends together.',
        'Fasten the other buttons to find the exact spot, then make two tiny stitches there as an anchor.',
        'Come up through one hole and lay a toothpick across the top of the button.',
        'Sew over the toothpick about five times for each pair of holes, copying the cross or parallel lines of its neighbors.',
        'Slide the toothpick out, lift the button, and wind the thread six times around the strands beneath it.',
        'Push the needle to the back, knot it through the stitches twice, and trim.',
      ],
    },
    {
      type: 'paragraph',
      text: 'The wound stem is called a shank. It leaves room for the buttonhole layer to sit underneath, and without it the cloth puckers and the thread soon frays. Thick coats need one about a quarter of an inch (6 mm) tall.',
    },
    { type: 'heading', text: 'A split seam' },
    {
      type: 'paragraph',
      text: 'Turn the garment inside out and pin the edges along the old stitch line. Begin half an inch before the gap, using backstitch: go forward two stitch lengths under the fabric, then back one on top. Keep each stitch near an eighth of an inch (3 mm), and continue a little past the far end.',
    },
    { type: 'heading', text: 'A fallen hem' },
    {
      type: 'paragraph',
      text: 'Press the fold back into position. With a single strand, catch just one or two threads of the outer fabric, then take a longer stitch through the folded edge. Repeat every half inch, leaving the thread slightly slack so that no dimples show outside.',
    },
    {
      type: 'tip',
      text: 'When no thread matches exactly, go one shade darker. It sinks into the cloth, whereas a lighter one catches the eye.',
    },
  ],
};
