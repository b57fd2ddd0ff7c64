import { convertCsv } from '../../../../tests/support/convert-csv';

const SHEET = 'Item,Brand,Price\nParka,Ardent,400\nBeanie,Juniper,20';

describe('selectDataRows', () => {
  it.each([
    '2023',
    'February',
    'March 2024',
    'Layering pieces',
    'My wardrobe 2024',
    'January total,,420',
    'Remaining,,80',
    '* prices include tax',
    'Last updated on Sunday',
  ])('skips and reports the row %j', (row) => {
    expect(convertCsv(`${SHEET}\n${row}`)).toMatchObject({
      items: [{ name: 'Parka' }, { name: 'Beanie' }],
      warnings: [{ rowNumber: 4, message: expect.stringMatching(/^Skipped/) }],
    });
  });

  it('reports a header row that starts with a garment', () => {
    expect(convertCsv('Jeans,Brand,Size\nWedgie,Ardent,27').warnings).toEqual([
      { rowNumber: 1, message: 'Skipped "Jeans, Brand, Size" because it looks like column names.' },
    ]);
  });

  it('skips any title above a repeated header', () => {
    const text = `${SHEET}\nUnder the bed\nItem,Brand,Price\nSandals,Ardent,30`;
    expect(convertCsv(text).listValues('name')).toEqual(['Parka', 'Beanie', 'Sandals']);
  });

  it('skips the item counts of several categories', () => {
    expect(convertCsv(`${SHEET}\nOuterwear,1\nAccessories,1`).listValues('name')).toEqual([
      'Parka',
      'Beanie',
    ]);
  });

  it('keeps category names as items in a sheet of names and numbers', () => {
    expect(convertCsv('Item,Price\nTee,20\nShoes,90\nBags,40').items).toHaveLength(3);
  });

  it.each(['501', 'Old faithful', '* Silk scarf', 'May dress'])('keeps the row %j', (row) => {
    expect(convertCsv(`${SHEET}\n${row}`).items).toHaveLength(3);
  });
});
