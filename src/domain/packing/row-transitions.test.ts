import {
  buildContext,
  buildItem,
  buildPackingList,
  buildPackingRow,
  buildWardrobe,
  TEST_NOW,
} from '../../../tests/support/builders';
import { setRowChecked } from './packing-rows';
import {
  addPackingRow,
  deletePackingRow,
  editPackingRow,
  resetChecks,
  restoreChecks,
  restorePackingRow,
  updatePackingRows,
} from './row-transitions';

const ROW_FIELDS = { label: 'Tops', qty: 1, section: 'clothes', itemId: null };
const context = buildContext();

const initialWardrobe = buildWardrobe({
  items: [buildItem({ id: 'shirt' })],
  packingLists: [
    buildPackingList({
      id: 'list',
      rows: [
        buildPackingRow({ id: 'socks', order: 0, checked: true }),
        buildPackingRow({
          ...ROW_FIELDS,
          id: 'tops',
          order: 1,
          origin: 'generated',
          category: 'tops',
        }),
      ],
    }),
  ],
});

function getRows({ wardrobe }) {
  return wardrobe.packingLists[0].rows;
}

function checkRow(wardrobe, rowId) {
  return updatePackingRows(wardrobe, 'list', (rows) => setRowChecked(rows, rowId, true), context)
    .wardrobe;
}

describe('packing list completion', () => {
  it('awards 5 points when the last row is checked', () => {
    expect(checkRow(initialWardrobe, 'tops')).toMatchObject({
      settings: { points: 5 },
      packingLists: [{ completedAt: TEST_NOW }],
    });
  });

  it('awards 5 points when the last unchecked row is deleted', () => {
    expect(
      deletePackingRow(initialWardrobe, 'list', 'tops', context).wardrobe.settings.points,
    ).toBe(5);
  });

  it('awards no points when all rows are checked again after resetChecks', () => {
    const { wardrobe } = resetChecks(checkRow(initialWardrobe, 'tops'), 'list');

    expect(checkRow(checkRow(wardrobe, 'socks'), 'tops').settings.points).toBe(5);
  });

  it('does not complete an empty list', () => {
    const { wardrobe } = updatePackingRows(initialWardrobe, 'list', () => [], context);

    expect(wardrobe.packingLists[0].completedAt).toBeNull();
  });
});

describe('resetChecks', () => {
  it('unchecks every row', () => {
    expect(getRows(resetChecks(initialWardrobe, 'list')).map((row) => row.checked)).toEqual([
      false,
      false,
    ]);
  });

  it('is reverted by restoreChecks', () => {
    const { wardrobe, value } = resetChecks(initialWardrobe, 'list');

    expect(restoreChecks(wardrobe, 'list', value).wardrobe).toEqual(initialWardrobe);
  });
});

describe('addPackingRow', () => {
  it('appends an unchecked user row', () => {
    const result = addPackingRow(
      initialWardrobe,
      'list',
      { ...ROW_FIELDS, label: 'Kite' },
      context,
    );

    expect(getRows(result)[2]).toMatchObject({
      label: 'Kite',
      order: 2,
      checked: false,
      origin: 'user',
    });
  });

  it('stores no id of an item that no longer exists', () => {
    const result = addPackingRow(
      initialWardrobe,
      'list',
      { ...ROW_FIELDS, itemId: 'deleted' },
      context,
    );

    expect(getRows(result)[2].itemId).toBeNull();
  });
});

describe('editPackingRow', () => {
  it.each([
    [{ section: 'gear' }, { origin: 'generated', category: 'tops' }],
    [{ qty: 3 }, { origin: 'user', category: 'tops' }],
    [{ label: 'Running tops' }, { origin: 'user', category: null }],
    [{ itemId: 'shirt' }, { origin: 'user', category: null }],
  ])('applies %j to a generated row, which then has %j', (changes, expectedFields) => {
    const result = editPackingRow(
      initialWardrobe,
      'list',
      'tops',
      { ...ROW_FIELDS, ...changes },
      context,
    );

    expect(getRows(result)[1]).toMatchObject({ ...changes, ...expectedFields });
  });

  it('rejects an unknown rowId', () => {
    expect(editPackingRow(initialWardrobe, 'list', 'unknown', ROW_FIELDS, context).reason).toBe(
      'packingRowNotFound',
    );
  });
});

describe('restorePackingRow', () => {
  it('restores the index of a row after the list was renumbered', () => {
    const deletion = deletePackingRow(initialWardrobe, 'list', 'socks', context);
    const { wardrobe } = addPackingRow(
      deletion.wardrobe,
      'list',
      { ...ROW_FIELDS, label: 'Kite' },
      context,
    );

    const rows = getRows(restorePackingRow(wardrobe, 'list', deletion.value));

    expect(rows.map((row) => row.label)).toEqual(['Socks', 'Tops', 'Kite']);
  });

  it('unlinks an item that no longer exists', () => {
    const row = buildPackingRow({ label: 'Parka', itemId: 'deleted' });

    expect(getRows(restorePackingRow(initialWardrobe, 'list', row))[0]).toMatchObject({
      label: 'Parka',
      itemId: null,
    });
  });
});
