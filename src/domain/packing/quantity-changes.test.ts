import fc from 'fast-check';

import {
  buildContext,
  buildItem,
  buildPackingList,
  buildPackingRow,
  buildWardrobe,
} from '../../../tests/support/builders';
import { addDays } from '../dates/local-date';
import { applyQuantityChanges, listQuantityChanges } from './quantity-changes';

const ITEMS = [
  buildItem({ id: 'shirt' }),
  buildItem({ id: 'blouse' }),
  buildItem({ id: 'cardigan', templateId: 'cardigan' }),
];

function buildClosetRow(itemId) {
  return buildPackingRow({ label: itemId, itemId, origin: 'closet' });
}

function buildGeneratedRow(label, qty, checked = false) {
  return buildPackingRow({ label, qty, checked, origin: 'generated' });
}

describe('listQuantityChanges for a beach list of 4 nights', () => {
  const topRows = ['shirt', 'blouse'].map(buildClosetRow);

  function listChanges(rows, nightCount, defaultPackingRows = []) {
    return listQuantityChanges(
      buildWardrobe({ items: ITEMS, defaultPackingRows }),
      buildPackingList({ tripType: 'beach', rows }),
      { startDate: '2027-06-01', endDate: addDays('2027-06-01', nightCount) },
      buildContext(),
    );
  }

  it.each([
    [2, 3],
    [6, 7],
    [45, 14],
  ])('with nightCount %i changes a daily row to qty %i', (nightCount, expectedQty) => {
    expect(listChanges([buildGeneratedRow('Socks', 5)], nightCount)).toEqual([
      { label: 'Socks', previousQty: 5, qty: expectedQty },
    ]);
  });

  it('changes no user row for any qty and nightCount', () => {
    const property = fc.property(fc.integer({ min: 1, max: 30 }), fc.nat(45), (qty, nightCount) => {
      const userRow = buildPackingRow({ label: 'Tops', qty, origin: 'user' });

      expect(listChanges([...topRows, userRow], nightCount)).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('keeps the qty of a default row that exceeds the daily quantity', () => {
    const defaultRow = { id: 'socks', label: 'Socks', qty: 10, section: 'clothes' };

    expect(listChanges([buildGeneratedRow('Socks', 10)], 2, [defaultRow])).toEqual([]);
  });

  it('keeps a qty that already suits the new dates', () => {
    expect(listChanges([buildGeneratedRow('Socks', 3)], 2)).toEqual([]);
  });

  it('does not count an item that replaced another row as a top', () => {
    const rows = [buildClosetRow('cardigan'), buildGeneratedRow('Tops', 5)];

    expect(listChanges(rows, 6)).toMatchObject([{ qty: 7 }]);
  });

  it('sets qty to 0 when closet items cover the remaining days', () => {
    expect(listChanges([...topRows, buildGeneratedRow('Tops', 3)], 1)).toMatchObject([{ qty: 0 }]);
  });

  it('restores a row that closet items had replaced, for the added nights', () => {
    expect(listChanges(topRows, 7)).toEqual([{ label: 'Tops', previousQty: 0, qty: 3 }]);
  });

  it('restores no row when nightCount is unchanged', () => {
    expect(listChanges(topRows, 4)).toEqual([]);
  });

  it('does not restore a row that the user deleted', () => {
    expect(listChanges([], 7)).toEqual([]);
  });
});

describe('applyQuantityChanges', () => {
  function applyChange(rows, qty) {
    return applyQuantityChanges(rows, [{ label: 'Socks', qty }], buildContext());
  }

  it('unchecks a row that grows', () => {
    expect(applyChange([buildGeneratedRow('Socks', 5, true)], 7)).toMatchObject([
      { qty: 7, checked: false },
    ]);
  });

  it('keeps the check of a row that shrinks', () => {
    expect(applyChange([buildGeneratedRow('Socks', 5, true)], 3)).toMatchObject([
      { qty: 3, checked: true },
    ]);
  });

  it('removes a row whose qty becomes 0', () => {
    expect(applyChange([buildGeneratedRow('Socks', 5)], 0)).toEqual([]);
  });

  it('adds an absent row', () => {
    expect(applyChange([], 2)).toMatchObject([{ label: 'Socks', qty: 2, origin: 'generated' }]);
  });

  it('skips a user row with the same label', () => {
    const rows = [buildGeneratedRow('Socks', 5), buildPackingRow({ label: 'Socks', qty: 2 })];

    expect(applyChange(rows, 7).map((row) => row.qty)).toEqual([7, 2]);
  });
});
