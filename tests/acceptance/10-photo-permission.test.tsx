import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { pressButtons } from '../support/user-actions';

async function requestDeniedPhoto() {
  const app = await renderApp({ initialUrl: '/items/new?templateId=shirt' });
  app.services.photoPicker.setCameraPermission('denied');
  await pressButtons('Add photo', 'Take photo');
  return app;
}

it('explains the denied permission', async () => {
  await requestDeniedPhoto();

  expect(await screen.findByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
});

it('opens the system settings from the explanation', async () => {
  const app = await requestDeniedPhoto();

  await pressButtons('Open settings');

  expect(app.services.operatingSystem.getAppSettingsOpenCount()).toBe(1);
});

it('saves the item without a photo', async () => {
  const app = await requestDeniedPhoto();
  await pressButtons('Not now', 'Save');
  expect((await app.readWardrobe()).items).toMatchObject([{ name: 'Shirt', photoFileName: null }]);
});
