import { buildItem, buildOutfit, buildWardrobe, buildWearEntry, TEST_TODAY } from './builders';

export const OFFICE_RECORD = { outfitId: 'office', itemIds: ['shirt', 'jeans', 'boots'] };

export const OFFICE_WEAR_ENTRIES = [
  buildWearEntry({ ...OFFICE_RECORD, id: 'earlier', date: '2027-01-04' }),
  buildWearEntry({ ...OFFICE_RECORD, id: 'latest', date: TEST_TODAY }),
];

/** Builds a wardrobe with two outfits that share their boots. */
export function buildOutfitWardrobe(overrides = {}) {
  return buildWardrobe({
    items: [
      buildItem({ id: 'shirt', name: 'Oxford shirt', templateId: 'shirt' }),
      buildItem({ id: 'jeans', name: 'Blue jeans', templateId: 'jeans', category: 'bottoms' }),
      buildItem({ id: 'boots', name: 'Chelsea boots', category: 'shoes' }),
      buildItem({ id: 'dress', name: 'Midi dress', category: 'dresses' }),
    ],
    outfits: [
      buildOutfit({
        id: 'office',
        name: 'Office',
        itemIds: OFFICE_RECORD.itemIds,
        occasions: ['work'],
      }),
      buildOutfit({ id: 'dinner', name: 'Dinner', itemIds: ['dress', 'boots'], favorite: true }),
    ],
    ...overrides,
  });
}
