import {
  buildContext,
  buildItem,
  buildPackingList,
  buildPackingRow,
  buildWardrobe,
} from '../../../tests/support/builders';
import { addItemsToPackingList } from './add-items';
import { regeneratePackingList, restorePreviousRows } from './regenerate-packing-list';

/** Regenerates a four-night list that holds `row`, and returns the rows with `label`. */
function regenerateRows(row, mode, label = row.label) {
  const initialWardrobe = buildWardrobe({
    items: [buildItem({ id: 'shirt' })],
    packingLists: [buildPackingList({ id: 'list', rows: [row] })],
  });
  const { wardrobe } = regeneratePackingList(initialWardrobe, 'list', mode, buildContext());
  return wardrobe.packingLists[0].rows.filter((candidate) => candidate.label === label);
}

describe('mode keepCustomRows', () => {
  it.each(['user', 'closet'])('keeps a row of origin %s', (origin) => {
    const row = buildPackingRow({ label: 'Kite', origin, checked: true });

    expect(regenerateRows(row, 'keepCustomRows')).toEqual([row]);
  });

  it('generates no second row with the label of a user row', () => {
    const row = buildPackingRow({ label: 'Sunscreen', origin: 'user' });

    expect(regenerateRows(row, 'keepCustomRows')).toEqual([row]);
  });

  it('reduces the new generic row for a closet row', () => {
    const row = buildPackingRow({ label: 'Linen shirt', origin: 'closet', itemId: 'shirt' });

    expect(regenerateRows(row, 'keepCustomRows', 'Tops')).toMatchObject([{ qty: 4 }]);
  });

  it.each([
    [5, true],
    [3, false],
  ])('gives a checked row of qty %i the new qty 5 and checked %s', (qty, expectedChecked) => {
    const row = buildPackingRow({ label: 'Socks', origin: 'generated', qty, checked: true });

    expect(regenerateRows(row, 'keepCustomRows')).toMatchObject([
      { qty: 5, checked: expectedChecked },
    ]);
  });

  it('removes a generated row that the template lacks', () => {
    const row = buildPackingRow({ label: 'Coat', origin: 'generated' });

    expect(regenerateRows(row, 'keepCustomRows')).toEqual([]);
  });
});

describe('mode replaceAllRows', () => {
  it('replaces a checked user row', () => {
    const row = buildPackingRow({ label: 'Socks', origin: 'user', checked: true });

    expect(regenerateRows(row, 'replaceAllRows')).toMatchObject([
      { origin: 'generated', checked: false },
    ]);
  });
});

describe('restorePreviousRows', () => {
  const context = buildContext();
  const initialWardrobe = buildWardrobe({
    items: [buildItem({ id: 'shirt', name: 'Linen shirt' })],
    packingLists: [
      buildPackingList({ id: 'list', rows: [buildPackingRow({ label: 'Kite', checked: true })] }),
    ],
  });
  const regeneration = regeneratePackingList(initialWardrobe, 'list', 'replaceAllRows', context);

  it('reverts replaceAllRows', () => {
    const { wardrobe } = restorePreviousRows(regeneration.wardrobe, 'list', regeneration.value);

    expect(wardrobe).toEqual(initialWardrobe);
  });

  it('keeps a row that was added after the regeneration', () => {
    const addition = addItemsToPackingList(regeneration.wardrobe, 'list', ['shirt'], context);

    const { wardrobe } = restorePreviousRows(addition.wardrobe, 'list', regeneration.value);

    expect(wardrobe.packingLists[0].rows.map((row) => row.label)).toEqual(['Kite', 'Linen shirt']);
  });
});
