import fc from 'fast-check';

import { generateWardrobe } from '../../../dev/fixtures/generated-wardrobe';
import { TEST_TODAY } from '../../../tests/support/builders';
import { CLOSET_ARBITRARIES } from '../../../tests/support/closet-arbitraries';
import { buildSuggestionContext, buildSuggestionRequest } from '../../../tests/support/suggestions';
import { SEASONS } from '../dates/season';
import { OCCASIONS } from '../outfits/outfit';
import { CLIMATES } from '../packing/packing-list';
import { getItemTraits } from '../templates/item-traits';
import { getItemProfile } from './item-profile';
import { suggestOutfit } from './suggest-outfit';

const PARAMETERS = { seed: 8, numRuns: 150 };
const WORN_OVER_A_TOP = ['suit', 'tuxedo', 'overalls', 'pinafore-dress'];

const scenarioArbitrary = fc.record({
  occasion: fc.constantFrom(...OCCASIONS),
  climate: fc.constantFrom(...CLIMATES),
  season: fc.constantFrom(...SEASONS),
  seed: fc.nat(),
  pinnedIndexes: fc.array(fc.nat(), { maxLength: 1 }),
  excludedIndexPairs: fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 6 }),
});

function getSlot(item) {
  return getItemProfile(item).slot;
}

function isAvailableDaywear(item) {
  return (
    item.availabilityStatus === 'available' &&
    !['sleepwear', 'swimwear'].includes(item.category) &&
    getItemTraits(item).outfitSlot !== 'none'
  );
}

function runScenario(closet, { pinnedIndexes, excludedIndexPairs, season, ...conditions }) {
  const getId = (index) => closet[index % closet.length].id;
  const excludedPairs = excludedIndexPairs
    .map((pair) => pair.map(getId))
    .filter(([first, second]) => first !== second);
  const request = buildSuggestionRequest({
    ...conditions,
    pinnedItemIds: pinnedIndexes.map(getId),
  });
  const context = buildSuggestionContext(closet, { season, excludedPairs });
  return { ...request, closet, excludedPairs, suggestion: suggestOutfit(context, request) };
}

/** States the guarantees without the search, and returns the names of those that `outfit` breaks. */
function listViolations(outfit, { closet, climate, pinnedItemIds, excludedPairs }) {
  const slots = outfit.map(getSlot);
  const ids = outfit.map((item) => item.id);
  const baseSlots = slots
    .filter((slot) => ['top', 'bottom', 'onePiece'].includes(slot))
    .sort()
    .join();
  const seasonLists = outfit.map((item) => item.seasons.join());
  const ownsShoes = closet.some((item) => item.category === 'shoes' && isAvailableDaywear(item));
  const guarantees = {
    hasBase: baseSlots === 'bottom,top' || baseSlots === 'onePiece',
    hasTopUnderSuit:
      slots.includes('top') || !outfit.some((item) => WORN_OVER_A_TOP.includes(item.templateId)),
    hasShoes: !ownsShoes || slots.includes('shoes'),
    hasLayer: climate !== 'cold' || slots.includes('outerwear') || slots.includes('midLayer'),
    fillsEachSlotOnce: new Set(slots).size === slots.length,
    separatesSummerAndWinter: !(seasonLists.includes('summer') && seasonLists.includes('winter')),
    hasAtMostOnePattern: outfit.filter((item) => item.pattern !== 'solid').length <= 1,
    usesAvailableDaywear: outfit.every(
      (item) => pinnedItemIds.includes(item.id) || isAvailableDaywear(item),
    ),
    keepsPinnedItems: pinnedItemIds.every((id) => ids.includes(id)),
    avoidsExcludedPairs: !excludedPairs.some((pair) => pair.every((id) => ids.includes(id))),
  };
  return Object.keys(guarantees).filter((name) => !guarantees[name]);
}

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => subsets.flatMap((subset) => [subset, [...subset, item]]),
    [[]],
  );
}

it.each(Object.entries(CLOSET_ARBITRARIES))(
  'breaks no guarantee in a closet: %s',
  (_name, closetArbitrary) => {
    let suggestionCount = 0;
    const property = fc.property(closetArbitrary, scenarioArbitrary, (closet, scenario) => {
      const result = runScenario(closet, scenario);
      if (!result.suggestion) return;
      suggestionCount += 1;
      expect(listViolations(result.suggestion.items, result)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
    expect(suggestionCount).toBeGreaterThan(30);
  },
);

it('finds an outfit that breaks no guarantee among 3,000 items', () => {
  const { items } = generateWardrobe(TEST_TODAY, {
    itemCount: 3000,
    outfitCount: 1,
    wearDayCount: 1,
  });
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const result = runScenario(items, scenario);
    expect(listViolations(result.suggestion.items, result)).toEqual([]);
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 40 });
});

it('returns null only when no subset of the closet is a valid outfit', () => {
  const property = fc.property(CLOSET_ARBITRARIES.tiny, scenarioArbitrary, (closet, scenario) => {
    const result = runScenario(closet, scenario);
    const isPossible = listSubsets(closet).some(
      (subset) => listViolations(subset, result).length === 0,
    );
    expect(result.suggestion !== null).toBe(isPossible);
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 600 });
});

it('returns the same suggestion for the same seed', () => {
  const property = fc.property(CLOSET_ARBITRARIES.mixed, scenarioArbitrary, (closet, scenario) => {
    expect(runScenario(closet, scenario).suggestion).toEqual(
      runScenario(closet, scenario).suggestion,
    );
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 20 });
});
