import { buildItem, buildWardrobe } from '../../../tests/support/builders';
import { clearExcludedPairs, restoreExcludedPairs } from './clear-excluded-pairs';

const items = [buildItem({ id: 'shirt' }), buildItem({ id: 'skirt' })];
const pair = { id: 'pair', itemIds: ['shirt', 'skirt'] };

it('clears every pair', () => {
  const { wardrobe } = clearExcludedPairs(buildWardrobe({ items, excludedItemPairs: [pair] }));
  expect(wardrobe.excludedItemPairs).toEqual([]);
});

it('restores the pairs that were cleared', () => {
  const { wardrobe, value } = clearExcludedPairs(
    buildWardrobe({ items, excludedItemPairs: [pair] }),
  );
  expect(restoreExcludedPairs(wardrobe, value).wardrobe.excludedItemPairs).toEqual([pair]);
});

it('does not restore a pair whose item has been deleted', () => {
  const wardrobe = buildWardrobe({ items: items.slice(1) });
  expect(restoreExcludedPairs(wardrobe, [pair]).wardrobe.excludedItemPairs).toEqual([]);
});

it('does not duplicate a pair that has been excluded again', () => {
  const reversedPair = { id: 'reversed', itemIds: ['skirt', 'shirt'] };
  const wardrobe = buildWardrobe({ items, excludedItemPairs: [reversedPair] });
  expect(restoreExcludedPairs(wardrobe, [pair]).wardrobe.excludedItemPairs).toEqual([reversedPair]);
});
