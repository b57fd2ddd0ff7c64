import fc from 'fast-check';
import Papa from 'papaparse';

import { convertCsv } from '../../../../tests/support/convert-csv';

const COLUMNS = [
  ['Name', 'Trench coat', 'Silk blouse', 'Campo'],
  ['Category', 'Outerwear', 'Tops', 'Shoes'],
  ['Color', 'Beige', 'Cream, black', ''],
  ['Price', '250', '', '140'],
  ['Brand', '', 'Ardent', 'Juniper'],
  ['Store', 'Outlet', 'Market', 'Online'],
];

describe('a sheet that lists its items from left to right', () => {
  it('gives the items of its transpose, in any field order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(COLUMNS, { minLength: 4 }), (columns) => {
        const rows = columns[0].map((_cell, index) => columns.map((column) => column[index]));
        expect(convertCsv(Papa.unparse(columns)).items).toEqual(
          convertCsv(Papa.unparse(rows)).items,
        );
      }),
      { seed: 1 },
    );
  });

  it('explains the row numbers of its warnings', () => {
    expect(convertCsv(Papa.unparse(COLUMNS)).warnings).toEqual([
      { rowNumber: null, message: expect.stringContaining('row 2 here is its column B') },
    ]);
  });

  it.each(['Tops,Tee,Blouse\nShoes,Mules', 'My closet\nTops: Tee, Blouse\nShoes: Mules'])(
    'reads an item from each cell of the category rows in %j',
    (text) => {
      expect(convertCsv(text).listValues('name')).toEqual(['Tee', 'Mules', 'Blouse']);
    },
  );
});

describe('a sheet that lists its items from top to bottom', () => {
  it.each([
    'Name,Sam\nDate,2024-03-01\nItem,Color\nTee,Red\nMules,Tan',
    'Tops,Tee,Red\nShoes,Mules,Tan',
    'Tops,T-shirt,Red tee\nShoes,Mules,Tan mules',
  ])('is not transposed: %j', (text) => {
    expect(convertCsv(text).listValues('colors')).toEqual([['red'], ['tan']]);
  });
});
