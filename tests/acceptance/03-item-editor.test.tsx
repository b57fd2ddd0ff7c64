import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressButtons } from '../support/user-actions';

it('blocks saving an empty name with an inline error', async () => {
  const app = await renderApp({ initialUrl: '/items/new?templateId=shirt' });
  await enterText('Name', '');
  await pressButtons('Save');

  expect(await screen.findByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
  expect((await app.readWardrobe()).items).toEqual([]);
});
