import { compileLayers, getBoundingBox } from './illustration-geometry';

describe('compileLayers', () => {
  it('merges adjacent lines of the same role', () => {
    const layers = [
      ['seam', 'single', 'M0 0H10'],
      ['seam', 'single', 'M0 5H10'],
    ];
    expect(compileLayers({ layers })).toEqual([{ role: 'seam', path: 'M0 0H10M0 5H10', width: 1 }]);
  });

  it('does not merge lines of different widths', () => {
    const layers = [
      ['strap', 'single', 'M0 0H10', 2],
      ['strap', 'single', 'M0 5H10', 3],
    ];
    expect(compileLayers({ layers })).toHaveLength(2);
  });

  it('does not merge adjacent outlined areas', () => {
    const layers = [
      ['fabric', 'single', 'M0 0H10V10Z'],
      ['fabric', 'single', 'M5 0H15V10Z'],
    ];
    expect(compileLayers({ layers })).toHaveLength(2);
  });
});

describe('getBoundingBox', () => {
  it('includes reflections', () => {
    const layers = [['fabric', 'pair', 'M20 30H40V90Z']];
    expect(getBoundingBox({ layers })).toEqual({ x: 20, y: 30, width: 160, height: 60 });
  });
});
