import fc from 'fast-check';
import { svgPathBbox } from 'svg-path-bbox';

import { applySymmetry, createCirclesPath, createTaperedPath } from './path-geometry';

describe('applySymmetry', () => {
  it('appends a reversed reflection for pair', () => {
    expect(applySymmetry('M10 20Q30 40 50 60', 'pair')).toBe(
      'M10 20Q30 40 50 60M150 60Q170 40 190 20',
    );
  });

  it('joins half and its reflection into one closed outline', () => {
    expect(applySymmetry('M100 10h-20v40h20', 'half')).toBe(
      'M100 10L80 10L80 50L100 50L120 50L120 10L100 10Z',
    );
  });

  it('swaps the control points of a reflected cubic curve', () => {
    expect(applySymmetry('M100 0C90 10 80 20 100 30', 'half')).toBe(
      'M100 0C90 10 80 20 100 30C120 20 110 10 100 0Z',
    );
  });

  it('centers any pair on x = 100', () => {
    const coordinatesArbitrary = fc.array(fc.integer({ min: 0, max: 200 }), {
      minLength: 6,
      maxLength: 6,
    });
    const property = fc.property(coordinatesArbitrary, ([x, y, ...curve]) => {
      const [left, , right] = svgPathBbox(applySymmetry(`M${x} ${y}Q${curve.join(' ')}`, 'pair'));
      expect((left + right) / 2).toBeCloseTo(100);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('createTaperedPath', () => {
  it('widens the middle of a line to width', () => {
    expect(svgPathBbox(createTaperedPath('M50 0V100', 6))).toEqual([47, 0, 53, 100]);
  });
});

describe('createCirclesPath', () => {
  it('draws a circle at each vertex', () => {
    expect(createCirclesPath('M10 10v20', 4)).toBe(
      'M8 10a2 2 0 1 0 4 0a2 2 0 1 0 -4 0M8 30a2 2 0 1 0 4 0a2 2 0 1 0 -4 0',
    );
  });
});
