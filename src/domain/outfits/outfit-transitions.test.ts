import {
  buildContext,
  buildItems,
  buildOutfit,
  buildPlannedOutfit,
  buildWearEntry,
} from '../../../tests/support/builders';
import { buildOutfitWardrobe, OFFICE_RECORD } from '../../../tests/support/outfit-wardrobe';
import { deleteOutfit, restoreOutfit } from './delete-outfit';
import {
  addItemsToOutfit,
  createOutfit,
  createOutfitFromRecord,
  duplicateOutfit,
  updateOutfit,
} from './outfit-transitions';

const context = buildContext();
const original = buildOutfitWardrobe({
  wearEntries: [buildWearEntry(OFFICE_RECORD)],
  plannedOutfits: [buildPlannedOutfit({ ...OFFICE_RECORD, date: '2027-01-25' })],
});

describe('createOutfit', () => {
  it('awards 10 points', () => {
    expect(createOutfit(original, { itemIds: ['dress'] }, context).wardrobe.settings.points).toBe(
      10,
    );
  });

  it('proposes a name when fields has none', () => {
    expect(
      createOutfit(original, { itemIds: ['boots', 'jeans', 'shirt'] }, context).value.name,
    ).toBe('Oxford shirt and jeans');
  });

  it.each([
    [0, 'rejected'],
    [1, 'accepted'],
    [12, 'accepted'],
    [13, 'rejected'],
  ])('with %i items is %s', (itemCount, expectedStatus) => {
    const items = buildItems(itemCount);

    const result = createOutfit(
      { ...original, items },
      { itemIds: items.map((item) => item.id) },
      context,
    );

    expect(result.status).toBe(expectedStatus);
  });

  it.each([
    ['wearEntries', buildWearEntry],
    ['plannedOutfits', buildPlannedOutfit],
  ])('links a record in %s that has the same items', (collectionName, buildRecord) => {
    const records = [buildRecord({ itemIds: ['jeans', 'shirt'] })];

    const { wardrobe, value } = createOutfit(
      { ...original, [collectionName]: records },
      { itemIds: ['shirt', 'jeans'] },
      context,
    );

    expect(wardrobe[collectionName][0].outfitId).toBe(value.id);
  });

  it.each([
    ['an additional item', { itemIds: ['shirt', 'jeans', 'boots'] }],
    ['another outfit', { itemIds: ['shirt', 'jeans'], outfitId: 'office' }],
  ])('does not link an entry that has %s', (_, overrides) => {
    const wearEntries = [buildWearEntry(overrides)];

    const { wardrobe } = createOutfit(
      { ...original, wearEntries },
      { itemIds: ['shirt', 'jeans'] },
      context,
    );

    expect(wardrobe.wearEntries).toBe(wearEntries);
  });
});

describe('createOutfitFromRecord', () => {
  const wearEntries = [buildWearEntry({ id: 'entry', itemIds: ['shirt', 'jeans'] })];

  function saveEntryAsOutfit(itemIds) {
    return createOutfitFromRecord({ ...original, wearEntries }, 'entry', { itemIds }, context);
  }

  it('links an entry that shares an item with the outfit', () => {
    const { wardrobe, value } = saveEntryAsOutfit(['shirt', 'boots']);

    expect(wardrobe.wearEntries[0].outfitId).toBe(value.id);
  });

  it('does not link an entry when every item was replaced', () => {
    expect(saveEntryAsOutfit(['dress']).wardrobe.wearEntries[0].outfitId).toBeNull();
  });
});

describe('updateOutfit', () => {
  const changes = { itemIds: ['dress'] };

  it('replaces itemIds', () => {
    const { wardrobe } = updateOutfit(original, 'office', changes, context);

    expect(wardrobe.outfits[0].itemIds).toEqual(['dress']);
  });

  it('leaves the entries of a worn outfit unchanged', () => {
    const { wardrobe } = updateOutfit(original, 'office', changes, context);

    expect(wardrobe.wearEntries).toBe(original.wearEntries);
  });

  it.each([
    ['an upcoming plan', { date: '2027-01-25' }, ['dress']],
    ['an overdue plan', { date: '2027-01-20' }, ['shirt', 'jeans', 'boots']],
    ['a separately edited plan', { itemIds: ['shirt'] }, ['shirt']],
  ])('sets the items of %s, %j, to %j', (_, overrides, expectedItemIds) => {
    const plannedOutfits = [buildPlannedOutfit({ ...OFFICE_RECORD, ...overrides })];

    const { wardrobe } = updateOutfit({ ...original, plannedOutfits }, 'office', changes, context);

    expect(wardrobe.plannedOutfits[0].itemIds).toEqual(expectedItemIds);
  });

  it('marks an incomplete outfit as a favorite', () => {
    const outfits = [buildOutfit({ id: 'empty' })];

    expect(
      updateOutfit({ ...original, outfits }, 'empty', { favorite: true }, context).value.favorite,
    ).toBe(true);
  });
});

describe('addItemsToOutfit', () => {
  it('appends only existing items that the outfit lacks', () => {
    const result = addItemsToOutfit(original, 'dinner', ['boots', 'deleted', 'shirt'], context);

    expect(result.value.itemIds).toEqual(['dress', 'boots', 'shirt']);
  });
});

describe('duplicateOutfit', () => {
  it('copies the fields under a new id and a numbered name', () => {
    const { wardrobe } = duplicateOutfit(
      original,
      'office',
      buildContext({ generateId: () => 'copy' }),
    );

    expect(wardrobe.outfits[2]).toEqual({ ...original.outfits[0], id: 'copy', name: 'Office 2' });
  });
});

describe('deleteOutfit', () => {
  it('unlinks the entries and plans of a worn outfit and keeps their items', () => {
    const expectedRecords = [{ outfitId: null, itemIds: ['shirt', 'jeans', 'boots'] }];

    expect(deleteOutfit(original, 'office').wardrobe).toMatchObject({
      outfits: [{ id: 'dinner' }],
      wearEntries: expectedRecords,
      plannedOutfits: expectedRecords,
    });
  });
});

describe('restoreOutfit', () => {
  it('restores the outfit and its links without awarding points', () => {
    const { wardrobe, value } = deleteOutfit(original, 'office');

    expect(restoreOutfit(wardrobe, value).wardrobe).toEqual({
      ...original,
      outfits: expect.arrayContaining(original.outfits),
    });
  });

  it('omits items that were deleted after the outfit', () => {
    const { wardrobe, value } = deleteOutfit(original, 'office');

    const result = restoreOutfit({ ...wardrobe, items: wardrobe.items.slice(1) }, value);

    expect(result.wardrobe.outfits.at(-1).itemIds).toEqual(['jeans', 'boots']);
  });
});
