import fc from 'fast-check';

import { createGarmentPixels, createPixels } from '../../../dev/fakes/fake-image';
import { detectColors } from './detect-colors';
import { COLOR_KEYS, PALETTE } from './palette';

const DETECTABLE_COLOR_KEYS = COLOR_KEYS.filter((key) => key !== 'gold' && key !== 'silver');
const FLOOR_HEX = '#B9A58C';
const IMAGE_SIZE = 60;

function parseRgba(hex, alpha = 255) {
  return [...Buffer.from(hex.slice(1), 'hex'), alpha];
}

/** Returns a square image with a centered square whose edge is `edgeFraction` of the image's. */
function createPhoto(garmentHex, backgroundHex, edgeFraction = 0.6) {
  const isInside = (index) => Math.abs((index + 0.5) / IMAGE_SIZE - 0.5) < edgeFraction / 2;
  return createPixels(IMAGE_SIZE, IMAGE_SIZE, (x, y) =>
    parseRgba(isInside(x) && isInside(y) ? garmentHex : backgroundHex),
  );
}

function detectEverySwatch(createImage) {
  return DETECTABLE_COLOR_KEYS.map((key) => detectColors(createImage(PALETTE[key].hex))[0]);
}

it('detects each palette color on a white sheet', () => {
  expect(detectEverySwatch((hex) => createPhoto(hex, '#F2F2F2'))).toEqual(DETECTABLE_COLOR_KEYS);
});

it('includes each palette color among the three on a floor without a white reference', () => {
  const missedKeys = DETECTABLE_COLOR_KEYS.filter(
    (key) => !detectColors(createPhoto(PALETTE[key].hex, FLOOR_HEX)).includes(key),
  );
  expect(missedKeys).toEqual([]);
});

it('keeps navy dark when it brightens the photo', () => {
  expect(detectColors(createPhoto('#222F4F', FLOOR_HEX))[0]).toBe('navy');
});

it('detects each palette color in a cut-out', () => {
  expect(detectEverySwatch((hex) => createGarmentPixels(hex, { isTransparent: true }))).toEqual(
    DETECTABLE_COLOR_KEYS,
  );
});

it('ignores the color of transparent pixels', () => {
  const image = createPixels(20, 20, (x) =>
    x < 2 ? parseRgba('#36744E') : parseRgba('#C4332D', 0),
  );
  expect(detectColors(image)[0]).toBe('green');
});

it('masks a background that covers nine tenths of the photo', () => {
  expect(detectColors(createPhoto('#222F4F', '#C4332D', 0.3))[0]).toBe('navy');
});

it('detects a garment that fills the frame', () => {
  expect(detectColors(createPhoto('#C4332D', FLOOR_HEX, 1))[0]).toBe('red');
});

it('detects white in an underexposed photo', () => {
  expect(detectColors(createPhoto('#ADADAD', '#3A2A1E'))[0]).toBe('white');
});

it('detects the same pixel value as gray beside a brighter surface', () => {
  expect(detectColors(createPhoto('#ADADAD', '#F5F5F5'))[0]).toBe('gray');
});

it('detects gray under a warm color cast', () => {
  expect(detectColors(createPhoto('#A59B8B', '#F5E7D0'))[0]).toBe('gray');
});

it('returns both colors of a striped garment, the larger one first', () => {
  const image = createPixels(IMAGE_SIZE, IMAGE_SIZE, (x, y) => {
    if (Math.max(Math.abs(x - 30), Math.abs(y - 30)) > 20) return parseRgba('#F2F2F2');
    return parseRgba(y % 3 === 0 ? '#E9C64A' : '#222F4F');
  });
  expect(detectColors(image).slice(0, 2)).toEqual(['navy', 'yellow']);
});

it('returns no color for a fully transparent image', () => {
  expect(detectColors(createPixels(4, 4, () => [0, 0, 0, 0]))).toEqual([]);
});

it('returns three distinct detectable colors for any opaque image', () => {
  const edge = fc.integer({ min: 1, max: 24 });
  const rgbValues = fc.array(fc.uint8Array({ minLength: 3, maxLength: 3 }), { minLength: 1 });
  fc.assert(
    fc.property(edge, edge, rgbValues, (width, height, colors) => {
      const image = createPixels(width, height, (x, y) => [
        ...colors[(x + y) % colors.length],
        255,
      ]);
      const colorKeys = detectColors(image).filter((key) => DETECTABLE_COLOR_KEYS.includes(key));
      expect(new Set(colorKeys).size).toBe(3);
    }),
    { seed: 1, numRuns: 40 },
  );
});
