import * as v from 'valibot';

import { buildContext, buildPackingList } from '../../../tests/support/builders';
import { addDays } from '../dates/local-date';
import { findTemplate } from '../templates/templates';
import { GARMENT_ROWS } from './garment-rows';
import { generatePackingRows } from './generate-rows';
import { PACKING_SECTIONS, packingRowSchema, TRIP_TYPES } from './packing-list';

function generateRows(overrides, defaultRows = []) {
  return generatePackingRows(buildPackingList(overrides), defaultRows, buildContext());
}

function generateLabels(overrides) {
  return generateRows(overrides).map((row) => row.label);
}

function getQuantities(rows) {
  return Object.fromEntries(rows.map(({ label, qty }) => [label, qty]));
}

describe('daily rows', () => {
  it.each([
    [0, 2],
    [1, 2],
    [4, 5],
    [12, 13],
    [13, 14],
    [14, 14],
    [30, 14],
    [45, 14],
  ])('gives %i nights a quantity of %i', (nightCount, expectedQuantity) => {
    const rows = generateRows({
      startDate: '2027-06-01',
      endDate: addDays('2027-06-01', nightCount),
    });

    expect(getQuantities(rows)).toMatchObject({
      Tops: expectedQuantity,
      Underwear: expectedQuantity,
      Socks: expectedQuantity,
    });
  });

  it.each([
    ['2027-03-12', '2027-03-16'],
    ['2027-11-05', '2027-11-09'],
  ])(
    'counts 4 nights across the daylight saving change between %s and %s',
    (startDate, endDate) => {
      expect(getQuantities(generateRows({ startDate, endDate })).Tops).toBe(5);
    },
  );
});

describe('climate rows', () => {
  it.each([
    ['cold', ['Coat', 'Thermal layer']],
    ['hot', ['Sun hat', 'Sunscreen']],
  ])('adds the rows of a %s climate', (climate, expectedLabels) => {
    const mildLabels = generateLabels({ climate: 'mild' });

    expect(generateLabels({ climate })).toEqual([...mildLabels, ...expectedLabels]);
  });

  it('gives beach with hot one sunscreen row', () => {
    const rows = generateRows({ tripType: 'beach', climate: 'hot' });

    expect(rows.filter((row) => /sunscreen/i.test(row.label))).toMatchObject([{ qty: 1 }]);
  });
});

describe('default rows', () => {
  it('appends a default row', () => {
    const fields = { label: 'Contact lenses', qty: 6, section: 'toiletries' };

    expect(generateRows({}, [{ id: 'default', ...fields }]).at(-1)).toMatchObject(fields);
  });

  it('merges a default row into the template row with the same label', () => {
    const rows = generateRows({}, [{ id: 'default', label: 'SUNSCREEN', qty: 2, section: 'gear' }]);

    expect(rows.filter((row) => /sunscreen/i.test(row.label))).toMatchObject([
      { label: 'Sunscreen', qty: 2 },
    ]);
  });
});

describe.each(TRIP_TYPES)('the %s template', (tripType) => {
  it('generates valid rows', () => {
    expect(
      v.safeParse(v.array(packingRowSchema), generateRows({ tripType })).issues,
    ).toBeUndefined();
  });

  it('fills every section', () => {
    const sections = generateRows({ tripType }).map((row) => row.section);

    expect(new Set(sections)).toEqual(new Set(PACKING_SECTIONS));
  });

  it('differs from every other template in at least 12 labels', () => {
    const labels = new Set(generateLabels({ tripType }));
    const differenceCounts = TRIP_TYPES.filter((otherType) => otherType !== tripType).map(
      (otherType) =>
        labels.symmetricDifference(new Set(generateLabels({ tripType: otherType }))).size,
    );

    expect(Math.min(...differenceCounts)).toBeGreaterThanOrEqual(12);
  });
});

describe('GARMENT_ROWS', () => {
  it('has only labels that a template generates', () => {
    const generatedLabels = TRIP_TYPES.flatMap((tripType) =>
      generateLabels({ tripType, climate: 'cold' }),
    );

    expect(generatedLabels).toEqual(expect.arrayContaining([...GARMENT_ROWS.keys()]));
  });

  it('has only template ids of the category of their row', () => {
    const invalidIds = [...GARMENT_ROWS.values()].flatMap(({ category, templateIds = [] }) =>
      templateIds.filter((id) => findTemplate(id)?.category !== category),
    );

    expect(invalidIds).toEqual([]);
  });
});
