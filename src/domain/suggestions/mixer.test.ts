import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { TEST_TODAY } from '../../../tests/support/builders';
import { buildSuggestionContext, getSortedIds } from '../../../tests/support/suggestions';
import { setRowItem, shuffleMixer } from './mixer';
import { startSession } from './suggestion-session';

describe('setRowItem', () => {
  it('replaces the top and the bottom with a one-piece', () => {
    const outfitItems = setRowItem(
      createDescribedItems('shirt, jeans, loafers'),
      'top',
      createDescribedItem('midi-dress'),
    );
    expect(getSortedIds(outfitItems)).toEqual(['loafers', 'midi-dress']);
  });

  it('keeps a second accessory when the row changes', () => {
    const outfitItems = setRowItem(
      createDescribedItems('belt, watch'),
      'accessory',
      createDescribedItem('scarf'),
    );
    expect(getSortedIds(outfitItems)).toEqual(['scarf', 'watch']);
  });
});

describe('shuffleMixer', () => {
  it('returns an outfit in winter when the closet has no layer', () => {
    const context = buildSuggestionContext(createDescribedItems('shirt, jeans'), {
      season: 'winter',
    });
    const { itemIds } = shuffleMixer(context, startSession(context, TEST_TODAY), []);
    expect(itemIds).toEqual(['shirt', 'jeans']);
  });
});
