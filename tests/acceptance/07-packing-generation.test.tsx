import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressButtons, pressControl, pressDays } from '../support/user-actions';

async function generateBeachList() {
  const app = await renderApp({ initialUrl: '/packing/new' });
  await enterText('Name', 'Algarve');
  await pressControl('radio', 'Beach');
  await pressControl('radio', 'Hot');
  await pressButtons('January 2027, choose a month');
  await pressControl('checkbox', 'June 2027');
  await pressDays('June 1', 'June 5');
  await pressButtons('Generate list');
  await screen.findByText('Beach · June 1–5 · 4 nights · Hot');
  return app;
}

it('generates 5 tops and sunscreen for beach, hot, June 1 to 5', async () => {
  const app = await generateBeachList();

  const [{ rows }] = (await app.readWardrobe()).packingLists;

  expect(rows.filter(({ label }) => ['Tops', 'Sunscreen'].includes(label))).toMatchObject([
    { label: 'Tops', qty: 5 },
    { label: 'Sunscreen', qty: 1 },
  ]);
});

it('keeps a check after a restart', async () => {
  const app = await generateBeachList();
  await pressControl('checkbox', 'Tops, ×5');
  await app.advanceTime(0);

  await app.restart({ initialUrl: app.getPathname() });

  expect(await screen.findByRole('checkbox', { name: 'Tops, ×5' })).toBeChecked();
});
