import { formatMoney } from './format-money';

it.each([
  [15, 'USD', 'en-US', '$15'],
  [4.5, 'USD', 'en-US', '$4.50'],
  [1240.5, 'EUR', 'de-DE', '1.240,50\u00a0€'],
  [333.3, 'JPY', 'en-US', '¥333'],
])('formats %d %s in %s as %s', (amount, currency, languageTag, expectedText) => {
  expect(formatMoney(amount, currency, languageTag)).toBe(expectedText);
});

it('adds decimals to a whole amount with hasFixedDecimals', () => {
  expect(formatMoney(15, 'USD', 'en-US', { hasFixedDecimals: true })).toBe('$15.00');
});
