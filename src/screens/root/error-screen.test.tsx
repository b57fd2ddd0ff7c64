import { screen } from '@testing-library/react-native';

import { buildItem, buildOutfit, buildWardrobe } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { pressButtons } from '../../../tests/support/user-actions';

// The Closet does not render an archived item, so only the other screens request its photo.
const wardrobe = buildWardrobe({
  items: [buildItem({ id: 'coat', photoFileName: 'coat.jpg', availabilityStatus: 'archived' })],
  outfits: [buildOutfit({ itemIds: ['coat'] })],
});

function prepareServices({ photoStore }) {
  photoStore.getPhotoUri = () => {
    throw new Error('getPhotoUri failed');
  };
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

it.each([
  ['another tab', '/outfits'],
  ['a screen above another tab', '/items/coat'],
])('returns to the Closet after %s throws', async (_description, url) => {
  const app = await renderApp({ wardrobe, prepareServices, initialUrl: '/more' });
  await app.navigate(url);
  await pressButtons('Back to my closet');
  expect(await screen.findByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

it('returns to the Closet after the screen of the launch URL throws', async () => {
  const app = await renderApp({ wardrobe, prepareServices, initialUrl: '/items/coat' });
  await pressButtons('Back to my closet');
  expect(await screen.findByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

it('keeps the other tabs usable while the Closet throws', async () => {
  const items = [buildItem({ photoFileName: 'coat.jpg' })];
  const app = await renderApp({ wardrobe: buildWardrobe({ items }), prepareServices });
  await screen.findByRole('heading', { name: 'Something went wrong' });
  await app.navigate('/more');
  expect(await screen.findByRole('button', { name: /^Settings/ })).toBeOnTheScreen();
});
