import { screen, waitFor } from '@testing-library/react-native';

import { createLabelPattern } from '../../../scripts/browser/label-pattern';
import { buildItem, buildOutfit, buildWardrobe } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../tests/support/user-actions';

const shirt = buildItem({ id: 'shirt', name: 'Oxford shirt', brand: 'Arket', price: 60 });
const jeans = buildItem({ name: 'Dark jeans', colors: ['navy'], availabilityStatus: 'laundry' });
const wardrobe = buildWardrobe({
  items: [shirt, jeans],
  outfits: [buildOutfit({ name: 'Easy Friday', itemIds: ['shirt'] })],
});

function queryCard(name) {
  return screen.queryByRole('button', { name: createLabelPattern(name) });
}

describe('the grid', () => {
  it('shows only the items that match the search', async () => {
    await renderApp({ wardrobe });
    await enterText('Search name or brand', 'arket');
    await waitFor(() => expect(queryCard('Dark jeans')).toBeNull());
    expect(queryCard('Oxford shirt')).toBeOnTheScreen();
  });

  it('removes a filter through its chip', async () => {
    await renderApp({ wardrobe });
    await pressButtons('Filters');
    await pressControl('checkbox', 'Navy');
    await pressButtons('Show 1 item', 'Remove filter Navy');
    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('keeps a favorite after a restart', async () => {
    const app = await renderApp({ wardrobe });
    await pressControl('checkbox', 'Favorite Oxford shirt');
    await app.restart();
    expect(await screen.findByRole('checkbox', { name: 'Favorite Oxford shirt' })).toBeChecked();
  });

  it('undoes "Laundry done"', async () => {
    await renderApp({ wardrobe });
    await pressButtons('Laundry done');
    await waitFor(() => expect(screen.queryByText('1 in the laundry')).toBeNull());
    await pressButtons('Undo');
    expect(await screen.findByText('1 in the laundry')).toBeOnTheScreen();
  });

  it('offers the archive filter when every item is archived', async () => {
    const items = [{ ...shirt, availabilityStatus: 'archived' }];
    await renderApp({ wardrobe: buildWardrobe({ items }) });
    await pressButtons('Show 1 archived item');
    expect(await screen.findByRole('button', { name: /^Oxford shirt/ })).toBeOnTheScreen();
  });
});

describe('Item detail', () => {
  it('shows the wear count and cost per wear after "Mark worn today"', async () => {
    await renderApp({ wardrobe, initialUrl: '/items/shirt' });
    await pressButtons('Mark worn today');
    expect(await screen.findByLabelText('1 time worn')).toBeOnTheScreen();
    expect(screen.getByLabelText('$60 per wear')).toBeOnTheScreen();
  });

  it('restores a deleted item and its outfit link from the toast', async () => {
    const app = await renderApp({ wardrobe, initialUrl: '/items/shirt' });
    await pressButtons('Delete item', 'Delete');
    expect((await app.readWardrobe()).items).toEqual([jeans]);
    await pressButtons('Undo');
    expect(await app.readWardrobe()).toMatchObject({
      items: [jeans, shirt],
      outfits: [{ itemIds: ['shirt'] }],
    });
  });
});
