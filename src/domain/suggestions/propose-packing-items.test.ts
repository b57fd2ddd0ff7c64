import fc from 'fast-check';

import { createDescribedItems } from '../../../dev/fixtures/described-items';
import { MENSWEAR_ITEMS } from '../../../dev/fixtures/menswear-items';
import { createSampleItems } from '../../../dev/fixtures/sample-items';
import { buildPackingList, TEST_TODAY } from '../../../tests/support/builders';
import { CLOSET_ARBITRARIES } from '../../../tests/support/closet-arbitraries';
import {
  buildSuggestionContext,
  buildSuggestionRequest,
  getSortedIds,
} from '../../../tests/support/suggestions';
import { addDays } from '../dates/local-date';
import { CLIMATES, TRIP_TYPES } from '../packing/packing-list';
import { getItemTraits } from '../templates/item-traits';
import { scheduleOutfits } from './outfit-schedule';
import { countPackingDays, createPackingOutfits } from './packing-outfits';
import { proposePackingItems } from './propose-packing-items';
import { suggestOutfit } from './suggest-outfit';
import { createContextForDate } from './suggestion-context';

const packingListArbitrary = fc
  .record({
    tripType: fc.constantFrom(...TRIP_TYPES),
    climate: fc.constantFrom(...CLIMATES),
    nightCount: fc.nat(15),
  })
  .map(({ nightCount, ...fields }) =>
    buildPackingList({ ...fields, endDate: addDays('2027-06-01', nightCount) }),
  );

function createProposal(closet, packingList, packedItems = []) {
  const context = buildSuggestionContext(closet);
  const items = proposePackingItems(context, packingList, packedItems, 0);
  return { items, ...createPackingOutfits(items, packingList, context) };
}

it.each([
  ['menswear', MENSWEAR_ITEMS],
  ['womenswear', createSampleItems(TEST_TODAY)],
])('covers each day before laundry with at most 12 items of a %s closet', (_name, closet) => {
  const property = fc.property(packingListArbitrary, (packingList) => {
    const { items, dailyOutfits } = createProposal(closet, packingList);
    expect(dailyOutfits).toHaveLength(Math.min(countPackingDays(packingList), 7));
    expect(items.length).toBeLessThanOrEqual(12);
  });
  fc.assert(property, { seed: 8, numRuns: 80 });
});

describe.each(['tiny', 'mixed', 'dresses only', 'blank items'])('in a closet: %s', (closetName) => {
  const results = fc
    .sample(fc.tuple(CLOSET_ARBITRARIES[closetName], packingListArbitrary), {
      seed: 8,
      numRuns: 50,
    })
    .map(([closet, packingList]) => ({
      closet,
      packingList,
      ...createProposal(closet, packingList),
    }));

  it('repeats no outfit', () => {
    for (const { dailyOutfits } of results) {
      expect(new Set(dailyOutfits.map((outfit) => getSortedIds(outfit).join())).size).toBe(
        dailyOutfits.length,
      );
    }
  });

  it('uses no top more than twice', () => {
    for (const { dailyOutfits } of results) {
      const tops = dailyOutfits.flat().filter((item) => getItemTraits(item).outfitSlot === 'top');
      expect(tops.filter((top) => tops.filter((item) => item === top).length > 2)).toEqual([]);
    }
  });

  it('proposes only available items', () => {
    const statuses = results.flatMap(({ items }) => items.map((item) => item.availabilityStatus));
    expect([...new Set(statuses)]).toEqual(['available']);
  });

  it('finds an outfit whenever a suggestion exists', () => {
    for (const { closet, packingList } of results.filter(
      ({ dailyOutfits }) => dailyOutfits.length === 0,
    )) {
      expect(
        suggestOutfit(
          buildSuggestionContext(closet),
          buildSuggestionRequest({ climate: packingList.climate }),
        ),
      ).toBeNull();
    }
  });
});

it('proposes one dress for each day when all items are dresses', () => {
  const closet = createDescribedItems(
    'red sundress, navy sundress, midi-dress, maxi-dress, wrap-dress, shirt-dress',
  );
  expect(createProposal(closet, buildPackingList()).items).toHaveLength(5);
});

it('proposes hiking boots for tripType mountains', () => {
  const { items } = createProposal(
    MENSWEAR_ITEMS,
    buildPackingList({ tripType: 'mountains', climate: 'mild' }),
  );
  expect(getSortedIds(items)).toContain('brown hiking-boots');
});

it.each([
  [
    'mountains',
    'cold',
    't-shirt, hoodie, jeans, fleece-jacket, puffer-jacket',
    ['hoodie', 'jeans', 'puffer-jacket'],
  ],
  ['beach', 'hot', 'henley, t-shirt, jeans, shorts', ['shorts', 't-shirt']],
])(
  'selects the optimal warmth for %s in a %s climate',
  (tripType, climate, descriptions, expectedIds) => {
    const packingList = buildPackingList({ tripType, climate, endDate: '2027-06-01' });
    expect(
      getSortedIds(createProposal(createDescribedItems(descriptions), packingList).items),
    ).toEqual(expectedIds);
  },
);

it('selects mild clothes for the season of startDate', () => {
  const winterContext = buildSuggestionContext(
    createDescribedItems('turtleneck, linen-shirt, chinos'),
    { season: 'winter' },
  );
  const packingList = buildPackingList({ climate: 'mild', endDate: '2027-06-01' });
  const context = createContextForDate(winterContext, packingList.startDate, 'northern');
  expect(getSortedIds(proposePackingItems(context, packingList, [], 0))).toEqual([
    'chinos',
    'linen-shirt',
  ]);
});

it('adds nothing to an accepted proposal', () => {
  const { items } = createProposal(MENSWEAR_ITEMS, buildPackingList());
  expect(createProposal(MENSWEAR_ITEMS, buildPackingList(), items).items).toEqual(items);
});

it('repeats the first outfit on day 8', () => {
  const packingList = buildPackingList({ endDate: '2027-06-10' });
  const schedule = scheduleOutfits(
    createProposal(MENSWEAR_ITEMS, packingList).dailyOutfits,
    packingList,
  );
  expect(schedule[7]).toEqual({ date: '2027-06-08', itemIds: schedule[0].itemIds });
});
