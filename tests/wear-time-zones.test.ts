import { runInThisContext } from 'node:vm';

import { formatElapsedTime } from '../src/domain/dates/format-date';
import { listMonthWeeks } from '../src/domain/dates/calendar-month';
import { formatDayTitle } from '../src/domain/wear/format-day';
import { logWear } from '../src/domain/wear/wear-transitions';
import { commitTransition } from '../src/state/commit-transition';
import { createSeededServices, loadStore, loadStoredWardrobe } from './support/load-store';
import { buildOutfitWardrobe } from './support/outfit-wardrobe';

// Jest gives each test file a copy of `process.env`. Only the original changes the zone of `Date`.
const hostEnvironment = runInThisContext('process.env');
const originalTimeZone = hostEnvironment.TZ;

afterEach(() => {
  hostEnvironment.TZ = originalTimeZone;
});

/** Logs one outfit for "today" at each of `instants`, and returns the stored dates. */
async function logOutfitAtInstants(...instants) {
  const services = await createSeededServices(buildOutfitWardrobe());
  const store = await loadStore(services);
  for (const instant of instants) {
    services.clock.setCurrentTime(instant);
    await commitTransition(store, (wardrobe, context) =>
      logWear(wardrobe, { outfitId: 'office' }, context.today, context),
    );
  }
  const { wearEntries } = await loadStoredWardrobe(services);
  return wearEntries.map((entry) => entry.date);
}

describe.each([
  ['Pacific/Honolulu', '-10:00'],
  ['Pacific/Tongatapu', '+13:00'],
])('in %s, UTC%s', (timeZone, offset) => {
  beforeEach(() => {
    hostEnvironment.TZ = timeZone;
  });

  it('runs with that UTC offset', () => {
    expect(new Date(`2027-01-22T23:30${offset}`).getHours()).toBe(23);
  });

  it.each(['00:30', '23:30'])('stores a wear at %s under the local date', async (time) => {
    expect(await logOutfitAtInstants(`2027-01-22T${time}${offset}`)).toEqual(['2027-01-22']);
  });

  it('treats wears at 00:30 and 23:30 as one day', async () => {
    expect(
      await logOutfitAtInstants(`2027-01-22T00:30${offset}`, `2027-01-22T23:30${offset}`),
    ).toEqual(['2027-01-22']);
  });

  it('accepts the same outfit again after midnight', async () => {
    expect(
      await logOutfitAtInstants(`2027-01-22T23:30${offset}`, `2027-01-23T00:30${offset}`),
    ).toEqual(['2027-01-22', '2027-01-23']);
  });

  it('displays a stored date without converting it', () => {
    expect(formatDayTitle('2027-01-04', '2027-01-22')).toBe('Mon, Jan 4');
  });
});

describe.each([
  { timeZone: 'America/New_York', date: '2027-03-14', nextDate: '2027-03-15', hourCount: 23 },
  { timeZone: 'America/New_York', date: '2027-11-07', nextDate: '2027-11-08', hourCount: 25 },
  // This day starts at 01:00.
  { timeZone: 'America/Santiago', date: '2027-09-05', nextDate: '2027-09-06', hourCount: 23 },
])(
  'on the daylight saving change of $date in $timeZone',
  ({ timeZone, date, nextDate, hourCount }) => {
    beforeEach(() => {
      hostEnvironment.TZ = timeZone;
    });

    it(`runs with a day of ${hourCount} hours`, () => {
      expect((Date.parse(`${nextDate}T00:00`) - Date.parse(`${date}T00:00`)) / 3_600_000).toBe(
        hourCount,
      );
    });

    it('stores one wear for that day and one for the next', async () => {
      expect(
        await logOutfitAtInstants(`${date}T01:00`, `${date}T23:59`, `${nextDate}T00:00`),
      ).toEqual([date, nextDate]);
    });

    it('describes that day as yesterday on the next day', () => {
      expect(formatElapsedTime(date, nextDate)).toBe('Yesterday');
    });

    it('starts a calendar week with that Sunday and the next day', () => {
      const weekStarts = listMonthWeeks(`${date.slice(0, 7)}-01`, 0).map((week) =>
        week.slice(0, 2),
      );

      expect(weekStarts).toContainEqual([date, nextDate]);
    });
  },
);
