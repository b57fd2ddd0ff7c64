import fc from 'fast-check';

import { buildWearEntry } from '../../../tests/support/builders';
import { addDays } from '../dates/local-date';
import { getWearStatistics } from '../wear/wear-statistics';
import { calculateLongestStreak } from './wear-metrics';

describe('calculateLongestStreak', () => {
  it('equals the longest run of logged days, across a year end and a leap day', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { maxLength: 90, size: 'max' }), (loggedFlags) => {
        const wearEntries = loggedFlags.flatMap((isLogged, dayIndex) =>
          isLogged ? [buildWearEntry({ date: addDays('2027-12-25', dayIndex) })] : [],
        );
        const runs = loggedFlags.map(Number).join('').split('0');
        const expectedLength = Math.max(...runs.map((run) => run.length));

        expect(calculateLongestStreak(getWearStatistics(wearEntries))).toBe(expectedLength);
      }),
      { seed: 1 },
    );
  });
});
