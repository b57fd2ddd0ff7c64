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

  it.each([
    'Item,Price,Wears\nJeans,60,130,\nTee,20,105',
    'Item,Price,Size\nJeans,60,130,,\nTee,20,104,,',
  ])('joins no price because of the trailing commas in %j', (text) => {
    expect(convertCsv(text).listValues('price')).toEqual([60, 20]);
  });

  it.each([
    ['Name,Price,Wears,Notes\nCoat,$1,200', 'The comma in "$1,200" splits it into two columns'],
    ['Name,Price,Wears,Notes\nCoat,1,200,4', 'The comma in "1,200" splits it into two columns'],
    ['Name,Price,Wears\nCoat,$12,500,4', '"$12,500" was read as one amount'],
    ['Tee,$20\nCoat,$1,200', '"$1,200" was read as one amount'],
  ])('reports how it read the amount in %j', (text, expectedText) => {
    expect(convertCsv(text).warnings).toEqual([
      { rowNumber: 2, message: expect.stringContaining(expectedText) },
    ]);
  });

  it.each([
    ['Item,Brand,Notes\nCoat, wool,Ardent,warm', { name: 'Coat, wool', brand: 'Ardent' }],
    ['Item,Color,Notes\nTee,White,black trim, thin', { notes: 'black trim, thin' }],
    ['Item,Color,Fabric,Notes\nCoat,Blue,Denim,old, soft', { material: 'Denim' }],
  ])('joins %j at the only comma that a space follows', (text, expectedFields) => {
    expect(convertCsv(text).items).toMatchObject([expectedFields]);
  });

  it('joins no cells when a space follows every comma', () => {
    expect(convertCsv('Item, Brand\nCoat, Ardent,').listValues('brand')).toEqual(['Ardent']);
  });

  it.each([
    'Item,Color,Brand\nCoat,Navy,Ardent,a gift\nTee,White,Juniper',
    'Item,Brand\nCoat,Ardent,M\nTee,Juniper,S',
    'Item,Price\nCoat,120.00,14\nTee,$20,35',
    'Item,Brand\nCoat,Ardent,,Budget,200\nTee,Juniper',
  ])('reads the unnamed last columns of %j as it does with tabs', (text) => {
    expect(convertCsv(text).items).toEqual(convertCsv(text.replaceAll(',', '\t')).items);
  });

  it('joins the extra cells of a last column of notes', () => {
    expect(convertCsv('Item,Notes\nTee,soft, thin').listValues('notes')).toEqual(['soft, thin']);
  });

  it.each(['Item, Price, Notes\nCoat, wool, 90, warm\nTee', 'Item,Price\nCoat,12,50\nTee'])(
    'skips the misaligned row of %j and names the remedy',
    (text) => {
      expect(convertCsv(text)).toMatchObject({
        items: [{ name: 'Tee' }],
        warnings: [{ rowNumber: 2, message: expect.stringContaining('Put quotation marks') }],
      });
    },
  );
});
