import { buildItem, buildWardrobe } from '../../../tests/support/builders';
import { countPhotos } from '../items/photo-files';
import { findItemsWithMissingPhotos, removeMissingPhotos } from './missing-photos';

it('finds an item whose cut-out is missing', () => {
  const item = buildItem({ photoFileName: 'coat.jpg', cutoutFileName: 'coat.png' });
  expect(findItemsWithMissingPhotos([item, buildItem()], ['coat.jpg'])).toEqual([item]);
});

it('does not count a photo that was removed as missing', () => {
  const items = ['a.jpg', 'b.jpg', null].map((photoFileName) => buildItem({ photoFileName }));
  expect(countPhotos(removeMissingPhotos(buildWardrobe({ items }), ['a.jpg']).items)).toBe(1);
});
