import { buildContext, buildWardrobe } from '../../../tests/support/builders';
import {
  addDefaultRow,
  deleteDefaultRow,
  editDefaultRow,
  insertDefaultRow,
} from './default-row-transitions';

const KITE = { id: 'kite', label: 'Kite', qty: 1, section: 'gear' };
const LENSES = { id: 'lenses', label: 'Lenses', qty: 2, section: 'toiletries' };
const initialWardrobe = buildWardrobe({ defaultPackingRows: [KITE, LENSES] });

describe('default row transitions', () => {
  it('rejects a new row whose label differs only in case', () => {
    const result = addDefaultRow(initialWardrobe, { ...KITE, label: 'KITE' }, buildContext());

    expect(result.reason).toBe('duplicateDefaultRow');
  });

  it('edits a row that keeps its label', () => {
    const { wardrobe } = editDefaultRow(initialWardrobe, 'kite', { ...KITE, qty: 3 });

    expect(wardrobe.defaultPackingRows).toEqual([{ ...KITE, qty: 3 }, LENSES]);
  });

  it('rejects an edit to the label of another row', () => {
    expect(editDefaultRow(initialWardrobe, 'kite', LENSES).reason).toBe('duplicateDefaultRow');
  });

  it('reverts a deletion with insertDefaultRow', () => {
    const { wardrobe, value } = deleteDefaultRow(initialWardrobe, 'lenses');

    expect(insertDefaultRow(wardrobe, value).wardrobe).toEqual(initialWardrobe);
  });
});
