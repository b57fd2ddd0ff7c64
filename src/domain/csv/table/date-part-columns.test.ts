import fc from 'fast-check';
import Papa from 'papaparse';

import { convertCsv } from '../../../../tests/support/convert-csv';
import { addDays } from '../../dates/local-date';

describe('mergeDatePartColumns', () => {
  it('reads any date from day, month and year columns in any order', () => {
    const dates = fc.nat(10_000).map((dayCount) => addDays('1995-01-01', dayCount));
    const columnOrders = fc.shuffledSubarray(['Item', 'Day', 'Month', 'Year'], { minLength: 4 });
    fc.assert(
      fc.property(dates, columnOrders, (date, columns) => {
        const [year, month, day] = date.split('-').map(Number);
        const text = Papa.unparse([{ Item: 'Parka', Day: day, Month: month, Year: year }], {
          columns,
        });
        expect(convertCsv(text).items).toMatchObject([{ purchasedOn: date, notes: '' }]);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['Item,Month bought,Year bought\nParka,June,2023', '2023-06-01'],
    ['Item,DD,MM,YY,Price\nParka,14,11,22,90', '2022-11-14'],
    ['Item,Day,Month,Year\nParka,14.0,11.0,2022.0', '2022-11-14'],
    ['Item,Day,Month,Year\nParka,5,,2022', '2022-01-01'],
    ['Item,mm,Year\nDive watch,42,2019', '2019-01-01'],
    ['Item,Months,Year\nRomper,3-6,2024', '2024-01-01'],
  ])('reads %j as %s', (text, expectedDate) => {
    expect(convertCsv(text).listValues('purchasedOn')).toEqual([expectedDate]);
  });

  it('leaves wear counts for a month and a year unmerged', () => {
    const text = 'Item,Price,Wears this month,Wears this year\nParka,90,5,30';
    expect(convertCsv(text).listValues('importedWearCount')).toEqual([30]);
  });
});
