import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { MENSWEAR_ITEMS } from '../../../dev/fixtures/menswear-items';
import { buildCapsule } from '../../../tests/support/builders';
import { buildSuggestionContext, getSortedIds } from '../../../tests/support/suggestions';
import { getPresetTargets } from '../capsules/capsule-presets';
import { combineItems } from './outfit-combinations';
import { hasCapsuleCandidates, proposeCapsuleItems } from './propose-capsule-items';

function proposeIds(descriptions, capsuleFields) {
  const context = buildSuggestionContext(createDescribedItems(descriptions));
  return getSortedIds(proposeCapsuleItems(buildCapsule(capsuleFields), context, 0));
}

describe('hasCapsuleCandidates', () => {
  it.each([
    ['shirt, jeans', true],
    ['shirt, t-shirt', false],
  ])(
    'with the items "%s" and only bottoms below target returns %s',
    (descriptions, expectedResult) => {
      const capsule = buildCapsule({
        targetCount: 5,
        categoryTargets: { tops: 20, bottoms: 80 },
        itemIds: ['shirt'],
      });
      const context = buildSuggestionContext(createDescribedItems(descriptions));
      expect(hasCapsuleCandidates(capsule, context)).toBe(expectedResult);
    },
  );
});

describe('proposeCapsuleItems', () => {
  it('meets each category target', () => {
    const items = proposeCapsuleItems(buildCapsule(), buildSuggestionContext(MENSWEAR_ITEMS), 0);
    const countCategory = (category) => items.filter((item) => item.category === category).length;
    expect(['tops', 'bottoms', 'shoes'].map(countCategory)).toEqual([5, 3, 2]);
  });

  it('reaches the 15 outfits that 5 tops and 3 bottoms can make', () => {
    const context = buildSuggestionContext(MENSWEAR_ITEMS);
    const items = proposeCapsuleItems(buildCapsule(), context, 0);
    expect(combineItems(items, 'mild', context).bases).toHaveLength(15);
  });

  it('selects the item that adds the most outfits', () => {
    const capsule = {
      targetCount: 5,
      categoryTargets: { tops: 20, bottoms: 80 },
      itemIds: ['green chinos', 'black jeans'],
    };
    expect(proposeIds('green chinos, black jeans, red shirt, white shirt', capsule)).toEqual([
      'white shirt',
    ]);
  });

  it("skips items outside the capsule's season", () => {
    expect(proposeIds('turtleneck, tank-top', { season: 'summer' })).toEqual(['tank-top']);
  });

  it.each([
    ['skips an item in storage when the available ones meet the target', 20, 'storage', ['shirt']],
    [
      'adds an item in storage when the available ones are too few',
      40,
      'storage',
      ['shirt', 't-shirt'],
    ],
    ['skips an archived item when the available ones are too few', 40, 'archived', ['shirt']],
  ])('%s', (_title, topsPercent, availabilityStatus, expectedIds) => {
    const capsule = buildCapsule({
      targetCount: 5,
      categoryTargets: { tops: topsPercent, bottoms: 100 - topsPercent },
    });
    const context = buildSuggestionContext([
      createDescribedItem('shirt'),
      createDescribedItem('t-shirt', { availabilityStatus, favorite: true }),
    ]);
    expect(getSortedIds(proposeCapsuleItems(capsule, context, 0))).toEqual(expectedIds);
  });

  it('selects work clothes for the targets of the work preset', () => {
    const capsule = { targetCount: 5, categoryTargets: getPresetTargets('work', false) };
    expect(proposeIds('t-shirt, tank-top, dress-shirt, blouse', capsule)).toEqual([
      'blouse',
      'dress-shirt',
    ]);
  });

  it('stays within targetCount when a category is over its target', () => {
    const capsule = {
      targetCount: 5,
      categoryTargets: { tops: 40, bottoms: 60 },
      itemIds: ['t-shirt', 'shirt', 'henley', 'sweater'],
    };
    expect(
      proposeIds('t-shirt, shirt, henley, sweater, jeans, chinos, skirt', capsule),
    ).toHaveLength(1);
  });

  it('skips a declined item', () => {
    const context = buildSuggestionContext(createDescribedItems('shirt, t-shirt'));
    expect(getSortedIds(proposeCapsuleItems(buildCapsule(), context, 0, ['shirt']))).toEqual([
      't-shirt',
    ]);
  });
});
