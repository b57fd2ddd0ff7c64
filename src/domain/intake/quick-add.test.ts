import { countValues } from '../collections/count-values';
import { findTemplate } from '../templates/templates';
import { listEntryColors, removeLastEntry } from './quick-add';

const blackTShirt = { template: findTemplate('t-shirt'), colorKey: 'black' };
const navyTShirt = { template: findTemplate('t-shirt'), colorKey: 'navy' };
const blackJeans = { template: findTemplate('jeans'), colorKey: 'black' };
const entries = [blackTShirt, navyTShirt, blackTShirt, blackJeans];

it('counts the repeated colors of one template', () => {
  expect([...countValues(listEntryColors(entries, blackTShirt.template))]).toEqual([
    ['black', 2],
    ['navy', 1],
  ]);
});

it('removes only the last entry with the same template and color', () => {
  expect(removeLastEntry(entries, blackTShirt)).toEqual([blackTShirt, navyTShirt, blackJeans]);
});

it('removes nothing when no entry matches', () => {
  expect(removeLastEntry([blackJeans], blackTShirt)).toEqual([blackJeans]);
});
