import {
  buildItem,
  buildOutfit,
  buildWardrobe,
  buildWearEntry,
} from '../../../../tests/support/builders';
import { formatWearLogCsv } from './wear-log-export';

it('formatWearLogCsv writes one row for each worn item, oldest first', () => {
  const wardrobe = buildWardrobe({
    items: [
      buildItem({ id: 'shirt', name: 'Shirt, blue', brand: 'Ardent' }),
      buildItem({ id: 'jeans', name: 'Jeans', category: 'bottoms' }),
    ],
    outfits: [buildOutfit({ id: 'outfit', name: '@work' })],
    wearEntries: [
      buildWearEntry({ date: '2027-01-20', itemIds: ['shirt', 'jeans'], outfitId: 'outfit' }),
      buildWearEntry({ date: '2027-01-02', itemIds: ['jeans'] }),
    ],
  });
  expect(formatWearLogCsv(wardrobe).split('\r\n')).toEqual([
    '\ufeffDate,Item,Category,Brand,Outfit',
    '2027-01-02,Jeans,Bottoms,,',
    `2027-01-20,"Shirt, blue",Tops,Ardent,"'@work"`,
    `2027-01-20,Jeans,Bottoms,,"'@work"`,
    '',
  ]);
});
