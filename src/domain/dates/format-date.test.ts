import { formatElapsedTime } from './format-date';
import { addDays } from './local-date';

describe('formatElapsedTime', () => {
  it.each([
    [0, 'Today'],
    [1, 'Yesterday'],
    [13, '13 days ago'],
    [14, '2 weeks ago'],
    [60, '8 weeks ago'],
    [61, '2 months ago'],
    [90, '3 months ago'],
    [364, '11 months ago'],
    [365, '1 year ago'],
  ])('formats %i elapsed days as "%s"', (dayCount, expectedText) => {
    expect(formatElapsedTime(addDays('2027-01-22', -dayCount), '2027-01-22')).toBe(expectedText);
  });
});
