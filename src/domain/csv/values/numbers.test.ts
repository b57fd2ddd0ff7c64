import fc from 'fast-check';

import { parseCount, parsePrice } from './numbers';

describe('parsePrice', () => {
  it.each([
    ['$1,020.00', 1020],
    ['1.250,00', 1250],
    ['89,50 €', 89.5],
    ['1 299,- kr', 1299],
    ["CHF 1'200.50", 1200.5],
    ['Rs. 1,25,000', 125000],
    ['CA$45', 45],
    ['$25 USD', 25],
    ['.99', 0.99],
    ['1.5E+01', 15],
    ['Free', 0],
  ])('reads %j as %d', (text, expectedPrice) => {
    expect(parsePrice(text, null)).toBe(expectedPrice);
  });

  it.each(['cheap', '-5', '20-30', '20 30', '2 for 10', '1,2,3', '50%', '9999999999'])(
    'returns null for %j',
    (text) => {
      expect(parsePrice(text, null)).toBeNull();
    },
  );

  it.each([
    ['.', 1.25],
    [',', 1250],
  ])('reads "1.250" with defaultSeparator %j as %d', (separator, expectedPrice) => {
    expect(parsePrice('1.250', separator)).toBe(expectedPrice);
  });

  it('inverts currency formatting in any of five locales', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
    fc.assert(
      fc.property(fc.nat(99_999_999), locales, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
        expect(parsePrice(text, null)).toBe(cents / 100);
      }),
      { seed: 1 },
    );
  });
});

describe('parseCount', () => {
  it.each([
    ['12', 12],
    ['12.0', 12],
    ['1,200', 1200],
    ['x3', 3],
    ['5 times', 5],
    ['Never', 0],
    ['2.5', null],
    ['-1', null],
  ])('reads %j as %j', (text, expectedCount) => {
    expect(parseCount(text)).toBe(expectedCount);
  });
});
