import { convertCsv } from '../../../../tests/support/convert-csv';

describe('lists side by side', () => {
  it.each([
    ['category names', 'Tops,Bottoms\nBoxy,Wedgie\nRibbed,'],
    ['garment names', 'Shirts,Pants\nBoxy,Wedgie\nRibbed,'],
    [
      'titles above repeated headers',
      'Tops,,,Bottoms\nItem,Size,,Item,Size\nBoxy,M,,Wedgie,28\nRibbed,S',
    ],
  ])('reads the lists under %s', (_layout, text) => {
    expect(convertCsv(text).items).toMatchObject([
      { name: 'Boxy', category: 'tops' },
      { name: 'Wedgie', category: 'bottoms' },
      { name: 'Ribbed', category: 'tops' },
    ]);
  });

  it('reads a list under each season', () => {
    expect(convertCsv('Summer,Winter\nTee,Parka\nSandals,').items).toMatchObject([
      { name: 'Tee', seasons: ['summer'] },
      { name: 'Parka', seasons: ['winter'] },
      { name: 'Sandals', seasons: ['summer'] },
    ]);
  });

  it('assigns a column to the list on its left', () => {
    expect(convertCsv('Tops,Wears,Shoes,Size,Wears\nTee,14,Mules,39,8').items).toMatchObject([
      { name: 'Tee', size: null, importedWearCount: 14 },
      { name: 'Mules', size: '39', importedWearCount: 8 },
    ]);
  });

  it('assigns a column before the first list to every item of its row', () => {
    expect(convertCsv('Season,Tops,Shoes\nWinter,Tee,Mules').listValues('seasons')).toEqual([
      ['winter'],
      ['winter'],
    ]);
  });

  it('keeps a cell beyond the last title in the notes', () => {
    expect(convertCsv('Tops,Shoes\nTee,Mules,resole').listValues('notes')).toEqual(['', 'resole']);
  });

  it.each([
    'Leggings,Activewear\nBlazer,Outerwear',
    'Hoodie,Jacket\nParka,Coat',
    'Sweaters,Jackets,Gray\nParka,Coat,Green',
    'Item,Size,Tops,Shoes\nBoxy,M,x,\nCampo,39,,x',
  ])('reads one item from each row of %j', (text) => {
    expect(convertCsv(text).items).toHaveLength(2);
  });
});
