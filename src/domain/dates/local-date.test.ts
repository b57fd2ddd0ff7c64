import fc from 'fast-check';

import { addDays, countDaysBetween, isLocalDate, parseLocalDate, toLocalDate } from './local-date';

describe('isLocalDate', () => {
  it.each(['2027-01-22', '2028-02-29'])('accepts %s', (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '6/1/2027', '2027-1-2', '2027-01-22T00:00', ''])(
    'rejects "%s"',
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );
});

describe('addDays', () => {
  it('crosses a year boundary', () => {
    expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it('is the inverse of countDaysBetween', () => {
    fc.assert(
      fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
        expect(countDaysBetween('2027-03-13', addDays('2027-03-13', dayCount))).toBe(dayCount);
      }),
      { seed: 1 },
    );
  });
});

describe('toLocalDate', () => {
  it('is the inverse of parseLocalDate', () => {
    expect(toLocalDate(parseLocalDate('2027-03-14'))).toBe('2027-03-14');
  });
});
