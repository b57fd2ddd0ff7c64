import fc from 'fast-check';

import { formatDate } from './format-date';
import {
  countDatesInMonth,
  groupDatesByMonth,
  listMonthWeeks,
  listWeekdayNames,
  shiftMonth,
} from './calendar-month';

describe('listMonthWeeks', () => {
  describe.each([
    [0, 5, 6],
    [1, 4, 5],
    [6, 6, 6],
  ])('for January 2027 with firstWeekday %i', (firstWeekday, expectedIndex, expectedWeekCount) => {
    const weeks = listMonthWeeks('2027-01-01', firstWeekday);

    it(`has the first day at index ${expectedIndex}`, () => {
      expect(weeks[0].indexOf('2027-01-01')).toBe(expectedIndex);
    });

    it(`returns ${expectedWeekCount} weeks`, () => {
      expect(weeks).toHaveLength(expectedWeekCount);
    });
  });

  it('includes the leap day', () => {
    expect(listMonthWeeks('2028-02-01', 1).flat().findLast(Boolean)).toBe('2028-02-29');
  });

  it('puts every date in the column of its weekday', () => {
    const property = fc.property(
      fc.integer({ min: -240, max: 240 }),
      fc.nat(6),
      (monthOffset, firstWeekday) => {
        const weekdayNames = listWeekdayNames(firstWeekday);
        const cells = listMonthWeeks(shiftMonth('2027-01-01', monthOffset), firstWeekday).flat();
        return cells.every(
          (date, index) => date === null || formatDate(date, 'EEEE') === weekdayNames[index % 7],
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('groupDatesByMonth', () => {
  it('lists the latest month first', () => {
    expect(groupDatesByMonth(['2026-01-30', '2027-01-02', '2027-01-09'])).toEqual([
      { monthStart: '2027-01-01', dates: ['2027-01-02', '2027-01-09'] },
      { monthStart: '2026-01-01', dates: ['2026-01-30'] },
    ]);
  });
});

describe('countDatesInMonth', () => {
  it('counts each date of the month once', () => {
    const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2026-12-31', '2027-01-01'];

    expect(countDatesInMonth(dates, '2026-12-01')).toBe(2);
  });
});
