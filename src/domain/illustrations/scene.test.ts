import { wcagContrast } from 'culori';

import { COLOR_KEYS } from '../colors/palette';
import { buildScene } from './scene';

const BODY_PATH = 'M50 50H150V150H50Z';
const COLLAR_PATH = 'M80 50H120V60H80Z';
const SEAM_PATH = 'M100 60V150';
const STITCH_PATH = 'M50 145H150';

const ILLUSTRATION = {
  layers: [
    ['fabric', 'single', BODY_PATH],
    ['trim', 'single', COLLAR_PATH],
    ['seam', 'single', SEAM_PATH],
    ['stitch', 'single', STITCH_PATH],
  ],
};

function buildTestScene(options, illustration = ILLUSTRATION) {
  return buildScene(illustration, {
    colors: ['navy'],
    pattern: 'solid',
    paintId: 'paint',
    ...options,
  });
}

function findShape(scene, path) {
  return scene.shapes.findLast((shape) => shape.d === path);
}

describe('buildScene colors', () => {
  it('paints fabric in the first color', () => {
    expect(buildTestScene({ colors: ['red', 'white'] }).fabricPaint.stops[1].stopColor).toBe(
      '#C4332D',
    );
  });

  it('paints fabric in a neutral when colors is empty', () => {
    expect(buildTestScene({ colors: [] }).fabricPaint.stops[1].stopColor).toBe('#ddd6c8');
  });

  it('paints trim like the fabric when there is one color', () => {
    expect(findShape(buildTestScene({}), COLLAR_PATH).fill).toBe('url(#paint)');
  });

  it('paints trim in the second color of a solid item', () => {
    const scene = buildTestScene({ colors: ['navy', 'red'] });
    expect(findShape(scene, COLLAR_PATH).fill).toBe('#C4332D');
  });

  it('paints trim in the plain first color of a patterned item', () => {
    const scene = buildTestScene({ colors: ['navy', 'red'], pattern: 'striped' });
    expect(findShape(scene, COLLAR_PATH).fill).toBe('#222F4F');
  });

  it('paints the pattern in the second color', () => {
    const { fabricPaint } = buildTestScene({ colors: ['cream', 'navy'], pattern: 'striped' });
    expect(fabricPaint.shapes.map((shape) => shape.fill)).toEqual(['#F1E7D0', '#222F4F']);
  });

  it.each(COLOR_KEYS)('derives a visible pattern color for %s', (colorKey) => {
    const { fabricPaint } = buildTestScene({ colors: [colorKey], pattern: 'dotted' });
    const [background, dots] = fabricPaint.shapes;
    expect(wcagContrast(background.fill, dots.fill)).toBeGreaterThan(1.5);
  });

  it('outlines black fabric in a lighter color', () => {
    expect(findShape(buildTestScene({ colors: ['black'] }), BODY_PATH).stroke).toBe('#7f7f81');
  });

  it('uses the fine stripe tile when hasVerticalStripes is set', () => {
    const scene = buildTestScene(
      { pattern: 'striped' },
      { ...ILLUSTRATION, hasVerticalStripes: true },
    );
    expect(scene.fabricPaint.size).toBe(5);
  });
});

describe('buildScene level of detail', () => {
  it('draws only the outlined areas below 40 points', () => {
    const { shapes } = buildTestScene({ size: 39 });
    expect(shapes.map((shape) => shape.d)).toEqual([BODY_PATH, COLLAR_PATH]);
  });

  it('fills solid fabric with its plain color below 40 points', () => {
    expect(findShape(buildTestScene({ size: 39 }), BODY_PATH).fill).toBe('#222F4F');
  });

  it('keeps the pattern below 40 points', () => {
    const scene = buildTestScene({ size: 39, pattern: 'striped' });
    expect(findShape(scene, BODY_PATH).fill).toBe('url(#paint)');
  });

  it('draws seams from 40 points', () => {
    expect(findShape(buildTestScene({ size: 40 }), SEAM_PATH)).toBeDefined();
  });

  it('omits stitches below 80 points', () => {
    expect(findShape(buildTestScene({ size: 79 }), STITCH_PATH)).toBeUndefined();
  });

  it('draws stitches when size is absent', () => {
    expect(findShape(buildTestScene({}), STITCH_PATH)).toBeDefined();
  });
});
