import {
  buildContext,
  buildItem,
  buildOutfit,
  buildPackingList,
  buildPackingRow,
  buildPlannedOutfit,
  buildWardrobe,
  TEST_NOW,
} from '../../../tests/support/builders';
import {
  createPackingList,
  deletePackingList,
  duplicatePackingList,
  restorePackingList,
  updatePackingList,
} from './packing-list-transitions';

const FIELDS = {
  name: 'Lisbon',
  tripType: 'city',
  climate: 'hot',
  startDate: '2027-06-01',
  endDate: '2027-06-05',
};

const initialWardrobe = buildWardrobe({
  items: [buildItem({ id: 'shirt' })],
  outfits: [buildOutfit({ id: 'outfit', itemIds: ['shirt'] })],
  packingLists: [
    buildPackingList({
      id: 'list',
      completedAt: TEST_NOW,
      rows: [
        buildPackingRow({
          label: 'Linen shirt',
          order: 0,
          itemId: 'shirt',
          origin: 'closet',
          checked: true,
        }),
        buildPackingRow({ label: 'Tops', order: 1, qty: 3, origin: 'generated', checked: true }),
      ],
    }),
  ],
  plannedOutfits: [
    buildPlannedOutfit({ id: 'unlinked', date: '2027-06-02', itemIds: ['shirt'] }),
    buildPlannedOutfit({
      id: 'linked',
      date: '2027-06-04',
      itemIds: ['shirt'],
      outfitId: 'outfit',
      packingListId: 'list',
    }),
  ],
});

describe('createPackingList', () => {
  it('stores dates that are more than 30 nights apart as entered', () => {
    const { value } = createPackingList(
      buildWardrobe(),
      { ...FIELDS, endDate: '2027-07-16' },
      buildContext(),
    );

    expect(value).toMatchObject({ startDate: '2027-06-01', endDate: '2027-07-16' });
  });

  it('adds one linked row for each existing item in itemIds', () => {
    const fields = { ...FIELDS, itemIds: ['shirt', 'deleted', 'shirt'] };

    const { value } = createPackingList(initialWardrobe, fields, buildContext());

    expect(value.rows.slice(0, 2)).toMatchObject([{ itemId: 'shirt' }, { label: 'Tops', qty: 4 }]);
  });
});

describe('duplicatePackingList', () => {
  function duplicateList(changes, wardrobe = initialWardrobe) {
    return duplicatePackingList(wardrobe, 'list', { ...FIELDS, ...changes }, buildContext()).value;
  }

  it('copies the rows unchecked into an incomplete list', () => {
    expect(duplicateList({})).toMatchObject({
      completedAt: null,
      rows: [
        { itemId: 'shirt', checked: false },
        { label: 'Tops', checked: false },
      ],
    });
  });

  it('adds the extra nights to the daily rows', () => {
    expect(duplicateList({ endDate: '2027-06-08' }).rows.map((row) => row.qty)).toEqual([1, 6]);
  });

  it('adds the default rows that the source lacks', () => {
    const defaultPackingRows = ['tops', 'Kite'].map((label) => ({
      id: label,
      label,
      qty: 1,
      section: 'gear',
    }));

    const { rows } = duplicateList({}, { ...initialWardrobe, defaultPackingRows });

    expect(rows.map((row) => row.label)).toEqual(['Linen shirt', 'Tops', 'Kite']);
  });
});

describe('updatePackingList', () => {
  function updateList(changes) {
    return updatePackingList(initialWardrobe, 'list', { ...FIELDS, ...changes }, buildContext());
  }

  function updatePlannedOutfits(changes) {
    return updateList(changes).wardrobe.plannedOutfits;
  }

  it('changes no row', () => {
    const { wardrobe } = updateList({ endDate: '2027-06-08', climate: 'cold' });

    expect(wardrobe.packingLists[0].rows).toBe(initialWardrobe.packingLists[0].rows);
  });

  it('returns the quantity changes for the extra nights', () => {
    expect(updateList({ endDate: '2027-06-08' }).value.quantityChanges).toEqual([
      { label: 'Tops', previousQty: 3, qty: 6 },
    ]);
  });

  it.each([
    [{ tripType: 'beach' }, true],
    [{ climate: 'cold' }, true],
    [{ endDate: '2027-06-08' }, false],
  ])('with %j returns hasNewTemplate %s', (changes, expected) => {
    expect(updateList(changes).value.hasNewTemplate).toBe(expected);
  });

  it('moves only the linked planned outfits with startDate', () => {
    expect(updatePlannedOutfits({ startDate: '2027-06-29', endDate: '2027-07-03' })).toMatchObject([
      { id: 'unlinked', date: '2027-06-02' },
      { id: 'linked', date: '2027-07-02', packingListId: 'list' },
    ]);
  });

  it('unlinks a planned outfit that falls after endDate', () => {
    expect(updatePlannedOutfits({ endDate: '2027-06-03' })[1]).toMatchObject({
      date: '2027-06-04',
      packingListId: null,
    });
  });

  it('keeps plannedOutfits by reference when the dates are unchanged', () => {
    expect(updatePlannedOutfits({ name: 'Porto' })).toBe(initialWardrobe.plannedOutfits);
  });
});

describe('deletePackingList', () => {
  const deletion = deletePackingList(initialWardrobe, 'list');

  it('deletes the list and its planned outfits', () => {
    expect(deletion.wardrobe).toMatchObject({
      packingLists: [],
      plannedOutfits: [{ id: 'unlinked' }],
    });
  });

  it('is reverted by restorePackingList', () => {
    expect(restorePackingList(deletion.wardrobe, deletion.value).wardrobe).toEqual(initialWardrobe);
  });

  it('is reverted without an outfit that no longer exists', () => {
    const { wardrobe } = restorePackingList({ ...deletion.wardrobe, outfits: [] }, deletion.value);

    expect(wardrobe.plannedOutfits[1]).toMatchObject({ itemIds: ['shirt'], outfitId: null });
  });

  it('is reverted without an item that no longer exists', () => {
    expect(restorePackingList(buildWardrobe(), deletion.value).wardrobe).toMatchObject({
      packingLists: [{ rows: [{ label: 'Linen shirt', itemId: null }, { label: 'Tops' }] }],
      plannedOutfits: [],
    });
  });
});
