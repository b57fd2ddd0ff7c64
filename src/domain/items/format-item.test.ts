import { formatLastWornOn, formatSeasons } from './format-item';

it.each([
  [[], 'All year'],
  [['winter', 'spring', 'summer', 'autumn'], 'All year'],
  [['autumn', 'spring'], 'Spring, autumn'],
])('formats the seasons %j as %j', (seasons, expectedText) => {
  expect(formatSeasons(seasons)).toBe(expectedText);
});

it.each([
  [null, 'Never'],
  ['2027-01-22', 'Today'],
  ['2027-01-16', 'Sat'],
  ['2027-01-15', 'Jan 15'],
  ['2026-01-22', '2026'],
])('formats the last wear on %s as %j', (lastWornOn, expectedText) => {
  expect(formatLastWornOn(lastWornOn, '2027-01-22')).toBe(expectedText);
});
