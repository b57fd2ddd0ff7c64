import fc from 'fast-check';

import { convertCsv } from '../../../../tests/support/convert-csv';
import { assignField } from './import-field';

describe('proposeMapping', () => {
  it.each([
    [
      'ignores letter case, camel case and units',
      'itemName,COLOUR,Price (€),wear_count\nShirt,red,5,3',
      ['name', 'colors', 'price', 'wearCount'],
    ],
    [
      'rejects a price header above words',
      'Item,Cost,Price\nShirt,cheap,15',
      ['name', 'notes', 'price'],
    ],
    [
      'rejects unrelated amounts and dates',
      'Item,Cost per wear,Resale value,Today\nShirt,$4.00,$9.00,1/5/2026',
      ['name', 'notes', 'notes', 'notes'],
    ],
    [
      'reads a currency header as the price',
      'Item,$/wear,£\nShirt,2,8',
      ['name', 'notes', 'price'],
    ],
    [
      'prefers the price paid to the retail price',
      'Item,Retail price,Price paid\nShirt,80,20',
      ['name', 'notes', 'price'],
    ],
    [
      'distinguishes category from garment type by value',
      'Item,Category,Type\nPopover,shirt,Tops',
      ['name', 'garmentType', 'category'],
    ],
    [
      'separates duplicate headers by value',
      'Name,Category,Category\nAlign,Activewear,Leggings',
      ['name', 'category', 'garmentType'],
    ],
    [
      'does not read "Brand name" or "Color name" as the name',
      'Brand name,Color name,Type\nArdent,Red,Shirt',
      ['brand', 'colors', 'garmentType'],
    ],
    [
      'distinguishes lastWornOn from purchasedOn',
      'Item,Last worn date,Order date\nShirt,2026-01-05,2024-01-05',
      ['name', 'lastWornOn', 'purchasedOn'],
    ],
    [
      'maps several color columns',
      'Item,Color 1,Secondary colour\nShirt,red,white',
      ['name', 'colors', 'colors'],
    ],
    [
      'uses the description when "Item" holds numbers',
      'Item,Description\n17,Blue shirt',
      ['notes', 'name'],
    ],
    [
      'ignores row numbers and photos',
      'ID,Name,Photo\n1,Shirt,a.jpg',
      ['ignored', 'name', 'ignored'],
    ],
    [
      'maps a sheet without a header by value',
      'Old oxford shirt,M,$29.90,2023-04-05,cotton,summer',
      ['name', 'size', 'price', 'purchasedOn', 'material', 'seasons'],
    ],
  ])('%s', (_title, text, expectedMapping) => {
    expect(convertCsv(text).mapping).toEqual(expectedMapping);
  });

  it('ignores an unnamed first column of row numbers for any row count', () => {
    fc.assert(
      fc.property(fc.nat(1), fc.integer({ min: 1, max: 200 }), (firstNumber, rowCount) => {
        const rows = Array.from(
          { length: rowCount },
          (_, index) => `${firstNumber + index},Shirt,M`,
        );
        expect(convertCsv([',Item,Size', ...rows].join('\n')).mapping).toEqual([
          'ignored',
          'name',
          'size',
        ]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('assignField', () => {
  it('maps the displaced column to notes', () => {
    expect(assignField(['name', 'price', 'notes'], 2, 'price')).toEqual(['name', 'notes', 'price']);
  });

  it('lets two columns share colors', () => {
    expect(assignField(['colors', 'notes'], 1, 'colors')).toEqual(['colors', 'colors']);
  });
});
