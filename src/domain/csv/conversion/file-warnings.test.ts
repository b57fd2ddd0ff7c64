import { convertCsv } from '../../../../tests/support/convert-csv';

describe('listFileWarnings', () => {
  it.each([
    ['4 items repeat an earlier one', `Top,Shoes\n${'Tee,Mules\n'.repeat(3)}`],
    ['Column B has no name, so its numbers could be times worn', 'Black jeans,34\nWhite tee,21'],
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
