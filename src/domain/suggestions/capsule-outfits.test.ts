import fc from 'fast-check';

import { createDescribedItems } from '../../../dev/fixtures/described-items';
import { buildCapsule, buildItem } from '../../../tests/support/builders';
import { CLOSET_ARBITRARIES } from '../../../tests/support/closet-arbitraries';
import { buildSuggestionContext, getSortedIds } from '../../../tests/support/suggestions';
import { combineCapsuleItems } from './capsule-outfits';
import { getItemProfile } from './item-profile';
import { combineItems, getCombinationItems } from './outfit-combinations';
import { isCompatibleWithOutfit } from './search-outfits';

function countOutfits(items, options = {}) {
  const capsule = buildCapsule({ itemIds: getSortedIds(items) });
  return combineCapsuleItems(capsule, buildSuggestionContext(items, options)).bases.length;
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
    expect(countOutfits(items)).toBe(1000);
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
