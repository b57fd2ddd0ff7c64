import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { buildItems, buildWearEntry } from '../../../tests/support/builders';
import {
  buildSuggestionContext,
  buildSuggestionRequest,
  getSortedIds,
} from '../../../tests/support/suggestions';
import { suggestOutfit } from './suggest-outfit';

function suggestIds(descriptions, request = {}, options = {}) {
  const context = buildSuggestionContext(createDescribedItems(descriptions), options);
  return getSortedIds(suggestOutfit(context, buildSuggestionRequest(request)).items);
}

describe('suggestOutfit', () => {
  const ALL_YEAR_CLOSET = 'tank-top, sweater, shorts, corduroy-pants, sandals, ankle-boots, parka';

  it('selects light items for a hot climate', () => {
    expect(suggestIds(ALL_YEAR_CLOSET, { climate: 'hot' })).toEqual([
      'sandals',
      'shorts',
      'tank-top',
    ]);
  });

  it('selects warm items for a cold climate', () => {
    expect(suggestIds(ALL_YEAR_CLOSET, { climate: 'cold' })).toEqual([
      'ankle-boots',
      'corduroy-pants',
      'parka',
      'sweater',
    ]);
  });

  it('selects formal items for the work occasion', () => {
    const closet = 'hoodie, shirt, sweatpants, trousers, sneakers, loafers';
    expect(suggestIds(closet, { occasion: 'work' })).toEqual(['loafers', 'shirt', 'trousers']);
  });

  it('prefers the top that was not worn yesterday', () => {
    const wearEntries = [buildWearEntry({ date: '2027-01-21', itemIds: ['white t-shirt'] })];
    expect(suggestIds('white t-shirt, gray t-shirt, jeans', {}, { wearEntries })).toEqual([
      'gray t-shirt',
      'jeans',
    ]);
  });

  it.each([
    ['evening', 't-shirt, shirt, chinos', ['chinos', 'shirt']],
    ['work', 't-shirt, shirt, trousers', ['shirt', 'trousers']],
  ])('prefers a recently worn shirt to a T-shirt for %s', (occasion, closet, expectedIds) => {
    const wearEntries = [buildWearEntry({ date: '2027-01-21', itemIds: ['shirt'] })];
    expect(suggestIds(closet, { occasion }, { wearEntries })).toEqual(expectedIds);
  });

  it('prefers an inexact top to an inexact one-piece', () => {
    expect(
      suggestIds('flannel-shirt, workout-leggings, midi-dress', { occasion: 'sport' }),
    ).toEqual(['flannel-shirt', 'workout-leggings']);
  });

  it('omits a metallic bag for work', () => {
    expect(suggestIds('shirt, trousers, gold handbag', { occasion: 'work' })).toEqual([
      'shirt',
      'trousers',
    ]);
  });

  it.each([
    ['2027-12-10', 'casual', 'red sweater'],
    ['2027-12-10', 'work', 'navy sweater'],
    ['2027-04-10', 'casual', 'navy sweater'],
  ])('on %s for %s, with a red Christmas sweater, selects the %s', (date, occasion, expectedId) => {
    const items = [
      createDescribedItem('red sweater', { name: 'Christmas Sweater' }),
      ...createDescribedItems('navy sweater, chinos'),
    ];
    const wearEntries = [buildWearEntry({ date: '2027-01-21', itemIds: ['navy sweater'] })];
    const context = { ...buildSuggestionContext(items, { wearEntries }), date };
    const suggestion = suggestOutfit(context, buildSuggestionRequest({ occasion }));
    expect(getSortedIds(suggestion.items)).toEqual(['chinos', expectedId]);
  });

  it('includes a hijab when the closet has one', () => {
    expect(suggestIds('abaya, hijab')).toEqual(['abaya', 'hijab']);
  });

  it('finds the only plain top behind 200 patterned ones', () => {
    const patternedTops = buildItems(200, { pattern: 'floral' });
    const items = [
      ...patternedTops,
      createDescribedItem('cable-knit-sweater'),
      createDescribedItem('jeans', { pattern: 'striped' }),
    ];
    const suggestion = suggestOutfit(buildSuggestionContext(items), buildSuggestionRequest());
    expect(getSortedIds(suggestion.items)).toEqual(['cable-knit-sweater', 'jeans']);
  });
});
