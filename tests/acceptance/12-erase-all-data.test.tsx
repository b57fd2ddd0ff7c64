import { screen } from '@testing-library/react-native';

import { createSampleWardrobe } from '../../dev/fixtures/sample-wardrobe';
import { readRecordRows } from '../../src/storage/record-rows';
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

it('deletes every record and shows the tutorial again', async () => {
  const app = await eraseSampleWardrobe();
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await readRecordRows(await app.services.database.getConnection())).toEqual([]);
});

it('keeps the bundled templates and guides', async () => {
  const app = await eraseSampleWardrobe();
  await pressButtons('Get started', 'Skip', 'Add first item');
  expect(await screen.findByRole('button', { name: 'T-shirt' })).toBeOnTheScreen();
  await app.navigate('/guides');
  expect(await screen.findByText(/first capsule/i)).toBeOnTheScreen();
});
