import fc from 'fast-check';

import { createDescribedItems } from '../../../dev/fixtures/described-items';
import { MENSWEAR_ITEMS } from '../../../dev/fixtures/menswear-items';
import { buildCapsule, buildItem } from '../../../tests/support/builders';
import { CLOSET_ARBITRARIES } from '../../../tests/support/closet-arbitraries';
import { buildSuggestionContext, getSortedIds } from '../../../tests/support/suggestions';
import { combineCapsuleItems, hasCapsuleCandidates, proposeCapsuleItems } from './capsule-outfits';
import { formatCombinationSummary } from './format-outfit-count';
import { getItemProfile } from './item-profile';
import { combineItems, getCombinationItems } from './outfit-combinations';
import { isCompatibleWithOutfit } from './search-outfits';

function countOutfits(items, options = {}) {
  const capsule = buildCapsule({ itemIds: getSortedIds(items) });
  return combineCapsuleItems(capsule, buildSuggestionContext(items, options)).bases.length;
}

function proposeIds(descriptions, capsuleFields) {
  const context = buildSuggestionContext(createDescribedItems(descriptions));
  return getSortedIds(proposeCapsuleItems(buildCapsule(capsuleFields), context, 0));
}

describe('combineCapsuleItems', () => {
  it.each([
    ['each top with each bottom, and each dress', 't-shirt, shirt, jeans, chinos, midi-dress', 5],
    ['no extra outfit for other shoes or a layer', 'shirt, jeans, sneakers, loafers, blazer', 1],
    ['no pair with a color conflict', 'red t-shirt, white shirt, green chinos', 1],
    ['no outfit that matches none of the shoes', 'cocktail-dress, t-shirt, jeans, sneakers', 1],
    ['nothing without a bottom', 't-shirt, pajama-pants', 0],
  ])('counts %s', (_rule, descriptions, expectedCount) => {
    expect(countOutfits(createDescribedItems(descriptions))).toBe(expectedCount);
  });

  it('counts no excluded pair', () => {
    const excludedPairs = [['shirt', 'jeans']];
    expect(countOutfits(createDescribedItems('shirt, jeans, chinos'), { excludedPairs })).toBe(1);
  });

  it('stops counting at 1,000', () => {
    const items = Array.from({ length: 100 }, (_value, index) =>
      buildItem({ category: index % 2 ? 'tops' : 'bottoms' }),
    );
    expect(formatCombinationSummary(100, countOutfits(items))).toBe('100 pieces, 1,000+ outfits');
  });

  describe('the completed outfits', () => {
    function assertForAllOutfits(assertOutfits) {
      const property = fc.property(CLOSET_ARBITRARIES.mixed, (items) => {
        const context = buildSuggestionContext(items);
        const combinations = combineItems(items, 'cold', context);
        const outfits = combinations.bases.map((_base, index) =>
          getCombinationItems(combinations, index),
        );
        assertOutfits(outfits, context);
      });
      fc.assert(property, { seed: 8, numRuns: 40 });
    }

    it('contain only allowed pairs', () => {
      assertForAllOutfits((outfits, { isAllowedPair }) => {
        const hasForbiddenPair = (outfit) =>
          outfit
            .map(getItemProfile)
            .some(
              (profile, index, profiles) =>
                !isCompatibleWithOutfit(profile, profiles.slice(0, index), isAllowedPair),
            );
        expect(outfits.filter(hasForbiddenPair)).toEqual([]);
      });
    });

    it('are distinct', () => {
      assertForAllOutfits((outfits) => {
        expect(new Set(outfits.map((outfit) => getSortedIds(outfit).join())).size).toBe(
          outfits.length,
        );
      });
    });
  });
});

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
    expect(
      countOutfits(proposeCapsuleItems(buildCapsule(), buildSuggestionContext(MENSWEAR_ITEMS), 0)),
    ).toBe(15);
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
});
