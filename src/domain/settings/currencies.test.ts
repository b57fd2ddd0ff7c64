import { searchCurrencies } from './currencies';

function searchCodes(query, selectedCode = 'USD') {
  return searchCurrencies(query, selectedCode).map(({ code }) => code);
}

it('lists selectedCode first, then the common currencies', () => {
  expect(searchCodes('', 'SEK').slice(0, 3)).toEqual(['SEK', 'USD', 'EUR']);
});

it.each([
  ['zloty', 'PLN'],
  ['JAPAN', 'JPY'],
  ['turkiye', 'TRY'],
  [' swiss  franc ', 'CHF'],
])('finds "%s" by name or country', (query, expectedCode) => {
  expect(searchCodes(query)).toEqual([expectedCode]);
});

it.each([
  ['uk', 'GBP'],
  ['British pound', 'GBP'],
  ['Japanese yen', 'JPY'],
])('finds "%s" by synonym', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

it('ranks an exact code above other matches', () => {
  expect(searchCodes('ron')[0]).toBe('RON');
});

it.each([
  ['CAD', 'Canada'],
  ['CHF', 'Liechtenstein and Switzerland'],
  ['GBP', '4 countries and territories'],
])('describes %s as "%s"', (code, expectedDescription) => {
  expect(searchCurrencies(code, 'USD')[0].description).toBe(expectedDescription);
});

it('omits precious metals', () => {
  expect(searchCodes('')).not.toContain('XAU');
});

it('lists a selectedCode that ISO 4217 data lacks', () => {
  expect(searchCurrencies('', 'ZZZ')[0]).toEqual({ code: 'ZZZ', name: 'ZZZ' });
});
