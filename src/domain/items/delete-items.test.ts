import fc from 'fast-check';

import {
  buildCapsule,
  buildItem,
  buildOutfit,
  buildPackingList,
  buildPackingRow,
  buildPlannedOutfit,
  buildWardrobe,
  buildWearEntry,
} from '../../../tests/support/builders';
import { COLLECTION_NAMES } from '../wardrobe/wardrobe';
import { deleteItems } from './delete-items';
import { formatDeletionWarning } from './format-deletion-warning';
import { listDependentGroups } from './dependent-groups';
import { restoreItems } from './restore-items';

const ITEM_IDS = ['shirt', 'jeans', 'coat', 'boots'];
const items = ITEM_IDS.map((id) => buildItem({ id }));

const wardrobe = buildWardrobe({
  items,
  outfits: [buildOutfit({ id: 'outfit', name: 'Easy Friday', itemIds: ['shirt', 'jeans'] })],
  capsules: [buildCapsule({ name: 'Spring', itemIds: ['shirt'] })],
  packingLists: [
    buildPackingList({
      id: 'list',
      name: 'Lisbon',
      rows: [buildPackingRow({ label: 'Blue shirt', itemId: 'shirt' })],
    }),
  ],
  wearEntries: [
    buildWearEntry({ id: 'shared-entry', itemIds: ['shirt', 'jeans'] }),
    buildWearEntry({ id: 'single-entry', itemIds: ['shirt'] }),
  ],
  plannedOutfits: [
    buildPlannedOutfit({ itemIds: ['shirt'], outfitId: 'outfit', packingListId: 'list' }),
  ],
  excludedItemPairs: [{ id: 'pair', itemIds: ['coat', 'shirt'] }],
});

describe('deleteItems', () => {
  const result = deleteItems(wardrobe, ['shirt']).wardrobe;

  it('removes the item from outfits', () => {
    expect(result.outfits[0].itemIds).toEqual(['jeans']);
  });

  it('keeps a capsule that is left empty', () => {
    expect(result.capsules[0].itemIds).toEqual([]);
  });

  it('keeps the label of a linked packing row', () => {
    expect(result.packingLists[0].rows).toMatchObject([{ label: 'Blue shirt', itemId: null }]);
  });

  it('deletes only the wear entries that are left empty', () => {
    expect(result.wearEntries).toMatchObject([{ id: 'shared-entry', itemIds: ['jeans'] }]);
  });

  it('deletes a plan that is left empty', () => {
    expect(result.plannedOutfits).toEqual([]);
  });

  it('deletes excluded pairs that contain the item', () => {
    expect(result.excludedItemPairs).toEqual([]);
  });

  it('keeps unaffected collections by reference', () => {
    const nextWardrobe = deleteItems(wardrobe, ['boots']).wardrobe;
    expect(COLLECTION_NAMES.filter((name) => nextWardrobe[name] !== wardrobe[name])).toEqual([
      'items',
    ]);
  });

  it('rejects when no id exists', () => {
    expect(deleteItems(wardrobe, ['unknown'])).toMatchObject({ reason: 'itemNotFound' });
  });
});

describe('restoreItems', () => {
  function restoreAfterChanges(changedCollections) {
    const deletion = deleteItems(wardrobe, ['shirt']);
    return restoreItems({ ...deletion.wardrobe, ...changedCollections }, deletion.value).wardrobe;
  }

  it('is the inverse of deleteItems for any links', () => {
    const idList = fc.shuffledSubarray(ITEM_IDS, { minLength: 1 });
    const generateRecords = (buildRecord) =>
      fc.array(idList.map((itemIds) => buildRecord({ itemIds })));
    const collections = fc.record({
      outfits: generateRecords(buildOutfit),
      capsules: generateRecords(buildCapsule),
      wearEntries: generateRecords(buildWearEntry),
      plannedOutfits: generateRecords(buildPlannedOutfit),
      packingLists: generateRecords(({ itemIds }) =>
        buildPackingList({ rows: itemIds.map((itemId) => buildPackingRow({ itemId })) }),
      ),
    });
    fc.assert(
      fc.property(collections, idList, (generatedCollections, deletedIds) => {
        const original = { ...wardrobe, ...generatedCollections };
        const deletion = deleteItems(original, deletedIds);
        const restored = restoreItems(deletion.wardrobe, deletion.value).wardrobe;
        for (const name of COLLECTION_NAMES) {
          expect(new Set(restored[name])).toEqual(new Set(original[name]));
        }
      }),
      { seed: 1 },
    );
  });

  it('keeps an outfit edit made after the deletion', () => {
    const outfits = [{ ...wardrobe.outfits[0], name: 'Renamed', itemIds: ['jeans', 'boots'] }];
    expect(restoreAfterChanges({ outfits }).outfits).toMatchObject([
      { name: 'Renamed', itemIds: ['shirt', 'jeans', 'boots'] },
    ]);
  });

  it('does not add a 13th item to an outfit', () => {
    const itemIds = Array.from({ length: 12 }, (_, index) => `other-${index}`);
    const outfits = [{ ...wardrobe.outfits[0], itemIds }];
    expect(restoreAfterChanges({ outfits }).outfits[0].itemIds).toHaveLength(12);
  });

  it('does not restore a wear entry that the user removed afterwards', () => {
    expect(restoreAfterChanges({ wearEntries: [] }).wearEntries).toMatchObject([
      { id: 'single-entry' },
    ]);
  });

  it('nulls references to records deleted afterwards', () => {
    expect(restoreAfterChanges({ outfits: [], packingLists: [] }).plannedOutfits).toMatchObject([
      { itemIds: ['shirt'], outfitId: null, packingListId: null },
    ]);
  });

  it('skips an excluded pair whose other item was deleted afterwards', () => {
    expect(restoreAfterChanges({ items: [] }).excludedItemPairs).toEqual([]);
  });
});

describe('listDependentGroups', () => {
  it('names the records that reference the item', () => {
    expect(listDependentGroups(wardrobe, ['shirt']).flatMap(({ names }) => names)).toEqual([
      'Easy Friday',
      'Spring',
      'Lisbon',
    ]);
  });

  it('counts a date with two wear entries once', () => {
    const dependentGroups = listDependentGroups({ ...wardrobe, plannedOutfits: [] }, ['shirt']);
    expect(dependentGroups.at(-1).countText).toBe('1 calendar day');
  });
});

describe('formatDeletionWarning', () => {
  it('counts every kind of affected record', () => {
    expect(formatDeletionWarning(wardrobe, ['shirt'])).toBe(
      'It will be removed from 1 outfit, 1 capsule, 1 trip and 1 calendar day.',
    );
  });

  it('names only the closet for items without links', () => {
    expect(formatDeletionWarning(wardrobe, ['boots', 'coat'])).toBe(
      'They will be removed from your closet.',
    );
  });
});
