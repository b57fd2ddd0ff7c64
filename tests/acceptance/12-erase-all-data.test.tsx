import { screen } from '@testing-library/react-native';

import { createSampleWardrobe } from '../../dev/fixtures/sample-wardrobe';
import { readRows } from '../support/backup';
import { TEST_TODAY } from '../support/builders';
import { renderApp } from '../support/render-app';
import { enterText, pressButtons } from '../support/user-actions';

async function eraseSampleWardrobe() {
  const app = await renderApp({ wardrobe: createSampleWardrobe(TEST_TODAY), initialUrl: '/more' });
  await pressButtons(/^Settings/, 'Erase all data');
  await enterText('Type ERASE to confirm', 'ERASE');
  await pressButtons('Erase everything');
  return app;
}

it('disables the button until the text is ERASE', async () => {
  await renderApp({ initialUrl: '/settings/erase' });
  await enterText('Type ERASE to confirm', 'ERAS');
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

it('shows the tutorial again', async () => {
  await eraseSampleWardrobe();
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('deletes every record', async () => {
  const app = await eraseSampleWardrobe();
  await screen.findByRole('button', { name: 'Get started' });

  expect(await readRows(app.services)).toEqual([]);
});

it('keeps the bundled templates', async () => {
  await eraseSampleWardrobe();
  await pressButtons('Get started', 'Skip', 'Add first item');
  expect(await screen.findByRole('button', { name: 'T-shirt' })).toBeOnTheScreen();
});

it('keeps the bundled guides', async () => {
  const app = await eraseSampleWardrobe();
  await pressButtons('Get started', 'Skip');
  await screen.findByText('Your closet is empty');
  await app.navigate('/guides');
  expect(await screen.findByText(/first capsule/i)).toBeOnTheScreen();
});
