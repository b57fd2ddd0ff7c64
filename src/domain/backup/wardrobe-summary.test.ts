import { buildItem, buildWardrobe } from '../../../tests/support/builders';
import { findRemovedItems } from './wardrobe-summary';

it('finds the items that a replacement lacks, by id', () => {
  const [coat, hat] = [buildItem(), buildItem()];
  const replacement = buildWardrobe({ items: [{ ...coat, name: 'Renamed' }] });
  expect(findRemovedItems(buildWardrobe({ items: [coat, hat] }), replacement)).toEqual([hat]);
});
