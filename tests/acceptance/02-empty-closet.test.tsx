import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressButtons } from '../support/user-actions';

async function addRenamedItem() {
  const app = await renderApp();
  await pressButtons('Add first item', 'T-shirt');
  await enterText('Name', 'Band tee');
  await pressButtons('Save');
  await screen.findByRole('heading', { name: 'Band tee' });
  return app;
}

it('shows an item added from a template in the grid, under its new name', async () => {
  await addRenamedItem();
  await pressButtons('Back');
  expect(await screen.findByRole('button', { name: 'Band tee, Never worn' })).toBeOnTheScreen();
});

it('unlocks "First item"', async () => {
  await addRenamedItem();

  expect(screen.getByText('First item')).toBeOnTheScreen();
});

it('shows 5 points after the first item', async () => {
  const app = await addRenamedItem();

  await app.navigate('/achievements');

  expect(await screen.findByText('5 points')).toBeOnTheScreen();
});
