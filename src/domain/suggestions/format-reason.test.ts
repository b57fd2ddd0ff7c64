import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { buildItem, buildWearEntry } from '../../../tests/support/builders';
import { buildSuggestionContext, buildSuggestionRequest } from '../../../tests/support/suggestions';
import { formatReason } from './format-reason';
import { suggestOutfit } from './suggest-outfit';

function getReason(items, overrides = {}, options = {}) {
  const context = buildSuggestionContext(items, options);
  const request = buildSuggestionRequest(overrides);
  return formatReason(suggestOutfit(context, request), context, request);
}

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
    ['breton-top, jeans, sneakers', 'Solid colors let the stripes stand out.'],
    ['green sweater, blue jeans', 'Neutrals let the green stand out.'],
    ['navy sweater, beige chinos', 'Navy and beige are easy to wear together.'],
    ['black sweater, black chinos', 'All black keeps it simple.'],
    ['black white sweater, black chinos', 'Everything here is ready to wear.'],
    ['navy sweater, black chinos, white sneakers', 'Navy and white are easy to wear together.'],
    ['sweater, chinos', 'Everything here is ready to wear.'],
  ])('describes %s', (descriptions, expectedReason) => {
    expect(getReason(createDescribedItems(descriptions))).toBe(expectedReason);
  });

  it.each([
    ['jeans', 'This shirt is waiting to be worn.'],
    ['shirt', 'These jeans are waiting to be worn.'],
  ])('names the other garment when only %s has a wear entry', (itemId, expectedReason) => {
    const wearEntries = [buildWearEntry({ date: '2027-01-20', itemIds: [itemId] })];
    expect(getReason(createDescribedItems('shirt, jeans'), {}, { wearEntries })).toBe(
      expectedReason,
    );
  });

  it('quotes the name of a favorite item without a template', () => {
    const items = [
      buildItem({ name: 'Lucky top', colors: [], favorite: true }),
      createDescribedItem('jeans'),
    ];
    expect(getReason(items)).toBe('"Lucky top" is a favorite of yours.');
  });

  it('names the layer when no other reason applies', () => {
    expect(getReason(createDescribedItems('shirt, chinos, blazer'))).toBe(
      'This blazer is your extra layer.',
    );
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
