import { findColors } from './colors';

it.each([
  ['grey and white', ['gray', 'white']],
  ['BLK/wht', ['black', 'white']],
  ['Navy blue', ['navy']],
  ['Off-white', ['cream']],
  ['Dark grey', ['charcoal']],
  ['Slate blue', ['blue']],
  ['Rose, gold', ['pink', 'gold']],
  ['Black denim', ['black']],
  ['Denim', ['blue']],
  ['Multi', []],
])('findColors reads %j as %j', (text, expectedColors) => {
  expect(findColors(text)).toEqual(expectedColors);
});
