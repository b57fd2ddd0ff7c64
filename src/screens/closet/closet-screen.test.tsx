import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

describe('with three banners due', () => {
  const coat = buildItem({
    photoFileName: 'coat.jpg',
    cutoutFileName: 'coat.png',
    cutoutStatus: 'needsReview',
    createdAt: '2026-01-01T12:00:00.000Z',
  });

  function getBannerActionLabels() {
    return ['Back up', 'Laundry done', 'Review'].filter((name) =>
      screen.queryByRole('button', { name }),
    );
  }

  beforeEach(() => renderApp({ wardrobe: buildWardrobe({ items: [coat, jeans] }) }));

  it('shows only the backup prompt and one other', () => {
    expect(getBannerActionLabels()).toEqual(['Back up', 'Laundry done']);
  });

  it('shows the third after a dismissal', async () => {
    await pressButtons('Dismiss');
    await waitFor(() => expect(getBannerActionLabels()).toEqual(['Laundry done', 'Review']));
  });
});

describe('the item picker', () => {
  async function pickShirt(query) {
    await renderApp({ wardrobe, initialUrl: '/outfits/new' });
    await enterText('Search name or brand', query);
    await pressControl('checkbox', 'Oxford shirt');
  }

  it('clears the query after its only match is selected', async () => {
    await pickShirt('oxford');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('selects the query text while another match is unselected', async () => {
    await pickShirt('ark');
    expect(screen.getByRole('searchbox')).toHaveProp('selection', { start: 0, end: 3 });
  });

  it('releases the text selection when the caret moves', async () => {
    await pickShirt('ark');
    await fireEvent(screen.getByRole('searchbox'), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    expect(screen.getByRole('searchbox')).not.toHaveProp('selection', { start: 0, end: 3 });
  });

  it('clears the selected query when a category is pressed', async () => {
    await pickShirt('ark');
    await pressControl('radio', 'Tops');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('Item detail', () => {
  it('updates the cost per wear after "Mark worn today"', async () => {
    await renderApp({ wardrobe, initialUrl: '/items/shirt' });
    await pressButtons('Mark worn today');
    expect(await screen.findByLabelText('$60 per wear')).toBeOnTheScreen();
  });

  it('reports a duplicate when "Worn today" is pressed', async () => {
    await renderApp({ wardrobe, initialUrl: '/items/shirt' });
    await pressButtons('Mark worn today', 'Worn today');
    expect(await screen.findByText(/already/i)).toBeOnTheScreen();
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
