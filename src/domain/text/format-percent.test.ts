import { formatPercent } from './format-percent';

it.each([
  [0, '0%'],
  [0.001, '<1%'],
  [0.125, '13%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats %d as %s', (fraction, expectedText) => {
  expect(formatPercent(fraction)).toBe(expectedText);
});
