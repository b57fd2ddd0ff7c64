import fc from 'fast-check';
import Papa from 'papaparse';

import { convertCsv } from '../../../../tests/support/convert-csv';
import { readTable } from './read-table';

const ROWS = [
  ['Name', 'Category', 'Color', 'Price'],
  ['Café shirt', 'Tops', 'Blue, white', '12,50'],
  ['Chinos', 'Bottoms', 'Tan', '40,00'],
];
const CLEAN_SHEET = Papa.unparse(ROWS);

function listWarnedRows(text) {
  return convertCsv(text).warnings.map((warning) => warning.rowNumber);
}

describe('file layout', () => {
  it('reads one item from each row below the header', () => {
    expect(convertCsv(CLEAN_SHEET).items).toMatchObject([
      { name: 'Café shirt', price: 12.5 },
      { name: 'Chinos', price: 40 },
    ]);
  });

  it('gives the same items for any delimiter, line end, quoting, padding and title', () => {
    const layouts = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|', ', '),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.constantFrom(true, (cell) => cell.includes(',')),
      byteOrderMark: fc.constantFrom('', '\ufeff'),
      leadingCells: fc.constantFrom([], ['', '']),
      titleRows: fc.subarray([['My closet'], ['Exported Jan 3, 2027'], ['']]),
    });
    const expectedItems = convertCsv(CLEAN_SHEET).items;
    fc.assert(
      fc.property(layouts, ({ byteOrderMark, leadingCells, titleRows, ...config }) => {
        const rows = [...titleRows, ...ROWS.flatMap((row) => [[...leadingCells, ...row], ['']])];
        expect(convertCsv(byteOrderMark + Papa.unparse(rows, config)).items).toEqual(expectedItems);
      }),
      { seed: 1 },
    );
  });

  it('uses the delimiter of a sep= line', () => {
    expect(convertCsv('sep=;\nShirt, blue, linen\nJeans, black, slim').listValues('name')).toEqual([
      'Shirt, blue, linen',
      'Jeans, black, slim',
    ]);
  });

  it('keeps the first row of a sheet without a header', () => {
    expect(convertCsv('top,hoodie,sage\nshoes,loafers,brown').listValues('name')).toEqual([
      'Sage hoodie',
      'Brown loafers',
    ]);
  });

  it('reports a header whose names are all unknown', () => {
    const { warnings } = convertCsv(
      'Thing,Sort,Tone\nOld faithful,jacket,olive\nStompers,boots,black',
    );
    expect(warnings).toEqual([
      { rowNumber: 1, message: 'Skipped "Thing, Sort, Tone" because it looks like column names.' },
    ]);
  });

  it('splits the lines of a one-column list at dashes', () => {
    expect(convertCsv('Old blazer - Black - $60').items).toMatchObject([
      { name: 'Old blazer', colors: ['black'], price: 60 },
    ]);
  });

  it.each([
    ['with one dash', '', 'Bodysuit - Black'],
    ['that starts with a brand', '', 'Ardent - Blazer - Black'],
    ['below a header', 'Name\n', 'Blazer - Black - Ardent'],
    ['that ends like a sheet title', 'Name\n', 'Blue coat in the hall closet'],
  ])('keeps a name %s whole', (_context, header, name) => {
    expect(convertCsv(header + name).listValues('name')).toEqual([name]);
  });

  it('applies a merged category cell that has no header', () => {
    expect(convertCsv(',Item,Size\nSHOES,Campo,39\n,Arizona,40').listValues('category')).toEqual([
      'shoes',
      'shoes',
    ]);
  });

  it('applies a merged category cell to the rows below it', () => {
    expect(
      convertCsv('Category,Item\nShoes,Campo\n,Arizona\nPants,Clyde\n,Florence').listValues(
        'category',
      ),
    ).toEqual(['shoes', 'shoes', 'bottoms', 'bottoms']);
  });
});

describe('rows that are not items', () => {
  const SECTIONED_SHEET =
    'Capsule\n\nItem,Cost\nSHOES\nCampo,90\nSubtotal,90\nItem,Cost\nBags (1)\nLe Pliage,70\nTotal spent,160';

  it('warns about each skipped row by its spreadsheet row number', () => {
    expect(listWarnedRows(SECTIONED_SHEET)).toEqual([1, 4, 6, 7, 8, 10]);
  });

  it('uses a section title as the category', () => {
    expect(convertCsv(SECTIONED_SHEET).listValues('category')).toEqual(['shoes', 'bags']);
  });

  it('ignores a section title that contradicts the name', () => {
    expect(convertCsv('Item,Cost\nShoes\nCampo,90\nWool scarf,20').listValues('category')).toEqual([
      'shoes',
      'accessories',
    ]);
  });

  it.each(['Total eclipse tee,25', 'Jeans', 'Dress', 'Running shoes'])(
    'imports the row %j',
    (row) => {
      expect(convertCsv(`Item,Cost\n${row}\nShirt,10`).items).toHaveLength(2);
    },
  );
});

describe('malformed rows', () => {
  const UNCLOSED_QUOTE_SHEET = 'Name,Notes\nShirt,"soft\nJeans,"long, blue"\nCoat,warm';

  it('keeps the rows after an unclosed quote', () => {
    expect(convertCsv(UNCLOSED_QUOTE_SHEET).listValues('notes')).toEqual([
      '"soft',
      'long, blue',
      'warm',
    ]);
  });

  it('warns about an unclosed quote', () => {
    expect(listWarnedRows(UNCLOSED_QUOTE_SHEET)).toEqual([2]);
  });

  it('warns when two stray quotes enclose whole rows', () => {
    expect(
      listWarnedRows('Name,Color,Notes\nShirt,red,"soft\nJeans,blue,ok\nBoots,tan,heel 3"'),
    ).toEqual([2]);
  });

  it('accepts a quoted line break without a warning', () => {
    expect(listWarnedRows('Name,Color,Notes\nShirt,red,"Soft, thin\nHand wash"')).toEqual([]);
  });

  it('keeps a cell beyond the header in the notes', () => {
    expect(convertCsv('Name,Color\nShirt,red,needs a button').listValues('notes')).toEqual([
      'needs a button',
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['an outfit column', 'Date,Item,Price,Outfit\n2024-03-01,Coat,90,Work'],
    ['an outfit column and no names', 'Date,Type,Color,Outfit\n2024-03-01,Coat,Navy,Work'],
    ['an outfit log below the items', 'Item,Price\nCoat,90\n\nDate,Outfit'],
    ['labeled lines above the header', 'Name: Sam\nSeason: Fall\nSize: M\nItem,Price\nCoat,90'],
    ['the same label on each line', 'Item: Coat\nItem: Tee'],
  ])('do not apply to a list of items with %s', (_context, text) => {
    expect(readTable(Buffer.from(text)).status).toBe('read');
  });

  it.each([
    ['workbook', Buffer.from('PK\u0003\u0004')],
    ['workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0])],
    ['notUtf8', Buffer.from('Name\nCafé shirt', 'latin1')],
    ['notUtf8', Buffer.from('Name\nShirt', 'utf16le')],
    ['notTabular', Buffer.from('[{"name": "Shirt"}]')],
    ['noRows', Buffer.from('')],
    ['noRows', Buffer.from('Name,Color\n,\n')],
    ['unquotedCommas', Buffer.from('Name,Price\nCoat,wool,90')],
    ['wearLog', Buffer.from('Date,Top,Shoes\n2024-03-01,Tee,Mules')],
    ['wearLog', Buffer.from('Date,Item,Category,Brand,Outfit\n2024-03-01,Tee,Tops,,')],
    ['labeledLines', Buffer.from('Name: Coat\nColor: Tan\nName: Tee\nColor: Red')],
    ['fileTooLarge', Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['tooManyRows', Buffer.from(`Name,Size\n${'Shirt,M\n'.repeat(10_001)}`)],
    ['tooManyColumns', Buffer.from('a,'.repeat(501))],
    ['tooManyCells', Buffer.from(`${'"a",'.repeat(101)}\n`.repeat(10_000))],
    ['cellTooLong', Buffer.from('a'.repeat(50_001))],
  ])('refuses a file with cause %s', (cause, bytes) => {
    expect(readTable(bytes)).toEqual({ status: 'refused', cause });
  });
});

describe('limits', () => {
  it('accepts a sheet that ends with a million empty rows', () => {
    const text = `Name,Color,Size\nShirt,,\n${',,\n'.repeat(1_048_574)}`;
    expect(convertCsv(text).listValues('name')).toEqual(['Shirt']);
  });

  it('keeps 30 combining marks of a longer run', () => {
    const text = `Name,Notes\nShirt,x${'\u0301'.repeat(100)}`;
    expect(convertCsv(text).listValues('notes')).toEqual([`x${'\u0301'.repeat(30)}`]);
  });

  it('truncates a header to 200 characters in the notes', () => {
    const text = `Name,Color,${'X'.repeat(48_000)}\nShirt,Red,Gift`;
    expect(convertCsv(text).listValues('notes')).toEqual([`X${'x'.repeat(199)}: Gift`]);
  });

  it('copies at most 1,000 characters for a ditto mark', () => {
    const { table } = convertCsv(`Name,Brand\nShirt,${'x'.repeat(48_000)}\nJeans,ditto`);
    expect(table.rows.map(({ cells }) => cells[1].length)).toEqual([48_000, 1000]);
  });

  it('accepts exactly 10,000 rows', () => {
    expect(
      readTable(Buffer.from(`Name,Size\n${'Shirt,M\n'.repeat(10_000)}`)).table.rows,
    ).toHaveLength(10_000);
  });
});

describe('contentHash', () => {
  const cleanHash = convertCsv(CLEAN_SHEET).table.contentHash;

  it('is the same for the same rows with another delimiter', () => {
    expect(convertCsv(Papa.unparse(ROWS, { delimiter: ';' })).table.contentHash).toBe(cleanHash);
  });

  it('differs when one cell differs', () => {
    expect(convertCsv(CLEAN_SHEET.replace('Tan', 'Red')).table.contentHash).not.toBe(cleanHash);
  });
});
