import { buildItem, buildItems, buildWardrobe } from '../../../tests/support/builders';
import { findRemovedItems, formatItemCounts, summarizeWardrobe } from './wardrobe-summary';

function buildMixedItems(activeItemCount, archivedItemCount) {
  return [
    ...buildItems(activeItemCount),
    ...buildItems(archivedItemCount, { availabilityStatus: 'archived' }),
  ];
}

it('counts archived items separately', () => {
  expect(summarizeWardrobe(buildWardrobe({ items: buildMixedItems(3, 2) }))).toMatchObject({
    activeItemCount: 3,
    archivedItemCount: 2,
  });
});

it.each([
  [0, 0, '0 items'],
  [3, 0, '3 items'],
  [0, 1, '1 archived item'],
  [3, 2, '3 items and 2 archived'],
])(
  'formats %d active and %d archived items as %s',
  (activeItemCount, archivedItemCount, expectedText) => {
    expect(formatItemCounts(buildMixedItems(activeItemCount, archivedItemCount))).toBe(
      expectedText,
    );
  },
);

it('finds the items that a replacement lacks, by id', () => {
  const [coat, hat] = [buildItem(), buildItem()];
  const replacement = buildWardrobe({ items: [{ ...coat, name: 'Renamed' }] });
  expect(findRemovedItems(buildWardrobe({ items: [coat, hat] }), replacement)).toEqual([hat]);
});
