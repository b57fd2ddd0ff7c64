import { screen } from '@testing-library/react-native';

import {
  buildItem,
  buildOutfit,
  buildPackingList,
  buildPackingRow,
  buildWardrobe,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressButtons } from '../support/user-actions';

async function deleteLinkedItem() {
  const row = buildPackingRow({ label: 'Dinner shirt', itemId: 'shirt' });
  const app = await renderApp({
    initialUrl: '/items/shirt',
    wardrobe: buildWardrobe({
      items: [
        buildItem({ id: 'shirt', name: 'Linen shirt' }),
        buildItem({ id: 'jeans', name: 'Blue jeans', category: 'bottoms' }),
      ],
      outfits: [buildOutfit({ id: 'outfit', itemIds: ['shirt', 'jeans'] })],
      packingLists: [buildPackingList({ id: 'list', rows: [row] })],
    }),
  });
  await pressButtons('Delete item', 'Delete');
  await screen.findByRole('button', { name: 'Undo' });
  return app;
}

it('removes the item from its outfit', async () => {
  const app = await deleteLinkedItem();

  await app.navigate('/outfits/outfit');

  expect(await screen.findByRole('heading', { name: 'Easy Friday' })).toBeOnTheScreen();
  expect(screen.getByText('Blue jeans')).toBeOnTheScreen();
  expect(screen.queryByText('Linen shirt')).not.toBeOnTheScreen();
});

it('keeps the label of its packing row without a link', async () => {
  const app = await deleteLinkedItem();

  await app.navigate('/packing/list');

  expect(await screen.findByRole('checkbox', { name: 'Dinner shirt' })).toBeOnTheScreen();
  expect((await app.readWardrobe()).packingLists[0].rows).toMatchObject([{ itemId: null }]);
});
