import { screen } from '@testing-library/react-native';

import { buildOutfitWardrobe } from '../support/outfit-wardrobe';
import { renderApp } from '../support/render-app';
import { pressButtons } from '../support/user-actions';

async function logOutfitTwice() {
  const app = await renderApp({ wardrobe: buildOutfitWardrobe(), initialUrl: '/outfits/office' });

  await pressButtons('Wore this today');
  await screen.findByText('Logged for today');
  // The same button, whose label now shows that today is logged.
  await pressButtons('Worn today');
  return app;
}

it('reports the duplicate when "Wore this today" is pressed twice', async () => {
  await logOutfitTwice();

  expect(await screen.findByText('Already logged for today')).toBeOnTheScreen();
});

it('counts one wear when "Wore this today" is pressed twice', async () => {
  const app = await logOutfitTwice();
  await screen.findByText('Already logged for today');

  for (const url of ['/outfits/office', '/items/shirt', '/items/jeans', '/items/boots']) {
    await app.navigate(url);
    expect(await screen.findByLabelText('1 time worn')).toBeOnTheScreen();
  }
});
