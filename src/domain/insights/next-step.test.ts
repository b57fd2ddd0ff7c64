import { buildAgedItem, buildInsights } from '../../../tests/support/build-insights';

function buildNewItems(itemCount) {
  return Array.from({ length: itemCount }, () => buildAgedItem(0));
}

it('proposes the garment that has been out of rotation the longest', () => {
  const items = [buildAgedItem(0), buildAgedItem(100), buildAgedItem(200, { id: 'oldest' })];
  expect(buildInsights({ items }).nextStep).toMatchObject({
    type: 'wearItem',
    usage: { item: { id: 'oldest' } },
  });
});

it.each([{ seasons: ['summer'] }, { availabilityStatus: 'storage' }, { category: 'sleepwear' }])(
  'does not propose an item with %j',
  (overrides) => {
    const items = [...buildNewItems(2), buildAgedItem(200, overrides)];
    expect(buildInsights({ items }).nextStep.type).toBe('saveOutfits');
  },
);

it('proposes the smallest outfitCount that raises the rounded total', () => {
  expect(buildInsights({ items: buildNewItems(60), outfitCount: 1 }).nextStep).toEqual({
    type: 'saveOutfits',
    outfitCount: 2,
    resultingTotal: 36,
  });
});

it('proposes logging when only variety could raise the score', () => {
  const { nextStep } = buildInsights({ items: buildNewItems(3), outfitCount: 3 });
  expect(nextStep).toEqual({ type: 'logWear' });
});
