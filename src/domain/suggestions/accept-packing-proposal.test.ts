import { createDescribedItems } from '../../../dev/fixtures/described-items';
import {
  buildContext,
  buildPackingList,
  buildPackingRow,
  buildPlannedOutfit,
  buildWardrobe,
} from '../../../tests/support/builders';
import { formatRowLabel } from '../packing/format-packing-list';
import { sortRows } from '../packing/packing-rows';
import { acceptPackingProposal, revertPackingProposal } from './accept-packing-proposal';

const GENERIC_ROWS = [
  ['Tops', 5, 'tops'],
  ['Bottoms', 2, 'bottoms'],
  ['Rain jacket', 1, 'outerwear'],
  ['Light jacket', 1, 'outerwear'],
  ['Dress shoes', 1, 'shoes'],
  ['Socks', 5, 'accessories'],
].map(([label, qty, category], order) =>
  buildPackingRow({ label, qty, category, order, origin: 'generated' }),
);

const wardrobe = buildWardrobe({
  items: createDescribedItems('shirt, jeans, blazer, sneakers, t-shirt'),
  packingLists: [buildPackingList({ id: 'lisbon', rows: GENERIC_ROWS })],
  plannedOutfits: [
    buildPlannedOutfit({ date: '2027-06-02', itemIds: ['t-shirt'], packingListId: 'lisbon' }),
  ],
});

function acceptProposal(overrides = {}, initialWardrobe = wardrobe) {
  const proposal = {
    packingListId: 'lisbon',
    itemIds: ['shirt', 'jeans', 'blazer', 'sneakers'],
    removedItemIds: [],
    coversEveryDay: true,
    schedule: [{ date: '2027-06-01', itemIds: ['shirt', 'jeans'] }],
    ...overrides,
  };
  return acceptPackingProposal(initialWardrobe, proposal, buildContext());
}

function listRowLabels(result) {
  return sortRows(result.wardrobe.packingLists[0].rows).map(formatRowLabel);
}

it('replaces the generic clothes, except rows with a special purpose', () => {
  expect(listRowLabels(acceptProposal())).toEqual([
    'Shirt',
    'Jeans',
    'Blazer',
    'Sneakers',
    'Rain jacket',
    'Socks ×5',
  ]);
});

it('only reduces the generic tops when a day has no outfit', () => {
  expect(listRowLabels(acceptProposal({ coversEveryDay: false }))).toContain('Tops ×4');
});

it('removes the row of an item in removedItemIds', () => {
  const result = acceptProposal(
    { itemIds: ['t-shirt', 'jeans'], removedItemIds: ['shirt'] },
    acceptProposal().wardrobe,
  );
  expect(listRowLabels(result).slice(0, 2)).toEqual(['T-shirt', 'Jeans']);
});

it("replaces the list's planned outfits", () => {
  expect(acceptProposal().wardrobe.plannedOutfits).toMatchObject([
    { date: '2027-06-01', itemIds: ['shirt', 'jeans'], packingListId: 'lisbon' },
  ]);
});

it('plans no day in the past', () => {
  const schedule = [{ date: '2027-01-21', itemIds: ['shirt'] }];
  expect(acceptProposal({ schedule }).wardrobe.plannedOutfits).toEqual([]);
});

it('leaves the calendar unchanged when schedule is null', () => {
  expect(acceptProposal({ schedule: null }).wardrobe.plannedOutfits).toBe(wardrobe.plannedOutfits);
});

it('skips the id of a deleted item in a planned day', () => {
  const schedule = [{ date: '2027-06-01', itemIds: ['deleted', 'jeans'] }];
  expect(acceptProposal({ schedule }).wardrobe.plannedOutfits[0].itemIds).toEqual(['jeans']);
});

it('is undone by revertPackingProposal', () => {
  const result = acceptProposal();
  expect(revertPackingProposal(result.wardrobe, result.value).wardrobe).toEqual(wardrobe);
});
