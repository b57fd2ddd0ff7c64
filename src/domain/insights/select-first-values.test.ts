import fc from 'fast-check';

import { selectFirstValues } from './select-first-values';

const compareNumbers = (first, second) => first - second;

it('equals the start of the sorted values', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20)), fc.nat(5), (values, maxCount) => {
      const expectedValues = [...values].sort(compareNumbers).slice(0, maxCount);
      expect(selectFirstValues(values, maxCount, compareNumbers)).toEqual(expectedValues);
    }),
    { seed: 1 },
  );
});
