import { getSeason } from './season';

describe('getSeason', () => {
  it.each([
    ['2027-02-28', 'northern', 'winter'],
    ['2027-03-01', 'northern', 'spring'],
    ['2027-06-01', 'northern', 'summer'],
    ['2027-11-30', 'northern', 'autumn'],
    ['2027-12-01', 'southern', 'summer'],
    ['2027-03-01', 'southern', 'autumn'],
    ['2027-06-01', 'southern', 'winter'],
    ['2027-09-01', 'southern', 'spring'],
  ])('maps %s in the %s hemisphere to %s', (date, hemisphere, expectedSeason) => {
    expect(getSeason(date, hemisphere)).toBe(expectedSeason);
  });
});
