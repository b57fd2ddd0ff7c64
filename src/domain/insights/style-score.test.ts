import fc from 'fast-check';

import {
  buildAgedItem,
  buildInsights,
  buildPastWearEntries,
} from '../../../tests/support/build-insights';
import { buildItem } from '../../../tests/support/builders';
import { calculateStyleScore } from './style-score';

it('returns null when itemCount is below 3', () => {
  const counts = { itemCount: 2, categoryCount: 2, inRotationCount: 2, outfitCount: 2 };
  expect(calculateStyleScore(counts)).toBeNull();
});

it.each([
  { itemCount: 3, categoryCount: 1, inRotationCount: 0, outfitCount: 0, expectedTotal: 4 },
  { itemCount: 3, categoryCount: 3, inRotationCount: 3, outfitCount: 0, expectedTotal: 42 },
  { itemCount: 10, categoryCount: 5, inRotationCount: 8, outfitCount: 4, expectedTotal: 56 },
  { itemCount: 86, categoryCount: 9, inRotationCount: 72, outfitCount: 23, expectedTotal: 69 },
  { itemCount: 10, categoryCount: 10, inRotationCount: 10, outfitCount: 10, expectedTotal: 100 },
])(
  'totals $expectedTotal for a worked example of $itemCount items',
  ({ expectedTotal, ...counts }) => {
    expect(calculateStyleScore(counts).total).toBe(expectedTotal);
  },
);

it('caps the outfits part at 30', () => {
  const counts = { itemCount: 3, categoryCount: 1, inRotationCount: 3, outfitCount: 50 };
  expect(calculateStyleScore(counts)).toEqual({ total: 64, variety: 4, rotation: 30, outfits: 30 });
});

it('rounds once, so two parts of 7.5 add 15', () => {
  const counts = { itemCount: 4, categoryCount: 1, inRotationCount: 1, outfitCount: 1 };
  expect(calculateStyleScore(counts).total).toBe(19);
});

it('keeps each integer part within 1 of its exact value', () => {
  const scoreCounts = fc.integer({ min: 3, max: 3000 }).chain((itemCount) =>
    fc.record({
      itemCount: fc.constant(itemCount),
      categoryCount: fc.integer({ min: 1, max: 10 }),
      inRotationCount: fc.nat(itemCount),
      outfitCount: fc.nat(itemCount),
    }),
  );
  fc.assert(
    fc.property(scoreCounts, (counts) => {
      const { rotation, outfits } = calculateStyleScore(counts);
      expect(Math.abs(rotation - (30 * counts.inRotationCount) / counts.itemCount)).toBeLessThan(1);
      expect(Math.abs(outfits - (30 * counts.outfitCount) / counts.itemCount)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});

it('counts each category once', () => {
  const items = ['tops', 'tops', 'shoes'].map((category) => buildItem({ category }));
  expect(buildInsights({ items }).styleScore.variety).toBe(8);
});

describe.each([
  [15, 1],
  [89, 1],
  [90, 0],
  [91, 0],
])('after %i days, inRotationCount is %i', (dayCount, expectedCount) => {
  it('counts from the last wear', () => {
    const item = buildAgedItem(400);
    const wearEntries = buildPastWearEntries(item, 300, dayCount);
    const { scoreCounts } = buildInsights({ items: [item], wearEntries });
    expect(scoreCounts.inRotationCount).toBe(expectedCount);
  });

  it('counts from the creation of an item that was never worn', () => {
    const { scoreCounts } = buildInsights({ items: [buildAgedItem(dayCount)] });
    expect(scoreCounts.inRotationCount).toBe(expectedCount);
  });
});
