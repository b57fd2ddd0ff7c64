import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';

import { buildItem } from '../../../../tests/support/builders';
import { convertCsv } from '../../../../tests/support/convert-csv';
import { itemSchema } from '../../items/item';
import { IMPORT_FIELDS } from '../mapping/import-field';

function listMessages(text) {
  return convertCsv(text).warnings.map((warning) => warning.message);
}

describe('item fields', () => {
  it('keeps identical rows as separate items', () => {
    expect(convertCsv('Name\nChinos\nChinos').listValues('name')).toEqual(['Chinos', 'Chinos']);
  });

  it('reads colors and pattern from the name when they have no column', () => {
    expect(convertCsv('Name\nNavy and white striped tee').items).toMatchObject([
      { colors: ['navy', 'white'], pattern: 'striped' },
    ]);
  });

  it('reads category and season from tags', () => {
    expect(convertCsv('Name,Tags\nCampo,work|shoes|fall').items).toMatchObject([
      { category: 'shoes', seasons: ['autumn'] },
    ]);
  });

  it('reads seasons from checkbox columns', () => {
    expect(
      convertCsv('Name,Summer,Fall,Winter\nShirt,FALSE,x,checked').listValues('seasons'),
    ).toEqual([['autumn', 'winter']]);
  });

  it('reads spellings of yes and no', () => {
    const text = 'Name,Favourite\nShirt,Y\nShirt,TRUE\nShirt,❤️\nShirt,0\nShirt,no';
    expect(convertCsv(text).listValues('favorite')).toEqual([true, true, true, false, false]);
  });

  it('treats placeholders as empty cells', () => {
    const text = 'Name,Brand\nShirt,n/a\nShirt,-\nShirt,None\nShirt,Ardent';
    expect(convertCsv(text).listValues('brand')).toEqual([null, null, null, 'Ardent']);
  });

  it('warns when no cell names a category', () => {
    expect(listMessages('Name\nOld faithful')).toEqual([
      `Couldn't be sure of the category of "Old faithful", so it goes in Tops.`,
    ]);
  });
});

describe('a wish list', () => {
  it.each([
    ['a section', 'Item,Size\nTee,M\nWishlist\nCoat,S'],
    ['a status', 'Item,Status\nTee,Have\nCoat,To buy'],
    ['a section above the owned items', 'Item,Size\nWishlist\nCoat,S\nAlready have\nTee,M'],
  ])('is skipped when it is %s', (_layout, text) => {
    expect(convertCsv(text).listValues('name')).toEqual(['Tee']);
  });

  it.each(['Item,Status,Bought\nCoat,Need,2024-03-01', 'Item,Status,Wears\nCoat,Want,12'])(
    'does not include the bought or worn item of %j',
    (text) => {
      expect(convertCsv(text).listValues('name')).toEqual(['Coat']);
    },
  );
});

describe('text that fits no field', () => {
  it("follows the user's notes, labeled with its header", () => {
    expect(convertCsv('Name,STORE,Notes\nShirt,Outlet,Runs small').listValues('notes')).toEqual([
      'Runs small\nStore: Outlet',
    ]);
  });

  it('is kept in the notes when its field cannot read it', () => {
    expect(convertCsv('Name,Wears\nShirt,3\nSkirt,lots').listValues('notes')).toEqual([
      '',
      'Times worn: lots',
    ]);
  });

  it('is reported when its field cannot read it', () => {
    expect(convertCsv('Name,Wears\nShirt,3\nSkirt,lots').warnings).toEqual([
      { rowNumber: 3, message: expect.stringContaining('"lots"') },
    ]);
  });

  it('keeps a name over the limit whole in the notes', () => {
    const name = `Shirt ${'a'.repeat(60)}`;
    expect(convertCsv(`Name\n${name}`).items).toMatchObject([
      { name: `Shirt ${'a'.repeat(54)}`, notes: `Name: ${name}` },
    ]);
  });

  it('is reported when the notes exceed their limit', () => {
    expect(listMessages(`Name,Notes\nShirt,${'a'.repeat(500)} hand wash`)).toEqual([
      'The notes were cut from 510 to 500 characters. Everything from "hand wash" on is left out.',
    ]);
  });

  it('cuts notes before the word that crosses the limit', () => {
    expect(listMessages(`Name,Notes\nShirt,${'a'.repeat(495)} delicate fabric`)).toEqual([
      'The notes were cut from 511 to 495 characters. Everything from "delicate fabric" on is left out.',
    ]);
  });
});

describe('ambiguous values', () => {
  const AMBIGUOUS_DATE_SHEET = 'Name,Purchased\nShirt,03/04/2025';

  it('takes the date order from another row', () => {
    expect(convertCsv(`${AMBIGUOUS_DATE_SHEET}\nSkirt,23/04/2025`).items[0].purchasedOn).toBe(
      '2025-04-03',
    );
  });

  it('leaves the date empty when no row shows the order', () => {
    expect(convertCsv(AMBIGUOUS_DATE_SHEET).listValues('purchasedOn')).toEqual([null]);
  });

  it('warns when no row shows the date order', () => {
    expect(listMessages(AMBIGUOUS_DATE_SHEET)).toEqual([
      expect.stringContaining('day-first or month-first'),
    ]);
  });

  it('asks for the order when other rows contradict each other', () => {
    const { formats } = convertCsv(`${AMBIGUOUS_DATE_SHEET}\nSkirt,23/04/2025\nCoat,04/23/2025`);
    expect(formats.ambiguousDate).toBe('03/04/2025');
  });

  it('uses the dateOrder option', () => {
    expect(convertCsv(AMBIGUOUS_DATE_SHEET, { dateOrder: 'monthFirst' })).toMatchObject({
      items: [{ purchasedOn: '2025-03-04', notes: '' }],
      warnings: [],
    });
  });

  it('takes the decimal separator from another row', () => {
    expect(convertCsv('Name;Price\nCoat;1.250\nShirt;9,50')).toMatchObject({
      items: [{ price: 1250 }, { price: 9.5 }],
      warnings: [],
    });
  });

  it('warns when no row shows the decimal separator', () => {
    expect(listMessages('Name;Price\nCoat;1.250')).toEqual([
      expect.stringContaining('"1.250" is ambiguous'),
    ]);
  });

  it('warns about mixed currencies', () => {
    expect(listMessages('Name,Price\nCoat,$20\nShirt,€9')).toEqual([
      expect.stringContaining('more than one currency'),
    ]);
  });
});

describe('arbitrary cells under an arbitrary mapping', () => {
  const cells = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
    fc.constantFrom(
      '',
      'Total',
      'Shoes',
      'red jeans',
      '1,250',
      '3/4/25',
      'n/a',
      '"',
      'Name',
      '1e999',
    ),
  );
  const rowLists = fc.array(fc.array(cells, { minLength: 3, maxLength: 3 }), { maxLength: 8 });
  const mappings = fc.array(fc.constantFrom(...IMPORT_FIELDS), { minLength: 3, maxLength: 3 });

  function importRows(rows, mapping) {
    return convertCsv(
      Papa.unparse([['Name', 'Color', 'Brand'], ['Shirt', 'Red', 'Ardent'], ...rows]),
      { mapping },
    );
  }

  it('give only items that satisfy itemSchema', () => {
    fc.assert(
      fc.property(rowLists, mappings, (rows, mapping) => {
        const { items } = importRows(rows, mapping);
        expect(items.filter((fields) => !v.is(itemSchema, buildItem(fields)))).toEqual([]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('give an item or a skip warning for each non-empty row', () => {
    fc.assert(
      fc.property(rowLists, mappings, (rows, mapping) => {
        const { items, warnings } = importRows(rows, mapping);
        const skippedRowCount = warnings.filter(({ message }) =>
          message.startsWith('Skipped'),
        ).length;
        const filledRowCount = rows.filter((row) => row.join('').trim() !== '').length;
        expect(items.length + skippedRowCount).toBe(filledRowCount + 1);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
