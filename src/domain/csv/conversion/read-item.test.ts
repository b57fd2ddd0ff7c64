import { convertCsv } from '../../../../tests/support/convert-csv';

function listValues(field, text) {
  return convertCsv(text).listValues(field);
}

describe('name', () => {
  it.each([
    ['inventory codes', 'Item,Description\nT01,Blue oxford\nT02,White linen'],
    ['owners', 'Name,Item\nKid,Blue oxford\nKid,White linen'],
    ['bare garment words', 'Item,Description\nShirt,Blue oxford\nShirt,White linen'],
  ])('is not read from a column of %s', (_content, text) => {
    expect(listValues('name', text)).toEqual(['Blue oxford', 'White linen']);
  });

  it('omits a list marker', () => {
    expect(listValues('name', '1. Black blazer\n- Dark jeans\n☑ Red scarf')).toEqual([
      'Black blazer',
      'Dark jeans',
      'Red scarf',
    ]);
  });
});

describe('category and template', () => {
  it('ignore a column of matching garments', () => {
    expect(listValues('category', 'Item,Goes with\nSilk blouse,Jeans')).toEqual(['tops']);
  });

  it('include the category of a garment that has no template', () => {
    expect(convertCsv('Item\nSilver cufflinks').items).toMatchObject([
      { category: 'accessories', templateId: null },
    ]);
  });

  it('follow a garment name in the first header', () => {
    expect(listValues('templateId', 'Jeans,Brand,Size\nWedgie,Ardent,27')).toEqual(['jeans']);
  });

  it('use the closest template of the stated category', () => {
    expect(listValues('templateId', 'Item,Category\nCardigan,Outerwear')).toEqual(['jacket']);
  });

  it('follow a merged cell beside row numbers', () => {
    expect(listValues('category', '#,Category,Item\n1,Shoes,Campo\n2,,Arizona')).toEqual([
      'shoes',
      'shoes',
    ]);
  });
});

describe('colors', () => {
  it.each([
    'Item\nOld Navy pink shirt',
    'Item,Brand\nBlue Harbor pink shirt,Blue Harbor',
    'Item,Color,Trim\nPurse,Pink,Gold',
    'Item,Color,Matching colors\nShirt,Pink,Navy',
  ])('are only pink in %j', (text) => {
    expect(listValues('colors', text)).toEqual([['pink']]);
  });
});

describe('price', () => {
  it.each([
    'Item,Original price,Sale price\nCoat,180,90',
    'Item,Retail,My cost\nCoat,180,90',
    'Item,Item total,Price per unit\nCoat,$97,$90',
    'Item,Amount\nCoat,90',
    'Item,Price\nCoat,~$90',
    'Item,Price\nCoat,$90 + tax',
    'Item,Price\nCoat,90/-',
  ])('is 90 in %j', (text) => {
    expect(listValues('price', text)).toEqual([90]);
  });

  it('is not read from an "Amount" column of quantities', () => {
    expect(listValues('price', 'Item,Amount\nSocks,6')).toEqual([null]);
  });

  it('keeps its remark in the notes', () => {
    expect(convertCsv('Item,Price\nCoat,$6 (thrifted)').items).toMatchObject([
      { price: 6, notes: 'Price: $6 (thrifted)' },
    ]);
  });
});

describe('importedWearCount', () => {
  it.each([
    'Item,Jan,Feb,Mar\nCoat,2,0,1',
    'Item,Wears 2023,Wears 2024\nCoat,1,2',
    'Item,1/1/24,1/2/24,1/3/24,1/4/24\nCoat,x,TRUE,FALSE,1',
    'Item,Wears\nCoat,xxx',
    'Item,Wears\nCoat,about 3',
    'Item,Wears\nCoat,3+',
    'Red coat,worn 3 times',
    'Item,Price,Wear 1,Wear 2,Wear 3\nCoat,90,2024-01-14,2024-02-03,2024-05-19',
    'Item,Wears 2023,Wears 2024,Total wears\nCoat,1,1,3',
    'Item,Wears this year,Lifetime wears\nCoat,1,3',
    'Item,Wears left,Wears so far\nCoat,27,3',
  ])('is 3 in %j', (text) => {
    expect(listValues('importedWearCount', text)).toEqual([3]);
  });
});

describe('availabilityStatus', () => {
  it('follows a section title', () => {
    expect(listValues('availabilityStatus', 'Item,Size\nTee,M\nDONATED\nCoat,S')).toEqual([
      'available',
      'archived',
    ]);
  });

  it('ignores a status that was left in a cleared row', () => {
    expect(listValues('availabilityStatus', 'Item,Status\n,Sold\nCoat,')).toEqual(['available']);
  });

  it('is archived beside a sale date, which stays in the notes', () => {
    expect(convertCsv('Item,Date sold\nCoat,2022-03-01\nTee,').items).toMatchObject([
      { availabilityStatus: 'archived', notes: 'Date sold: 2022-03-01' },
      { availabilityStatus: 'available', notes: '' },
    ]);
  });

  it('is archived for an item that is no longer owned', () => {
    expect(listValues('availabilityStatus', 'Item,Still own?\nCoat,No\nTee,Yes')).toEqual([
      'archived',
      'available',
    ]);
  });

  it('keeps other text of a checkbox column in the notes', () => {
    const { items } = convertCsv(`Item,Sold\n${'Tee,no\n'.repeat(61)}Coat,listed`);
    expect(items[61].notes).toBe('Availability: listed');
  });
});

describe('other fields', () => {
  it.each([
    ['Spring-Fall', ['spring', 'summer', 'autumn']],
    ['All (not winter)', ['spring', 'summer', 'autumn']],
    ['Not spring', []],
  ])('reads the seasons %j as %j', (text, expectedSeasons) => {
    expect(listValues('seasons', `Item,Season\nTee,${text}`)).toEqual([expectedSeasons]);
  });

  it.each(['Oct-19', "Oct '19"])('reads %j as a month', (text) => {
    expect(listValues('purchasedOn', `Item,Bought\nCoat,${text}`)).toEqual(['2019-10-01']);
  });

  it.each(['Item,Love\nCoat,★☆☆\nTee,★★☆', 'Item,Love\nCoat,1\nTee,4'])(
    'does not read the ratings in %j as favorites',
    (text) => {
      expect(listValues('favorite', text)).toEqual([false, false]);
    },
  );

  it('does not read a scale from 1 to 10 as warmthLevel', () => {
    expect(listValues('warmthLevel', 'Item,Warmth\nParka,10\nBlazer,5')).toEqual([null, null]);
  });

  it('reads a ditto mark as the cell above it', () => {
    expect(listValues('brand', 'Item,Brand\nCoat,Ardent\nTee,""""')).toEqual(['Ardent', 'Ardent']);
  });

  it('ignores a summary table beside the items', () => {
    const text = 'Item,Category,,Category,Count\nTee,Tops,,Dresses,0\n,,,Tops,1';
    expect(convertCsv(text).items).toMatchObject([{ category: 'tops', notes: '' }]);
  });
});
