import assert from 'node:assert/strict';

import fc from 'fast-check';
import * as v from 'valibot';

import { convertTable, proposeOptions } from '../../../src/domain/csv/conversion/convert-table';
import { formatItemsCsv } from '../../../src/domain/csv/export/item-export';
import { readTable } from '../../../src/domain/csv/table/read-table';
import { MAX_FILE_BYTE_COUNT, REFUSALS } from '../../../src/domain/csv/table/refusals';
import { itemSchema } from '../../../src/domain/items/item';
import { buildItem, buildWardrobe, TEST_TODAY } from '../../support/builders';
import { applyMutations, createMutationsArbitrary } from './mutations';

const EXPORTED_ITEM = buildItem({
  name: '=Trench coat',
  templateId: 'trench-coat',
  category: 'outerwear',
  colors: ['beige', 'black'],
  brand: 'Ardent',
  notes: 'Belt is "lost",\nbuy none',
  price: 240.5,
  purchasedOn: '2025-03-09',
  tags: ['work', 'rain'],
  importedWearCount: 12,
});

const ORIGINAL_FILES = [
  'Name,Category,Color,Brand,Size,Price,Purchased,Times worn,Last worn,Tags,Notes\r\n' +
    'Wool coat,Outerwear,Camel,Ardent,M,"$1,240.00",3/9/2025,12,2027-01-03,"work, rain",Dry clean\r\n' +
    'Straight jeans,Bottoms,blue/white,Juniper,28,89.5,Mar 2024,40,,,"Hem is\nloose"\r\n',
  '\ufeffsep=;\nMy closet;;\n\nItem;Colour;Cost;Season;Material\nTOPS\n' +
    'Crème blouse;ivory;49,90 €;spring, summer;silk\nSHOES\nLoafers;brown;1.200,00;all year;\nTotal;;1249,90\n',
  'Tops\tBottoms\tShoes\nStriped tee\tBlack skirt\tSneakers\nSage hoodie\tChinos\t\n',
  'top|hoodie|sage\nshoes|loafers|brown',
  formatItemsCsv(buildWardrobe({ items: [EXPORTED_ITEM, buildItem(), EXPORTED_ITEM] })),
];

const TOKENS = [
  ...',;\t|"\n\r \0=\'-./([9aA',
  ...['""', ',"', '",', ' ,', ', "', 'a ', 'a,', '1,', '1.', '1/', 'red/', '\n\n', 'coat\n'],
  ...['👗', 'e\u0301', '\u0301\u0323', '\ufeff', '\u00a0', '\u2028', '\ufdfa', 'İ', '９'],
  ...['1e999', '-0', 'NaN', '0000-00-00', '2/30/2027', '__proto__', 'constructor'],
];

const fileArbitrary = fc
  .tuple(fc.constantFrom(...ORIGINAL_FILES), createMutationsArbitrary(TOKENS))
  .map(([text, mutations]) => applyMutations(text, mutations, MAX_FILE_BYTE_COUNT));

/** A file is refused with a message, or converts to items that survive a JSON round trip. */
function checkFile(bytes) {
  const result = readTable(bytes);
  if (result.status === 'refused') {
    assert.ok(REFUSALS[result.cause].message);
    return 'refused';
  }
  const { items } = convertTable(result.table, proposeOptions(result.table), TEST_TODAY);
  for (const item of items.map(({ fields }) => buildItem(fields))) {
    assert.deepEqual(v.parse(itemSchema, JSON.parse(JSON.stringify(item))), item);
    assert.ok(
      Object.values(item).join().isWellFormed(),
      `A field of item "${item.name}" contains a lone surrogate`,
    );
  }
  return 'accepted';
}

export const csvTarget = { fileArbitrary, checkFile };
