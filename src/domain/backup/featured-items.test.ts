import { buildItem } from '../../../tests/support/builders';
import { selectFeaturedItems } from './featured-items';

it('features the favorite of each category before other items', () => {
  const items = [
    buildItem({ id: 'top' }),
    buildItem({ id: 'favorite-top', favorite: true }),
    buildItem({ id: 'coat', category: 'outerwear' }),
  ];
  expect(selectFeaturedItems(items).map((item) => item.id)).toEqual([
    'coat',
    'favorite-top',
    'top',
  ]);
});
