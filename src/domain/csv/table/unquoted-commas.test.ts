import fc from 'fast-check';
import Papa from 'papaparse';

import { convertCsv } from '../../../../tests/support/convert-csv';

describe('repairUnquotedCommas', () => {
  it('gives the same items without quotes as with them, in any column order', () => {
    const columnOrders = fc.shuffledSubarray(['Price', 'Color', 'Bought', 'Season', 'Size'], {
      minLength: 5,
    });
    const coats = fc.record({
      Price: fc.nat(99_999).map((price) => `$${price.toLocaleString('en-US')}`),
      Color: fc.constantFrom('', 'Black', 'Black, white'),
      Bought: fc.constantFrom('', '2024-01-05', 'Jan 5, 2024'),
      Season: fc.constantFrom('', 'Winter', 'Fall, winter'),
      Size: fc.constantFrom('', 'M', '38'),
    });
    const shirt = { Price: '$20', Color: 'Red', Bought: '2023-06-01', Season: 'All', Size: 'S' };
    fc.assert(
      fc.property(columnOrders, coats, (headers, coat) => {
        const rows = [
          ['Item', ...headers],
          ['Coat', ...headers.map((header) => coat[header])],
          ['Shirt', ...headers.map((header) => shirt[header])],
        ];
        const unquotedText = rows.map((row) => row.join(',')).join('\n');
        expect(convertCsv(unquotedText).items).toEqual(convertCsv(Papa.unparse(rows)).items);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['in a row that is too long', 'Item,Price,Color\nCoat,$1,200,Camel\nTee,$20,Red'],
    ['in a row that omits its last column', 'Item,Price,Color,Size\nCoat,$1,200,Camel\nTee,$20'],
    ['in a sheet without a header', 'Coat,$1,200,Camel\nTee,$20,Red'],
  ])('joins $1,200 %s', (_context, text) => {
    expect(convertCsv(text).listValues('price')).toEqual([1200, 20]);
  });

  it.each([
    ['as long as the header', 'Item,Price,Wears\nCoat,$5,120\nTee,$20,3'],
    ['with an unnamed last column', 'Item,Price,Wears,\nCoat,$5,120,7\nTee,$20,3,'],
    ['that ends with a comma like all others', 'Item,Price,Wears\nCoat,$5,120,\nTee,$20,3,'],
    ['with a comma in its notes', 'Item,Price,Wears,Notes\nCoat,$5,120,soft, thin\nTee,$20'],
  ])('keeps a price and a wear count apart in a row %s', (_context, text) => {
    expect(convertCsv(text).listValues('price')).toEqual([5, 20]);
  });

  it('joins the extra cells of a last column of notes', () => {
    expect(convertCsv('Item,Notes\nTee,soft, thin').listValues('notes')).toEqual(['soft, thin']);
  });

  it.each([
    'Item,Brand,Size\nCoat, wool,Ardent,M\nTee',
    'Item,Price,Notes\nCoat, wool,90,warm\nTee',
    'Item,Price\nCoat,12,50\nTee',
  ])('skips the misaligned row of %j and names the remedy', (text) => {
    expect(convertCsv(text)).toMatchObject({
      items: [{ name: 'Tee' }],
      warnings: [{ rowNumber: 2, message: expect.stringContaining('Put quotation marks') }],
    });
  });
});
