import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { buildItems, buildWearEntry } from '../../../tests/support/builders';
import {
  buildSuggestionContext,
  buildSuggestionRequest,
  getSortedIds,
} from '../../../tests/support/suggestions';
import { formatReason } from './format-reason';
import { describeMissingItems } from './missing-items';
import { suggestOutfit } from './suggest-outfit';

function suggestIds(descriptions, request = {}, options = {}) {
  const context = buildSuggestionContext(createDescribedItems(descriptions), options);
  return getSortedIds(suggestOutfit(context, buildSuggestionRequest(request)).items);
}

function getReason(items, overrides = {}, options = {}) {
  const context = buildSuggestionContext(items, options);
  const request = buildSuggestionRequest(overrides);
  return formatReason(suggestOutfit(context, request), context, request);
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

describe('formatReason', () => {
  it('names the garment that has been idle the longest', () => {
    const wearEntries = [
      buildWearEntry({ date: '2026-12-04', itemIds: ['ankle-boots'] }),
      buildWearEntry({ date: '2027-01-10', itemIds: ['shirt', 'jeans'] }),
    ];
    expect(getReason(createDescribedItems('shirt, jeans, ankle-boots'), {}, { wearEntries })).toBe(
      "You haven't worn these ankle boots in 7 weeks.",
    );
  });

  it.each([
    ['breton-top, jeans, sneakers', 'Plain items let the stripes stand out.'],
    ['green sweater, blue jeans', 'Neutrals let the green stand out.'],
    ['navy sweater, beige chinos', 'Navy and beige are easy to wear together.'],
    ['black sweater, black chinos', 'All black keeps it simple.'],
    ['black white sweater, black chinos', 'Everything here is ready to wear.'],
    ['navy sweater, black chinos, white sneakers', 'Navy and white are easy to wear together.'],
    ['sweater, chinos', 'Everything here is ready to wear.'],
  ])('describes %s', (descriptions, expectedReason) => {
    expect(getReason(createDescribedItems(descriptions))).toBe(expectedReason);
  });

  it('does not call an item with an imported wear count unlogged', () => {
    const items = [
      createDescribedItem('shirt', { importedWearCount: 12 }),
      createDescribedItem('jeans'),
    ];
    const wearEntries = [buildWearEntry({ date: '2027-01-20', itemIds: ['jeans'] })];
    expect(getReason(items, {}, { wearEntries })).toBe('Everything here is ready to wear.');
  });

  it('names the slot for which nothing suits the weather', () => {
    expect(
      getReason(createDescribedItems('sweater, jeans, denim-jacket'), { climate: 'cold' }),
    ).toBe('The closest match: no coats for cold weather are available.');
  });
});

describe('describeMissingItems', () => {
  it.each([
    ['sneakers', 'mild', 'base'],
    ['jeans, cardigan', 'mild', 'top'],
    ['shirt, pajama-pants', 'mild', 'bottom'],
    ['midi-dress', 'cold', 'layer'],
    ['sundress, snow-boots', 'mild', 'combination'],
  ])('for %s in a %s climate, returns the cause %s', (descriptions, climate, expectedCause) => {
    const context = buildSuggestionContext(createDescribedItems(descriptions));
    expect(describeMissingItems(context, climate).cause).toBe(expectedCause);
  });

  it('returns the cause bottom when a top is pinned in a closet of dresses', () => {
    const context = buildSuggestionContext(createDescribedItems('shirt, midi-dress'));
    expect(describeMissingItems(context, 'mild', ['shirt']).cause).toBe('bottom');
  });

  it('reports unavailable items instead of missing ones', () => {
    const items = [
      createDescribedItem('shirt'),
      createDescribedItem('jeans', { availabilityStatus: 'laundry' }),
    ];
    expect(describeMissingItems(buildSuggestionContext(items), 'mild').message).toBe(
      'Your bottoms are all in the laundry or in storage.',
    );
  });
});
