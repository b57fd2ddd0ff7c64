import fc from 'fast-check';

import { formatPriceInput, getDecimalSeparator, parsePriceInput } from './price-input';

describe.each(['.', ','])('parsePriceInput with the device separator "%s"', (decimalSeparator) => {
  it.each([
    ['49.90', 49.9],
    ['49,90', 49.9],
    [',5', 0.5],
    ['12.', 12],
    ['0', 0],
    ['$ 1,299.50', 1299.5],
    ['1.299,50 €', 1299.5],
    ["1'299.50", 1299.5],
    ['  ', null],
    ['-5', NaN],
    ['1e3', NaN],
    ['1.2.3', NaN],
    ['.', NaN],
    ['free', NaN],
  ])('parses %j as %s', (text, expectedPrice) => {
    expect(parsePriceInput(text, decimalSeparator)).toBe(expectedPrice);
  });

  it('is the inverse of formatPriceInput', () => {
    const prices = fc
      .integer({ min: 0, max: 999_999_999 })
      .map((thousandths) => thousandths / 1000);
    fc.assert(
      fc.property(prices, (price) => {
        expect(parsePriceInput(formatPriceInput(price, decimalSeparator), decimalSeparator)).toBe(
          price,
        );
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['1,200', 'en-US', 1200],
  ['1.200', 'de-DE', 1200],
  ['1,200', 'de-DE', 1.2],
])('parses the ambiguous %j in %s as %s', (text, languageTag, expectedPrice) => {
  expect(parsePriceInput(text, getDecimalSeparator(languageTag))).toBe(expectedPrice);
});

it('pads a single decimal digit', () => {
  expect(formatPriceInput(49.9, ',')).toBe('49,90');
});
