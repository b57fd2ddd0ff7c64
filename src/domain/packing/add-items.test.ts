import fc from 'fast-check';

import {
  buildContext,
  buildItem,
  buildPackingList,
  buildPackingRow,
  buildWardrobe,
} from '../../../tests/support/builders';
import { addItemsToPackingList } from './add-items';

const ITEMS = [
  buildItem({ id: 'shirt', name: 'Linen shirt' }),
  buildItem({ id: 'blouse', name: 'Silk blouse' }),
  buildItem({ id: 'sandals', name: 'Tan sandals', category: 'shoes', templateId: 'sandals' }),
  buildItem({ id: 'watch', name: 'Watch', category: 'accessories', templateId: 'watch' }),
];

function buildGenericRow(label, category, qty = 1) {
  return buildPackingRow({ label, category, qty, origin: 'generated' });
}

function applyAddItems(rows, itemIds) {
  const wardrobe = buildWardrobe({
    items: ITEMS,
    packingLists: [buildPackingList({ id: 'list', rows })],
  });
  return addItemsToPackingList(wardrobe, 'list', itemIds, buildContext());
}

function addItems(rows, itemIds) {
  const result = applyAddItems(rows, itemIds);
  return result.status === 'accepted' ? result.wardrobe.packingLists[0].rows : rows;
}

describe('addItemsToPackingList', () => {
  it('adds a linked row in the section of the item category', () => {
    expect(addItems([], ['sandals'])).toMatchObject([
      { label: 'Tan sandals', itemId: 'sandals', qty: 1, section: 'shoes', origin: 'closet' },
    ]);
  });

  it('reduces the generic row by one for each item', () => {
    const rows = addItems([buildGenericRow('Tops', 'tops', 5)], ['shirt', 'blouse']);

    expect(rows.at(-1)).toMatchObject({ label: 'Tops', qty: 3 });
  });

  it('reduces a generic row whose qty the user edited', () => {
    const editedRow = { ...buildGenericRow('Tops', 'tops', 8), origin: 'user' };

    expect(addItems([editedRow], ['shirt']).at(-1)).toMatchObject({ label: 'Tops', qty: 7 });
  });

  it('removes a generic row that reaches 0', () => {
    const rows = addItems([buildGenericRow('Tops', 'tops', 1)], ['shirt', 'blouse']);

    expect(rows.map((row) => row.label)).toEqual(['Linen shirt', 'Silk blouse']);
  });

  it('prefers the row of the item template to the row of its category', () => {
    const rows = addItems(
      [buildGenericRow('Walking shoes', 'shoes'), buildGenericRow('Sandals', 'shoes')],
      ['sandals'],
    );

    expect(rows.map((row) => row.label)).toEqual(['Tan sandals', 'Walking shoes']);
  });

  it('does not reduce a row for another template of the same category', () => {
    const rows = addItems([buildGenericRow('Socks', 'accessories', 5)], ['watch']);

    expect(rows).toMatchObject([{ label: 'Watch' }, { label: 'Socks', qty: 5 }]);
  });

  it('does not reduce a row that the user typed', () => {
    const rows = addItems([buildPackingRow({ label: 'Tops', category: null, qty: 2 })], ['shirt']);

    expect(rows).toMatchObject([{ label: 'Linen shirt' }, { label: 'Tops', qty: 2 }]);
  });

  it.each([
    ['alreadyInPackingList', 'shirt'],
    ['itemNotFound', 'unknown'],
  ])('rejects with %s', (expectedReason, itemId) => {
    expect(applyAddItems([buildPackingRow({ itemId: 'shirt' })], [itemId]).reason).toBe(
      expectedReason,
    );
  });

  it('links each item once across overlapping additions', () => {
    const itemIds = fc.array(fc.constantFrom(...ITEMS.map((item) => item.id)));
    const property = fc.property(fc.array(itemIds), (additions) => {
      const rows = additions.reduce((previousRows, ids) => addItems(previousRows, ids), []);
      expect(rows.map((row) => row.itemId).sort()).toEqual([...new Set(additions.flat())].sort());
    });
    fc.assert(property, { seed: 1 });
  });
});
