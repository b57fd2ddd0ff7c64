import { convertCsv } from '../../../../tests/support/convert-csv';

describe('listFileWarnings', () => {
  it.each([
    ['4 items repeat an earlier one', `Date,Top,Shoes\n${'2024-03-01,Tee,Mules\n'.repeat(3)}`],
    ['the sum of 2 columns, from "Jan" to "Feb"', 'Item,Jan,Feb\nCoat,2,3'],
    ['"Color" on the right looks like a separate table', 'Item,Color,,Color\nCoat,Red,,Blue'],
    ['whatever its "Qty" says', 'Item,Qty\nSocks,6'],
    ['more than one currency', 'Item,Price,Currency\nKimono,12000,JPY\nJeans,80,USD'],
  ])('reports that %s', (expectedText, text) => {
    expect(convertCsv(text).warnings).toEqual([
      { rowNumber: null, message: expect.stringContaining(expectedText) },
    ]);
  });
});
