import { convertCsv } from '../../../../tests/support/convert-csv';

const FIRST_TABLE = 'Item,Color,Price\nShirt,White,30';

function readSecondItem(secondTable) {
  return convertCsv(`${FIRST_TABLE}\n${secondTable}`).items[1];
}

describe('a second table with its own header', () => {
  it('can have another column order', () => {
    expect(readSecondItem('Item,Size,Price,Color\nBoots,39,80,Tan')).toMatchObject({
      name: 'Boots',
      size: '39',
      price: 80,
      colors: ['tan'],
    });
  });

  it('can have a synonym in place of a header', () => {
    expect(readSecondItem('Item,Color,Cost\nBoots,Tan,80').price).toBe(80);
  });

  it('can have another field in place of a header', () => {
    expect(readSecondItem('Item,Color,Size\nBoots,Tan,39')).toMatchObject({
      size: '39',
      price: null,
    });
  });

  it('can have a category in place of the name header', () => {
    expect(readSecondItem('Shoes,Color,Price\nCampo,Tan,80')).toMatchObject({
      name: 'Campo',
      category: 'shoes',
    });
  });
});
