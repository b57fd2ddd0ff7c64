import { buildItem, buildWardrobe } from '../../../tests/support/builders';
import {
  countPhotos,
  findItemsWithMissingPhotos,
  findRemovedItems,
  removeMissingPhotos,
  selectFeaturedItems,
} from './wardrobe-summary';

it('finds an item whose cut-out is missing', () => {
  const item = buildItem({ photoFileName: 'coat.jpg', cutoutFileName: 'coat.png' });
  expect(findItemsWithMissingPhotos([item, buildItem()], ['coat.jpg'])).toEqual([item]);
});

it('does not count a photo that was removed as missing', () => {
  const items = ['a.jpg', 'b.jpg', null].map((photoFileName) => buildItem({ photoFileName }));
  expect(countPhotos(removeMissingPhotos(buildWardrobe({ items }), ['a.jpg']).items)).toBe(1);
});

it('finds the items that a replacement lacks, by id', () => {
  const [coat, hat] = [buildItem(), buildItem()];
  const replacement = buildWardrobe({ items: [{ ...coat, name: 'Renamed' }] });
  expect(findRemovedItems(buildWardrobe({ items: [coat, hat] }), replacement)).toEqual([hat]);
});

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
