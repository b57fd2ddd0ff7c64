import { buildItem } from '../../../tests/support/builders';
import { listColorMatches, listItemsWithoutPhoto } from './photo-candidates';

describe('listItemsWithoutPhoto', () => {
  it.each([{ photoFileName: 'photo.jpg' }, { availabilityStatus: 'archived' }])(
    'excludes an item with %j',
    (fields) => {
      const items = [buildItem(fields), buildItem({ id: 'shirt' })];
      expect(listItemsWithoutPhoto(items)).toMatchObject([{ id: 'shirt' }]);
    },
  );
});

describe('listColorMatches', () => {
  it('excludes an item of another color', () => {
    expect(listColorMatches([buildItem({ colors: ['red'] })], 'navy')).toEqual([]);
  });

  it('lists a main color before a secondary color', () => {
    const items = [
      buildItem({ id: 'a', colors: ['white', 'navy'] }),
      buildItem({ id: 'b', colors: ['navy'] }),
    ];
    expect(listColorMatches(items, 'navy').map(({ id }) => id)).toEqual(['b', 'a']);
  });
});
