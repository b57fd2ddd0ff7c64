import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { buildSuggestionContext } from '../../../tests/support/suggestions';
import { describeMissingItems } from './missing-items';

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

  it.each([
    ['shirt', 'jeans', 'excludedPair'],
    ['sundress', 'snow-boots', 'combination'],
  ])(
    'for only the excluded pair %s and %s, returns the cause %s',
    (first, second, expectedCause) => {
      const context = buildSuggestionContext(createDescribedItems(`${first}, ${second}`), {
        excludedPairs: [[first, second]],
      });
      expect(describeMissingItems(context, 'mild').cause).toBe(expectedCause);
    },
  );

  it('reports unavailable items instead of missing ones', () => {
    const items = [
      createDescribedItem('shirt'),
      createDescribedItem('jeans', { availabilityStatus: 'laundry' }),
    ];
    expect(describeMissingItems(buildSuggestionContext(items), 'mild').message).toBe(
      'None of your bottoms are available right now.',
    );
  });
});
