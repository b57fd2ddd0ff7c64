import { buildItem } from '../../../tests/support/builders';
import { findTemplate } from '../templates/templates';
import { listEntryColors, listOwnedColors, removeLastEntry } from './quick-add';

const blackTShirt = { template: findTemplate('t-shirt'), colorKey: 'black' };
const navyTShirt = { template: findTemplate('t-shirt'), colorKey: 'navy' };
const blackJeans = { template: findTemplate('jeans'), colorKey: 'black' };
const entries = [blackTShirt, navyTShirt, blackTShirt, blackJeans];

it('lists the entry colors of one template in order', () => {
  expect(listEntryColors(entries, blackTShirt.template)).toEqual(['black', 'navy', 'black']);
});

it('lists each owned main color of a template once', () => {
  const items = [
    buildItem({ templateId: 'jeans', colors: ['blue', 'white'] }),
    buildItem({ templateId: 'jeans', colors: ['blue'] }),
    buildItem({ templateId: 'shirt', colors: ['red'] }),
  ];
  expect(listOwnedColors(items, blackJeans.template)).toEqual(['blue']);
});

it('omits the color of an archived item from the owned colors', () => {
  const item = buildItem({ templateId: 'jeans', colors: ['blue'], availabilityStatus: 'archived' });
  expect(listOwnedColors([item], blackJeans.template)).toEqual([]);
});

it('removes only the last entry with the same template and color', () => {
  expect(removeLastEntry(entries, blackTShirt)).toEqual([blackTShirt, navyTShirt, blackJeans]);
});

it('removes nothing when no entry matches', () => {
  expect(removeLastEntry([blackJeans], blackTShirt)).toEqual([blackJeans]);
});
