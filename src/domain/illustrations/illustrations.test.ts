import svgpath from 'svgpath';

import { compileLayers, getBoundingBox } from './illustration-geometry';
import { ILLUSTRATIONS } from './illustrations';
import { buildScene } from './scene';

function findIllustrationIds(predicate) {
  return Object.keys(ILLUSTRATIONS).filter((id) => predicate(ILLUSTRATIONS[id]));
}

// Paths are concatenated when layers merge, so each one must start with an absolute move.
function isInvalidPath(path) {
  return !path.startsWith('M') || svgpath(path).err !== '';
}

describe('ILLUSTRATIONS', () => {
  it('has valid source paths', () => {
    const invalidIds = findIllustrationIds(({ layers }) =>
      layers.some(([, , path]) => isInvalidPath(path)),
    );
    expect(invalidIds).toEqual([]);
  });

  it('has valid compiled paths', () => {
    const invalidIds = findIllustrationIds((illustration) =>
      compileLayers(illustration).some(({ path }) => isInvalidPath(path)),
    );
    expect(invalidIds).toEqual([]);
  });

  it('stays inside the view box', () => {
    const clippedIds = findIllustrationIds((illustration) => {
      const { x, y, width, height } = getBoundingBox(illustration);
      return x < 0 || y < 0 || x + width > 200 || y + height > 200;
    });
    expect(clippedIds).toEqual([]);
  });

  it('draws between 1 and 16 paths at calendar size', () => {
    const options = { colors: [], pattern: 'solid', size: 24, paintId: 'paint' };
    const outOfRangeIds = findIllustrationIds((illustration) => {
      const pathCount = buildScene(illustration, options).shapes.length;
      return pathCount < 1 || pathCount > 16;
    });
    expect(outOfRangeIds).toEqual([]);
  });
});
