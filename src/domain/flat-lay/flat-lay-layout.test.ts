import fc from 'fast-check';

import { buildItem } from '../../../tests/support/builders';
import { findTemplate, TEMPLATES } from '../templates/templates';
import { selectMainItems } from './body-slot';
import { calculateFlatLayLayout } from './flat-lay-layout';

const SIZE = { width: 300, height: 324 };
const ASPECT_RATIOS = { 'landscape.jpg': 4 / 3 };

function buildGarment(templateId, photoFileName = null) {
  return buildItem({ templateId, category: findTemplate(templateId).category, photoFileName });
}

/** Returns the frame of each template, in the order of `templateIds`. */
function calculateFrames(templateIds, photoFileName = null) {
  const items = templateIds.map((templateId) => buildGarment(templateId, photoFileName));
  const placements = calculateFlatLayLayout(items, SIZE);
  return items.map((item) => placements.find((placement) => placement.item === item).frame);
}

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function assertForAllOutfits(assertLayout) {
  const garment = fc
    .tuple(
      fc.constantFrom(...TEMPLATES),
      fc.constantFrom(null, 'photo.jpg', 'landscape.jpg', 'cutout.png'),
    )
    .map(([template, photoFileName]) => buildGarment(template.id, photoFileName));
  const property = fc.property(fc.array(garment, { minLength: 1, maxLength: 12 }), (items) => {
    assertLayout(calculateFlatLayLayout(items, SIZE, ASPECT_RATIOS), items);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

describe('calculateFlatLayLayout', () => {
  it('returns no placements for no items', () => {
    expect(calculateFlatLayLayout([], SIZE)).toEqual([]);
  });

  it('accepts an unknown templateId that is a property of Object.prototype', () => {
    const item = buildItem({ category: 'sleepwear', templateId: 'constructor' });
    expect(calculateFlatLayLayout([item], SIZE)).toMatchObject([{ slot: 'top' }]);
  });

  it('centers a single item', () => {
    const [frame] = calculateFrames(['sneakers']);

    expect(frame.x + frame.width / 2).toBeCloseTo(150);
    expect(frame.y + frame.height / 2).toBeCloseTo(162);
  });

  it.each([
    ['illustrations', ['jeans', 'sweater'], null],
    ['cut-outs', ['jeans', 'sweater'], 'cutout.png'],
    ['sleepwear', ['pajama-pants', 'pajama-top'], null],
  ])('joins the top to the waistband for %s', (_, templateIds, photoFileName) => {
    const [bottom, top] = calculateFrames(templateIds, photoFileName);

    expect(top.y).toBeLessThan(bottom.y);
    expect(isOverlapping(top, bottom)).toBe(true);
    expect(top.x + top.width / 2).toBeCloseTo(bottom.x + bottom.width / 2);
  });

  describe('with outerwear, a top, a bottom and shoes', () => {
    const [coat, top, bottom, shoes] = calculateFrames([
      'trench-coat',
      'sweater',
      'jeans',
      'sneakers',
    ]);

    it('positions the outerwear left of the top', () => {
      expect(coat.x).toBeLessThan(top.x);
    });

    it('positions the shoes left of the bottom', () => {
      expect(shoes.x + shoes.width).toBeLessThan(bottom.x);
    });

    it('aligns the lower edges of the shoes and the bottom', () => {
      expect(shoes.y + shoes.height).toBeCloseTo(bottom.y + bottom.height);
    });
  });

  it('stacks two photographed layers beside a one-piece', () => {
    const [coat, cardigan] = calculateFrames(['trench-coat', 'cardigan', 'jumpsuit'], 'photo.jpg');

    expect(coat.y + coat.height).toBeLessThan(cardigan.y);
  });

  it('gives a landscape photo the transposed size of a portrait photo', () => {
    const items = [buildGarment('sweater', 'landscape.jpg'), buildGarment('jeans', 'photo.jpg')];

    const [landscape, portrait] = calculateFlatLayLayout(items, SIZE, ASPECT_RATIOS);

    expect(landscape.frame.width).toBeCloseTo(portrait.frame.height);
    expect(landscape.frame.height).toBeCloseTo(portrait.frame.width);
  });

  it('returns one placement for each item', () => {
    assertForAllOutfits((placements, items) => {
      expect(placements.map(({ item }) => item.id).sort()).toEqual(
        items.map(({ id }) => id).sort(),
      );
    });
  });

  it('keeps every item inside the canvas', () => {
    assertForAllOutfits((placements) => {
      for (const { frame } of placements) {
        expect(Math.min(frame.x, frame.y)).toBeGreaterThan(0);
        expect(frame.x + frame.width).toBeLessThan(300);
        expect(frame.y + frame.height).toBeLessThan(324);
      }
    });
  });

  it('lets a photo with a background overlap nothing', () => {
    assertForAllOutfits((placements) => {
      for (const photo of placements.filter(({ item }) => item.photoFileName?.endsWith('.jpg'))) {
        expect(placements.filter(({ frame }) => isOverlapping(frame, photo.frame))).toEqual([
          photo,
        ]);
      }
    });
  });
});

describe('selectMainItems', () => {
  it('prefers one garment of each slot to accessories and to a second top', () => {
    const templateIds = ['belt', 'shirt', 'sweater', 'sneakers', 'tote-bag', 'blazer', 'jeans'];
    const items = templateIds.map((templateId) => buildGarment(templateId));

    const mainItems = selectMainItems(items, 4);

    expect(mainItems.map((item) => item.templateId)).toEqual([
      'shirt',
      'jeans',
      'blazer',
      'sneakers',
    ]);
  });
});
