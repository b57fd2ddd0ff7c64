import {
  buildContext,
  buildItem,
  buildOutfit,
  buildWardrobe,
} from '../../../tests/support/builders';
import { BLANK_ITEM_FIELDS } from '../items/item';
import { deleteImport, importItems, restoreImport } from './import-transitions';
import { listPastImports } from './past-imports';

const initialWardrobe = buildWardrobe({ items: [buildItem({ name: 'Own coat' })] });
const { wardrobe, value: batch } = importItems(
  initialWardrobe,
  { fileName: 'closet.csv', contentHash: 'hash' },
  [
    { ...BLANK_ITEM_FIELDS, name: 'Shirt' },
    { ...BLANK_ITEM_FIELDS, name: 'Jeans' },
  ],
  buildContext(),
);

describe('importItems', () => {
  it('links the new items to the batch', () => {
    expect(wardrobe.items.map((item) => item.importBatchId)).toEqual([null, batch.id, batch.id]);
  });

  it('awards no points', () => {
    expect(wardrobe.settings.points).toBe(0);
  });
});

describe('deleteImport', () => {
  it('is the inverse of importItems', () => {
    expect(deleteImport(wardrobe, batch.id).wardrobe).toEqual(initialWardrobe);
  });

  it('removes the imported items from outfits', () => {
    const outfits = [buildOutfit({ itemIds: wardrobe.items.map((item) => item.id) })];
    expect(deleteImport({ ...wardrobe, outfits }, batch.id).wardrobe.outfits[0].itemIds).toEqual([
      initialWardrobe.items[0].id,
    ]);
  });

  it('rejects a batch that no longer exists', () => {
    expect(deleteImport(initialWardrobe, batch.id).reason).toBe('importNotFound');
  });

  it('is undone by restoreImport', () => {
    const deletion = deleteImport(wardrobe, batch.id);
    expect(restoreImport(deletion.wardrobe, deletion.value).wardrobe).toEqual(wardrobe);
  });
});

describe('listPastImports', () => {
  it('lists the remaining items of a batch', () => {
    expect(listPastImports([batch], wardrobe.items.slice(0, 2))).toMatchObject([
      { batch, items: [{ name: 'Shirt' }] },
    ]);
  });

  it('omits a batch whose items were all deleted', () => {
    expect(listPastImports([batch], initialWardrobe.items)).toEqual([]);
  });
});
