import fc from 'fast-check';
import Papa from 'papaparse';

import { buildItem, buildWardrobe, buildWearEntry } from '../../../../tests/support/builders';
import { convertCsv } from '../../../../tests/support/convert-csv';
import { COLOR_KEYS } from '../../colors/palette';
import { addDays } from '../../dates/local-date';
import { SEASONS } from '../../dates/season';
import { CATEGORIES } from '../../items/category';
import { BLANK_ITEM_FIELDS, MAX_PRICE } from '../../items/item';
import { AVAILABILITY_STATUSES, PATTERNS } from '../../items/item-attributes';
import { TEMPLATES } from '../../templates/templates';
import { formatItemsCsv } from './item-export';

const SPECIAL_TEXTS = [
  '=SUM(A1:A2)',
  '+1',
  '-',
  '@me',
  "'",
  "'=",
  '"',
  ', "',
  ';',
  '#',
  '\n',
  '\t',
  'n/a',
  'Total',
  'Red jeans',
];

function generateText(maxLength) {
  return fc
    .array(
      fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.string({ unit: 'grapheme', maxLength: 4 })),
      { minLength: 1, maxLength: 4 },
    )
    .map((parts) => parts.join('').trim())
    .filter((text) => text !== '' && text.length <= maxLength);
}

const dates = fc.nat(30_000).map((dayCount) => addDays('1950-01-01', dayCount));
const levels = fc.option(fc.integer({ min: 1, max: 5 }));
const itemFields = fc.record({
  name: generateText(60),
  templateId: fc.option(fc.constantFrom(...TEMPLATES.map(({ id }) => id))),
  category: fc.constantFrom(...CATEGORIES),
  colors: fc.shuffledSubarray([...COLOR_KEYS], { maxLength: 5 }),
  seasons: fc.shuffledSubarray([...SEASONS]),
  pattern: fc.constantFrom(...PATTERNS),
  material: fc.option(generateText(60)),
  brand: fc.option(generateText(40)),
  size: fc.option(generateText(20)),
  price: fc.option(
    fc.oneof(
      fc.double({ min: 0, max: MAX_PRICE, noNaN: true }),
      fc.nat(999_999).map((value) => value / 1000),
    ),
  ),
  purchasedOn: fc.option(dates),
  importedWearCount: fc.nat(),
  importedLastWornOn: fc.option(dates),
  favorite: fc.boolean(),
  tags: fc.uniqueArray(generateText(30), { maxLength: 4 }),
  availabilityStatus: fc.constantFrom(...AVAILABILITY_STATUSES),
  warmthLevel: levels,
  formalityLevel: levels,
  notes: fc.oneof(fc.constant(''), generateText(500)),
});

function exportFirstRow(collections) {
  return Papa.parse(formatItemsCsv(buildWardrobe(collections)), { header: true }).data[0];
}

describe('formatItemsCsv', () => {
  it('writes items that import again with the same values', () => {
    fc.assert(
      fc.property(fc.array(itemFields, { minLength: 1, maxLength: 6 }), (fieldSets) => {
        const text = formatItemsCsv(buildWardrobe({ items: fieldSets.map(buildItem) }));
        expect(convertCsv(text).items).toEqual(
          fieldSets.map((fields) => ({ ...BLANK_ITEM_FIELDS, ...fields })),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each(['=1+1', '+1', '-1', '@me', '=A1\nsecond line'])(
    'escapes the formula-like text %j',
    (notes) => {
      expect(exportFirstRow({ items: [buildItem({ notes })] }).Notes).toBe(`'${notes}`);
    },
  );

  it('starts with a byte order mark', () => {
    expect(formatItemsCsv(buildWardrobe())).toMatch(/^\ufeffName,Category,/);
  });

  it('adds logged wear to imported wear', () => {
    const item = buildItem({ importedWearCount: 4, importedLastWornOn: '2025-01-01' });
    const wearEntries = [buildWearEntry({ itemIds: [item.id], date: '2027-01-20' })];
    expect(exportFirstRow({ items: [item], wearEntries })).toMatchObject({
      'Times worn': '5',
      'Last worn': '2027-01-20',
    });
  });
});
