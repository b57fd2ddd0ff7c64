import fc from 'fast-check';

import { buildCapsule, buildItems } from '../../../tests/support/builders';
import {
  calculateCapsuleBalance,
  calculateCapsuleProgress,
  calculateTargetItemCounts,
} from './capsule-balance';

function buildCategoryItems(countsByCategory) {
  return Object.entries(countsByCategory).flatMap(([category, count]) =>
    buildItems(count, { category }),
  );
}

describe('calculateCapsuleBalance', () => {
  it.each([
    [40, 'balanced'],
    [39, 'over'],
    [60, 'balanced'],
    [61, 'under'],
  ])('rates a share of 50 against a target of %i as %s', (targetPercent, expectedStatus) => {
    const capsule = buildCapsule({
      categoryTargets: { tops: targetPercent, shoes: 100 - targetPercent },
    });

    const [tops] = calculateCapsuleBalance(capsule, buildCategoryItems({ tops: 5, shoes: 5 }));

    expect(tops.status).toBe(expectedStatus);
  });

  it('flags a share that is more than 10 points off before rounding', () => {
    const capsule = buildCapsule({ categoryTargets: { tops: 23, shoes: 77 } });

    const [tops] = calculateCapsuleBalance(capsule, buildCategoryItems({ tops: 1, shoes: 2 }));

    expect(tops).toMatchObject({ actualPercent: 33, status: 'over' });
  });

  it('gives an empty capsule a share of 0 in every category', () => {
    const capsule = buildCapsule({ categoryTargets: { tops: 79, shoes: 11, bags: 10 } });

    expect(calculateCapsuleBalance(capsule, [])).toMatchObject([
      { category: 'tops', actualPercent: 0, status: 'under' },
      { category: 'shoes', actualPercent: 0, status: 'under' },
      { category: 'bags', actualPercent: 0, status: 'balanced' },
    ]);
  });

  it('includes a category that has items and no target', () => {
    const capsule = buildCapsule({ categoryTargets: { tops: 100 } });

    expect(calculateCapsuleBalance(capsule, buildCategoryItems({ bags: 1 }))[1]).toEqual({
      category: 'bags',
      itemCount: 1,
      targetItemCount: 0,
      actualPercent: 100,
      targetPercent: 0,
      status: 'over',
      isTemporarilyOver: false,
    });
  });

  it.each([
    [5, true],
    [6, false],
  ])('sets isTemporarilyOver for only %i of 5 tops to %s', (topCount, expectedResult) => {
    const capsule = buildCapsule({ targetCount: 10, categoryTargets: { tops: 50, shoes: 50 } });

    const [tops] = calculateCapsuleBalance(capsule, buildCategoryItems({ tops: topCount }));

    expect(tops).toMatchObject({ status: 'over', isTemporarilyOver: expectedResult });
  });
});

describe('calculateTargetItemCounts', () => {
  it('rounds up the category with the largest remainder', () => {
    const counts = calculateTargetItemCounts({
      targetCount: 10,
      categoryTargets: { tops: 33, bottoms: 34, shoes: 33 },
    });

    expect(Object.fromEntries(counts)).toMatchObject({ tops: 3, bottoms: 4, shoes: 3, bags: 0 });
  });

  it('returns counts that sum to targetCount', () => {
    const percent = fc.integer({ min: 0, max: 33 });
    const property = fc.property(
      fc.integer({ min: 5, max: 60 }),
      percent,
      percent,
      percent,
      (targetCount, tops, bottoms, shoes) => {
        const categoryTargets = { tops, bottoms, shoes, bags: 100 - tops - bottoms - shoes };
        const counts = [...calculateTargetItemCounts({ targetCount, categoryTargets }).values()];
        expect(counts.reduce((sum, count) => sum + count)).toBe(targetCount);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('calculateCapsuleProgress', () => {
  it.each([
    [0, 0],
    [4, 0.4],
    [12, 1],
  ])('returns the fraction for %i of 10 items: %d', (itemCount, expectedFraction) => {
    const itemIds = buildCategoryItems({ tops: itemCount }).map((item) => item.id);

    expect(calculateCapsuleProgress(buildCapsule({ itemIds }))).toBe(expectedFraction);
  });
});
