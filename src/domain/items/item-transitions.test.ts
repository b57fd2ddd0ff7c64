import { buildContext, buildItem } from '../../../tests/support/builders';
import { createItems } from './item-transitions';
import { sortItemsByNewest } from './sort-items';

it('keeps the order of fieldSets in a sort by newest when generateId is unordered', () => {
  const ids = ['b', 'c', 'a'];
  const context = { ...buildContext(), generateId: () => ids.shift() };
  const fieldSets = ['Shirt', 'Jeans', 'Boots'].map((name) => buildItem({ name }));

  const items = sortItemsByNewest(createItems(fieldSets, context));

  expect(items.map((item) => item.name)).toEqual(['Shirt', 'Jeans', 'Boots']);
});
