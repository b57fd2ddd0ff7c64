import fc from 'fast-check';

import { buildItem, buildWearEntry } from '../../../tests/support/builders';
import { getWearStatistics } from '../wear/wear-statistics';
import { ITEM_SORT_ORDERS, sortItems } from './sort-items';

const JANUARY = '2026-01-01T00:00:00.000Z';
const FEBRUARY = '2026-02-01T00:00:00.000Z';
const MARCH = '2026-03-01T00:00:00.000Z';
const statistics = getWearStatistics([buildWearEntry({ itemIds: ['scarf'] })]);

function getSortedIds(items, sortOrder) {
  return sortItems(items, sortOrder, statistics).map((item) => item.id);
}

it.each([
  ['newest', ['tee-2', 'scarf', 'tee-10']],
  ['name', ['scarf', 'tee-2', 'tee-10']],
  ['mostWorn', ['tee-2', 'scarf', 'tee-10']],
  ['leastWorn', ['tee-10', 'scarf', 'tee-2']],
])('sorts by %s', (sortOrder, expectedIds) => {
  const items = [
    buildItem({ id: 'tee-10', name: 'Tee 10', createdAt: JANUARY }),
    buildItem({ id: 'tee-2', name: 'tee 2', createdAt: MARCH, importedWearCount: 5 }),
    buildItem({ id: 'scarf', name: 'Écharpe', createdAt: FEBRUARY }),
  ];
  expect(getSortedIds(items, sortOrder)).toEqual(expectedIds);
});

it.each(ITEM_SORT_ORDERS)(
  'breaks %s ties by createdAt, then id, for any input order',
  (sortOrder) => {
    const items = [
      buildItem({ id: 'a', createdAt: JANUARY }),
      buildItem({ id: 'b', createdAt: JANUARY }),
      buildItem({ id: 'c', createdAt: MARCH }),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(items, { minLength: 3 }), (shuffledItems) => {
        expect(getSortedIds(shuffledItems, sortOrder)).toEqual(['c', 'a', 'b']);
      }),
      { seed: 1 },
    );
  },
);
