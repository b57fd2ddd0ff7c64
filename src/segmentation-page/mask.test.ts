import fc from 'fast-check';

import { cleanMask } from './clean-mask';
import { findRegions } from './mask';
import { isConfidentMask } from './mask-confidence';

const EDGE_PIXELS = 100;
const GARMENT = { x: 20, y: 20, width: 60, height: 60 };

/** Later rectangles overwrite earlier ones. */
function buildMask(...rectangles) {
  const values = new Float32Array(EDGE_PIXELS ** 2);
  for (const { x, y, width, height, value = 1 } of rectangles) {
    for (let row = y; row < y + height; row += 1) {
      values.fill(value, row * EDGE_PIXELS + x, row * EDGE_PIXELS + x + width);
    }
  }
  return { edgePixels: EDGE_PIXELS, values };
}

function getCleanedValue(rawMask, x, y) {
  return cleanMask(rawMask).values[y * EDGE_PIXELS + x];
}

function isConfident(rawMask) {
  return isConfidentMask(rawMask, cleanMask(rawMask));
}

describe('findRegions', () => {
  it('does not connect the end of a row to the start of the next', () => {
    const mask = { edgePixels: 2, values: Float32Array.of(0, 1, 1, 0) };
    expect(findRegions(mask, 'foreground')).toEqual([[1], [2]]);
  });

  it('assigns each pixel to exactly one region', () => {
    const valuesArbitrary = fc.array(fc.constantFrom(0, 1), { minLength: 36, maxLength: 36 });
    const property = fc.property(valuesArbitrary, (values) => {
      const mask = { edgePixels: 6, values: Float32Array.from(values) };
      const indexes = [findRegions(mask, 'foreground'), findRegions(mask, 'background')].flat(2);
      expect(indexes.sort((first, second) => first - second)).toEqual([...values.keys()]);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('cleanMask', () => {
  it('removes a small separate region', () => {
    expect(getCleanedValue(buildMask(GARMENT, { x: 2, y: 2, width: 8, height: 8 }), 5, 5)).toBe(0);
  });

  it('keeps both regions of a pair', () => {
    const mask = buildMask({ ...GARMENT, width: 25 }, { ...GARMENT, x: 55, width: 20 });
    expect(getCleanedValue(mask, 65, 50)).toBe(1);
  });

  it.each([
    [2, 1],
    [10, 0],
  ])('sets a hole that is %i pixels wide to %i', (width, expectedValue) => {
    const mask = buildMask(GARMENT, { x: 50, y: 50, width, height: width, value: 0 });
    expect(getCleanedValue(mask, 51, 51)).toBe(expectedValue);
  });

  it('makes a translucent foreground opaque', () => {
    expect(getCleanedValue(buildMask({ ...GARMENT, value: 0.6 }), 50, 50)).toBe(1);
  });
});

describe('isConfidentMask', () => {
  it('accepts a mask that is uncertain only on its outline', () => {
    const outline = { x: 19, y: 19, width: 62, height: 62, value: 0.5 };
    expect(isConfident(buildMask(outline, GARMENT))).toBe(true);
  });

  it.each([
    ['an uncertain area', [GARMENT, { x: 5, y: 20, width: 15, height: 30, value: 0.3 }]],
    [
      'scattered regions',
      [
        { ...GARMENT, width: 10 },
        { ...GARMENT, x: 70, width: 10 },
      ],
    ],
    ['a tiny foreground', [{ ...GARMENT, width: 10, height: 10 }]],
    ['no foreground', []],
  ])('rejects a mask with %s', (_description, rectangles) => {
    expect(isConfident(buildMask(...rectangles))).toBe(false);
  });
});
